import type { ReactElement } from 'react';
import { z } from 'zod';

import { Button, FormTextField } from '../../../components';
import { useCredentialForm } from './useCredentialForm';

interface RecoveryCodeFormProps {
  label: string;
  submitLabel: string;
  /** A whole code needs two lines on a phone. */
  isWholeCode?: boolean;
  /** Returns the message for an unacceptable `text`, or null. */
  findError: (text: string) => string | null;
  onSubmit: (text: string) => Promise<void>;
}

/** Asks for a recovery code or a part of it. */
export function RecoveryCodeForm({
  label,
  submitLabel,
  isWholeCode = false,
  findError,
  onSubmit,
}: RecoveryCodeFormProps): ReactElement {
  const codeSchema = z.string().superRefine((text, context) => {
    const message = findError(text);
    if (message) context.addIssue({ code: 'custom', message });
  });
  const { control, isSubmitting, submitForm } = useCredentialForm({
    schema: z.object({ code: codeSchema }),
    defaultValues: { code: '' },
    errorField: 'code',
    onSubmit: ({ code }) => onSubmit(code),
  });

  return (
    <>
      <FormTextField
        control={control}
        name="code"
        label={label}
        autoFocus
        multiline={isWholeCode}
        // Makes Enter submit a multiline field.
        blurOnSubmit={isWholeCode}
        autoCapitalize="characters"
        autoCorrect={false}
        spellCheck={false}
        // Keeps the code out of the word suggestions of Android keyboards.
        keyboardType="visible-password"
        onSubmitEditing={submitForm}
      />
      <Button label={submitLabel} loading={isSubmitting} onPress={submitForm} />
    </>
  );
}
