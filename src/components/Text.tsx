import { memo, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { maxFontScales, typography, type TextVariant } from '../config/tokens';
import { createStyles } from '../hooks/useTheme';
import { layerStyles } from './layerStyles';

export type TextColor = keyof ReturnType<typeof useColorStyles>;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
  align?: 'left' | 'center' | 'right';
  /** Marks the text as a heading for assistive technology. The screen's title is level 1. */
  headingLevel?: 1 | 2 | 3;
}

export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  align,
  headingLevel,
  style,
  ...props
}: TextProps): ReactElement {
  const colorStyles = useColorStyles();
  const isHeadingSize = typography[variant].fontSize > typography.body.fontSize;
  return (
    <NativeText
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      maxFontSizeMultiplier={isHeadingSize ? maxFontScales.heading : maxFontScales.body}
      {...props}
      style={[
        layerStyles.unlayered,
        variantStyles[variant],
        colorStyles[color],
        align && alignStyles[align],
        style,
      ]}
    />
  );
});

const variantStyles = StyleSheet.create(typography);

const alignStyles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

export const useColorStyles = createStyles(({ colors, tones }) => ({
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
