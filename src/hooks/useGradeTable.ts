import { weakMapMemoize } from '@reduxjs/toolkit';

import {
  buildGradeTable,
  GRADE_TABLE_SOURCES,
  type GradeTable,
} from '../domain/grading/gradeTable';
import { useClassRecords } from './useRecords';

// Screens that show the same records share one table.
const getGradeTable = weakMapMemoize(buildGradeTable);

/** The live grade table of a class, or undefined while loading. */
export function useGradeTable(classId: string): GradeTable | undefined {
  const records = useClassRecords(classId, GRADE_TABLE_SOURCES);
  return records && getGradeTable(records);
}
