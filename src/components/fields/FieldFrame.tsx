import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { radii, sizes, spacing, typography } from '../../config/tokens';
import { createStyles } from '../../hooks/useTheme';
import { Box } from '../primitives/Box';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  /** Keeps `label` as the accessible name only. */
  hideLabel?: boolean;
  error?: string | null;
  hint?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

/** Puts the label above a control and its error or hint beneath. */
export function FieldFrame({
  label,
  hideLabel = false,
  error,
  hint,
  containerStyle,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const styles = useFieldStyles();
  return (
    <Box style={[styles.frame, containerStyle]}>
      {!hideLabel && (
        <Text variant="captionStrong" color="textSecondary">
          {label}
        </Text>
      )}
      {children}
      {Boolean(error) && (
        <Text role="alert" variant="caption" color="error">
          {error}
        </Text>
      )}
      {!error && Boolean(hint) && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </Box>
  );
}

export const useFieldStyles = createStyles(({ colors }) => ({
  frame: { gap: 6 },
  box: {
    minHeight: sizes.input,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.controlBorder,
    backgroundColor: colors.inputFill,
  },
  invalidBox: { borderColor: colors.error },
  inputText: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
}));
