import type { ReactElement } from 'react';

import type { Tone } from '../config/palettes';
import { radii, spacing } from '../config/tokens';
import { createStyles, useAppTheme } from '../hooks/useTheme';
import { Box } from './primitives/Box';
import type { BoxProps } from './primitives/props';
import { Touchable } from './primitives/Touchable';

interface CardProps extends BoxProps {
  /** Pads the content and spaces the children. */
  padded?: boolean;
  /** The tone of a stripe along the leading edge. */
  stripe?: Tone;
  onPress?: () => void;
}

export function Card({ padded = true, stripe, onPress, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  const { tones } = useAppTheme();
  const cardStyle = [
    styles.card,
    padded ? styles.padded : styles.clipped,
    stripe && { borderLeftWidth: 4, borderLeftColor: tones[stripe].solid },
    style,
  ];
  if (onPress) return <Touchable {...props} onPress={onPress} style={cardStyle} />;
  return <Box {...props} style={cardStyle} />;
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadows.card,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  clipped: { overflow: 'hidden' },
}));
