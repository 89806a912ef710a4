import { useCallback, useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';

import { usePorts } from '../../hooks/usePorts';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { lockApp, selectLockSettings } from '../../store/session';
import { startIdleTimer, type IdleTimer } from '../../store/session/idleTimer';
import { usePageInput } from './usePageInput';

const MINUTE_MS = 60_000;
/** Typing on the on-screen keyboard causes no touch events, so an open keyboard extends the timeout. */
const KEYBOARD_TIMEOUT_FACTOR = 3;

/** Locks the app after the configured time without input. Returns the function that reports input. */
export function useAutoLock(isLocked: boolean): () => void {
  const dispatch = useAppDispatch();
  const ports = usePorts();
  const { autoLockMinutes } = useAppSelector(selectLockSettings);
  const idleTimer = useRef<IdleTimer>(null);

  useEffect(() => {
    if (isLocked || autoLockMinutes === null) return;
    const getTimeoutMs = (wasInBackground: boolean): number => {
      const mayBeTyping = !wasInBackground && Keyboard.isVisible();
      return autoLockMinutes * MINUTE_MS * (mayBeTyping ? KEYBOARD_TIMEOUT_FACTOR : 1);
    };
    idleTimer.current = startIdleTimer(ports, getTimeoutMs, () => dispatch(lockApp('timeout')));
    return idleTimer.current.stop;
  }, [autoLockMinutes, dispatch, isLocked, ports]);

  const recordActivity = useCallback(() => idleTimer.current?.recordActivity(), []);
  usePageInput(recordActivity);
  return recordActivity;
}
