import { z } from 'zod';

import { idSchema } from './fields';

export const seatingPlanSchema = z.object({
  classId: idSchema,
  name: z.string().trim().min(1),
  rows: z.int().min(1).max(10),
  cols: z.int().min(1).max(10),
  seats: z.array(z.object({ row: z.int(), col: z.int(), studentId: idSchema.nullable() })),
  active: z.boolean(),
  /** Among the plans with `active` set, the one with the latest timestamp is the active plan. */
  activatedAt: z.iso.datetime().nullish(),
});
