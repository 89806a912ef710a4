import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/tokens';
import { Chip } from './Chip';
import { FieldFrame, type FieldProps } from './FieldFrame';
import type { ChoiceProps, Option, OptionValue } from './options';

export function ChoiceChips<Value extends OptionValue>({
  options,
  value: selectedValue,
  onChange,
  ...field
}: FieldProps & ChoiceProps<Value>): ReactElement {
  return (
    <FieldFrame {...field}>
      <View role="radiogroup" aria-label={field.label} style={styles.chips}>
        {options.map(({ value, ...option }) => (
          <Chip
            key={String(value)}
            {...option}
            role="radio"
            selected={value === selectedValue}
            onPress={() => onChange(value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

interface MultiChoiceChipsProps<Value extends OptionValue> extends FieldProps {
  options: readonly Option<Value>[];
  value: readonly Value[];
  onChange: (values: NoInfer<Value>[]) => unknown;
}

export function MultiChoiceChips<Value extends OptionValue>({
  options,
  value: selectedValues,
  onChange,
  ...field
}: MultiChoiceChipsProps<Value>): ReactElement {
  const toggleValue = (value: Value): unknown =>
    onChange(
      selectedValues.includes(value)
        ? selectedValues.filter((other) => other !== value)
        : [...selectedValues, value],
    );
  return (
    <FieldFrame {...field}>
      <View role="group" aria-label={field.label} style={styles.chips}>
        {options.map(({ value, ...option }) => (
          <Chip
            key={String(value)}
            {...option}
            role="checkbox"
            selected={selectedValues.includes(value)}
            onPress={() => toggleValue(value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
