import type { GradeInput } from '../../src/domain/grading/gradeChanges';
import { convertPointsToGrade, getGradingKey } from '../../src/domain/grading/gradingKeys';
import { SCALE_DEFINITIONS } from '../../src/domain/grading/scales';
import type { AssessmentType, GradeScale } from '../../src/domain/records';
import { buildInsert, type RecordChange } from '../../src/domain/records/changes';
import { deriveRecordId } from '../../src/domain/records/ids';
import type { ClassContext } from './context';
import { getItemAtFraction } from './random';

interface AssessmentKind {
  title: string;
  type: AssessmentType;
  weight: number;
  maxPoints?: number;
}

const ASSESSMENT_CYCLE: readonly AssessmentKind[] = [
  { title: 'Participation', type: 'oral', weight: 1 },
  { title: 'Homework', type: 'homework', weight: 0.5 },
  { title: 'Quiz', type: 'other', weight: 1 },
  { title: 'Exam', type: 'exam', weight: 3, maxPoints: 50 },
  { title: 'Board work', type: 'oral', weight: 1 },
  { title: 'Worksheet', type: 'homework', weight: 0.5 },
  { title: 'Group work', type: 'oral', weight: 1 },
  { title: 'Exercise book', type: 'other', weight: 0.5 },
];

const MISSING_GRADE_PROBABILITY = 0.04;

/** Maps a `result` from 0 (worst) to 1 (best) to the nearest grade on `scale`. */
function convertToGrade(result: number, scale: GradeScale): number {
  const { best, worst, step } = SCALE_DEFINITIONS[scale];
  const value = worst + (best - worst) * result;
  return Math.round(value / (step ?? 1)) * (step ?? 1);
}

function drawGrade(
  { course, random }: ClassContext,
  { maxPoints }: AssessmentKind,
  ability: number,
): GradeInput {
  const result = Math.min(Math.max(random.drawAround(ability, 0.25), 0), 1);
  if (!maxPoints) return { value: convertToGrade(result, course.gradeScale) };
  // Half of the points is a bare pass, so scores lie higher on their range than grades do.
  const points = Math.round(Math.sqrt(result) * maxPoints);
  return {
    points,
    value: convertPointsToGrade(points, maxPoints, getGradingKey({}, course.gradeScale)),
  };
}

function buildGrades(
  context: ClassContext,
  assessmentId: string,
  kind: AssessmentKind,
): RecordChange[] {
  const { classId, deriveId, random, students } = context;
  return students
    .filter(() => !random.drawBoolean(MISSING_GRADE_PROBABILITY))
    .map(({ id: studentId, ability }) =>
      buildInsert('grades', deriveRecordId(deriveId, 'grades', { assessmentId, studentId }), {
        classId,
        assessmentId,
        studentId,
        ...drawGrade(context, kind, ability),
        comment: '',
      }),
    );
}

/** Builds `assessmentCount` graded assessments, spread evenly over the past lessons. */
export function buildAssessments(context: ClassContext, assessmentCount: number): RecordChange[] {
  const { classId, pastDays, today } = context;
  const dates = pastDays.length > 0 ? pastDays.map(({ date }) => date) : [today];
  const cycleCount = Math.ceil(assessmentCount / ASSESSMENT_CYCLE.length);
  const kinds = Array.from({ length: cycleCount }, (_, cycleIndex) =>
    ASSESSMENT_CYCLE.map((kind) => ({ ...kind, title: `${kind.title} ${cycleIndex + 1}` })),
  ).flat();

  return kinds.slice(0, assessmentCount).flatMap((kind, index) => {
    const id = context.createId();
    const date = getItemAtFraction(dates, (index + 0.5) / assessmentCount);
    return [
      buildInsert('assessments', id, { ...kind, classId, date, note: '' }),
      ...buildGrades(context, id, kind),
    ];
  });
}

export function buildFirstTermReportGrades(context: ClassContext): RecordChange[] {
  const { classId, course, deriveId, students, today, year } = context;
  if (today < year.secondTermStartDate) return [];
  return students.map(({ id: studentId, ability }) =>
    buildInsert('reportGrades', deriveRecordId(deriveId, 'reportGrades', { studentId, term: 1 }), {
      classId,
      studentId,
      term: 1,
      value: Math.round(convertToGrade(ability, course.gradeScale)),
    }),
  );
}
