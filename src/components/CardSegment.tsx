import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { radii } from '../config/tokens';
import { createStyles } from '../hooks/useTheme';
import { Box } from './primitives/Box';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** One item of a virtualised list whose items together look like a `RowGroup`. */
export function CardSegment({ isFirst, isLast, style, children }: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <Box style={[styles.segment, isFirst && styles.first, isLast && styles.last, style]}>
      {children}
    </Box>
  );
}

const useStyles = createStyles(({ colors }) => ({
  segment: {
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
