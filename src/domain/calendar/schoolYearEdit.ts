import { z } from 'zod';

import { addDaysToDate, doRangesOverlap, getStartYear } from '../dates';
import type { LocalDate } from '../records';
import { buildUpsert, type RecordChange } from '../records/changes';
import { deriveRecordId, type EditContext } from '../records/ids';
import { schoolYearSchema, type Holiday } from '../records/schedule';
import { listLessons } from './lessons';
import { buildRelocationChanges } from './relocation';
import { findHoliday, getYearRange, type SchoolCalendar } from './schoolYear';
import { getFirstOpenDate, hasEntriesBefore, type ClassSchedule } from './slotEdit';

export type SchoolYearPatch = Partial<Omit<SchoolCalendar, 'name'>>;

/** The messages of the form schemas below. */
export type CalendarFormError =
  'missingDate' | 'missingName' | 'outsideYear' | 'beforeStart' | 'beforeSecondTerm';

const getMessage = (error: CalendarFormError): string => error;
const dateFieldSchema = z.iso.date(getMessage('missingDate'));

export type TermDates = Pick<SchoolCalendar, 'startDate' | 'secondTermStartDate' | 'endDate'>;

/** The dates must be in order, and within the two calendar years in `yearName`. */
export function createTermDatesSchema(yearName: string): z.ZodType<TermDates, TermDates> {
  const startYear = getStartYear(yearName);
  const dateSchema = dateFieldSchema.refine(
    (date) => [startYear, startYear + 1].includes(Number(date.slice(0, 4))),
    getMessage('outsideYear'),
  );
  return z
    .object({ startDate: dateSchema, secondTermStartDate: dateSchema, endDate: dateSchema })
    .refine((dates) => dates.startDate < dates.secondTermStartDate, {
      path: ['secondTermStartDate'],
      error: getMessage('beforeStart'),
    })
    .refine((dates) => dates.secondTermStartDate <= dates.endDate, {
      path: ['endDate'],
      error: getMessage('beforeSecondTerm'),
    });
}

export function isHolidayInYear(holiday: Holiday, year: SchoolCalendar): boolean {
  return doRangesOverlap(holiday, getYearRange(year));
}

export function createHolidaySchema(year: SchoolCalendar): z.ZodType<Holiday, Holiday> {
  return z
    .object({
      name: z.string().trim().min(1, getMessage('missingName')),
      from: dateFieldSchema,
      to: dateFieldSchema,
    })
    .refine(({ from, to }) => from <= to, { path: ['to'], error: getMessage('beforeStart') })
    .refine((holiday) => holiday.to < holiday.from || isHolidayInYear(holiday, year), {
      path: ['from'],
      error: getMessage('outsideYear'),
    });
}

export function hasSameDates(a: Holiday, b: Holiday): boolean {
  return a.from === b.from && a.to === b.to;
}

/** Sorts the holidays of `lists` by start date. Of those with equal dates, the last is kept. */
export function mergeHolidays(...lists: (readonly Holiday[])[]): Holiday[] {
  const holidaysByDates = new Map(
    lists.flat().map((holiday) => [holiday.from + holiday.to, holiday]),
  );
  return [...holidaysByDates].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, holiday]) => holiday);
}

/** Edits `year`, and moves the lessons that its `classes` planned ahead onto the new dates. */
export function buildSchoolYearChanges(
  year: SchoolCalendar,
  patch: SchoolYearPatch,
  classes: readonly ClassSchedule[],
  context: EditContext,
): RecordChange[] {
  const id = deriveRecordId(context.deriveId, 'schoolYears', year);
  const editedYear = { ...year, ...patch };
  return [
    buildUpsert('schoolYears', id, schoolYearSchema.parse(year), patch),
    ...classes.flatMap((records) => buildRelocationChanges(records, editedYear, null, context)),
  ];
}

/**
 * Lists the past dates whose figures `patch` can change: those on which a class with
 * entries gains or loses a lesson, or has an absence while the date becomes or stops being a holiday.
 */
export function listChangedPastDates(
  year: SchoolCalendar,
  patch: SchoolYearPatch,
  classes: readonly ClassSchedule[],
  today: LocalDate,
): LocalDate[] {
  const editedYear = { ...year, ...patch };
  const from = editedYear.startDate < year.startDate ? editedYear.startDate : year.startDate;

  const dates = classes.flatMap((records) => {
    const openDate = getFirstOpenDate([records], today);
    if (!hasEntriesBefore(records, openDate)) return [];
    const past = { from, to: addDaysToDate(openDate, -1) };
    const listKeys = (calendar: SchoolCalendar): string[] => [
      ...listLessons(records, calendar, past).map(({ date, period }) => `${date}/${period}`),
      ...records.absences
        .filter(({ date }) => date < openDate && findHoliday(calendar, date))
        .map(({ date }) => `${date}/holiday`),
    ];
    const keysBefore = new Set(listKeys(year));
    const keysAfter = new Set(listKeys(editedYear));
    return [...keysBefore, ...keysAfter]
      .filter((key) => keysBefore.has(key) !== keysAfter.has(key))
      .map((key) => key.slice(0, key.indexOf('/')));
  });
  return [...new Set(dates)].sort();
}
