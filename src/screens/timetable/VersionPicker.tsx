import { useState, type ReactElement, type ReactNode } from 'react';

import { Button, Notice, Pills, Stack } from '../../components';
import { DateSheet } from '../../components/fields/DateSheet';
import {
  clampToYear,
  getFirstOpenDate,
  listAllSlots,
  listChangeDates,
  type Timetable,
} from '../../domain/calendar';
import { addDaysToDate, getMonday } from '../../domain/dates';
import type { LocalDate } from '../../domain/records';
import { useFormat } from '../../hooks/useFormat';
import { useTranslation } from '../../i18n/useTranslation';

interface VersionPickerProps {
  timetable: Timetable;
  /** Receives null for the current timetable. */
  onChooseDate: (date: LocalDate | null) => void;
  /** Further buttons for the same row. */
  children?: ReactNode;
}

/** Switches between the current timetable and those that start on a later or chosen date. */
export function VersionPicker({
  timetable,
  onChooseDate,
  children,
}: VersionPickerProps): ReactElement {
  const { year, today, date, isDateChosen } = timetable;
  const { t } = useTranslation(['timetable', 'common']);
  const { formatDate } = useFormat();
  const [isAskingForDate, setIsAskingForDate] = useState(false);
  const openDate = getFirstOpenDate(timetable.classes, today);
  const changeDates = listChangeDates(listAllSlots(timetable), clampToYear(year, openDate));
  const startDates = [...new Set([...changeDates, ...(isDateChosen ? [date] : [])])].sort();

  return (
    <Stack gap="sm">
      <Stack direction="row" gap="sm" wrap>
        {children}
        <Button
          compact
          variant="secondary"

          label={t('version.create')}
          onPress={() => setIsAskingForDate(true)}
        />
      </Stack>
      {startDates.length > 0 && (
        <Pills
          label={t('version.label')}
          padded={false}
          options={[
            { value: null, label: t('version.current') },
            ...startDates.map((value) => ({
              value,
              label: t('version.from', { date: formatDate(value, 'dayMonth') }),
            })),
          ]}
          value={isDateChosen ? date : null}
          onChange={onChooseDate}
        />
      )}
      {isDateChosen && (
        <Notice
          tone={date < openDate ? 'warning' : 'primary'}
          message={t(date < openDate ? 'version.pastNotice' : 'version.notice', {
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
