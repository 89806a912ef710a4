import { z } from 'zod';

import {
  idSchema,
  localDateSchema,
  periodSchema,
  schoolYearNameSchema,
  timeSchema,
} from './fields';

export const slotSchema = z.object({
  classId: idSchema,
  weekday: z.int().min(1).max(5),
  period: periodSchema,
  startTime: timeSchema,
  endTime: timeSchema,
  room: z.string(),
  weekPattern: z.enum(['all', 'odd', 'even']),
  /** Overrides the subject of the class. */
  subject: z.string().nullish(),
  /** First date of validity, inclusive. Unset means the start of the class's school year. */
  validFrom: localDateSchema.nullish(),
  /** Last date of validity, inclusive. Unset means the end of the class's school year. */
  validUntil: localDateSchema.nullish(),
});

export const lessonSchema = z.object({
  classId: idSchema,
  slotId: idSchema.nullable(),
  date: localDateSchema,
  topic: z.string().max(120),
  content: z.string(),
  homework: z.string(),
  note: z.string(),
  status: z.enum(['planned', 'held', 'cancelled']),
  materialIds: z.array(idSchema),
  /** The period of a lesson without a slot. */
  period: periodSchema.nullish(),
});

export const schoolYearSchema = z.object({
  name: schoolYearNameSchema,
  startDate: localDateSchema,
  secondTermStartDate: localDateSchema,
  endDate: localDateSchema,
  holidays: z.array(z.object({ name: z.string(), from: localDateSchema, to: localDateSchema })),
});

export const bellScheduleSchema = z.object({
  periods: z.array(z.object({ startTime: timeSchema, endTime: timeSchema })).length(12),
});
