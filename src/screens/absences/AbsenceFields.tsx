import type { ReactElement } from 'react';
import { useController, type Control, type UseFormReturn } from 'react-hook-form';

import { ChoiceChips, DateField, FormTextField, MultiChoiceChips, Picker } from '../../components';
import { listStudentOptions } from '../../components/fields/recordOptions';
import {
  ABSENCE_STATUSES,
  absenceDraftSchema,
  allowsLateness,
  type AbsenceDraft,
  type AbsenceErrorCode,
  type GetTeachingDay,
} from '../../domain/absences';
import { PERIODS } from '../../domain/calendar';
import type { Student } from '../../domain/records';
import { formatPeriods } from '../../i18n/absenceFormat';
import { useTranslation } from '../../i18n/useTranslation';
import { STATUS_APPEARANCES } from './AbsenceRow';

interface AbsenceFieldsProps {
  form: UseFormReturn<AbsenceDraft>;
  /** The students to choose from. Undefined if the student is fixed. */
  students: readonly Student[] | undefined;
  getTeachingDay: GetTeachingDay;
  onSubmit: () => unknown;
}

interface BoundField<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

function useDraftField<Name extends keyof AbsenceDraft>(
  control: Control<AbsenceDraft>,
  name: Name,
): BoundField<AbsenceDraft[Name]> {
  const { t } = useTranslation('absences');
  const { field, fieldState } = useController({ control, name });
  return {
    value: field.value as AbsenceDraft[Name],
    onChange: field.onChange,
    error: fieldState.error && t(`errors.${fieldState.error.message as AbsenceErrorCode}`),
  };
}

export function AbsenceFields({
  form: { control },
  students,
  getTeachingDay,
  onSubmit,
}: AbsenceFieldsProps): ReactElement {
  const { t } = useTranslation('absences');
  const studentId = useDraftField(control, 'studentId');
  const extent = useDraftField(control, 'extent');
  const date = useDraftField(control, 'date');
  const endDate = useDraftField(control, 'endDate');
  const periods = useDraftField(control, 'periods');
  const status = useDraftField(control, 'status');

  const dayPeriods = getTeachingDay(date.value).periods;

  return (
    <>
      {students && (
        <Picker {...studentId} label={t('form.student')} options={listStudentOptions(students)} />
      )}
      <ChoiceChips
        {...extent}
        label={t('form.extent')}
        options={absenceDraftSchema.shape.extent.options.map((value) => ({
          value,
          label: t(`form.extents.${value}`),
        }))}
      />
      <DateField {...date} label={t(extent.value === 'days' ? 'form.from' : 'form.date')} />
      {extent.value === 'days' && (
        <DateField {...endDate} label={t('form.to')} hint={t('form.skippedDays')} />
      )}
      {extent.value === 'periods' && (
        <MultiChoiceChips
          {...periods}
          label={t('form.periods')}
          hint={
            dayPeriods.length > 0
              ? t('form.timetableHint', { periods: formatPeriods(t, dayPeriods) })
              : undefined
          }
          options={PERIODS.map((period) => ({
            value: period,
            label: String(period),
            'aria-label': formatPeriods(t, [period]),
          }))}
        />
      )}
      <ChoiceChips
        {...status}
        label={t('form.status')}
        options={ABSENCE_STATUSES.map((value) => ({
          value,
          label: t(`status.${value}`),
          tone: STATUS_APPEARANCES[value].tone,
        }))}
      />
      <FormTextField
        control={control}
        name="reason"
        label={t('form.reason')}
        onSubmitEditing={onSubmit}
      />
      {allowsLateness({ extent: extent.value, status: status.value }) && (
        <FormTextField
          control={control}
          name="lateMinutes"
          label={t('form.lateMinutes')}
          hint={t('form.lateMinutesHint')}
          invalidMessage={t('errors.lateMinutesInvalid')}
          inputMode="numeric"
          onSubmitEditing={onSubmit}
        />
      )}
    </>
  );
}
