import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslation } from '../../i18n/useTranslation';
import { Badge, Touchable } from '..';
import { maxFontScales, sizes } from '../../config/tokens';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useSyncSummary } from './useSyncSummary';

/** Shows whether everything is synced, and opens the sync status. */
export function SyncBadge(): ReactElement {
  const { t } = useTranslation('sync');
  const { navigate } = useAppNavigation();
  const { label, tone, icon } = useSyncSummary();
  return (
    <Touchable
      aria-label={t('badge.accessibleName', { label })}
      onPress={() => navigate('SyncStatus')}
      style={styles.target}
    >
      <Badge
        testID="sync-badge"
        label={label}
        tone={tone}
        icon={icon}
        maxFontScale={maxFontScales.fixedFrame}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
