import { memo, type ReactElement } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

import { maxFontScales, typography, type TextVariant } from '../config/tokens';
import { memoize } from '../domain/memoize';
import { createStyles } from '../hooks/useTheme';
import { BareText } from './primitives/BareText';
import type { BareTextProps } from './primitives/props';

export type TextColor = keyof ReturnType<typeof useColorStyles>;

export interface TextProps extends BareTextProps {
  variant?: TextVariant;
  color?: TextColor;
  align?: 'left' | 'center' | 'right';
  /** Marks the text as a heading for assistive technology. The screen's title is level 1. */
  headingLevel?: 1 | 2 | 3;
}

const getColorStyle = memoize((color: string): TextStyle => ({ color }));

/** `color` is the name of a text colour, or a colour value from the theme. */
export function useColorStyle(color: string): TextStyle {
  const namedStyles: Record<string, TextStyle> = useColorStyles();
  return namedStyles[color] ?? getColorStyle(color);
}

export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  align,
  headingLevel,
  style,
  ...props
}: TextProps): ReactElement {
  const colorStyle = useColorStyle(color);
  const isHeadingSize = typography[variant].fontSize > typography.body.fontSize;
  return (
    <BareText
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      maxFontSizeMultiplier={isHeadingSize ? maxFontScales.heading : maxFontScales.body}
      {...props}
      style={[variantStyles[variant], colorStyle, align && alignStyles[align], style]}
    />
  );
});

const variantStyles = StyleSheet.create(typography);

const alignStyles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

const useColorStyles = createStyles(({ colors, tones }) => ({
  text: { color: colors.text },
  textSecondary: { color: colors.textSecondary },
  neutral: { color: tones.neutral.text },
  primary: { color: colors.primary },
  onPrimary: { color: colors.onPrimary },
  success: { color: tones.success.text },
  warning: { color: tones.warning.text },
  error: { color: tones.error.solid },
  onHero: { color: colors.onHero },
  onHeroSecondary: { color: colors.onHeroSecondary },
}));
