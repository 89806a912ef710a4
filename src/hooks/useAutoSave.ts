import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useUnloadWarning } from './useUnloadWarning';

const DEBOUNCE_MS = 500;

/** Stores `text`. A result of `false` means that the write failed. */
export type SaveText = (text: string) => unknown;

interface AutoSave {
  text: string;
  onChangeText: (text: string) => void;
  onFocus: () => void;
  onBlur: () => void;
}

/**
 * Saves typed text after a pause, on blur, on unmount and when the app leaves the foreground.
 * The draft takes precedence over `value` until it is stored and the input has lost focus.
 */
export function useAutoSave(value: string, onSave: SaveText): AutoSave {
  const [draft, setDraft] = useState<string | null>(null);
  const [isUnsaved, setIsUnsaved] = useState(false);
  // An edit keeps the `onSave` of its keystroke, so it cannot reach a record shown later.
  const lastEdit = useRef<{ text: string; save: SaveText; result?: Promise<unknown> }>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isFocused = useRef(false);

  const flushEdit = useCallback(async (): Promise<void> => {
    clearTimeout(timer.current);
    const edit = lastEdit.current;
    if (!edit) return;
    edit.result ??= Promise.resolve(edit.save(edit.text));
    if ((await edit.result) === false) {
      edit.result = undefined;
      return;
    }
    if (lastEdit.current !== edit) return;
    setIsUnsaved(false);
    if (isFocused.current) return;
    lastEdit.current = null;
    setDraft(null);
  }, []);

  useUnloadWarning(isUnsaved);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void flushEdit());
    return () => {
      subscription.remove();
      void flushEdit();
    };
  }, [flushEdit]);

  return {
    text: draft ?? value,
    onChangeText: (text) => {
      setDraft(text);
      setIsUnsaved(true);
      lastEdit.current = { text, save: onSave };
      clearTimeout(timer.current);
      timer.current = setTimeout(() => void flushEdit(), DEBOUNCE_MS);
    },
    onFocus: () => {
      isFocused.current = true;
    },
    onBlur: () => {
      isFocused.current = false;
      void flushEdit();
    },
  };
}
