import { useRef, useState } from 'react';

import { buildAttendanceChanges, type AttendanceMark } from '../../../domain/absences';
import type { Absence, Student } from '../../../domain/records';
import { formatStudentName } from '../../../domain/students';
import { useHaptics } from '../../../hooks/useHaptics';
import { useSave } from '../../../hooks/useSave';
import { useUnloadWarning } from '../../../hooks/useUnloadWarning';
import type { OpenLesson } from '../useOpenLesson';
import { useStateLabel } from './useStateLabel';

/** Sets the state of a student in all periods of the lesson. A null `mark` means present. */
export type MarkStudent = (student: Student, mark: AttendanceMark | null) => Promise<void>;

/** The marks that are being stored, by student id. */
type PendingMarks = Map<string, AttendanceMark | null>;

export function useMarkStudent(
  { entry, dayPeriods }: OpenLesson,
  absences: readonly Absence[],
): { markStudent: MarkStudent; pendingMarks: PendingMarks } {
  const getStateLabel = useStateLabel();
  const { confirmMark } = useHaptics();
  const save = useSave();
  const savingMarks = useRef<PendingMarks>(new Map());
  const [pendingMarks, setPendingMarks] = useState<PendingMarks>(() => new Map());
  useUnloadWarning(pendingMarks.size > 0);

  const markStudent: MarkStudent = async (student, mark) => {
    // A second tap before the first is stored would insert a second absence.
    if (savingMarks.current.has(student.id)) return;
    savingMarks.current.set(student.id, mark);
    setPendingMarks(new Map(savingMarks.current));
    const target = { absences, student, date: entry.date, periods: entry.periods, dayPeriods };
    const isSaved = await save((context) => buildAttendanceChanges(context, target, mark), {
      undoMessage: `${formatStudentName(student)}: ${getStateLabel(mark).label}`,
    });
    savingMarks.current.delete(student.id);
    setPendingMarks(new Map(savingMarks.current));
    if (isSaved) confirmMark();
  };
  return { markStudent, pendingMarks };
}
