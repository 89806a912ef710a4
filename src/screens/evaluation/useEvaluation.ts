import { useMemo } from 'react';

import type { SchoolCalendar } from '../../domain/calendar';
import {
  computeEvaluation,
  EVALUATION_TABLES,
  resolveRange,
  type Evaluation,
  type RangeSelection,
} from '../../domain/evaluation';
import type { Student } from '../../domain/records';
import { useSchoolYear } from '../../hooks/useCalendar';
import { useClassRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';

export interface EvaluationResult {
  evaluation: Evaluation;
  year: SchoolCalendar;
  /** All students of the class. */
  students: readonly Student[];
}

/**
 * Evaluates a student, or the whole class if `studentId` is null or names no student of it.
 * Undefined while loading.
 */
export function useEvaluation(
  classId: string,
  studentId: string | null,
  selection: RangeSelection,
): EvaluationResult | undefined {
  const records = useClassRecords(classId, EVALUATION_TABLES);
  const year = useSchoolYear(records?.schoolClass.schoolYear);
  const today = useToday();

  return useMemo(() => {
    if (!records || !year) return undefined;
    const { students } = records;
    const student = students.find(({ id }) => id === studentId) ?? null;
    const range = resolveRange(selection, year, records);
    return {
      evaluation: computeEvaluation(records, year, { student, range, today }),
      year,
      students,
    };
  }, [records, selection, studentId, today, year]);
}
