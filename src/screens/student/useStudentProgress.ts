import { useMemo } from 'react';

import { countAbsences, type AbsenceTotals } from '../../domain/absences';
import type { SchoolCalendar } from '../../domain/calendar';
import type { Average } from '../../domain/grading/averages';
import type { GradeEntry } from '../../domain/grading/entries';
import type { GradeTable } from '../../domain/grading/gradeTable';
import type { Note, Student } from '../../domain/records';
import { useGradeTable } from '../../hooks/useGradeTable';
import { useClassRecords } from '../../hooks/useRecords';
import { useTeachingDays } from '../../hooks/useTeachingDays';

export interface StudentProgress {
  student: Student;
  table: GradeTable;
  year: SchoolCalendar;
  entries: readonly GradeEntry[];
  average: Average;
  absenceTotals: AbsenceTotals;
  /** Newest first. */
  notes: readonly Note[];
}

/** Undefined while loading, and null if the class has no such student. */
export function useStudentProgress(
  classId: string,
  studentId: string,
): StudentProgress | null | undefined {
  const table = useGradeTable(classId);
  const records = useClassRecords(classId, ['absences', 'notes']);
  const teachingDays = useTeachingDays(classId);

  return useMemo(() => {
    if (!table || !records || !teachingDays) return undefined;
    const student = table.students.find(({ id }) => id === studentId);
    if (!student) return null;

    const absences = records.absences.filter((absence) => absence.studentId === studentId);
    return {
      student,
      table,
      year: teachingDays.year,
      entries: table.getStudentEntries(student),
      average: table.getAverage(student),
      absenceTotals: countAbsences(absences, teachingDays.getTeachingDay),
      notes: records.notes
        .filter((note) => note.studentId === studentId)
        .sort((left, right) =>
          left.date + left.createdAt > right.date + right.createdAt ? -1 : 1,
        ),
    };
  }, [table, records, teachingDays, studentId]);
}
