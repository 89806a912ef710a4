import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import {
  Button,
  ChoiceChips,
  DateField,
  Row,
  RowGroup,
  Section,
  Sheet,
  SwitchRow,
} from '../../components';
import { appendWeekCycle, clampToYear, getWeekCycle, listSchoolDays } from '../../domain/calendar';
import { getMonday } from '../../domain/dates';
import type { LocalDate } from '../../domain/records';
import type { WeekCycle } from '../../domain/records/schedule';
import { useFormDraft } from '../../hooks/useDraft';
import { useFormat } from '../../hooks/useFormat';
import { useLessonFormat } from '../../hooks/useLessonFormat';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n/useTranslation';
import type { SchoolYearSheetProps } from './useSaveSchoolYear';

interface WeekCycleSheetProps extends SchoolYearSheetProps {
  initialStartDate: LocalDate;
}

const PREVIEW_WEEK_COUNT = 4;

export function WeekCycleSheet({
  year,
  initialStartDate,
  onSave,
  onClose,
}: WeekCycleSheetProps): ReactElement {
  const { t } = useTranslation(['timetable', 'common']);
  const { formatDate } = useFormat();
  const { formatWeek } = useLessonFormat();
  const currentDate = clampToYear(year, useToday());
  const form = useForm<WeekCycle>({
    defaultValues: {
      ...getWeekCycle(year, year.endDate),
      validFrom: initialStartDate,
    },
  });
  useFormDraft(['weekCycle', year.name], form);
  const { control, formState } = form;
  const { field: validFrom } = useController({ control, name: 'validFrom' });
  const { field: anchorDate } = useController({ control, name: 'anchorDate' });
  const { field: skipsHolidays } = useController({ control, name: 'skipsHolidays' });

  const weekCycles = appendWeekCycle(year, {
    validFrom: validFrom.value,
    anchorDate: anchorDate.value,
    skipsHolidays: skipsHolidays.value,
  });
  const from = validFrom.value && validFrom.value > currentDate ? validFrom.value : currentDate;
  const previewDates = listSchoolDays(year, { from, to: year.endDate })
    .filter((date, index, dates) => (dates[index - 1] ?? '') < getMonday(date))
    .slice(0, PREVIEW_WEEK_COUNT);

  return (
    <Sheet
      title={t('cycle.title')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common:save')} onPress={() => onSave({ weekCycles })} />}
    >
      <ChoiceChips
        label={t('cycle.kind')}
        options={[
          { value: false, label: t('cycle.iso') },
          { value: true, label: t('cycle.alternating') },
        ]}
        value={anchorDate.value !== null}
        onChange={(isAlternating) =>
          anchorDate.onChange(isAlternating ? (anchorDate.value ?? currentDate) : null)
        }
      />
      {anchorDate.value !== null && (
        <>
          <DateField
            label={t('cycle.anchorDate')}
            value={anchorDate.value}
            onChange={anchorDate.onChange}
          />
          <RowGroup>
            <SwitchRow
              title={t('cycle.skipsHolidays')}
              subtitle={t('cycle.skipsHolidaysHint')}
              value={skipsHolidays.value}
              onChange={skipsHolidays.onChange}
            />
          </RowGroup>
        </>
      )}
      <DateField
        label={t('cycle.validFrom')}
        value={validFrom.value}
        onChange={validFrom.onChange}
      />
      {previewDates.length > 0 && (
        <Section title={t('cycle.preview')}>
          <RowGroup>
            {previewDates.map((date) => (
              <Row
                key={date}
                dense
                title={formatDate(date, 'weekdayDayMonth')}
                value={formatWeek({ ...year, weekCycles }, date)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Sheet>
  );
}
