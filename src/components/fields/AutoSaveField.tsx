import type { ReactElement } from 'react';

import { useAutoSave, type SaveText } from '../../hooks/useAutoSave';
import { TextField, type TextFieldProps } from './TextField';

interface AutoSaveFieldProps extends Omit<TextFieldProps, 'onChangeText' | 'onFocus' | 'onBlur'> {
  value: string;
  onSave: SaveText;
}

/** A text field that saves as the user types. Give it the record's id as its `key`. */
export function AutoSaveField({ value, onSave, ...props }: AutoSaveFieldProps): ReactElement {
  const { text, ...handlers } = useAutoSave(value, onSave);
  return <TextField {...props} {...handlers} value={text} />;
}
