import { useMemo } from 'react';

import { listGradeEntries } from '../domain/grading/entries';
import { getLastOralMarkDates, listOverdueStudents } from '../domain/grading/oralMarks';
import type { LocalDate, Student } from '../domain/records';
import { useGradeFormat } from './useGradeFormat';
import { useClassRecords } from './useRecords';

/** All maps are keyed by student id. */
export interface OralMarks {
  /** The formatted marks of the day. */
  markTexts: ReadonlyMap<string, string>;
  lastMarkDates: ReadonlyMap<string, LocalDate>;
  /** The present students who have gone longest without a mark, longest first. */
  overdueStudentIds: ReadonlySet<string>;
}

/** The oral marks of a class as of `date`, or undefined while loading. */
export function useOralMarks(
  classId: string,
  date: LocalDate,
  presentStudents: readonly Student[],
): OralMarks | undefined {
  const records = useClassRecords(classId, ['assessments', 'grades']);
  const { formatGrade } = useGradeFormat();

  const marks = useMemo(() => {
    if (!records) return undefined;
    const entries = listGradeEntries(records);
    const markTexts = new Map(
      entries
        .filter(({ assessment }) => assessment.lessonDate === date)
        .map(({ grade, value }) => [
          grade.studentId,
          formatGrade(value, records.schoolClass.gradeScale),
        ]),
    );
    return { markTexts, lastMarkDates: getLastOralMarkDates(entries, date) };
  }, [records, date, formatGrade]);

  return useMemo(() => {
    if (!marks) return undefined;
    const overdueStudents = listOverdueStudents(presentStudents, marks.lastMarkDates, date);
    return { ...marks, overdueStudentIds: new Set(overdueStudents.map(({ id }) => id)) };
  }, [marks, presentStudents, date]);
}
