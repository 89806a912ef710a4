import type { ReactElement } from 'react';

import { radii, sizes, spacing } from '../config/tokens';
import { createStyles } from '../hooks/useTheme';
import { useTranslation } from '../i18n/useTranslation';
import { Card } from './Card';
import { Box } from './primitives/Box';

export function Skeleton({ rowCount = 3 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card accessible role="progressbar" aria-label={t('loading')} padded={false}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Box key={index} style={styles.row}>
          <Box style={[styles.block, styles.tile]} />
          <Box style={[styles.block, index % 2 === 0 ? styles.longLine : styles.shortLine]} />
        </Box>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ tones }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    height: sizes.row,
    paddingHorizontal: spacing.lg,
  },
  block: { borderRadius: radii.control, backgroundColor: tones.neutral.fill },
  tile: { width: 38, height: 38 },
  longLine: { width: '60%', height: 14 },
  shortLine: { width: '40%', height: 14 },
}));
