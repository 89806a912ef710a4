import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import type { IconName } from '../../config/icons';
import { maxFontScales, sizes, spacing, typography } from '../../config/tokens';
import { useAppTheme } from '../../hooks/useTheme';
import { Icon } from '../Icon';
import { FieldFrame, useFieldStyles, type FieldProps } from './FieldFrame';
import { usePendingText } from './usePendingText';

export interface TextFieldProps extends FieldProps, TextInputProps {
  icon?: IconName;
  /** An icon button inside the field's trailing edge. */
  trailing?: ReactNode;
  /** Wraps a long value onto further lines. It stays one paragraph, and Enter submits it. */
  wrap?: boolean;
  ref?: Ref<TextInput>;
}

function getMinHeight(lineCount: number = 3): number {
  return lineCount * typography.body.lineHeight + 2 * spacing.md;
}

export function TextField({
  label,
  hideLabel,
  error,
  hint,
  containerStyle,
  icon,
  trailing,
  wrap = false,
  style,
  ...props
}: TextFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const { colors, dark } = useAppTheme();
  const textBinding = usePendingText(props);
  const wrappingProps: TextInputProps = {
    multiline: true,
    blurOnSubmit: true,
    onChangeText: (text) => textBinding.onChangeText?.(text.replace(/\s*\n\s*/g, ' ')),
  };
  return (
    <FieldFrame {...{ label, hideLabel, error, hint, containerStyle }}>
      <View style={styles.container}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.placeholder}
          keyboardAppearance={dark ? 'dark' : 'light'}
          maxFontSizeMultiplier={maxFontScales.body}
          // Keeps students' names and grades out of the browser's unencrypted form history.
          autoComplete="off"
          {...props}
          {...textBinding}
          {...(wrap && wrappingProps)}
          style={[
            fieldStyles.box,
            fieldStyles.inputText,
            Boolean(error) && fieldStyles.invalidBox,
            wrap && styles.wrapping,
            props.multiline && [styles.multiline, { minHeight: getMinHeight(props.numberOfLines) }],
            icon && styles.afterIcon,
            Boolean(trailing) && styles.beforeTrailing,
            style,
          ]}
        />
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} />
          </View>
        )}
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  wrapping: { paddingTop: 15, paddingBottom: 15 },
  multiline: {
    maxHeight: 280,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
  afterIcon: { paddingLeft: sizes.touchTarget },
  beforeTrailing: { paddingRight: sizes.input },
  icon: { position: 'absolute', left: 14, pointerEvents: 'none' },
  trailing: { position: 'absolute', right: spacing.xs },
});
