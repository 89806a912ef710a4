import { parseGrade } from '../grades';
import type { Assessment, ClassRecords, Grade, GradeScale, SchoolClass } from '../records';
import { buildDelete, buildUpsert, type RecordChange } from '../records/changes';
import { deriveRecordId, type EditContext } from '../records/ids';
import { parseDecimal } from './decimals';
import { listStudentGrades } from './gradeIndex';
import { convertPointsToGrade, getGradingKey } from './gradingKeys';
import { isOnScale, wasEnteredOnScale } from './scales';

/** A grade value, with its points if the assessment is entered as points. */
export interface GradeInput {
  value: number;
  points?: number;
}

export interface GradeKey {
  assessmentId: string;
  studentId: string;
}

/** Sets one grade, or clears it if `input` is null. */
export interface GradeEdit extends GradeKey {
  input: GradeInput | null;
  /** The comment that a newly created grade starts with. */
  initialComment?: string;
}

export interface GradeTarget extends Omit<GradeEdit, 'input'> {
  schoolClass: Pick<SchoolClass, 'id' | 'gradeScale'>;
  /** The live grade of this assessment and student, if there is one. */
  grade?: Grade;
}

export function isSameGradeKey(left: GradeKey, right: GradeKey): boolean {
  return left.assessmentId === right.assessmentId && left.studentId === right.studentId;
}

export function findGrade(grades: readonly Grade[], key: GradeKey): Grade | undefined {
  return listStudentGrades(grades, key.studentId).find((grade) => isSameGradeKey(grade, key));
}

/** Parses `text` as points or as a grade, whichever `assessment` takes. Null if it is invalid. */
export function parseGradeInput(
  text: string,
  assessment: Pick<Assessment, 'maxPoints' | 'gradingKey'>,
  scale: GradeScale,
): GradeInput | null {
  if (!assessment.maxPoints) {
    const value = parseGrade(text, scale);
    return value === null ? null : { value };
  }
  const points = parseDecimal(text);
  if (points === null || points > assessment.maxPoints) return null;
  const key = getGradingKey(assessment, scale);
  return { value: convertPointsToGrade(points, assessment.maxPoints, key), points };
}

export function assertOnScale(value: number, scale: GradeScale): void {
  if (!isOnScale(value, scale)) throw new RangeError(`value ${value} is outside scale ${scale}`);
}

/** Sets the grade of `target`, or clears it if `input` is null. An unchanged grade is not written. */
export function buildGradeChanges(
  { schoolClass, assessmentId, studentId, grade, initialComment = '' }: GradeTarget,
  input: GradeInput | null,
  context: EditContext,
): RecordChange[] {
  if (input === null) return grade ? [buildDelete('grades', grade, context.now)] : [];

  const { value, points = null } = input;
  const scale = schoolClass.gradeScale;
  assertOnScale(value, scale);
  const isUnchanged =
    grade?.value === value && (grade.points ?? null) === points && wasEnteredOnScale(grade, scale);
  if (isUnchanged) return [];

  return [
    buildUpsert(
      'grades',
      grade?.id ?? deriveRecordId(context.deriveId, 'grades', { assessmentId, studentId }),
      { classId: schoolClass.id, assessmentId, studentId, value, comment: initialComment },
      { value, points, scale },
    ),
  ];
}

export function buildGradeEdits(
  { schoolClass, grades }: ClassRecords<'grades'>,
  edits: readonly GradeEdit[],
  context: EditContext,
): RecordChange[] {
  return edits.flatMap(({ input, ...key }) =>
    buildGradeChanges({ ...key, schoolClass, grade: findGrade(grades, key) }, input, context),
  );
}
