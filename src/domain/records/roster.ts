import { z } from 'zod';

import { idSchema, localDateSchema, schoolYearNameSchema } from './fields';
import { gradeGroupSchema, gradeScaleSchema } from './grading';

export const MAX_CLASS_NAME_LENGTH = 40;

export const classSchema = z.object({
  name: z.string().trim().min(1).max(MAX_CLASS_NAME_LENGTH),
  subject: z.string().trim(),
  schoolYear: schoolYearNameSchema,
  gradeScale: gradeScaleSchema,
  archived: z.boolean(),
  /** When set, averages use these shares instead of the plain weighted average. */
  gradeGroups: z.array(gradeGroupSchema).nullish(),
  /** Last year's class, whose lesson plans are offered once this class has a timetable. */
  planSourceClassId: idSchema.nullish(),
});

export const studentSchema = z.object({
  classId: idSchema,
  firstName: z.string().trim(),
  lastName: z.string().trim(),
  notes: z.string(),
  /** First day in the class, inclusive. */
  joinedOn: localDateSchema.nullish(),
  /** Last day in the class, inclusive. */
  leftOn: localDateSchema.nullish(),
});
