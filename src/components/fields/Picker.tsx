import { useState, type ReactElement } from 'react';

import { FieldButton } from './FieldButton';
import { FieldFrame, type FieldProps } from './FieldFrame';
import type { ChoiceProps, OptionValue } from './options';
import { PickerSheet } from './PickerSheet';

interface PickerProps<Value extends OptionValue> extends FieldProps, ChoiceProps<Value> {
  placeholder?: string;
}

export function Picker<Value extends OptionValue>({
  options,
  value,
  onChange,
  placeholder,
  ...field
}: PickerProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <FieldFrame {...field}>
      <FieldButton
        label={field.label}
        valueText={options.find((option) => option.value === value)?.label}
        placeholder={placeholder}
        icon="chevron-down"
        isInvalid={Boolean(field.error)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={field.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
