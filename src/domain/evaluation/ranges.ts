import { getTermRange, getYearRange, type SchoolCalendar, type Term } from '../calendar';
import { addDaysToDate, getMonthRange } from '../dates';
import type { DateRange, LocalDate } from '../records';

export type RangeSelection =
  | { preset: 'schoolYear' | 'firstTerm' | 'secondTerm' }
  | { preset: 'month'; date: LocalDate }
  | { preset: 'custom'; range: DateRange };

export function resolveRange(selection: RangeSelection, year: SchoolCalendar): DateRange {
  switch (selection.preset) {
    case 'schoolYear':
      return getYearRange(year);
    case 'firstTerm':
      return getTermRange(year, 1);
    case 'secondTerm':
      return getTermRange(year, 2);
    case 'month':
      return getMonthRange(selection.date);
    case 'custom':
      return selection.range;
  }
}

/** Lists the first date of each month that `year` touches. */
export function listMonthStarts(year: SchoolCalendar): LocalDate[] {
  const starts: LocalDate[] = [];
  let month = getMonthRange(year.startDate);
  while (month.from <= year.endDate) {
    starts.push(month.from);
    month = getMonthRange(addDaysToDate(month.to, 1));
  }
  return starts;
}

/** Lists the half-years that share at least one day with `range`. */
export function listTermsInRange(year: SchoolCalendar, range: DateRange): Term[] {
  return ([1, 2] as const).filter((term) => {
    const termRange = getTermRange(year, term);
    return termRange.from <= range.to && range.from <= termRange.to;
  });
}
