import { z } from 'zod';

import type { Grade } from '../records';
import {
  assessmentSchema,
  gradeGroupSchema,
  maxPointsSchema,
  weightSchema,
} from '../records/grading';
import { parseDecimal } from './decimals';
import { ASSESSMENT_TYPES } from './scales';

const percentSchema = z.number().positive().max(100);

/** A text field that holds a number valid under `numberSchema`. */
function createDecimalField(numberSchema: z.ZodNumber): z.ZodType<number, string> {
  return z
    .string()
    .transform((text) => parseDecimal(text) ?? NaN)
    .pipe(numberSchema);
}

export function getHighestPoints(grades: readonly Grade[]): number {
  return Math.max(0, ...grades.map(({ points }) => points ?? 0));
}

export type AssessmentFields = Pick<
  z.infer<typeof assessmentSchema>,
  'title' | 'type' | 'date' | 'weight' | 'note'
> & { maxPoints: number | null };

export type AssessmentFormValues = Omit<AssessmentFields, 'weight' | 'maxPoints'> & {
  weight: string;
  /** Null when results are entered as grades. */
  maxPoints: string | null;
};

/** `maxPoints` may not fall below `highestPoints`, the best result that is already entered. */
export function createAssessmentFormSchema(
  highestPoints: number,
): z.ZodType<AssessmentFields, AssessmentFormValues> {
  return assessmentSchema.pick({ type: true, date: true, note: true }).extend({
    title: z.string().trim(),
    weight: createDecimalField(weightSchema),
    maxPoints: createDecimalField(maxPointsSchema.min(highestPoints)).nullable(),
  });
}

/** Each minimum percentage must be below that of the next better grade. */
export const gradingKeyFormSchema = z.object({
  thresholds: z
    .array(z.object({ value: z.number(), minPercent: createDecimalField(percentSchema) }))
    .superRefine((thresholds, context) => {
      thresholds.forEach(({ minPercent }, index) => {
        if (minPercent >= (thresholds[index - 1]?.minPercent ?? Infinity)) {
          context.addIssue({ code: 'custom', path: [index, 'minPercent'] });
        }
      });
    }),
});

/**
 * Each assessment type must be in exactly one group. Shares are a ratio, such as 2 to 1.
 * An empty list stands for the plain weighted average.
 */
export const gradeGroupsFormSchema = z.object({
  groups: z
    .array(
      z.object({
        types: gradeGroupSchema.shape.types.min(1),
        share: createDecimalField(percentSchema),
      }),
    )
    .refine(
      (groups) =>
        groups.length === 0 ||
        ASSESSMENT_TYPES.every(
          (type) => groups.filter(({ types }) => types.includes(type)).length === 1,
        ),
    ),
});
