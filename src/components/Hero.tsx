import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';

import { HERO_GRADIENT } from '../config/palettes';
import { radii, spacing } from '../config/tokens';
import { createStyles } from '../hooks/useTheme';
import { FigureStrip, type Figure } from './FigureStrip';
import { Box } from './primitives/Box';

interface HeroProps {
  children?: ReactNode;
  /** Shown on the gradient, below `children`. */
  figures?: readonly Figure[];
  /** Shown on the gradient, below `figures`: usually an `onHero` button. */
  footer?: ReactNode;
  /** Shown on a card-coloured strip joined to the gradient's lower edge. */
  stripFigures?: readonly Figure[];
  testID?: string;
}

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

export function Hero({ children, figures, footer, stripFigures, testID }: HeroProps): ReactElement {
  const styles = useStyles();
  return (
    <Box testID={testID} style={styles.hero}>
      <LinearGradient
        colors={HERO_GRADIENT}
        start={TOP_LEFT}
        end={BOTTOM_RIGHT}
        style={styles.gradient}
      >
        {children && <Box style={styles.content}>{children}</Box>}
        {figures && <FigureStrip figures={figures} onHero />}
        {footer}
      </LinearGradient>
      {stripFigures && (
        <Box style={styles.strip}>
          <FigureStrip figures={stripFigures} />
        </Box>
      )}
    </Box>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  hero: { borderRadius: radii.hero, overflow: 'hidden', boxShadow: shadows.card },
  gradient: { padding: spacing.xl, gap: spacing.lg, backgroundColor: colors.hero },
  content: { gap: spacing.xs },
  strip: { paddingVertical: spacing.md, backgroundColor: colors.card },
}));
