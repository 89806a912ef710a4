import { useRef } from 'react';

import { buildAttendanceChanges, type AttendanceMark } from '../../../domain/absences';
import type { Absence, Student } from '../../../domain/records';
import { formatStudentName } from '../../../domain/students';
import { useHaptics } from '../../../hooks/useHaptics';
import { useSave } from '../../../hooks/useSave';
import type { OpenLesson } from '../useOpenLesson';
import { useStateLabel } from './useStateLabel';

/** Sets the state of a student in all periods of the lesson. A null `mark` means present. */
export type MarkStudent = (student: Student, mark: AttendanceMark | null) => Promise<void>;

export function useMarkStudent(
  { entry, dayPeriods }: OpenLesson,
  absences: readonly Absence[],
): MarkStudent {
  const getStateLabel = useStateLabel();
  const { confirmMark } = useHaptics();
  const save = useSave();
  // A second tap before the first is stored would insert a second absence.
  const savingStudentIds = useRef(new Set<string>());

  return async (student, mark) => {
    if (savingStudentIds.current.has(student.id)) return;
    savingStudentIds.current.add(student.id);
    const target = { absences, student, date: entry.date, periods: entry.periods, dayPeriods };
    const isSaved = await save((context) => buildAttendanceChanges(context, target, mark), {
      undoMessage: `${formatStudentName(student)}: ${getStateLabel(mark).label}`,
    });
    savingStudentIds.current.delete(student.id);
    if (isSaved) confirmMark();
  };
}
