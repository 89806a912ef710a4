import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button, Sheet } from '../../components';
import { createTermDatesSchema, type TermDates } from '../../domain/calendar';
import { pickEditedFields } from '../../domain/records/editedFields';
import { useFormDraft } from '../../hooks/useDraft';
import { useTranslation } from '../../i18n/useTranslation';
import { FormDateField } from './FormDateField';
import type { SchoolYearSheetProps } from './useSaveSchoolYear';

const FIELD_NAMES = ['startDate', 'secondTermStartDate', 'endDate'] as const;

export function TermDatesSheet({ year, onSave, onClose }: SchoolYearSheetProps): ReactElement {
  const { t } = useTranslation(['timetable', 'common']);
  const { startDate, secondTermStartDate, endDate } = year;
  const form = useForm<TermDates>({
    resolver: zodResolver(createTermDatesSchema(year.name)),
    defaultValues: { startDate, secondTermStartDate, endDate },
  });
  useFormDraft(['termDates', year.name], form);
  const { control, handleSubmit, formState } = form;
  const saveDates = handleSubmit((dates) => onSave(pickEditedFields(year, dates)));

  return (
    <Sheet
      title={t('year.terms')}
      subtitle={year.name}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button label={t('common:save')} loading={formState.isSubmitting} onPress={saveDates} />
      }
    >
      {FIELD_NAMES.map((name) => (
        <FormDateField key={name} control={control} name={name} label={t(`year.${name}`)} />
      ))}
    </Sheet>
  );
}
