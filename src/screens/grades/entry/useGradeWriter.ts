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
import { useUnloadWarning } from '../../../hooks/useUnloadWarning';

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
  const [pendingEdits, setPendingEdits] = useState<readonly GradeEdit[]>([]);
  const [failedEdits, setFailedEdits] = useState<readonly GradeEdit[]>([]);
  useUnloadWarning(pendingEdits.length + failedEdits.length > 0);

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

  async function writeEdits(edits: readonly GradeEdit[]): Promise<boolean> {
    setPendingEdits((previousEdits) => [...previousEdits, ...edits]);
    const isSaved = await saveEdits(edits);
    setPendingEdits((previousEdits) => previousEdits.filter((edit) => !edits.includes(edit)));
    setFailedEdits((previousEdits) => {
      if (isSaved && previousEdits.length === 0) return previousEdits;
      const otherEdits = previousEdits.filter(
        (other) => !edits.some((edit) => isSameGradeKey(edit, other)),
      );
      return isSaved ? otherEdits : [...otherEdits, ...edits];
    });
    return isSaved;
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

  return { writeEdits, undoLastWrite, canUndo, pendingEdits, failedEdits };
}
