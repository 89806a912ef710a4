import { useState, type CSSProperties, type ReactElement } from 'react';

import { useAppTheme } from '../../hooks/useTheme';
import type { DateTimeInputProps } from './dateTimeInputProps';
import { useFieldStyles } from './FieldFrame';

// While a year is being typed, the browser reports years such as 0002 and 0020.
const DATE_LIMITS = { min: '1900-01-01', max: '2999-12-31' };

export function DateTimeInput({
  mode,
  label,
  value,
  onChange,
  min,
  max,
  isInvalid,
}: DateTimeInputProps): ReactElement {
  const { colors } = useAppTheme();
  const { box, inputText } = useFieldStyles();
  const [draft, setDraft] = useState<{ text: string; isValid: boolean } | null>(null);
  const { paddingHorizontal, ...boxStyle } = box;
  const style: CSSProperties = {
    ...boxStyle,
    ...inputText,
    width: '100%',
    boxSizing: 'border-box',
    paddingInline: paddingHorizontal,
    borderStyle: 'solid',
    borderColor: isInvalid || draft?.isValid === false ? colors.error : box.borderColor,
  };

  return (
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
      onBlur={() => setDraft(null)}
    />
  );
}
