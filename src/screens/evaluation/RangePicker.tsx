import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Box, Picker, Stack } from '../../components';
import type { SchoolCalendar } from '../../domain/calendar';
import { listMonthStarts, type RangeSelection } from '../../domain/evaluation';
import type { DateRange } from '../../domain/records';
import { DateRangeFields } from '../absences/DateRangeFields';
import { useReportFormat } from './useReportFormat';

interface RangePickerProps {
  year: SchoolCalendar;
  selection: RangeSelection;
  /** The dates of `selection`. A custom range starts from them. */
  range: DateRange;
  onChange: (selection: RangeSelection) => void;
  /** Another field, shown before the picker in the same row. */
  leadingField?: ReactNode;
}

function getSelectionKey(selection: RangeSelection): string {
  return selection.preset === 'month' ? selection.date : selection.preset;
}

export function RangePicker({
  year,
  selection,
  range,
  onChange,
  leadingField,
}: RangePickerProps): ReactElement {
  const { t, formatDate } = useReportFormat();
  const choices: RangeSelection[] = [
    { preset: 'schoolYear' },
    { preset: 'firstTerm' },
    { preset: 'secondTerm' },
    { preset: 'custom', range },
    ...listMonthStarts(year).map((date) => ({ preset: 'month' as const, date })),
  ];
  const options = choices.map((choice) => ({
    value: getSelectionKey(choice),
    label:
      choice.preset === 'month'
        ? formatDate(choice.date, 'monthYear')
        : t(`range.${choice.preset}`),
  }));

  return (
    <Stack>
      <Stack direction="row" align="flex-start" wrap>
        {leadingField && <Box style={styles.field}>{leadingField}</Box>}
        <Picker
          label={t('range.label')}
          options={options}
          value={getSelectionKey(selection)}
          onChange={(key) =>
            onChange(choices.find((choice) => getSelectionKey(choice) === key) ?? selection)
          }
          containerStyle={styles.field}
        />
      </Stack>
      {selection.preset === 'custom' && (
        <DateRangeFields
          range={selection.range}
          onChange={(newRange) => onChange({ preset: 'custom', range: newRange })}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: 220 },
});
