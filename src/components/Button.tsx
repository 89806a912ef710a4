import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { IconName } from '../config/icons';
import type { AppTheme } from '../config/theme';
import { radii, sizes, spacing } from '../config/tokens';
import { useAppTheme } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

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

interface ButtonColors {
  text: string;
  fill?: string;
  border?: string;
}

function getButtonColors({ colors, tones }: AppTheme, variant: ButtonVariant): ButtonColors {
  switch (variant) {
    case 'primary':
      return { text: colors.onPrimary, fill: colors.primary };
    case 'secondary':
      return tones.primary;
    case 'danger':
      return { text: tones.error.solid, border: tones.error.solid };
    case 'add':
      return { text: colors.primary, border: colors.primary };
    case 'onHero':
      return { text: colors.hero, fill: colors.onHero };
    case 'text':
      return { text: colors.primary };
  }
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
  const { text, fill, border = 'transparent' } = getButtonColors(useAppTheme(), variant);
  return (
    <Touchable
      {...props}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => void onPress()}
      style={[
        styles.button,
        compact && styles.compact,
        variant === 'add' && styles.dashed,
        variant === 'onHero' && { outlineColor: fill },
        disabled && styles.disabled,
        { backgroundColor: fill, borderColor: border },
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={text} />}
      {!loading && icon && <Icon name={icon} size={compact ? 18 : 20} color={text} />}
      <Text
        variant={compact ? 'captionStrong' : 'bodyStrong'}
        style={[styles.label, { color: text }]}
      >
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
    outlineOffset: 2,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, gap: 6 },
  dashed: { borderStyle: 'dashed' },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1, textAlign: 'center' },
});
