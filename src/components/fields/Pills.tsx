import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';

import { spacing } from '../../config/tokens';
import { Chip } from './Chip';
import type { ChoiceProps, OptionValue } from './options';

interface PillsProps<Value extends OptionValue> extends ChoiceProps<Value> {
  /** The accessible name of the list. */
  label: string;
  /** Turn off inside content that is padded already. */
  padded?: boolean;
}

/** A row of tabs that scrolls sideways and keeps the selected one in view. */
export function Pills<Value extends OptionValue>({
  label,
  options,
  value: selectedValue,
  onChange,
  padded = true,
}: PillsProps<Value>): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const viewportWidth = useRef(0);
  const pillLayouts = useRef(new Map<unknown, LayoutRectangle>());

  const centerSelection = useCallback(
    (animated: boolean): void => {
      const layout = pillLayouts.current.get(selectedValue);
      if (!layout || viewportWidth.current === 0) return;
      const x = Math.max(0, layout.x + (layout.width - viewportWidth.current) / 2);
      scrollView.current?.scrollTo({ x, animated });
    },
    [selectedValue],
  );

  useEffect(() => centerSelection(true), [centerSelection]);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.viewport}
      onLayout={(event) => {
        viewportWidth.current = event.nativeEvent.layout.width;
        centerSelection(false);
      }}
    >
      <View role="tablist" aria-label={label} style={[styles.list, padded && styles.padded]}>
        {options.map(({ value, ...option }) => (
          <View
            key={String(value)}
            onLayout={(event) => {
              pillLayouts.current.set(value, event.nativeEvent.layout);
              if (value === selectedValue) centerSelection(false);
            }}
          >
            <Chip
              {...option}
              role="tab"
              selected={value === selectedValue}
              onPress={() => onChange(value)}
            />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 0, flexShrink: 0 },
  list: { flexDirection: 'row', gap: 6 },
  padded: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
