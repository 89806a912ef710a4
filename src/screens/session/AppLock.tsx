import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useHasPainted } from '../../hooks/useHasPainted';
import { LockContext } from '../../hooks/useScreenContext';
import { UnlockScreen } from './UnlockScreen';
import { useAutoLock } from './useAutoLock';

interface AppLockProps {
  isLocked: boolean;
  /** They may be mounted while `isLocked`, and must then render no screen. See `useIsLocked`. */
  children: ReactNode;
}

/** Shows the lock screen or `children`. */
export function AppLock({ isLocked, children }: AppLockProps): ReactElement {
  const recordActivity = useAutoLock(isLocked);
  // The navigator starts while the PIN is typed. On a phone it would take over the Back button.
  const isPreloaded = useHasPainted() && Platform.OS === 'web';

  return (
    <>
      {isLocked && <UnlockScreen />}
      {(isPreloaded || !isLocked) && (
        <View
          testID={isLocked ? undefined : 'session-unlocked'}
          style={isLocked ? styles.hidden : styles.fill}
          onTouchStart={recordActivity}
        >
          <LockContext value={isLocked}>{children}</LockContext>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
});
