import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { useAppTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../i18n/useTranslation';
import { Button } from '../Button';
import { Sheet } from '../overlays/Sheet';
import type { DateTimeInputProps } from './dateTimeInputProps';
import { FieldButton } from './FieldButton';

function parseValue({ mode, value, min }: DateTimeInputProps): Date {
  const initialValue = value || min;
  if (!initialValue) return new Date();
  return parseISO(mode === 'date' ? initialValue : `2000-01-01T${initialValue}`);
}

/** Opens Android's picker dialog, or iOS's picker in a sheet. */
export function DateTimeInput(props: DateTimeInputProps): ReactElement {
  const { mode, label, value, onChange, min, max, isInvalid } = props;
  const { t } = useTranslation();
  const { formatDate, locale } = useFormat();
  const { colors, dark } = useAppTheme();
  const [draft, setDraft] = useState<Date | null>(null);
  const limits = {
    minimumDate: min ? parseISO(min) : undefined,
    maximumDate: max ? parseISO(max) : undefined,
  };

  const submitDate = (date: Date): void => {
    setDraft(null);
    onChange(lightFormat(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm'));
  };

  const openPicker = (): void => {
    if (Platform.OS !== 'android') return setDraft(parseValue(props));
    DateTimePickerAndroid.open({
      ...limits,
      mode,
      value: parseValue(props),
      is24Hour: true,
      onValueChange: (_event, date) => submitDate(date),
    });
  };

  return (
    <>
      <FieldButton
        label={label}
        valueText={(value && mode === 'date' ? formatDate(value) : value) || undefined}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        isInvalid={isInvalid}
        onPress={openPicker}
      />
      {draft && (
        <Sheet
          title={label}
          onClose={() => setDraft(null)}
          footer={<Button label={t('done')} onPress={() => submitDate(draft)} />}
        >
          <DateTimePicker
            {...limits}
            mode={mode}
            value={draft}
            display={mode === 'date' ? 'inline' : 'spinner'}
            locale={locale}
            accentColor={colors.primary}
            themeVariant={dark ? 'dark' : 'light'}
            onValueChange={(_event, date) => setDraft(date)}
            style={styles.picker}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
