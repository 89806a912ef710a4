import type { CSSProperties, ReactElement } from 'react';

import { memoize } from '../../domain/memoize';
import type { BareTextProps } from './props';
import { resolveWebStyle } from './webStyle';

const getClampStyle = memoize((lineCount: number): CSSProperties => ({
  WebkitLineClamp: lineCount,
}));

function getClassName(numberOfLines: number): string {
  if (numberOfLines === 0) return 'text';
  return numberOfLines === 1 ? 'text single-line' : 'text clamped';
}

export function BareText({
  accessible,
  allowFontScaling,
  maxFontSizeMultiplier,
  numberOfLines = 0,
  onPress,
  selectable,
  style,
  testID,
  ...props
}: BareTextProps): ReactElement {
  const textStyle = numberOfLines > 1 ? [style, getClampStyle(numberOfLines)] : style;
  return (
    <span
      {...props}
      {...resolveWebStyle(getClassName(numberOfLines), textStyle)}
      dir="auto"
      data-testid={testID}
      onClick={onPress}
    />
  );
}
