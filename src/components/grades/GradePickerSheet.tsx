import { useState, type ReactElement } from 'react';

import { parseGrade } from '../../domain/grades';
import type { GradeScale } from '../../domain/records';
import { useDraftState, type DraftKey } from '../../hooks/useDraft';
import { useHaptics } from '../../hooks/useHaptics';
import { useTranslation } from '../../i18n/useTranslation';
import { Button } from '../Button';
import { TextField } from '../fields/TextField';
import { IconButton } from '../IconButton';
import { Sheet } from '../overlays/Sheet';
import { ScaleKeypad } from './Keypad';

interface GradePickerSheetProps {
  /** Identifies the grade, so that a typed percentage survives the app lock. */
  draftKey: DraftKey;
  title: string;
  subtitle: string;
  scale: GradeScale;
  value?: number;
  /** Receives null to clear the grade. The sheet closes if it resolves with true. */
  onSave: (value: number | null) => Promise<boolean>;
  onClose: () => void;
}

/** Picks a single grade. One tap saves it and closes the sheet. */
export function GradePickerSheet({
  draftKey,
  scale,
  value,
  onSave,
  ...sheet
}: GradePickerSheetProps): ReactElement {
  const { t } = useTranslation(['grades', 'common']);
  const haptics = useHaptics();
  const [text, setText] = useDraftState([...draftKey, scale], '');
  const [refusedText, setRefusedText] = useState<string>();

  const saveValue = async (newValue: number | null): Promise<void> => {
    if (!(await onSave(newValue))) return;
    haptics.confirmMark();
    sheet.onClose();
  };

  const submitText = (): void => {
    const parsedValue = parseGrade(text, scale);
    if (parsedValue === null) setRefusedText(text);
    else void saveValue(parsedValue);
  };

  return (
    <Sheet {...sheet} dirty={text !== ''}>
      <ScaleKeypad scale={scale} selectedValue={value} onSelect={(key) => void saveValue(key)} />
      {scale === 'percent' && (
        <TextField
          label={t('scales.percent')}
          hint={t('inputHints.percent')}
          error={text === refusedText ? t('outsideScale') : undefined}
          inputMode="decimal"
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitText}
          trailing={<IconButton icon="checkmark" label={t('common:save')} onPress={submitText} />}
        />
      )}
      {value !== undefined && (
        <Button variant="danger" compact label={t('clearGrade')} onPress={() => saveValue(null)} />
      )}
    </Sheet>
  );
}
