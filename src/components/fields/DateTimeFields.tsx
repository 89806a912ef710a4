import type { ReactElement } from 'react';

import { useTranslation } from '../../i18n/useTranslation';
import { IconButton } from '../IconButton';
import { Stack } from '../Stack';
import { DateTimeInput } from './DateTimeInput';
import type { DateTimeInputProps } from './dateTimeInputProps';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface TimeFieldProps extends FieldProps, Pick<DateTimeInputProps, 'onChange'> {
  value: string | null | undefined;
  /** Makes the value optional by adding a button that clears it. */
  onClear?: () => unknown;
}

type DateFieldProps = TimeFieldProps & Pick<DateTimeInputProps, 'min' | 'max'>;

function DateTimeField({
  mode,
  value,
  onChange,
  onClear,
  min,
  max,
  ...field
}: DateFieldProps & Pick<DateTimeInputProps, 'mode'>): ReactElement {
  const { t } = useTranslation();
  const { label, error } = field;
  return (
    <FieldFrame {...field}>
      <Stack direction="row" gap="xs">
        <Stack grow>
          <DateTimeInput
            {...{ mode, label, onChange, min, max }}
            value={value ?? ''}
            isInvalid={Boolean(error)}
          />
        </Stack>
        {onClear && Boolean(value) && (
          <IconButton icon="close" label={t('clearField', { label })} onPress={onClear} />
        )}
      </Stack>
    </FieldFrame>
  );
}

/** Edits a local calendar date, "YYYY-MM-DD". */
export function DateField(props: DateFieldProps): ReactElement {
  return <DateTimeField {...props} mode="date" />;
}

/** Edits a time of day, "HH:MM". */
export function TimeField(props: TimeFieldProps): ReactElement {
  return <DateTimeField {...props} mode="time" />;
}
