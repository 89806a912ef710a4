import { useEffect, useState } from 'react';

import { usePorts } from '../../../hooks/usePorts';
import { useAppDispatch } from '../../../hooks/useStore';
import { readPinDelayMs } from '../../../store/session';

const SECOND_MS = 1000;

/** Counts down the seconds until the next PIN attempt. It reads the delay after each submission. */
export function usePinDelaySeconds(isSubmitting: boolean): number {
  const dispatch = useAppDispatch();
  const { clock } = usePorts();
  const [delaySeconds, setDelaySeconds] = useState(0);

  useEffect(() => {
    if (isSubmitting) return;
    let isActive = true;
    let cancelTimer: (() => void) | undefined;

    async function updateDelay(): Promise<void> {
      // The unlock itself enforces the delay and reports a storage error.
      const delayMs = await dispatch(readPinDelayMs()).catch(() => 0);
      if (!isActive) return;
      setDelaySeconds(Math.ceil(delayMs / SECOND_MS));
      if (delayMs > 0) cancelTimer = clock.startTimer(() => void updateDelay(), SECOND_MS);
    }

    void updateDelay();
    return () => {
      isActive = false;
      cancelTimer?.();
    };
  }, [clock, dispatch, isSubmitting]);

  return delaySeconds;
}
