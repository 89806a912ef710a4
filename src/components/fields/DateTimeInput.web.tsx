import { useState, type CSSProperties, type ReactElement } from 'react';
import { View } from 'react-native';

import { spacing } from '../../config/tokens';
import { useFormat } from '../../hooks/useFormat';
import { createStyles, useAppTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../i18n/useTranslation';
import { Text } from '../Text';
import type { DateTimeInputProps } from './dateTimeInputProps';
import { useFieldStyles } from './FieldFrame';

// While a year is being typed, the browser reports years such as 0002 and 0020.
const DATE_LIMITS = { min: '1900-01-01', max: '2999-12-31' };

const PICKER_BUTTON_WIDTH = 34;

/**
 * The browser's input orders day and month by the browser's language. So the value in the app's
 * language covers it, and moves above it while it has the focus.
 */
export function DateTimeInput({
  mode,
  label,
  value,
  onChange,
  min,
  max,
  isInvalid,
}: DateTimeInputProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { box, inputText } = useFieldStyles();
  const styles = useStyles();
  const { formatDate } = useFormat();
  const [isFocused, setIsFocused] = useState(false);
  const [draft, setDraft] = useState<{ text: string; isValid: boolean } | null>(null);
  const valueText = value && mode === 'date' ? formatDate(value) : value;
  const { paddingHorizontal, ...boxStyle } = box;
  const style: CSSProperties = {
    ...boxStyle,
    ...inputText,
    width: '100%',
    boxSizing: 'border-box',
    paddingInline: paddingHorizontal,
    paddingTop: isFocused ? spacing.lg : 0,
    borderStyle: 'solid',
    borderColor: isInvalid || draft?.isValid === false ? colors.error : box.borderColor,
  };

  return (
    <View>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={isInvalid}
        {...(mode === 'date' && { min: min || DATE_LIMITS.min, max: max || DATE_LIMITS.max })}
        value={draft?.text ?? value}
        style={style}
        onChange={({ target }) => {
          const isValid = target.value !== '' && target.validity.valid;
          setDraft({ text: target.value, isValid });
          if (isValid) onChange(target.value);
        }}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          setDraft(null);
        }}
      />
      <View aria-hidden style={[styles.overlay, !isFocused && styles.cover]}>
        {isFocused ? (
          <Text variant="label" color="primary" numberOfLines={1}>
            {valueText}
          </Text>
        ) : (
          <Text color={value ? 'text' : 'textSecondary'} numberOfLines={1}>
            {valueText || t('choose')}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: {
    position: 'absolute',
    top: spacing.xs,
    left: spacing.md,
    right: PICKER_BUTTON_WIDTH,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  cover: { bottom: spacing.xs, backgroundColor: colors.inputFill },
}));
