import { useRef, useState } from 'react';
import { useStore } from 'react-redux';

import {
  buildGradeEdits,
  findGrade,
  isSameGradeKey,
  type GradeEdit,
  type GradeKey,
} from '../../../domain/grading/gradeChanges';
import type { Grade } from '../../../domain/records';
import type { RecordChange } from '../../../domain/records/changes';
import { useSave } from '../../../hooks/useSave';
import { useUnloadWarning } from '../../../hooks/useUnloadWarning';
import type { RootState } from '../../../store';
import { selectClassRecords } from '../../../store/records/selectors';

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

interface PendingTask {
  /** The cells that the task writes, or null if they are not known in advance. */
  keys: readonly GradeKey[] | null;
  completion: Promise<unknown>;
}

function mayOverlap(left: PendingTask['keys'], right: PendingTask['keys']): boolean {
  return !left || !right || left.some((key) => right.some((other) => isSameGradeKey(key, other)));
}

/**
 * Input can be faster than storage. A write therefore waits for pending writes to the same cells,
 * and is built from the state that they leave instead of the records of the last render.
 */
export function useGradeWriter(classId: string): GradeWriter {
  const store = useStore<RootState>();
  const save = useSave();
  const pendingTasks = useRef(new Set<PendingTask>());
  const undoStack = useRef<UndoStep[]>([]);
  const clearedGrades = useRef<readonly Grade[]>([]);
  const [canUndo, setCanUndo] = useState(false);
  const [pendingEdits, setPendingEdits] = useState<readonly GradeEdit[]>([]);
  const [failedEdits, setFailedEdits] = useState<readonly GradeEdit[]>([]);
  useUnloadWarning(pendingEdits.length + failedEdits.length > 0);

  function enqueueTask<Result>(
    keys: PendingTask['keys'],
    runTask: () => Promise<Result>,
  ): Promise<Result> {
    const dependencies = [...pendingTasks.current]
      .filter((other) => mayOverlap(keys, other.keys))
      .map((other) => other.completion);
    const completion =
      dependencies.length > 0 ? Promise.all(dependencies).then(runTask) : runTask();
    const task = { keys, completion };
    pendingTasks.current.add(task);
    return completion.finally(() => pendingTasks.current.delete(task));
  }

  /** As in a spreadsheet, clearing a cell and typing a new value keeps its comment. */
  function preserveComment(edit: GradeEdit, grades: readonly Grade[]): GradeEdit {
    const clearedGrade = edit.input === null && findGrade(grades, edit);
    if (clearedGrade) clearedGrades.current = [clearedGrade, ...clearedGrades.current];
    return { ...edit, initialComment: findGrade(clearedGrades.current, edit)?.comment };
  }

  async function saveEdits(edits: readonly GradeEdit[]): Promise<boolean> {
    const isSaved = await save(
      (context) => {
        const records = selectClassRecords(store.getState(), classId, ['grades']);
        if (!records) throw new Error(`The grades of classId ${classId} are not loaded.`);
        return buildGradeEdits(
          records,
          edits.map((edit) => preserveComment(edit, records.grades)),
          context,
        );
      },
      {
        onSaved: (changes) => {
          if (changes.length === 0) return;
          undoStack.current.push({ key: edits[0], changes });
          setCanUndo(true);
        },
      },
    );
    setFailedEdits((previousEdits) => {
      if (isSaved && previousEdits.length === 0) return previousEdits;
      const otherEdits = previousEdits.filter((other) => !mayOverlap(edits, [other]));
      return isSaved ? otherEdits : [...otherEdits, ...edits];
    });
    return isSaved;
  }

  async function writeEdits(edits: readonly GradeEdit[]): Promise<boolean> {
    setPendingEdits((previousEdits) => [...previousEdits, ...edits]);
    const isSaved = await enqueueTask(edits, () => saveEdits(edits));
    setPendingEdits((previousEdits) => previousEdits.filter((edit) => !edits.includes(edit)));
    return isSaved;
  }

  async function revertLastStep(): Promise<GradeKey | undefined> {
    const step = undoStack.current[undoStack.current.length - 1];
    if (!step || !(await save(() => step.changes))) return undefined;
    undoStack.current.pop();
    setCanUndo(undoStack.current.length > 0);
    return step.key;
  }

  return {
    writeEdits,
    undoLastWrite: () => enqueueTask(null, revertLastStep),
    canUndo,
    pendingEdits,
    failedEdits,
  };
}
