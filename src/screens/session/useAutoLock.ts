import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { usePorts } from '../../hooks/usePorts';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { lockApp, selectLockSettings } from '../../store/session';
import { startIdleTimer, type IdleTimer } from '../../store/session/idleTimer';
import { usePageInput } from './usePageInput';

const MINUTE_MS = 60_000;
/** Typing on the on-screen keyboard causes no touch events, so an open keyboard extends the timeout. */
const KEYBOARD_TIMEOUT_FACTOR = 3;

/** Locks the app after the configured time without input. */
export function AutoLock({ children }: { children: ReactNode }): ReactElement {
  const dispatch = useAppDispatch();
  const ports = usePorts();
  const { autoLockMinutes } = useAppSelector(selectLockSettings);
  const idleTimer = useRef<IdleTimer>(null);

  useEffect(() => {
    if (autoLockMinutes === null) return;
    const getTimeoutMs = (wasInBackground: boolean): number => {
      const mayBeTyping = !wasInBackground && Keyboard.isVisible();
      return autoLockMinutes * MINUTE_MS * (mayBeTyping ? KEYBOARD_TIMEOUT_FACTOR : 1);
    };
    idleTimer.current = startIdleTimer(ports, getTimeoutMs, () => dispatch(lockApp('timeout')));
    return idleTimer.current.stop;
  }, [autoLockMinutes, dispatch, ports]);

  const recordActivity = useCallback(() => idleTimer.current?.recordActivity(), []);
  usePageInput(recordActivity);

  return (
    <View testID="session-unlocked" style={styles.fill} onTouchStart={recordActivity}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
