import type { ReactElement } from 'react';

import type { Tone } from '../config/palettes';
import { radii, spacing } from '../config/tokens';
import { createStyles, useAppTheme } from '../hooks/useTheme';
import { Box } from './primitives/Box';
import { Text } from './Text';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  hideLabel?: boolean;
  tone?: Tone;
}

export function ProgressBar({
  label,
  progress,
  hideLabel = false,
  tone = 'primary',
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useAppTheme().tones[tone].solid;
  const percent = Math.round(Math.min(1, Math.max(0, progress || 0)) * 100);
  return (
    <Box
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      {!hideLabel && (
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
      )}
      <Box style={styles.track}>
        <Box style={[styles.fill, { backgroundColor, width: `${percent}%` }]} />
      </Box>
    </Box>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { gap: spacing.xs },
  track: { borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { height: 6, borderRadius: radii.pill },
}));
