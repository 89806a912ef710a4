import { getTermRange, getYearRange, TERMS, type SchoolCalendar, type Term } from '../calendar';
import { addDaysToDate, doRangesOverlap, getMonthRange } from '../dates';
import type { ClassRecords, DateRange, LocalDate } from '../records';

export type RangeSelection =
  | { preset: 'schoolYear' | 'firstTerm' | 'secondTerm' }
  | { preset: 'month'; date: LocalDate }
  | { preset: 'custom'; range: DateRange };

type DatedRecords = Pick<ClassRecords, 'assessments' | 'absences' | 'notes'>;

/** A class has one school year, so an entry dated outside of it still belongs to it. */
function getWholeYearRange(year: SchoolCalendar, records: DatedRecords): DateRange {
  const range = getYearRange(year);
  for (const { date } of [...records.assessments, ...records.absences, ...records.notes]) {
    if (date < range.from) range.from = date;
    if (date > range.to) range.to = date;
  }
  return range;
}

export function resolveRange(
  selection: RangeSelection,
  year: SchoolCalendar,
  records: DatedRecords,
): DateRange {
  const wholeYear = getWholeYearRange(year, records);
  switch (selection.preset) {
    case 'schoolYear':
      return wholeYear;
    case 'firstTerm':
      return { ...getTermRange(year, 1), from: wholeYear.from };
    case 'secondTerm':
      return { ...getTermRange(year, 2), to: wholeYear.to };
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
  return TERMS.filter((term) => doRangesOverlap(getTermRange(year, term), range));
}
