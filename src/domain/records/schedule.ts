import { z } from 'zod';

import {
  idSchema,
  localDateSchema,
  periodSchema,
  schoolYearNameSchema,
  timeSchema,
} from './fields';

export const MAX_TOPIC_LENGTH = 120;

export const weekPatternSchema = z.enum(['all', 'odd', 'even']);
export type WeekPattern = z.infer<typeof weekPatternSchema>;

export const slotSchema = z.object({
  classId: idSchema,
  weekday: z.int().min(1).max(5),
  period: periodSchema,
  startTime: timeSchema,
  endTime: timeSchema,
  room: z.string(),
  weekPattern: weekPatternSchema,
  /** Overrides the subject of the class. */
  subject: z.string().nullish(),
  /** First date of validity, inclusive. Unset means the start of the class's school year. */
  validFrom: localDateSchema.nullish(),
  /** Last date of validity, inclusive. Unset means the end of the class's school year. */
  validUntil: localDateSchema.nullish(),
});

export const lessonStatusSchema = z.enum(['planned', 'held', 'cancelled']);
export type LessonStatus = z.infer<typeof lessonStatusSchema>;

export const lessonSchema = z.object({
  classId: idSchema,
  /** Null for an extra lesson outside the timetable. */
  slotId: idSchema.nullable(),
  date: localDateSchema,
  topic: z.string().max(MAX_TOPIC_LENGTH),
  content: z.string(),
  homework: z.string(),
  note: z.string(),
  status: lessonStatusSchema,
  materialIds: z.array(idSchema),
  /** Unset means the period of the slot. A stored period outlasts the deletion of the slot. */
  period: periodSchema.nullish(),
  /** The room of an extra lesson. */
  room: z.string().nullish(),
  /** The date that the plan was written for, if a change of the timetable moved it here. */
  movedFrom: localDateSchema.nullish(),
});

const holidaySchema = z.object({ name: z.string(), from: localDateSchema, to: localDateSchema });
export type Holiday = z.infer<typeof holidaySchema>;

const weekCycleSchema = z.object({
  /** First date of validity, inclusive. Null means the start of the school year. */
  validFrom: localDateSchema.nullable(),
  /** A date in an A week, from which A (odd) and B (even) alternate. Null means ISO weeks. */
  anchorDate: localDateSchema.nullable(),
  /** Whether the alternation pauses in weeks that are holidays from Monday to Friday. */
  skipsHolidays: z.boolean(),
});
export type WeekCycle = z.infer<typeof weekCycleSchema>;

export const schoolYearSchema = z.object({
  name: schoolYearNameSchema,
  startDate: localDateSchema,
  secondTermStartDate: localDateSchema,
  endDate: localDateSchema,
  holidays: z.array(holidaySchema),
  /** In ascending order of `validFrom`. Dates before the first entry use ISO weeks. */
  weekCycles: z.array(weekCycleSchema).nullish(),
});

const periodTimesSchema = z.object({ startTime: timeSchema, endTime: timeSchema });
export type PeriodTimes = z.infer<typeof periodTimesSchema>;

export const bellScheduleSchema = z.object({ periods: z.array(periodTimesSchema).length(12) });
