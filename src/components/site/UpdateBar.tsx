import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spacing } from '../../config/tokens';
import { usePorts } from '../../hooks/usePorts';
import { createStyles } from '../../hooks/useTheme';
import { Button } from '../Button';
import { Text } from '../Text';

/** Offers a downloaded version of the site. A postponed update installs once all tabs are closed. */
export function UpdateBar({ onInstall }: { onInstall: () => void }): ReactElement | null {
  const { t } = useTranslation('site');
  const styles = useStyles();
  const { siteUpdate } = usePorts();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => siteUpdate.subscribe(() => setIsVisible(true)), [siteUpdate]);

  if (!isVisible) return null;
  return (
    <View role="status" style={styles.bar}>
      <Text variant="caption" style={styles.message}>
        {t('update.message')}
      </Text>
      <View style={styles.actions}>
        <Button
          compact
          variant="text"
          label={t('update.postpone')}
          onPress={() => setIsVisible(false)}
        />
        <Button compact label={t('update.install')} onPress={onInstall} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.tint,
  },
  message: { flexShrink: 1 },
  actions: { flexDirection: 'row', gap: spacing.sm },
}));
