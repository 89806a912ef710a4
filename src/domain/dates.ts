import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getISODay } from 'date-fns/getISODay';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { formatISO } from 'date-fns/formatISO';

import { memoize } from './memoize';
import type { DateRange, LocalDate } from './records';

const FIRST_MONTH_OF_SCHOOL_YEAR = 8;

export const ALL_DATES: DateRange = { from: '0000-01-01', to: '9999-12-31' };

/** The calendar date of `instant` in the device's time zone. */
export function toLocalDate(instant: Date): LocalDate {
  return formatISO(instant, { representation: 'date' });
}

/** The wall-clock time of `instant` as "HH:MM". */
export function toLocalTime(instant: Date): string {
  return formatISO(instant, { representation: 'time' }).slice(0, 5);
}

/** Noon of `date` in the device's time zone, so that a clock change cannot shift the day. */
export function parseLocalDate(date: LocalDate): Date {
  return new Date(
    Number(date.slice(0, 4)),
    Number(date.slice(5, 7)) - 1,
    Number(date.slice(8)),
    12,
  );
}

export function addDaysToDate(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

/** The number of days from `from` to `to`; negative if `to` is earlier. */
export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(to), parseLocalDate(from));
}

/** 1 for Monday to 7 for Sunday. */
export const getWeekday = memoize((date: LocalDate): number => getISODay(parseLocalDate(date)));

export function getMonday(date: LocalDate): LocalDate {
  return addDaysToDate(date, 1 - getWeekday(date));
}

export function getMonthRange(date: LocalDate): DateRange {
  return { from: `${date.slice(0, 7)}-01`, to: toLocalDate(lastDayOfMonth(parseLocalDate(date))) };
}

export function isInRange(date: LocalDate, range: DateRange): boolean {
  return range.from <= date && date <= range.to;
}

export function doRangesOverlap(left: DateRange, right: DateRange): boolean {
  return left.from <= right.to && right.from <= left.to;
}

const getNextDate = memoize((date: LocalDate): LocalDate => addDaysToDate(date, 1));

/** Every date of `range` in order; empty if `range.to` is before `range.from`. */
export function listDates(range: DateRange): LocalDate[] {
  const dates: LocalDate[] = [];
  for (let date = range.from; date <= range.to; date = getNextDate(date)) {
    dates.push(date);
  }
  return dates;
}

function formatSchoolYearName(startYear: number): string {
  return `${startYear}/${String(startYear + 1).slice(-2)}`;
}

/** The name ("2026/27") of the statutory school year, 1 August to 31 July, that contains `date`. */
export function getSchoolYearName(date: LocalDate): string {
  const year = Number(date.slice(0, 4));
  const month = Number(date.slice(5, 7));
  return formatSchoolYearName(month >= FIRST_MONTH_OF_SCHOOL_YEAR ? year : year - 1);
}

/** 2026 for the school year "2026/27". */
export function getStartYear(schoolYearName: string): number {
  return Number(schoolYearName.slice(0, 4));
}

export function shiftSchoolYearName(name: string, yearCount: number): string {
  return formatSchoolYearName(getStartYear(name) + yearCount);
}
