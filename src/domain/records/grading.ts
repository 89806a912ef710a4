import { z } from 'zod';

import { idSchema, localDateSchema } from './fields';

export const gradeScaleSchema = z.enum(['1-6', '15-0', 'percent']);
export type GradeScale = z.infer<typeof gradeScaleSchema>;

export const assessmentTypeSchema = z.enum(['exam', 'oral', 'homework', 'other']);
export type AssessmentType = z.infer<typeof assessmentTypeSchema>;

export const gradeGroupSchema = z.object({
  types: z.array(assessmentTypeSchema),
  share: z.number().min(0).max(100),
});
export type GradeGroup = z.infer<typeof gradeGroupSchema>;

export const gradingKeySchema = z.object({
  scale: gradeScaleSchema,
  /** The minimum percentage of each grade, best grade first. Below the last lies the worst grade. */
  thresholds: z.array(z.object({ value: z.number(), minPercent: z.number().min(0).max(100) })),
});
export type GradingKey = z.infer<typeof gradingKeySchema>;

export const weightSchema = z.number().min(0.1).max(10);
export const maxPointsSchema = z.number().min(1).max(1000);

export const assessmentSchema = z.object({
  classId: idSchema,
  title: z.string().trim().min(1),
  type: assessmentTypeSchema,
  date: localDateSchema,
  weight: weightSchema,
  note: z.string(),
  /** When set, results are entered as points and graded by `gradingKey`. */
  maxPoints: maxPointsSchema.nullish(),
  gradingKey: gradingKeySchema.nullish(),
  /** Set only on the assessment that collects one day's oral marks. Its id derives from this date. */
  lessonDate: localDateSchema.nullish(),
});

export const gradeSchema = z.object({
  classId: idSchema,
  assessmentId: idSchema,
  studentId: idSchema,
  /** The grade when it was entered. `resolveGradeValue` returns the value that counts now. */
  value: z.number().min(0).max(100),
  comment: z.string(),
  points: z.number().min(0).nullish(),
  /** The scale of the class when `value` was entered. Unset means the current scale. */
  scale: gradeScaleSchema.nullish(),
});

export const reportGradeSchema = z.object({
  classId: idSchema,
  studentId: idSchema,
  term: z.literal([1, 2]),
  value: z.number().min(0).max(100),
  /** The scale of the class when `value` was entered. Unset means the current scale. */
  scale: gradeScaleSchema.nullish(),
});

export const noteSchema = z.object({
  classId: idSchema,
  studentId: idSchema.nullish(),
  lessonId: idSchema.nullish(),
  assessmentId: idSchema.nullish(),
  text: z.string(),
  date: localDateSchema,
});
