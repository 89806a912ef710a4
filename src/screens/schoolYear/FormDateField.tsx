import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { DateField } from '../../components';
import type { CalendarFormError } from '../../domain/calendar';
import type { LocalDate } from '../../domain/records';
import { useTranslation } from '../../i18n/useTranslation';

interface FormDateFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  onChange?: (date: LocalDate) => void;
}

/** A date field of a form whose schema reports a `CalendarFormError`. */
export function FormDateField<Values extends FieldValues>({
  control,
  name,
  label,
  onChange,
}: FormDateFieldProps<Values>): ReactElement {
  const { t } = useTranslation('timetable');
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error?.message as CalendarFormError | undefined;
  return (
    <DateField
      label={label}
      value={field.value}
      error={error && t(`year.errors.${error}`)}
      onChange={(date) => {
        field.onChange(date);
        onChange?.(date);
      }}
    />
  );
}
