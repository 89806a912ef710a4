import type { ReactElement } from 'react';
import { z } from 'zod';

import { Button, Notice } from '../../../components';
import { useTranslation } from '../../../i18n/useTranslation';
import { PinField } from './PinField';
import { useCredentialForm } from './useCredentialForm';
import { usePinDelaySeconds } from './usePinDelaySeconds';

interface PinFormProps {
  label: string;
  submitLabel: string;
  autoFocus?: boolean;
  onSubmit: (pin: string) => Promise<void>;
}

function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Asks for the current PIN and shows the delay after too many wrong ones. */
export function PinForm({
  label,
  submitLabel,
  autoFocus = true,
  onSubmit,
}: PinFormProps): ReactElement {
  const { t } = useTranslation('session');
  const { control, isSubmitting, submitForm } = useCredentialForm({
    schema: z.object({ pin: z.string().min(1, t('pin.required')) }),
    defaultValues: { pin: '' },
    errorField: 'pin',
    clearsOnError: true,
    onSubmit: ({ pin }) => onSubmit(pin),
  });
  const delaySeconds = usePinDelaySeconds(isSubmitting);
  const isDelayed = delaySeconds > 0;

  return (
    <>
      <PinField
        control={control}
        name="pin"
        label={label}
        autoFocus={autoFocus}
        onSubmitEditing={submitForm}
      />
      {isDelayed && (
        <Notice tone="warning" message={t('pin.wait', { time: formatCountdown(delaySeconds) })} />
      )}
      <Button
        label={submitLabel}
        loading={isSubmitting}
        disabled={isDelayed}
        onPress={submitForm}
      />
    </>
  );
}
