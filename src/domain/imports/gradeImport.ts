import { parseGrade } from '../grades';
import { parseDecimal } from '../grading/decimals';
import { resolveGradeValue } from '../grading/entries';
import { buildGradeChanges } from '../grading/gradeChanges';
import { groupBy } from '../groupBy';
import type { Assessment, ClassRecords } from '../records';
import { buildInsert, type RecordChange } from '../records/changes';
import type { EditContext } from '../records/ids';
import { buildStudentInsert, getNameKey, type StudentName } from '../students';
import type { ClassListEntry } from './classList';
import type { GradeColumn, GradeSheet } from './gradeSheet';

export type GradeRecords = ClassRecords<'students' | 'assessments' | 'grades'>;

/** What becomes of a row: `id` of a student of the class, a new student, or undecided. */
export type StudentMatch = { id: string } | 'new' | 'ambiguous';

export interface RejectedCell {
  row: ClassListEntry;
  column: GradeColumn;
  text: string;
  reason: 'outsideScale' | 'ambiguousStudent' | 'alreadyGraded' | 'takesPoints';
}

interface AcceptedCell {
  row: ClassListEntry;
  studentId: string | null;
  value: number;
}

export interface GradeImportPlan {
  /** `assessment` is undefined if the class has none with the column's title and date. */
  columns: { column: GradeColumn; assessment: Assessment | undefined; cells: AcceptedCell[] }[];
  rejectedCells: RejectedCell[];
}

/** Equal for "Weiß Anna" and "Anna Weiß". */
function getUnorderedNameKey(name: StudentName): string {
  return getNameKey(name).split(' ').sort().join(' ');
}

/** Matches rows to students by name. A name that occurs twice, on either side, is not guessed. */
export function matchStudents(
  rows: readonly ClassListEntry[],
  { students }: GradeRecords,
): StudentMatch[] {
  const studentsByName = groupBy(students, getUnorderedNameKey);
  const rowsByName = groupBy(rows, getUnorderedNameKey);
  return rows.map((row) => {
    const candidates = studentsByName.get(getUnorderedNameKey(row));
    if (!candidates) return 'new';
    const isUnique =
      candidates.length === 1 && rowsByName.get(getUnorderedNameKey(row))?.length === 1;
    return isUnique ? { id: candidates[0].id } : 'ambiguous';
  });
}

/** Sorts every filled cell of the included columns. A stored grade is never overwritten. */
export function planGradeImport(
  { studentRows, columns }: GradeSheet,
  matches: readonly StudentMatch[],
  records: GradeRecords,
): GradeImportPlan {
  const plan: GradeImportPlan = { columns: [], rejectedCells: [] };
  const scale = records.schoolClass.gradeScale;
  const studentIds = matches.map((match) => (typeof match === 'object' ? match.id : null));
  const isAmbiguous = (index: number): boolean =>
    matches[index] === 'ambiguous' ||
    studentIds.some(
      (id, otherIndex) => id !== null && otherIndex !== index && id === studentIds[index],
    );

  for (const column of columns.filter(({ isIncluded }) => isIncluded)) {
    const assessment = records.assessments.find(
      (candidate) =>
        candidate.title === column.title &&
        (column.date === null || candidate.date === column.date) &&
        !plan.columns.some((planned) => planned.assessment === candidate),
    );
    const storedGrades = records.grades.filter(
      ({ assessmentId }) => assessmentId === assessment?.id,
    );
    const cells: AcceptedCell[] = [];

    studentRows.forEach((row, index) => {
      const text = column.cells[index];
      if (!text) return;
      const rejectCell = (reason: RejectedCell['reason']): void => {
        plan.rejectedCells.push({ row, column, text, reason });
      };
      const studentId = studentIds[index] ?? null;
      const value = parseGrade(text, scale);
      const storedGrade = storedGrades.find((grade) => grade.studentId === studentId);

      if (assessment?.maxPoints) {
        // The cell may hold the points or the grade, so it is only compared with a stored result.
        const isStored =
          storedGrade &&
          (value === resolveGradeValue(storedGrade, assessment, scale) ||
            (parseDecimal(text) ?? NaN) === storedGrade.points);
        if (!isStored) rejectCell(storedGrade ? 'alreadyGraded' : 'takesPoints');
      } else if (value === null) rejectCell('outsideScale');
      else if (isAmbiguous(index)) rejectCell('ambiguousStudent');
      else if (!storedGrade) cells.push({ row, studentId, value });
      else if (storedGrade.value !== value) rejectCell('alreadyGraded');
    });
    plan.columns.push({ column, assessment, cells });
  }
  return plan;
}

/** A new assessment for which the sheet gives no date is dated today. */
export function buildGradeImport(
  plan: GradeImportPlan,
  { schoolClass }: GradeRecords,
  context: EditContext,
): RecordChange[] {
  const changes: RecordChange[] = [];
  const newStudentIds = new Map<ClassListEntry, string>();

  const ensureStudent = (row: ClassListEntry): string => {
    const id = newStudentIds.get(row) ?? context.createId();
    if (!newStudentIds.has(row)) changes.push(buildStudentInsert(id, schoolClass.id, row));
    newStudentIds.set(row, id);
    return id;
  };

  for (const { column, assessment, cells } of plan.columns) {
    if (cells.length === 0) continue;
    const assessmentId = assessment?.id ?? context.createId();
    if (!assessment) {
      const { title, type, weight, date } = column;
      const fields = {
        classId: schoolClass.id,
        title,
        type,
        weight,
        date: date ?? context.today,
        note: '',
      };
      changes.push(buildInsert('assessments', assessmentId, fields));
    }
    for (const { row, studentId, value } of cells) {
      const target = { schoolClass, assessmentId, studentId: studentId ?? ensureStudent(row) };
      changes.push(...buildGradeChanges(target, { value }, context));
    }
  }
  return changes;
}
