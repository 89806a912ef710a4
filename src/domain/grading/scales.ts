import type { ClassRecords, GradeScale } from '../records';
import { assessmentTypeSchema, gradeScaleSchema } from '../records/grading';

export const GRADE_SCALES = gradeScaleSchema.options;
export const ASSESSMENT_TYPES = assessmentTypeSchema.options;

export interface ScaleDefinition {
  best: number;
  worst: number;
  /** The distance between adjacent grades, or null on a continuous scale. */
  step: number | null;
}

export const SCALE_DEFINITIONS: Record<GradeScale, ScaleDefinition> = {
  '1-6': { best: 1, worst: 6, step: 0.25 },
  '15-0': { best: 15, worst: 0, step: 1 },
  percent: { best: 100, worst: 0, step: null },
};

/** The rows of one-tap keys, where null is a gap. Other percentages are typed as digits. */
export const KEYPAD_ROWS: Record<GradeScale, (number | null)[][]> = {
  '1-6': [
    [null, 1.75, 2.75, 3.75, 4.75, 5.75],
    [1, 2, 3, 4, 5, 6],
    [1.25, 2.25, 3.25, 4.25, 5.25, null],
    [1.5, 2.5, 3.5, 4.5, 5.5, null],
  ],
  '15-0': [
    [15, 14, 13, 12, 11, 10],
    [9, 8, 7, 6, 5, 4],
    [3, 2, 1, 0, null, null],
  ],
  percent: [
    [100, 95, 90, 85, 80, 75],
    [70, 65, 60, 55, 50, 45],
    [40, 30, 20, 10, 0, null],
  ],
};

export function isOnScale(value: number, scale: GradeScale): boolean {
  const { best, worst, step } = SCALE_DEFINITIONS[scale];
  const isInRange = value >= Math.min(best, worst) && value <= Math.max(best, worst);
  return isInRange && (step === null || Number.isInteger(value / step));
}

/** Maps the worst grade to 0 and the best to 1, so that higher is better on every scale. */
export function normalizeGrade(value: number, scale: GradeScale): number {
  const { best, worst } = SCALE_DEFINITIONS[scale];
  return Math.abs((value - worst) / (best - worst));
}

/** True for a grade or average that rounds to 5 or 6, or to under 5 points, or is under 50 %. */
export function isFailing(value: number, scale: GradeScale): boolean {
  switch (scale) {
    case '1-6':
      return value >= 4.5;
    case '15-0':
      return value < 4.5;
    case 'percent':
      return value < 50;
  }
}

/** False for a grade that was synced or restored after its class had changed to `scale`. */
export function wasEnteredOnScale(
  grade: { scale?: GradeScale | null },
  scale: GradeScale,
): boolean {
  return (grade.scale ?? scale) === scale;
}

/** Counts the grades that `newScale` would reinterpret. The scale may change only if this is 0. */
export function countGradesBlockingScale(
  { schoolClass, grades, reportGrades }: ClassRecords<'grades' | 'reportGrades'>,
  newScale: GradeScale,
): number {
  if (newScale === schoolClass.gradeScale) return 0;
  return [...grades, ...reportGrades].filter(
    (grade) => (grade.scale ?? schoolClass.gradeScale) !== newScale,
  ).length;
}
