import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '../config/palettes';
import { radii, spacing } from '../config/tokens';
import { createStyles, useAppTheme } from '../hooks/useTheme';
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
    <View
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
      <View style={styles.track}>
        <View style={[styles.fill, { backgroundColor, width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { gap: spacing.xs },
  track: { borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { height: 6, borderRadius: radii.pill },
}));
