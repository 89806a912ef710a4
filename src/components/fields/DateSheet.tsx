import { useState, type ReactElement } from 'react';

import type { LocalDate } from '../../domain/records';
import { Button } from '../Button';
import { Sheet } from '../overlays/Sheet';
import { DateField } from './DateTimeFields';

interface DateSheetProps {
  title: string;
  label: string;
  hint?: string;
  confirmLabel: string;
  initialDate: LocalDate;
  getError?: (date: LocalDate) => string | undefined;
  onConfirm: (date: LocalDate) => void;
  onClose: () => void;
}

/** Asks for one date. */
export function DateSheet({
  title,
  confirmLabel,
  initialDate,
  getError,
  onConfirm,
  onClose,
  ...field
}: DateSheetProps): ReactElement {
  const [date, setDate] = useState(initialDate);
  const error = getError?.(date);
  const confirmDate = (): void => {
    onClose();
    onConfirm(date);
  };
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={confirmLabel} disabled={!!error} onPress={confirmDate} />}
    >
      <DateField {...field} value={date} onChange={setDate} error={error} />
    </Sheet>
  );
}
