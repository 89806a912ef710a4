import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing, type Spacing } from '../config/tokens';

interface StackProps extends ViewProps {
  direction?: 'column' | 'row';
  gap?: Spacing | number;
  /** Defaults to `center` in a row and `stretch` in a column. */
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
  grow?: boolean;
}

export function Stack({
  direction = 'column',
  gap = 'md',
  align = direction === 'row' ? 'center' : 'stretch',
  justify,
  wrap,
  grow,
  style,
  ...props
}: StackProps): ReactElement {
  const layout: ViewStyle = {
    flexDirection: direction,
    gap: typeof gap === 'number' ? gap : spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : undefined,
    flex: grow ? 1 : undefined,
  };
  return <View {...props} style={[layout, style]} />;
}
