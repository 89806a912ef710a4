import { useState, type ReactElement } from 'react';

import { Button, CheckboxRow, Notice, RowGroup, Sheet } from '../../components';
import { hasSameDates, mergeHolidays } from '../../domain/calendar';
import type { HolidayFile } from '../../domain/calendar/holidayFile';
import type { Holiday } from '../../domain/records/schedule';
import { useFormat } from '../../hooks/useFormat';
import { formatDateRange, joinDetails } from '../../i18n/format';
import { useTranslation } from '../../i18n/useTranslation';
import type { SchoolYearSheetProps } from './useSaveSchoolYear';

/** Previews the holidays of a file, and adds those that stay ticked. */
export function HolidayImportSheet({
  year,
  file,
  onSave,
  onClose,
}: SchoolYearSheetProps & { file: HolidayFile }): ReactElement {
  const { t } = useTranslation('timetable');
  const format = useFormat();
  const isKnown = (holiday: Holiday): boolean =>
    year.holidays.some((known) => hasSameDates(known, holiday));
  const [selected, setSelected] = useState(() =>
    file.holidays.filter((candidate) => !isKnown(candidate)),
  );

  return (
    <Sheet
      title={t('holidays.previewTitle')}
      onClose={onClose}
      footer={
        <Button
          label={t('holidays.addSelected', { count: selected.length })}
          disabled={selected.length === 0}
          onPress={() => onSave({ holidays: mergeHolidays(year.holidays, selected) })}
        />
      }
    >
      <RowGroup>
        {file.holidays.map((holiday) => (
          <CheckboxRow
            key={holiday.from + holiday.to}
            title={holiday.name}
            subtitle={joinDetails(
              formatDateRange(format, holiday),
              isKnown(holiday) && t('holidays.known'),
            )}
            value={selected.includes(holiday)}
            onChange={(isSelected) =>
              setSelected(
                isSelected
                  ? [...selected, holiday]
                  : selected.filter((candidate) => candidate !== holiday),
              )
            }
          />
        ))}
      </RowGroup>
      {file.skippedCount > 0 && (
        <Notice tone="neutral" message={t('holidays.skipped', { count: file.skippedCount })} />
      )}
    </Sheet>
  );
}
