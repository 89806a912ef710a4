import { getISOWeek } from 'date-fns/getISOWeek';

import { addDaysToDate, countDaysBetween, getMonday, parseLocalDate } from '../dates';
import type { LocalDate } from '../records';
import type { WeekCycle } from '../records/schedule';
import { clampToYear, findHoliday, WEEKDAYS, type SchoolCalendar } from './schoolYear';

/** In an alternating cycle, week A is odd and week B is even. */
export type WeekParity = 'odd' | 'even';

const ISO_WEEK_CYCLE: WeekCycle = { validFrom: null, anchorDate: null, skipsHolidays: false };

const holidayMondaysByYear = new WeakMap<SchoolCalendar, LocalDate[]>();

export function getWeekNumber(date: LocalDate): number {
  return getISOWeek(parseLocalDate(date));
}

export function getWeekCycle(year: SchoolCalendar, date: LocalDate): WeekCycle {
  const startedCycles = year.weekCycles?.filter(({ validFrom }) => !validFrom || validFrom <= date);
  return startedCycles?.at(-1) ?? ISO_WEEK_CYCLE;
}

/** Returns the cycles of `year` with `cycle` in force from its `validFrom` to the year's end. */
export function appendWeekCycle(year: SchoolCalendar, cycle: WeekCycle): WeekCycle[] {
  const startDate = cycle.validFrom;
  if (!startDate || startDate <= year.startDate) return [{ ...cycle, validFrom: null }];
  const cycles = year.weekCycles ?? [];
  return [...cycles.filter(({ validFrom }) => !validFrom || validFrom < startDate), cycle];
}

export function getWeekParity(year: SchoolCalendar, date: LocalDate): WeekParity {
  const { anchorDate, skipsHolidays } = getWeekCycle(year, date);
  if (!anchorDate) return getWeekNumber(date) % 2 === 1 ? 'odd' : 'even';

  const firstMonday = getMonday(anchorDate < date ? anchorDate : date);
  const lastMonday = getMonday(anchorDate < date ? date : anchorDate);
  const skippedMondays = skipsHolidays
    ? listHolidayMondays(year).filter((monday) => firstMonday <= monday && monday < lastMonday)
    : [];
  const weekCount = countDaysBetween(firstMonday, lastMonday) / 7 - skippedMondays.length;
  return weekCount % 2 === 0 ? 'odd' : 'even';
}

/** Lists the Mondays of the weeks in which all five weekdays are holidays. */
function listHolidayMondays(year: SchoolCalendar): LocalDate[] {
  const cachedMondays = holidayMondaysByYear.get(year);
  if (cachedMondays) return cachedMondays;

  const candidates = new Set<LocalDate>();
  for (const { from, to } of year.holidays) {
    const lastDate = clampToYear(year, to);
    let monday = getMonday(clampToYear(year, from));
    for (; monday <= lastDate; monday = addDaysToDate(monday, 7)) candidates.add(monday);
  }
  const mondays = [...candidates].filter((monday) =>
    WEEKDAYS.every((weekday) => findHoliday(year, addDaysToDate(monday, weekday - 1))),
  );
  holidayMondaysByYear.set(year, mondays);
  return mondays;
}
