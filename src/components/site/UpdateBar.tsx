import { useEffect, useState, type ReactElement } from 'react';

import { spacing } from '../../config/tokens';
import { usePorts } from '../../hooks/usePorts';
import { createStyles } from '../../hooks/useTheme';
import { useTranslation } from '../../i18n/useTranslation';
import { Button } from '../Button';
import { Box } from '../primitives/Box';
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
    <Box role="status" style={styles.bar}>
      <Text variant="caption" style={styles.message}>
        {t('update.message')}
      </Text>
      <Box style={styles.actions}>
        <Button
          compact
          variant="text"
          label={t('update.postpone')}
          onPress={() => setIsVisible(false)}
        />
        <Button compact label={t('update.install')} onPress={onInstall} />
      </Box>
    </Box>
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
