import {
  addDaysToDate,
  getSchoolYearName,
  getStartYear,
  getWeekday,
  isInRange,
  listDates,
} from '../dates';
import { memoize } from '../memoize';
import type { DateRange, FieldsOf, LocalDate } from '../records';
import type { Holiday } from '../records/schedule';

/** The dates of a school year, stored or default. */
export type SchoolCalendar = FieldsOf<'schoolYears'>;
export const TERMS = [1, 2] as const;
export type Term = (typeof TERMS)[number];

/** ISO weekdays on which the timetable has lessons: Monday to Friday. */
export const WEEKDAYS: readonly number[] = [1, 2, 3, 4, 5];

function createDefaultYear(name: string): SchoolCalendar {
  const startYear = getStartYear(name);
  return {
    name,
    startDate: `${startYear}-08-01`,
    secondTermStartDate: `${startYear + 1}-02-01`,
    endDate: `${startYear + 1}-07-31`,
    holidays: [],
  };
}

/** Keeps the identity of each default year stable, for memoised callers. */
const getDefaultYear = memoize(createDefaultYear);

/** Returns the stored year called `name`, or else the statutory year from 1 August to 31 July. */
export function getSchoolYear(
  name: string,
  storedYears: readonly SchoolCalendar[] = [],
): SchoolCalendar {
  return storedYears.find((year) => year.name === name) ?? getDefaultYear(name);
}

export function getYearRange(year: SchoolCalendar): DateRange {
  return { from: year.startDate, to: year.endDate };
}

export function getTermRange(year: SchoolCalendar, term: Term): DateRange {
  return term === 1
    ? { from: year.startDate, to: addDaysToDate(year.secondTermStartDate, -1) }
    : { from: year.secondTermStartDate, to: year.endDate };
}

export function getTerm(year: SchoolCalendar, date: LocalDate): Term {
  return date < year.secondTermStartDate ? 1 : 2;
}

/** Returns the date of `year` that is nearest to `date`. */
export function clampToYear(year: SchoolCalendar, date: LocalDate): LocalDate {
  if (date < year.startDate) return year.startDate;
  return date > year.endDate ? year.endDate : date;
}

export function findHoliday(year: SchoolCalendar, date: LocalDate): Holiday | undefined {
  return year.holidays.find((holiday) => isInRange(date, holiday));
}

/** Whether `date` is a weekday within `year` and outside its holidays. */
function isSchoolDay(year: SchoolCalendar, date: LocalDate): boolean {
  return (
    isInRange(date, getYearRange(year)) &&
    !findHoliday(year, date) &&
    WEEKDAYS.includes(getWeekday(date))
  );
}

export function listSchoolDays(year: SchoolCalendar, range: DateRange): LocalDate[] {
  const dates = listDates({ from: clampToYear(year, range.from), to: clampToYear(year, range.to) });
  return dates.filter((date) => isInRange(date, range) && isSchoolDay(year, date));
}

/** Lists the school years of `classes` in ascending order. */
export function listYearsOfClasses(
  classes: readonly { schoolYear: string }[],
  storedYears: readonly SchoolCalendar[],
): SchoolCalendar[] {
  const names = [...new Set(classes.map(({ schoolYear }) => schoolYear))].sort();
  return names.map((name) => getSchoolYear(name, storedYears));
}

/**
 * Returns the first year of `classes` that has not ended on `date`, or else their last one.
 * Without classes, returns the year that `date` is in.
 */
export function getCurrentYear(
  classes: readonly { schoolYear: string }[],
  storedYears: readonly SchoolCalendar[],
  date: LocalDate,
): SchoolCalendar {
  const years = listYearsOfClasses(classes, storedYears);
  return (
    years.find(({ endDate }) => date <= endDate) ??
    years.at(-1) ??
    getSchoolYear(getSchoolYearName(date), storedYears)
  );
}
