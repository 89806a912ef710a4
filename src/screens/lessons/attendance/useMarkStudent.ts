import { buildAttendanceChanges, type AttendanceMark } from '../../../domain/absences';
import type { Student } from '../../../domain/records';
import { formatStudentName } from '../../../domain/students';
import { useHaptics } from '../../../hooks/useHaptics';
import { useQueuedSave } from '../../../hooks/useQueuedSave';
import { useUnsavedEntries } from '../../../hooks/useUnsavedEntries';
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
  const { pendingEntries, failedEntries, trackEntries } = useUnsavedEntries<StudentMark>(
    (left, right) => left.student.id === right.student.id,
  );

  const markStudent: MarkStudent = async (student, mark) => {
    const target = { student, date: entry.date, periods: entry.periods, dayPeriods };
    const saveMark = (): Promise<boolean> =>
      save(
        (context, { absences }) => buildAttendanceChanges(context, { ...target, absences }, mark),
        { undoMessage: `${formatStudentName(student)}: ${getStateLabel(mark).label}` },
      );
    if (await trackEntries([{ student, mark }], saveMark)) confirmMark();
  };

  const pendingMarks = new Map(pendingEntries.map(({ student, mark }) => [student.id, mark]));
  return { markStudent, pendingMarks, failedMarks: failedEntries };
}
