import { useLayoutEffect, useState } from 'react';
import type { TextInputProps } from 'react-native';

type TextBinding = Pick<TextInputProps, 'value' | 'onChangeText'>;

/**
 * Shows typed text for one commit in place of `value`, which reaches a field in a `ModalLayer` one
 * commit late. A native input would otherwise revert to the old text, which moves its cursor.
 */
export function usePendingText({ value, onChangeText }: TextBinding): TextBinding {
  const [pendingText, setPendingText] = useState<string>();

  // eslint-disable-next-line react-hooks/set-state-in-effect -- The second commit is the purpose.
  useLayoutEffect(() => setPendingText(undefined), [pendingText]);

  return {
    value: pendingText ?? value,
    onChangeText: (text) => {
      if (value !== undefined) setPendingText(text);
      onChangeText?.(text);
    },
  };
}
