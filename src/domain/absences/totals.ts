import { isInRange } from '../dates';
import { groupBy } from '../groupBy';
import type { DateRange, LocalDate } from '../records';
import { compareText } from '../text';
import { coversPeriod, doPeriodsOverlap, getPeriodsKey, sortPeriods } from './periods';
import { mergeAbsenceFields, type AbsenceFields } from './state';

/** The lessons of a class on one date, against which its absences are counted. */
export interface TeachingDay {
  /** The periods with a lesson, including cancelled ones. */
  periods: readonly number[];
  cancelledPeriods: readonly number[];
  isHoliday: boolean;
}

export type GetTeachingDay = (date: LocalDate) => TeachingDay;

export interface AbsenceTotals {
  /** Whole-day absences on dates without lessons. Other whole days count as their lessons. */
  excusedDays: number;
  unexcusedDays: number;
  excusedLessons: number;
  unexcusedLessons: number;
  lateCount: number;
  lateMinutes: number;
}

function createEmptyTotals(): AbsenceTotals {
  return {
    excusedDays: 0,
    unexcusedDays: 0,
    excusedLessons: 0,
    unexcusedLessons: 0,
    lateCount: 0,
    lateMinutes: 0,
  };
}

/** Totals the `absences` of one or more students of a class, within `range` if it is given. */
export function countAbsences(
  absences: readonly AbsenceFields[],
  getTeachingDay: GetTeachingDay,
  range?: DateRange,
): AbsenceTotals {
  const totals = createEmptyTotals();
  const inRange = absences.filter(({ date }) => !range || isInRange(date, range));
  for (const records of groupBy(inRange, ({ studentId, date }) => studentId + date).values()) {
    const day = getTeachingDay(records[0].date);
    const effectiveRecords = records.filter((record) => isCounted(record, day));
    addMissedTime(totals, effectiveRecords, day);
    addLateness(totals, effectiveRecords);
  }
  return totals;
}

/** Adds up the totals of different students. */
export function sumAbsenceTotals(studentTotals: readonly AbsenceTotals[]): AbsenceTotals {
  const sum = createEmptyTotals();
  for (const field of Object.keys(sum) as (keyof AbsenceTotals)[]) {
    for (const totals of studentTotals) sum[field] += totals[field];
  }
  return sum;
}

export function countMissedLessons(totals: AbsenceTotals): number {
  return totals.excusedLessons + totals.unexcusedLessons;
}

export function countMissedDays(totals: AbsenceTotals): number {
  return totals.excusedDays + totals.unexcusedDays;
}

/** The number of unexcused lessons plus the number of unexcused days without lessons. */
export function countUnexcused(totals: AbsenceTotals): number {
  return totals.unexcusedLessons + totals.unexcusedDays;
}

/** False for an entry that covers only cancelled lessons, or a holiday without lessons. */
export function isCounted({ periods }: Pick<AbsenceFields, 'periods'>, day: TeachingDay): boolean {
  if (day.periods.length === 0) return !day.isHoliday;
  const coveredPeriods = periods === 'day' ? day.periods : periods;
  return coveredPeriods.some((period) => !day.cancelledPeriods.includes(period));
}

function addMissedTime(totals: AbsenceTotals, records: AbsenceFields[], day: TeachingDay): void {
  const wholeDayRecords = records.filter((record) => record.periods === 'day');
  if (day.periods.length === 0 && wholeDayRecords.length > 0) {
    const { kind, excused } = mergeAbsenceFields(wholeDayRecords);
    if (kind === 'absent') totals[excused ? 'excusedDays' : 'unexcusedDays'] += 1;
    return;
  }
  const periods = records.flatMap((record) =>
    record.periods === 'day' ? day.periods : record.periods,
  );
  for (const period of sortPeriods(periods)) {
    if (day.cancelledPeriods.includes(period)) continue;
    const { kind, excused } = mergeAbsenceFields(
      records.filter((record) => coversPeriod(record.periods, period)),
    );
    if (kind === 'absent') totals[excused ? 'excusedLessons' : 'unexcusedLessons'] += 1;
  }
}

/** A lateness counts once, however many periods it covers. Of overlapping ones the longest counts. */
function addLateness(totals: AbsenceTotals, records: AbsenceFields[]): void {
  const winners = records.filter((record) => record.schoolEvent);
  const candidates = records
    .filter((record) => record.lateMinutes > 0)
    .sort(
      (left, right) =>
        right.lateMinutes - left.lateMinutes ||
        compareText(getPeriodsKey(left.periods), getPeriodsKey(right.periods)),
    );
  for (const candidate of candidates) {
    if (winners.some((winner) => doPeriodsOverlap(winner.periods, candidate.periods))) continue;
    winners.push(candidate);
    totals.lateCount += 1;
    totals.lateMinutes += candidate.lateMinutes;
  }
}
