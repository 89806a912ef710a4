import type { Absence } from '../records';

/** The periods that an entry covers: a list of period numbers, or the whole day. */
export type AbsencePeriods = Readonly<Absence['periods']>;

export function coversPeriod(periods: AbsencePeriods, period: number): boolean {
  return periods === 'day' || periods.includes(period);
}

export function doPeriodsOverlap(left: AbsencePeriods, right: AbsencePeriods): boolean {
  return left === 'day' || left.some((period) => coversPeriod(right, period));
}

/** Returns `periods` in ascending order without duplicates. */
export function sortPeriods(periods: readonly number[]): number[] {
  return [...new Set(periods)].sort((left, right) => left - right);
}

export function normalizePeriods(periods: AbsencePeriods): Absence['periods'] {
  return periods === 'day' ? periods : sortPeriods(periods);
}

export function getPeriodsKey(periods: AbsencePeriods): string {
  return String(normalizePeriods(periods));
}
