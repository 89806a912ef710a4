import { useMemo } from 'react';

import {
  buildGradeTable,
  GRADE_TABLE_SOURCES,
  type GradeTable,
} from '../domain/grading/gradeTable';
import { useClassRecords } from './useRecords';

/** The live grade table of a class, or undefined while loading. */
export function useGradeTable(classId: string): GradeTable | undefined {
  const records = useClassRecords(classId, GRADE_TABLE_SOURCES);
  return useMemo(() => records && buildGradeTable(records), [records]);
}
