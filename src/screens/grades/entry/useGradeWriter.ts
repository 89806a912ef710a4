import { useRef, useState } from 'react';
import { useStore } from 'react-redux';

import {
  buildGradeEdits,
  isSameGradeKey,
  type GradeEdit,
  type GradeKey,
} from '../../../domain/grading/gradeChanges';
import type { RecordChange } from '../../../domain/records/changes';
import { useSave } from '../../../hooks/useSave';
import type { RootState } from '../../../store';
import { selectClassRecords } from '../../../store/records/selectors';

export interface GradeWriter {
  writeEdits: (edits: readonly GradeEdit[]) => Promise<boolean>;
  /** Reverts the last write and resolves with its first cell. */
  undoLastWrite: () => Promise<GradeKey | undefined>;
  canUndo: boolean;
  /** Edits whose write failed. They can be passed to `writeEdits` again. */
  failedEdits: readonly GradeEdit[];
}

interface UndoStep {
  key: GradeKey | undefined;
  changes: readonly RecordChange[];
}

/**
 * Writes grades in input order. Input can be faster than storage, so each write is built from the
 * state that the previous one left, and not from the records of the last render.
 */
export function useGradeWriter(classId: string): GradeWriter {
  const store = useStore<RootState>();
  const save = useSave();
  const pendingTask = useRef<Promise<unknown>>(null);
  const undoStack = useRef<UndoStep[]>([]);
  const [canUndo, setCanUndo] = useState(false);
  const [failedEdits, setFailedEdits] = useState<readonly GradeEdit[]>([]);

  function enqueueTask<Result>(runTask: () => Promise<Result>): Promise<Result> {
    const task = pendingTask.current ? pendingTask.current.then(runTask) : runTask();
    pendingTask.current = task;
    return task.finally(() => {
      if (pendingTask.current === task) pendingTask.current = null;
      setCanUndo(undoStack.current.length > 0);
    });
  }

  async function saveEdits(edits: readonly GradeEdit[]): Promise<boolean> {
    const isSaved = await save(
      (context) => {
        const records = selectClassRecords(store.getState(), classId, ['grades']);
        if (!records) throw new Error(`The grades of classId ${classId} are not loaded.`);
        return buildGradeEdits(records, edits, context);
      },
      {
        onSaved: (changes) => {
          if (changes.length > 0) undoStack.current.push({ key: edits[0], changes });
        },
      },
    );
    setFailedEdits((previousEdits) => {
      if (isSaved && previousEdits.length === 0) return previousEdits;
      const otherEdits = previousEdits.filter(
        (other) => !edits.some((edit) => isSameGradeKey(edit, other)),
      );
      return isSaved ? otherEdits : [...otherEdits, ...edits];
    });
    return isSaved;
  }

  async function revertLastStep(): Promise<GradeKey | undefined> {
    const step = undoStack.current[undoStack.current.length - 1];
    if (!step || !(await save(() => step.changes))) return undefined;
    undoStack.current.pop();
    return step.key;
  }

  return {
    writeEdits: (edits) => enqueueTask(() => saveEdits(edits)),
    undoLastWrite: () => enqueueTask(revertLastStep),
    canUndo,
    failedEdits,
  };
}
