import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, Notice, Stack } from '../../components';
import { clampToYear, listAllSlots, listChangeDates, type Timetable } from '../../domain/calendar';
import { addDaysToDate, getMonday } from '../../domain/dates';
import type { LocalDate } from '../../domain/records';
import { useFormat } from '../../hooks/useFormat';
import { DateSheet } from './DateSheet';

interface VersionPickerProps {
  timetable: Timetable;
  /** Receives null for the current timetable. */
  onChooseDate: (date: LocalDate | null) => void;
}

/** Switches between the current timetable and those that start on a later or chosen date. */
export function VersionPicker({ timetable, onChooseDate }: VersionPickerProps): ReactElement {
  const { year, today, date, isDateChosen } = timetable;
  const { t } = useTranslation(['timetable', 'common']);
  const { formatDate } = useFormat();
  const [isAskingForDate, setIsAskingForDate] = useState(false);
  const changeDates = listChangeDates(listAllSlots(timetable), clampToYear(year, today));
  const startDates = [...new Set([...changeDates, ...(isDateChosen ? [date] : [])])].sort();

  return (
    <Stack gap="sm">
      <Stack
        direction="row"
        gap="sm"
        wrap
        role="group"
        aria-label={t('version.label')}
        style={styles.chips}
      >
        {startDates.length > 0 && (
          <Chip
            label={t('version.current')}
            selected={!isDateChosen}
            onPress={() => onChooseDate(null)}
          />
        )}
        {startDates.map((startDate) => (
          <Chip
            key={startDate}
            label={t('version.from', { date: formatDate(startDate, 'dayMonth') })}
            selected={isDateChosen && startDate === date}
            onPress={() => onChooseDate(startDate)}
          />
        ))}
        <Chip
          icon="calendar-outline"
          label={t('version.create')}
          onPress={() => setIsAskingForDate(true)}
        />
      </Stack>
      {isDateChosen && (
        <Notice
          tone={date < today ? 'warning' : 'primary'}
          message={t(date < today ? 'version.pastNotice' : 'version.notice', {
            date: formatDate(date),
          })}
        />
      )}
      {isAskingForDate && (
        <DateSheet
          title={t('version.create')}
          label={t('version.firstDay')}
          hint={t('version.hint')}
          confirmLabel={t('common:continue')}
          initialDate={clampToYear(year, addDaysToDate(getMonday(today), 7))}
          getError={(value) =>
            clampToYear(year, value) === value ? undefined : t('year.errors.outsideYear')
          }
          onConfirm={onChooseDate}
          onClose={() => setIsAskingForDate(false)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
});
