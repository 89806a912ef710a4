import { useState } from 'react';

import { buildAttendanceChanges, type AttendanceMark } from '../../../domain/absences';
import type { Student } from '../../../domain/records';
import { formatStudentName } from '../../../domain/students';
import { useHaptics } from '../../../hooks/useHaptics';
import { useQueuedSave } from '../../../hooks/useQueuedSave';
import { useUnloadWarning } from '../../../hooks/useUnloadWarning';
import type { OpenLesson } from '../useOpenLesson';
import { useStateLabel } from './useStateLabel';

/** Sets the state of a student in all periods of the lesson. A null `mark` means present. */
export type MarkStudent = (student: Student, mark: AttendanceMark | null) => Promise<void>;

interface StudentMark {
  student: Student;
  mark: AttendanceMark | null;
}

interface MarkWriter {
  markStudent: MarkStudent;
  /** The latest mark that is being stored, by student id. */
  pendingMarks: Map<string, AttendanceMark | null>;
  /** The marks whose write failed, until their student is marked again. */
  failedMarks: readonly StudentMark[];
}

export function useMarkStudent({ entry, dayPeriods }: OpenLesson): MarkWriter {
  const getStateLabel = useStateLabel();
  const { confirmMark } = useHaptics();
  const save = useQueuedSave(entry.classId, ['absences']);
  const [queuedMarks, setQueuedMarks] = useState<readonly StudentMark[]>([]);
  const [failedMarks, setFailedMarks] = useState<readonly StudentMark[]>([]);
  useUnloadWarning(queuedMarks.length + failedMarks.length > 0);

  const markStudent: MarkStudent = async (student, mark) => {
    const studentMark = { student, mark };
    setQueuedMarks((marks) => [...marks, studentMark]);
    const target = { student, date: entry.date, periods: entry.periods, dayPeriods };
    const isSaved = await save(
      (context, { absences }) => buildAttendanceChanges(context, { ...target, absences }, mark),
      { undoMessage: `${formatStudentName(student)}: ${getStateLabel(mark).label}` },
    );
    setQueuedMarks((marks) => marks.filter((other) => other !== studentMark));
    setFailedMarks((marks) => {
      const otherMarks = marks.filter((other) => other.student.id !== student.id);
      return isSaved ? otherMarks : [...otherMarks, studentMark];
    });
    if (isSaved) confirmMark();
  };

  const pendingMarks = new Map(queuedMarks.map(({ student, mark }) => [student.id, mark]));
  return { markStudent, pendingMarks, failedMarks };
}
