import { parseGradeInput, type GradeEdit } from './gradeChanges';
import type { GradeTable } from './gradeTable';

export interface CellPosition {
  rowIndex: number;
  columnIndex: number;
}

export type PasteResult =
  | { error: null; edits: GradeEdit[] }
  | { error: 'outsideTable' | 'notEnrolled' | 'outsideScale'; lineNumber: number; text: string };

/**
 * Maps cells copied from a spreadsheet onto `table`, starting at `origin`. A blank cell leaves its
 * grade as it is. One bad cell refuses the whole block, since it suggests that rows are misaligned.
 */
export function parsePastedGrades(
  clipboardText: string,
  table: GradeTable,
  origin: CellPosition,
): PasteResult {
  const edits: GradeEdit[] = [];
  for (const [lineIndex, line] of clipboardText.split(/\r\n?|\n/).entries()) {
    for (const [cellIndex, cellText] of line.split('\t').entries()) {
      const text = cellText.trim();
      if (text === '') continue;

      const lineNumber = lineIndex + 1;
      const student = table.students[origin.rowIndex + lineIndex];
      const assessment = table.assessments[origin.columnIndex + cellIndex];
      if (!student || !assessment) return { error: 'outsideTable', lineNumber, text };
      if (table.getCell(student, assessment).status === 'notEnrolled') {
        return { error: 'notEnrolled', lineNumber, text };
      }

      const input = parseGradeInput(text, assessment, table.schoolClass.gradeScale);
      if (!input) return { error: 'outsideScale', lineNumber, text };
      edits.push({ assessmentId: assessment.id, studentId: student.id, input });
    }
  }
  return { error: null, edits };
}
