import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../config/tokens';
import { useIsWide } from '../../hooks/useIsWide';
import { Box } from '../primitives/Box';
import { Chip } from './Chip';
import { FieldFrame, type FieldProps } from './FieldFrame';
import type { ChoiceProps, Option, OptionValue } from './options';

interface ChipGroupProps extends FieldProps {
  /** Scrolls sideways instead of wrapping. */
  singleLine?: boolean;
}

function ChipGroup({
  role,
  singleLine = false,
  children,
  ...field
}: ChipGroupProps & { role: 'radiogroup' | 'group'; children: ReactNode }): ReactElement {
  const isWide = useIsWide();
  const chips = (
    <Box
      role={role}
      aria-label={field.label}
      style={[styles.chips, !singleLine && styles.wrapping]}
    >
      {children}
    </Box>
  );
  return (
    <FieldFrame {...field}>
      {singleLine ? (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={isWide}
          style={styles.scroller}
          contentContainerStyle={styles.scrollerContent}
        >
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
    </FieldFrame>
  );
}

export function ChoiceChips<Value extends OptionValue>({
  options,
  value: selectedValue,
  onChange,
  ...field
}: ChipGroupProps & ChoiceProps<Value>): ReactElement {
  return (
    <ChipGroup {...field} role="radiogroup">
      {options.map(({ value, ...option }) => (
        <Chip
          key={String(value)}
          {...option}
          role="radio"
          selected={value === selectedValue}
          onPress={() => onChange(value)}
        />
      ))}
    </ChipGroup>
  );
}

interface MultiChoiceChipsProps<Value extends OptionValue> extends ChipGroupProps {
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
    <ChipGroup {...field} role="group">
      {options.map(({ value, ...option }) => (
        <Chip
          key={String(value)}
          {...option}
          role="checkbox"
          selected={selectedValues.includes(value)}
          onPress={() => toggleValue(value)}
        />
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', columnGap: 6 },
  // Extends over the screen's padding, so that chips scroll out at the edge of the screen.
  scroller: { marginHorizontal: -spacing.lg },
  scrollerContent: { paddingHorizontal: spacing.lg },
  wrapping: { flexWrap: 'wrap' },
});
