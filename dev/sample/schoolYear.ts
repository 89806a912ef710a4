import { getSchoolYear, type SchoolCalendar } from '../../src/domain/calendar';
import { addDaysToDate, getMonday, getStartYear, isInRange } from '../../src/domain/dates';
import type { LocalDate } from '../../src/domain/records';

/** Returns the year called `name`. A holiday that contains `today` is left out. */
export function createSampleYear(name: string, today: LocalDate): SchoolCalendar {
  const startYear = getStartYear(name);
  const createHoliday = (holidayName: string, dateInFirstWeek: LocalDate, weekCount: number) => {
    const from = getMonday(dateInFirstWeek);
    return { name: holidayName, from, to: addDaysToDate(from, weekCount * 7 - 3) };
  };
  const holidays = [
    createHoliday('Summer holidays', `${startYear}-08-07`, 4),
    createHoliday('Autumn holidays', `${startYear}-10-20`, 2),
    createHoliday('Christmas holidays', `${startYear}-12-25`, 2),
    createHoliday('Winter holidays', `${startYear + 1}-02-07`, 1),
    createHoliday('Spring holidays', `${startYear + 1}-04-01`, 2),
  ];
  return { ...getSchoolYear(name), holidays: holidays.filter((range) => !isInRange(today, range)) };
}
