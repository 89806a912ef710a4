import type { ReactElement } from 'react';
import { Controller, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Shown in place of the schema's message while the value is invalid. */
  invalidMessage?: string;
}

/** A text field bound to a react-hook-form value. */
export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  invalidMessage,
  error,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState, formState }) => (
        <TextField
          {...props}
          ref={field.ref}
          value={String(field.value ?? '')}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          // A second Enter during the save would insert the record twice.
          onSubmitEditing={formState.isSubmitting ? undefined : props.onSubmitEditing}
          error={error ?? (fieldState.error && (invalidMessage ?? fieldState.error.message))}
        />
      )}
    />
  );
}
