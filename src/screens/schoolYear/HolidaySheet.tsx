import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button, FormTextField, Sheet } from '../../components';
import { createHolidaySchema, hasSameDates, mergeHolidays } from '../../domain/calendar';
import type { LocalDate } from '../../domain/records';
import type { Holiday } from '../../domain/records/schedule';
import { useFormDraft } from '../../hooks/useDraft';
import { useTranslation } from '../../i18n/useTranslation';
import { FormDateField } from './FormDateField';
import type { SchoolYearSheetProps } from './useSaveSchoolYear';

interface HolidaySheetProps extends SchoolYearSheetProps {
  /** The holiday to edit. Without it, the sheet adds one. */
  edited?: Holiday;
}

export function HolidaySheet({ year, edited, onSave, onClose }: HolidaySheetProps): ReactElement {
  const { t } = useTranslation(['timetable', 'common']);
  const form = useForm<Holiday>({
    resolver: zodResolver(createHolidaySchema(year)),
    defaultValues: edited ?? { name: '', from: '', to: '' },
  });
  useFormDraft(['holiday', year.name, edited], form);
  const { control, handleSubmit, getValues, setValue, formState } = form;
  const others = year.holidays.filter((holiday) => !edited || !hasSameDates(holiday, edited));
  const saveHoliday = handleSubmit((holiday) =>
    onSave({ holidays: mergeHolidays(others, [holiday]) }),
  );
  const advanceLastDay = (from: LocalDate): void => {
    if (getValues('to') < from) setValue('to', from, { shouldValidate: formState.isSubmitted });
  };

  return (
    <Sheet
      title={t(edited ? 'holidays.edit' : 'holidays.add')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button label={t('common:save')} loading={formState.isSubmitting} onPress={saveHoliday} />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('holidays.name')}
        placeholder={t('holidays.namePlaceholder')}
        invalidMessage={t('year.errors.missingName')}
      />
      <FormDateField
        control={control}
        name="from"
        label={t('holidays.from')}
        onChange={advanceLastDay}
      />
      <FormDateField control={control} name="to" label={t('holidays.to')} />
      {edited && (
        <Button
          variant="danger"
          label={t('common:remove')}
          onPress={() => onSave({ holidays: others })}
        />
      )}
    </Sheet>
  );
}
