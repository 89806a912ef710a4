import { useCallback, useSyncExternalStore } from 'react';

import { usePorts } from './usePorts';

const MINUTE_MS = 60_000;

/** A primitive derived from the clock, refreshed each minute and on return to the foreground. */
export function useClockValue<T extends string | number>(deriveValue: (now: Date) => T): T {
  const { clock, lifecycle } = usePorts();
  const subscribe = useCallback(
    (notifyListener: () => void) => {
      const startMinuteTimer = (): (() => void) =>
        clock.startTimer(
          () => {
            cancelTimer = startMinuteTimer();
            notifyListener();
          },
          MINUTE_MS - (clock.getNow().getTime() % MINUTE_MS),
        );
      let cancelTimer = startMinuteTimer();
      const unsubscribe = lifecycle.subscribe(notifyListener);
      return () => {
        cancelTimer();
        unsubscribe();
      };
    },
    [clock, lifecycle],
  );
  return useSyncExternalStore(subscribe, () => deriveValue(clock.getNow()));
}
