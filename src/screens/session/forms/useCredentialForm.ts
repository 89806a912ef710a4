import { zodResolver } from '@hookform/resolvers/zod';
import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import type { z } from 'zod';

import { useErrorMessage } from './useErrorMessage';

interface CredentialFormOptions<Values extends FieldValues> {
  schema: z.ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  /** The field that shows the error when `onSubmit` rejects. */
  errorField: FieldPath<Values>;
  /** Empties `errorField` when `onSubmit` rejects. */
  clearsOnError?: boolean;
  onSubmit: (values: Values) => unknown;
}

interface CredentialForm<Values extends FieldValues> {
  control: Control<Values>;
  isSubmitting: boolean;
  submitForm: () => void;
  focusField: (name: FieldPath<Values>) => void;
}

export function useCredentialForm<Values extends FieldValues>({
  schema,
  defaultValues,
  errorField,
  clearsOnError = false,
  onSubmit,
}: CredentialFormOptions<Values>): CredentialForm<Values> {
  const getErrorMessage = useErrorMessage();
  const form = useForm<Values>({ resolver: zodResolver(schema), defaultValues });
  const { isSubmitting } = form.formState;

  async function submitValues(values: Values): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      if (clearsOnError) form.resetField(errorField);
      form.setError(errorField, { message: getErrorMessage(error) }, { shouldFocus: true });
    }
  }

  function submitForm(): void {
    if (!isSubmitting) void form.handleSubmit(submitValues)();
  }

  return { control: form.control, isSubmitting, submitForm, focusField: form.setFocus };
}
