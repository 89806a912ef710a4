import { z } from 'zod';

import { idSchema } from './fields';

export const MAX_GRID_SIZE = 10;

const gridSizeSchema = z.int().min(1).max(MAX_GRID_SIZE);

/** Zero-based. Row 0 is nearest to the board, and column 0 is on the left when facing it. */
const deskSchema = z.object({ row: z.int(), col: z.int() });
export type Desk = z.infer<typeof deskSchema>;

export const seatingPlanSchema = z.object({
  classId: idSchema,
  name: z.string().trim().min(1),
  rows: gridSizeSchema,
  cols: gridSizeSchema,
  /** A desk without an item is empty. */
  seats: z.array(deskSchema.extend({ studentId: idSchema.nullable() })),
  active: z.boolean(),
  /** Among the plans with `active` set, the one with the latest timestamp is the active plan. */
  activatedAt: z.iso.datetime().nullish(),
  /** The columns that an aisle follows. */
  aisles: z.array(z.int()).nullish(),
  /** The grid positions without a desk. */
  removedDesks: z.array(deskSchema).nullish(),
  /** Shows the plan rotated by 180 degrees, as seen from the teacher's desk. */
  teacherView: z.boolean().nullish(),
});
