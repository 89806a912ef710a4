import type { ReactElement } from 'react';
import { z } from 'zod';

import { Button, FormTextField } from '../../../components';
import { useTranslation } from '../../../i18n/useTranslation';
import { useCredentialForm } from './useCredentialForm';

interface EmailFormProps {
  defaultEmail?: string;
  hint?: string;
  submitLabel: string;
  onSubmit: (email: string) => Promise<void>;
}

export function EmailForm({
  defaultEmail = '',
  hint,
  submitLabel,
  onSubmit,
}: EmailFormProps): ReactElement {
  const { t } = useTranslation('session');
  const emailSchema = z.email({
    pattern: z.regexes.unicodeEmail,
    error: t('authErrors.invalidEmail'),
  });
  const { control, isSubmitting, submitForm } = useCredentialForm({
    schema: z.object({ email: z.string().trim().toLowerCase().pipe(emailSchema) }),
    defaultValues: { email: defaultEmail },
    errorField: 'email',
    onSubmit: ({ email }) => onSubmit(email),
  });

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label={t('signIn.email')}
        hint={hint}
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <Button label={submitLabel} loading={isSubmitting} onPress={submitForm} />
    </>
  );
}
