import { useRef, useState } from 'react';

import {
  buildGradeEdits,
  findGrade,
  isSameGradeKey,
  type GradeEdit,
  type GradeKey,
} from '../../../domain/grading/gradeChanges';
import type { Grade } from '../../../domain/records';
import type { RecordChange } from '../../../domain/records/changes';
import { useQueuedSave } from '../../../hooks/useQueuedSave';
import { useUnsavedEntries } from '../../../hooks/useUnsavedEntries';

export interface GradeWriter {
  writeEdits: (edits: readonly GradeEdit[]) => Promise<boolean>;
  /** Reverts the last write and resolves with its first cell. */
  undoLastWrite: () => Promise<GradeKey | undefined>;
  canUndo: boolean;
  /** Edits that are being stored, oldest first. */
  pendingEdits: readonly GradeEdit[];
  /** Edits whose write failed. They can be passed to `writeEdits` again. */
  failedEdits: readonly GradeEdit[];
}

interface UndoStep {
  key: GradeKey | undefined;
  changes: readonly RecordChange[];
}

/** Writes the edits of the grade table in the order of input, and keeps their undo stack. */
export function useGradeWriter(classId: string): GradeWriter {
  const saveQueued = useQueuedSave(classId, ['grades']);
  const undoStack = useRef<UndoStep[]>([]);
  const clearedGrades = useRef<readonly Grade[]>([]);
  const [canUndo, setCanUndo] = useState(false);
  const { pendingEntries, failedEntries, trackEntries } =
    useUnsavedEntries<GradeEdit>(isSameGradeKey);

  /** As in a spreadsheet, clearing a cell and typing a new value keeps its comment. */
  function preserveComment(edit: GradeEdit, grades: readonly Grade[]): GradeEdit {
    const clearedGrade = edit.input === null && findGrade(grades, edit);
    if (clearedGrade) clearedGrades.current = [clearedGrade, ...clearedGrades.current];
    return { ...edit, initialComment: findGrade(clearedGrades.current, edit)?.comment };
  }

  function saveEdits(edits: readonly GradeEdit[]): Promise<boolean> {
    return saveQueued(
      (context, records) => {
        const completeEdits = edits.map((edit) => preserveComment(edit, records.grades));
        return buildGradeEdits(records, completeEdits, context);
      },
      {
        onSaved: (changes) => {
          if (changes.length === 0) return;
          undoStack.current.push({ key: edits[0], changes });
          setCanUndo(true);
        },
      },
    );
  }

  async function undoLastWrite(): Promise<GradeKey | undefined> {
    let undoneStep: UndoStep | undefined;
    await saveQueued(() => undoStack.current.at(-1)?.changes ?? [], {
      onSaved: () => {
        undoneStep = undoStack.current.pop();
        setCanUndo(undoStack.current.length > 0);
      },
    });
    return undoneStep?.key;
  }

  return {
    writeEdits: (edits) => trackEntries(edits, () => saveEdits(edits)),
    undoLastWrite,
    canUndo,
    pendingEdits: pendingEntries,
    failedEdits: failedEntries,
  };
}
