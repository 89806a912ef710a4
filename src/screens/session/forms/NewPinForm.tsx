import type { ReactElement, ReactNode } from 'react';
import { z } from 'zod';

import { Button } from '../../../components';
import { usePorts } from '../../../hooks/usePorts';
import { useTranslation } from '../../../i18n/useTranslation';
import { findPinProblem, getPinPolicy } from '../../../storage/keys';
import { PinField } from './PinField';
import { useCredentialForm } from './useCredentialForm';

interface NewPinFormProps {
  submitLabel: string;
  onSubmit: (pin: string) => unknown;
  /** Shown between the fields and the button. */
  children?: ReactNode;
}

export function NewPinForm({ submitLabel, onSubmit, children }: NewPinFormProps): ReactElement {
  const { t } = useTranslation('session');
  const policy = getPinPolicy(usePorts().secureStorage);
  const rule = t(policy.isNumeric ? 'pin.numericHint' : 'pin.textHint', {
    count: policy.minLength,
  });

  const { control, isSubmitting, submitForm, focusField } = useCredentialForm({
    schema: z
      .object({ pin: z.string(), repeatedPin: z.string() })
      .superRefine(({ pin, repeatedPin }, context) => {
        const problem = findPinProblem(pin, policy);
        if (problem) {
          context.addIssue({
            code: 'custom',
            path: ['pin'],
            message: t(`pin.${problem}`, { rule }),
          });
        } else if (repeatedPin !== pin) {
          context.addIssue({ code: 'custom', path: ['repeatedPin'], message: t('pin.mismatch') });
        }
      }),
    defaultValues: { pin: '', repeatedPin: '' },
    errorField: 'repeatedPin',
    onSubmit: ({ pin }) => onSubmit(pin),
  });

  return (
    <>
      <PinField
        control={control}
        name="pin"
        label={t('pin.new')}
        hint={rule}
        autoFocus
        onSubmitEditing={() => focusField('repeatedPin')}
      />
      <PinField
        control={control}
        name="repeatedPin"
        label={t('pin.repeat')}
        onSubmitEditing={submitForm}
      />
      {children}
      <Button label={submitLabel} loading={isSubmitting} onPress={submitForm} />
    </>
  );
}
