import { useState, type ReactElement } from 'react';

import { Button, Notice, Row, RowGroup, Section } from '../../components';
import {
  getDefaultEditStart,
  getTermRange,
  getWeekCycle,
  mergeHolidays,
  TERMS,
  type ClassSchedule,
  type SchoolCalendar,
} from '../../domain/calendar';
import type { HolidayFile } from '../../domain/calendar/holidayFile';
import type { Holiday } from '../../domain/records/schedule';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';
import { formatDateRange, joinDetails } from '../../i18n/format';
import { useTranslation } from '../../i18n/useTranslation';
import { HolidayImportSheet } from './HolidayImportSheet';
import { HolidaySheet } from './HolidaySheet';
import { TermDatesSheet } from './TermDatesSheet';
import { useHolidayFile } from './useHolidayFile';
import { useSaveSchoolYear, type SchoolYearSheetProps } from './useSaveSchoolYear';
import { WeekCycleSheet } from './WeekCycleSheet';

interface SchoolYearEditorProps {
  year: SchoolCalendar;
  classes: readonly ClassSchedule[];
}

type OpenSheet =
  | { name: 'terms' | 'cycle' }
  | { name: 'holiday'; edited?: Holiday }
  | { name: 'import'; file: HolidayFile };

export function SchoolYearEditor({ year, classes }: SchoolYearEditorProps): ReactElement {
  const { t } = useTranslation('timetable');
  const format = useFormat();
  const today = useToday();
  const saveSchoolYear = useSaveSchoolYear(year, classes);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const { pickFile, isReading, errorMessage } = useHolidayFile(year, (file) =>
    setSheet({ name: 'import', file }),
  );

  // Holidays added on two devices arrive unsorted, and may be the same.
  const holidays = mergeHolidays(year.holidays);
  const cycles = [...new Set([getWeekCycle(year, year.startDate), ...(year.weekCycles ?? [])])];
  const sheetProps: SchoolYearSheetProps = {
    year,
    onClose: () => setSheet(null),
    onSave: async (patch) => {
      if (await saveSchoolYear(patch)) setSheet(null);
    },
  };

  return (
    <>
      <Section title={t('year.terms')}>
        <RowGroup>
          {TERMS.map((term) => (
            <Row
              key={term}
              icon="calendar-outline"
              title={t(`year.term${term}`)}
              subtitle={formatDateRange(format, getTermRange(year, term))}
              onPress={() => setSheet({ name: 'terms' })}
            />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('holidays.title')}>
        {holidays.length === 0 ? (
          <Notice tone="neutral" icon="sunny-outline" message={t('holidays.empty')} />
        ) : (
          <RowGroup>
            {holidays.map((holiday) => (
              <Row
                key={holiday.from + holiday.to}
                icon="sunny-outline"
                tone={holiday.to < today ? 'neutral' : 'warning'}
                title={holiday.name}
                subtitle={formatDateRange(format, holiday)}
                onPress={() => setSheet({ name: 'holiday', edited: holiday })}
              />
            ))}
          </RowGroup>
        )}
        <Button
          variant="add"
          label={t('holidays.add')}
          onPress={() => setSheet({ name: 'holiday' })}
        />
        {errorMessage && <Notice tone="error" message={errorMessage} />}
        <Button
          variant="secondary"
          icon="document-outline"
          label={t('holidays.import')}
          loading={isReading}
          onPress={pickFile}
        />
      </Section>
      <Section title={t('cycle.title')}>
        <RowGroup>
          {cycles.map(({ validFrom, anchorDate, skipsHolidays }) => (
            <Row
              key={String(validFrom)}
              icon="repeat-outline"
              title={t(anchorDate ? 'cycle.alternating' : 'cycle.iso')}
              subtitle={joinDetails(
                t('version.from', { date: format.formatDate(validFrom ?? year.startDate) }),
                anchorDate && skipsHolidays && t('cycle.skipsHolidays'),
              )}
              onPress={() => setSheet({ name: 'cycle' })}
            />
          ))}
        </RowGroup>
      </Section>
      {sheet?.name === 'terms' && <TermDatesSheet {...sheetProps} />}
      {sheet?.name === 'holiday' && <HolidaySheet {...sheetProps} edited={sheet.edited} />}
      {sheet?.name === 'import' && <HolidayImportSheet {...sheetProps} file={sheet.file} />}
      {sheet?.name === 'cycle' && (
        <WeekCycleSheet
          {...sheetProps}
          initialStartDate={getDefaultEditStart(classes, year, today) ?? year.startDate}
        />
      )}
    </>
  );
}
