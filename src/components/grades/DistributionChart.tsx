import type { ReactElement } from 'react';

import { spacing } from '../../config/tokens';
import type { GradeEntry } from '../../domain/grading/entries';
import { isFailing } from '../../domain/grading/scales';
import { computeDistribution } from '../../domain/grading/statistics';
import type { GradeScale } from '../../domain/records';
import { createStyles } from '../../hooks/useTheme';
import { useTranslation } from '../../i18n/useTranslation';
import { Box } from '../primitives/Box';
import { Text } from '../Text';

interface DistributionChartProps {
  entries: readonly GradeEntry[];
  scale: GradeScale;
}

const MAX_BAR_HEIGHT = 96;

/** One bar per grade, best first. */
export function DistributionChart({ entries, scale }: DistributionChartProps): ReactElement {
  const { t } = useTranslation('grades');
  const styles = useStyles();
  const bins = computeDistribution(entries, scale);
  const maxCount = Math.max(1, ...bins.map(({ count }) => count));
  const description = t('distribution.description', {
    bins: bins.map(({ label, count }) => `${label}: ${count}`).join(', '),
  });

  return (
    <Box accessible role="img" aria-label={description} style={styles.chart}>
      {bins.map(({ value, count }) => (
        <Box key={value} style={styles.bin}>
          <Text variant="label" maxFontSizeMultiplier={1}>
            {count > 0 ? count : ' '}
          </Text>
          <Box
            style={[
              styles.bar,
              isFailing(value, scale) && styles.failingBar,
              count === 0 && styles.emptyBar,
              { height: Math.max(2, (count / maxCount) * MAX_BAR_HEIGHT) },
            ]}
          />
          <Text variant="label" color="textSecondary" maxFontSizeMultiplier={1}>
            {scale === 'percent' ? `${value}+` : value}
          </Text>
        </Box>
      ))}
    </Box>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  bin: { flex: 1, alignItems: 'center', gap: spacing.xs },
  bar: {
    width: '72%',
    maxWidth: 56,
    borderTopLeftRadius: 5,
    borderTopRightRadius: 5,
    backgroundColor: colors.primary,
  },
  failingBar: { backgroundColor: tones.error.solid },
  emptyBar: { backgroundColor: colors.border },
}));
