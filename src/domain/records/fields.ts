import { z } from 'zod';

/** A local calendar date as "YYYY-MM-DD". String order equals date order. */
export type LocalDate = string;

/** A range of local dates. Both ends are inclusive. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export const idSchema = z.guid();
export const localDateSchema = z.iso.date();
export const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
export const periodSchema = z.int().min(1).max(12);
export const schoolYearNameSchema = z.string().regex(/^\d{4}\/\d{2}$/);
