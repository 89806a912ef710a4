import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { spacing, type Spacing } from '../config/tokens';
import { memoize } from '../domain/memoize';
import { Box } from './primitives/Box';
import type { BoxProps } from './primitives/props';

interface StackProps extends BoxProps {
  direction?: 'column' | 'row';
  gap?: Spacing | number;
  /** Defaults to `center` in a row and `stretch` in a column. */
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
  grow?: boolean;
}

// Styles that keep their identity are resolved once.
const getGapStyle = memoize((gap: Spacing | number) => ({
  gap: typeof gap === 'number' ? gap : spacing[gap],
}));
const getAlignStyle = memoize((alignItems: StackProps['align']) => ({ alignItems }));
const getJustifyStyle = memoize((justifyContent: StackProps['justify']) => ({ justifyContent }));

export function Stack({
  direction = 'column',
  gap = 'md',
  align,
  justify,
  wrap,
  grow,
  style,
  ...props
}: StackProps): ReactElement {
  return (
    <Box
      {...props}
      style={[
        direction === 'row' && styles.row,
        getGapStyle(gap),
        align && getAlignStyle(align),
        justify && getJustifyStyle(justify),
        wrap && styles.wrap,
        grow && styles.grow,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});
