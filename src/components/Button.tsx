import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { IconName } from '../config/icons';
import { radii, sizes, spacing } from '../config/tokens';
import { createStyles } from '../hooks/useTheme';
import { Icon } from './Icon';
import type { TouchableProps } from './primitives/props';
import { Touchable } from './primitives/Touchable';
import { Text } from './Text';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'add' | 'onHero' | 'text';

/** The next step that an empty state, a notice or a section offers. */
export interface Action {
  label: string;
  onPress: () => unknown;
  icon?: IconName;
}

interface ButtonProps extends Action, Omit<TouchableProps, 'onPress' | 'children'> {
  variant?: ButtonVariant;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon = variant === 'add' ? 'add' : undefined,
  loading = false,
  disabled,
  compact = false,
  style,
  ...props
}: ButtonProps): ReactElement {
  const frameStyle = useFrameStyles()[variant];
  const labelStyle = useLabelStyles()[variant];
  const { color } = labelStyle;
  return (
    <Touchable
      {...props}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => void onPress()}
      style={[
        styles.button,
        compact && styles.compact,
        disabled && styles.disabled,
        frameStyle,
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={color} />}
      {!loading && icon && <Icon name={icon} size={compact ? 18 : 20} color={color} />}
      <Text variant={compact ? 'captionStrong' : 'bodyStrong'} style={[styles.label, labelStyle]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.input,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: 'transparent',
    outlineOffset: 2,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, gap: 6 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1, textAlign: 'center' },
});

const useFrameStyles = createStyles(({ colors, tones }) => ({
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: tones.primary.fill },
  danger: { borderColor: tones.error.solid },
  add: { borderColor: colors.primary, borderStyle: 'dashed' },
  onHero: { backgroundColor: colors.onHero, outlineColor: colors.onHero },
  text: {},
}));

const useLabelStyles = createStyles(({ colors, tones }) => ({
  primary: { color: colors.onPrimary },
  secondary: { color: tones.primary.text },
  danger: { color: tones.error.solid },
  add: { color: colors.primary },
  onHero: { color: colors.hero },
  text: { color: colors.primary },
}));
