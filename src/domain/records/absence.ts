import { z } from 'zod';

import { idSchema, localDateSchema, periodSchema } from './fields';

export const absenceSchema = z.object({
  classId: idSchema,
  studentId: idSchema,
  date: localDateSchema,
  periods: z.union([z.literal('day'), z.array(periodSchema).min(1)]),
  excused: z.boolean(),
  reason: z.string(),
  /** A value above 0 makes the entry a lateness instead of a missed lesson. */
  lateMinutes: z.int().min(0).max(300),
  /** The student attended a school event, which counts as no absence. */
  schoolEvent: z.boolean().nullish(),
});
