import { addDaysToDate, doRangesOverlap, isInRange } from '../dates';
import type { DateRange, FieldsOf, LocalDate } from '../records';
import type { SchoolCalendar } from './schoolYear';

/** The fields that say when a slot takes place. */
export type SlotPosition = Pick<
  FieldsOf<'slots'>,
  'weekday' | 'period' | 'weekPattern' | 'validFrom' | 'validUntil'
>;

export function getSlotValidity(slot: SlotPosition, year: SchoolCalendar): DateRange {
  return { from: slot.validFrom ?? year.startDate, to: slot.validUntil ?? year.endDate };
}

export function isSlotValidOn(slot: SlotPosition, year: SchoolCalendar, date: LocalDate): boolean {
  return isInRange(date, getSlotValidity(slot, year));
}

/** Whether two slots need the same period in the same weeks. Odd and even may share a cell. */
function isSameCell(a: SlotPosition, b: SlotPosition): boolean {
  const shareWeeks =
    a.weekPattern === b.weekPattern || a.weekPattern === 'all' || b.weekPattern === 'all';
  return a.weekday === b.weekday && a.period === b.period && shareWeeks;
}

/** Finds another slot that collides with `slot`. `slots` are the teacher's slots in `year`. */
export function findOverlap<T extends SlotPosition>(
  slot: SlotPosition,
  slots: readonly T[],
  year: SchoolCalendar,
): T | undefined {
  const validity = getSlotValidity(slot, year);
  return slots.find((other) => {
    if (other === slot || !isSameCell(slot, other)) return false;
    return doRangesOverlap(validity, getSlotValidity(other, year));
  });
}

/**
 * Narrows the validity of `slot` around `date`, so that it starts after the `slots` that held its
 * cell earlier and ends before those that take it later.
 */
export function narrowValidity<T extends SlotPosition>(
  slot: T,
  slots: readonly SlotPosition[],
  year: SchoolCalendar,
  date: LocalDate,
): T {
  return slots.reduce((narrowed: T, other) => {
    if (!findOverlap(narrowed, [other], year)) return narrowed;
    const { from, to } = getSlotValidity(other, year);
    if (to < date) return { ...narrowed, validFrom: addDaysToDate(to, 1) };
    return from > date ? { ...narrowed, validUntil: addDaysToDate(from, -1) } : narrowed;
  }, slot);
}

/** Lists the dates after `date` on which a slot starts or stops being valid, in ascending order. */
export function listChangeDates(slots: readonly SlotPosition[], date: LocalDate): LocalDate[] {
  const dates = slots.flatMap(({ validFrom, validUntil }) => [
    ...(validFrom ? [validFrom] : []),
    ...(validUntil ? [addDaysToDate(validUntil, 1)] : []),
  ]);
  return [...new Set(dates)].filter((changeDate) => changeDate > date).sort();
}
