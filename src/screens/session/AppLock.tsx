import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { LockContext } from '../../components/WhileUnlocked';
import { useHasPainted } from '../../hooks/useHasPainted';
import { UnlockScreen } from './UnlockScreen';
import { useAutoLock } from './useAutoLock';

interface AppLockProps {
  isLocked: boolean;
  /** They may be mounted while `isLocked`. See `WhileUnlocked`. */
  children: ReactNode;
}

/** Shows the lock screen or `children`. */
export function AppLock({ isLocked, children }: AppLockProps): ReactElement {
  const recordActivity = useAutoLock(isLocked);
  // The navigator starts while the PIN is typed. On a phone it would take over the Back button.
  const isPreloaded = useHasPainted() && Platform.OS === 'web';

  return (
    <View style={styles.fill}>
      {isLocked && <UnlockScreen />}
      {(isPreloaded || !isLocked) && (
        <View
          testID={isLocked ? undefined : 'session-unlocked'}
          style={[StyleSheet.absoluteFill, isLocked && styles.hidden]}
          onTouchStart={recordActivity}
        >
          <LockContext value={isLocked}>{children}</LockContext>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Unlike `display`, `visibility` lets the browser lay the navigator out in advance.
  hidden: Platform.select<object>({ web: { visibility: 'hidden' }, default: {} }),
});
