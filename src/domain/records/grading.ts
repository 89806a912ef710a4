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

export const assessmentSchema = z.object({
  classId: idSchema,
  title: z.string().trim().min(1),
  type: assessmentTypeSchema,
  date: localDateSchema,
  weight: z.number().min(0.1).max(10),
  note: z.string(),
});

export const gradeSchema = z.object({
  classId: idSchema,
  assessmentId: idSchema,
  studentId: idSchema,
  value: z.number().min(0).max(100),
  comment: z.string(),
});

export const reportGradeSchema = z.object({
  classId: idSchema,
  studentId: idSchema,
  term: z.literal([1, 2]),
  value: z.number().min(0).max(100),
});

export const noteSchema = z.object({
  classId: idSchema,
  studentId: idSchema.nullish(),
  lessonId: idSchema.nullish(),
  assessmentId: idSchema.nullish(),
  text: z.string(),
  date: localDateSchema,
});
