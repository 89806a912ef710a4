import { useEffect, useRef, type KeyboardEvent, type ReactElement } from 'react';

import { typography } from '../../../config/tokens';
import { formatStudentName } from '../../../domain/students';
import { useAppTheme } from '../../../hooks/useTheme';
import { useTranslation } from '../../../i18n/useTranslation';
import { hasTouchInput } from './hasTouchInput';
import type { TableEditor } from './useTableEditor';

const ARROW_OFFSETS: Partial<Record<string, [rowOffset: number, columnOffset: number]>> = {
  ArrowUp: [-1, 0],
  ArrowDown: [1, 0],
  ArrowLeft: [0, -1],
  ArrowRight: [0, 1],
};

function findKeyAction(event: KeyboardEvent, editor: TableEditor): (() => unknown) | undefined {
  const arrowOffsets = ARROW_OFFSETS[event.key];
  if (arrowOffsets && !event.altKey) return () => editor.moveSelection(...arrowOffsets);

  switch (event.key) {
    case 'Enter':
      return event.shiftKey ? () => editor.moveSelection(-1, 0) : editor.selectNextStudent;
    case 'Escape':
      return () => editor.setDraft('');
    case 'Delete':
    case 'Backspace':
      // A key that is held down to delete the draft must not go on to clear the stored grade.
      return editor.draft === '' && !event.repeat ? editor.clearCell : undefined;
    case 'z':
      return event.ctrlKey || event.metaKey ? editor.undoLastWrite : undefined;
    default:
      return undefined;
  }
}

/**
 * A transparent input over the selected cell. It moves instead of being remounted, so it keeps the
 * focus and no keystroke is lost. It is also the table's single tab stop.
 */
export function CellCursor({ editor }: { editor: TableEditor }): ReactElement {
  const { t } = useTranslation('grades');
  const { colors, tones } = useAppTheme();
  const input = useRef<HTMLInputElement>(null);
  const { selection, draft, isDraftRefused, hasKeypad } = editor;
  const selectedKey = selection?.key;

  useEffect(() => {
    // On a touch screen the focus stays on the pressed key, where a screen reader needs it next.
    const isKeyFocused = hasTouchInput() && document.activeElement instanceof HTMLButtonElement;
    if (selectedKey && !isKeyFocused) input.current?.focus({ preventScroll: true });
  }, [selectedKey]);

  const handleKeyDown = (event: KeyboardEvent): void => {
    const runAction = findKeyAction(event, editor);
    if (!runAction) return;
    event.preventDefault();
    runAction();
  };

  return (
    <input
      ref={input}
      aria-label={
        selection
          ? t('entry.input', {
              name: formatStudentName(selection.student),
              title: selection.assessment.title,
            })
          : t('table.label')
      }
      aria-invalid={isDraftRefused}
      autoComplete="off"
      inputMode={hasKeypad ? 'none' : 'text'}
      value={draft}
      onChange={(event) => editor.setDraft(event.target.value.trimStart())}
      onKeyDown={handleKeyDown}
      onPaste={(event) => {
        event.preventDefault();
        void editor.pasteText(event.clipboardData.getData('text/plain'));
      }}
      onFocus={selection ? undefined : editor.selectLatestColumn}
      // A press on a digit key blurs the input, and must not save the incomplete number.
      onBlur={hasKeypad ? undefined : editor.commitDraft}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        height: '100%',
        padding: 0,
        opacity: selection ? 1 : 0,
        border: `2px solid ${isDraftRefused ? tones.error.solid : colors.primary}`,
        outlineOffset: -3,
        outlineColor: isDraftRefused ? tones.error.solid : undefined,
        backgroundColor: draft === '' ? 'transparent' : colors.card,
        caretColor: draft === '' ? 'transparent' : undefined,
        color: colors.text,
        fontFamily: typography.bodyStrong.fontFamily,
        fontSize: typography.bodyStrong.fontSize,
        textAlign: 'center',
      }}
    />
  );
}
