import type { ReactElement } from 'react';

import { spacing } from '../config/tokens';
import { createStyles } from '../hooks/useTheme';
import { Box } from './primitives/Box';
import { Touchable } from './primitives/Touchable';
import { Text } from './Text';

export interface Figure {
  label: string;
  value: string | number;
  onPress?: () => void;
  testID?: string;
}

interface FigureStripProps {
  figures: readonly Figure[];
  onHero?: boolean;
}

export function FigureStrip({ figures, onHero = false }: FigureStripProps): ReactElement {
  const styles = useStyles();
  const dividerStyle = onHero ? styles.heroDivider : styles.divider;
  return (
    <Box style={styles.strip}>
      {figures.map(({ label, value, onPress, testID }) => {
        const Cell = onPress ? Touchable : Box;
        const valueColor = onPress ? 'primary' : 'text';
        return (
          <Cell
            key={label}
            accessible
            {...(onPress && { onPress })}
            style={[styles.figure, dividerStyle]}
          >
            <Text
              testID={testID}
              variant="subheading"
              color={onHero ? 'onHero' : valueColor}
              align="center"
            >
              {value}
            </Text>
            <Text
              variant="label"
              color={onHero ? 'onHeroSecondary' : 'textSecondary'}
              align="center"
            >
              {label}
            </Text>
          </Cell>
        );
      })}
    </Box>
  );
}

const useStyles = createStyles(({ colors }) => ({
  strip: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, overflow: 'hidden' },
  figure: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '22%',
    gap: 2,
    paddingHorizontal: spacing.xs,
    // Moves the divider of each line's first figure out of view.
    marginLeft: -1,
    borderLeftWidth: 1,
    outlineOffset: -3,
  },
  divider: { borderLeftColor: colors.border },
  heroDivider: { borderLeftColor: colors.heroDivider },
}));
