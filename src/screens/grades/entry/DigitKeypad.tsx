import type { ReactElement } from 'react';

import { KeypadFrame, KeypadKey } from '../../../components/grades/Keypad';
import { getDecimalSeparator } from '../../../domain/grading/format';
import { useTranslation } from '../../../i18n/useTranslation';

interface DigitKeypadProps {
  text: string;
  onChangeText: (text: string) => void;
  submitKey: ReactElement;
}

/** Types points and percentages, which have too many values for one key each. */
export function DigitKeypad({ text, onChangeText, submitKey }: DigitKeypadProps): ReactElement {
  const { t, language } = useTranslation('grades');
  const renderKeys = (characters: string): ReactElement[] =>
    [...characters].map((character) => (
      <KeypadKey key={character} label={character} onPress={() => onChangeText(text + character)} />
    ));
  const backspaceKey = (
    <KeypadKey
      key="backspace"
      label={t('entry.backspace')}
      icon="backspace-outline"
      emphasis="low"
      onPress={() => onChangeText(text.slice(0, -1))}
    />
  );

  return (
    <KeypadFrame
      rows={[
        renderKeys('12345'),
        renderKeys('67890'),
        [...renderKeys(getDecimalSeparator(language)), backspaceKey, submitKey],
      ]}
    />
  );
}
