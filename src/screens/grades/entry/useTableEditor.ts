import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import {
  parseGradeInput,
  type GradeEdit,
  type GradeInput,
  type GradeKey,
} from '../../../domain/grading/gradeChanges';
import type { GradeTable } from '../../../domain/grading/gradeTable';
import { parsePastedGrades } from '../../../domain/grading/paste';
import { useFeedback } from '../../../hooks/useFeedback';
import { useHaptics } from '../../../hooks/useHaptics';
import { useIsWide } from '../../../hooks/useIsWide';
import { useTranslation } from '../../../i18n/useTranslation';
import { hasTouchInput } from './hasTouchInput';
import { getKeyAt, getNextStudentKey, resolveSelection, type CellSelection } from './selection';
import { useGradeWriter } from './useGradeWriter';

export interface TableEditor {
  selection: CellSelection | null;
  /** Text typed into the selected cell that is not saved yet. */
  draft: string;
  isDraftRefused: boolean;
  hasKeypad: boolean;
  canUndo: boolean;
  pendingEdits: readonly GradeEdit[];
  failedEditCount: number;
  setDraft: (text: string) => void;
  /** Saves the draft. Returns false and keeps it if it is outside the scale. */
  commitDraft: () => boolean;
  selectCell: (key: GradeKey | null) => void;
  selectLatestColumn: () => void;
  moveSelection: (rowOffset: number, columnOffset: number) => void;
  /** Saves `value` and selects the next student. */
  enterValue: (value: number) => void;
  /** Saves the draft and selects the next student. */
  selectNextStudent: () => void;
  clearCell: () => void;
  pasteText: (text: string) => Promise<void>;
  undoLastWrite: () => Promise<void>;
  retryFailedEdits: () => void;
}

/**
 * The input state of the grade table, shared by the keypad and the keyboard.
 * The functions that memoised components receive keep their identity across renders.
 */
export function useTableEditor(table: GradeTable): TableEditor {
  const { t } = useTranslation('grades');
  const { showError, showMessage } = useFeedback();
  const haptics = useHaptics();
  const hasKeypad = !useIsWide() || hasTouchInput();
  const writer = useGradeWriter(table.schoolClass.id);
  const [selectedKey, setSelectedKey] = useState<GradeKey | null>(null);
  const [draft, setDraftText] = useState('');
  const [isDraftRefused, setIsDraftRefused] = useState(false);
  const selection = resolveSelection(table, selectedKey);

  const setDraft = (text: string): void => {
    setDraftText(text);
    setIsDraftRefused(false);
  };

  const writeSelectedCell = (input: GradeInput | null): void => {
    if (!selection) return;
    setDraft('');
    haptics.confirmMark();
    void writer.writeEdits([{ ...selection.key, input }]);
  };

  // A refused draft stays in its cell. Dropping it would shift the following grades up one student.
  const commitDraft = (): boolean => {
    if (!selection || draft === '') return true;
    const input = parseGradeInput(draft, selection.assessment, table.schoolClass.gradeScale);
    if (input) {
      writeSelectedCell(input);
    } else {
      setIsDraftRefused(true);
      haptics.rejectInput();
    }
    return input !== null;
  };

  const flushDraft = useLatestCallback((): void => {
    if (!commitDraft()) showError(t('entry.discarded', { text: draft }));
    setDraft('');
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', flushDraft);
    return () => {
      subscription.remove();
      flushDraft();
    };
  }, [flushDraft]);

  const selectCell = useLatestCallback((key: GradeKey | null): void => {
    flushDraft();
    setSelectedKey(key);
  });

  // After the last student the keypad closes, so that one tap too many overwrites nothing.
  const advanceSelection = (): void =>
    setSelectedKey(
      selection && (getNextStudentKey(table, selection) ?? (hasKeypad ? null : selection.key)),
    );

  return {
    selection,
    draft,
    isDraftRefused,
    hasKeypad,
    canUndo: writer.canUndo,
    pendingEdits: writer.pendingEdits,
    failedEditCount: writer.failedEdits.length,
    setDraft,
    commitDraft,
    selectCell,
    selectLatestColumn: () => selectCell(getKeyAt(table, 0, table.assessments.length - 1)),
    moveSelection: (rowOffset, columnOffset) => {
      if (!selection || !commitDraft()) return;
      const { rowIndex, columnIndex, key } = selection;
      setSelectedKey(getKeyAt(table, rowIndex + rowOffset, columnIndex + columnOffset) ?? key);
    },
    enterValue: useLatestCallback((value: number) => {
      writeSelectedCell({ value });
      advanceSelection();
    }),
    selectNextStudent: useLatestCallback(() => {
      if (commitDraft()) advanceSelection();
    }),
    clearCell: useLatestCallback(() => writeSelectedCell(null)),
    pasteText: async (text) => {
      if (!selection) return;
      const result = parsePastedGrades(text, table, selection);
      if (result.error) return showError(t(`entry.${result.error}`, result));
      setDraft('');
      if (await writer.writeEdits(result.edits)) {
        showMessage(t('entry.pasted', { count: result.edits.length }));
      }
    },
    undoLastWrite: useLatestCallback(async () => {
      if (draft !== '') return setDraft('');
      const key = await writer.undoLastWrite();
      if (key) setSelectedKey(key);
    }),
    retryFailedEdits: () => void writer.writeEdits(writer.failedEdits),
  };
}
