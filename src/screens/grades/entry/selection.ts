import type { GradeKey } from '../../../domain/grading/gradeChanges';
import type { GradeTable } from '../../../domain/grading/gradeTable';
import type { CellPosition } from '../../../domain/grading/paste';
import type { Assessment, Student } from '../../../domain/records';

export interface CellSelection extends CellPosition {
  key: GradeKey;
  student: Student;
  assessment: Assessment;
}

/** A selection is held by ids, so that it stays on its grade when a sync adds rows or columns. */
export function resolveSelection(table: GradeTable, key: GradeKey | null): CellSelection | null {
  const rowIndex = table.students.findIndex(({ id }) => id === key?.studentId);
  const columnIndex = table.assessments.findIndex(({ id }) => id === key?.assessmentId);
  const student = table.students[rowIndex];
  const assessment = table.assessments[columnIndex];
  return key && student && assessment ? { key, student, assessment, rowIndex, columnIndex } : null;
}

/** Returns null for a position outside `table`. */
export function getKeyAt(
  table: GradeTable,
  rowIndex: number,
  columnIndex: number,
): GradeKey | null {
  const student = table.students[rowIndex];
  const assessment = table.assessments[columnIndex];
  return student && assessment ? { studentId: student.id, assessmentId: assessment.id } : null;
}

/** The next cell down whose student was in the class at the time, or null after the last one. */
export function getNextStudentKey(
  table: GradeTable,
  { rowIndex, columnIndex, assessment }: CellSelection,
): GradeKey | null {
  const nextRowIndex = table.students.findIndex(
    (student, index) =>
      index > rowIndex && table.getCell(student, assessment).status !== 'notEnrolled',
  );
  return getKeyAt(table, nextRowIndex, columnIndex);
}
