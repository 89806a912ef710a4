import type { ReactElement } from 'react';

import { Picker } from '../../components';
import type { Sheet } from '../../domain/imports/sheet';
import { useTranslation } from '../../i18n/useTranslation';

interface SheetPickerProps {
  sheets: readonly Sheet[];
  value: Sheet;
  onChange: (sheet: Sheet) => void;
}

/** Chooses among the sheets of a workbook, if it has several. */
export function SheetPicker({ sheets, value, onChange }: SheetPickerProps): ReactElement | null {
  const { t } = useTranslation('imports');
  if (sheets.length < 2) return null;
  return (
    <Picker
      label={t('file.sheet')}
      options={sheets.map(({ name }, index) => ({ value: index, label: name }))}
      value={sheets.indexOf(value)}
      onChange={(index) => onChange(sheets[index] ?? value)}
    />
  );
}
