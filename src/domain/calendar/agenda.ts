import { addDaysToDate, getMonday, getWeekday, listDates } from '../dates';
import type { ClassRecords, DateRange, LocalDate, SchoolClass } from '../records';
import type { Holiday, PeriodTimes } from '../records/schedule';
import type { BellTimes } from './bellTimes';
import { getBlockTimes, listBlocks, type LessonBlock } from './blocks';
import type { ExtraLessonDraft } from './lessonRecords';
import {
  findHoliday,
  getCurrentYear,
  getSchoolYear,
  WEEKDAYS,
  type SchoolCalendar,
} from './schoolYear';

/** The records from which a teacher's lessons over all classes are listed. */
export interface AgendaSources {
  classes: readonly ClassRecords<'slots' | 'lessons'>[];
  storedYears: readonly SchoolCalendar[];
  bellTimes: BellTimes;
}

export interface AgendaEntry extends LessonBlock, PeriodTimes {
  schoolClass: SchoolClass;
}

export interface AgendaDay {
  date: LocalDate;
  holiday: Holiday | undefined;
  entries: AgendaEntry[];
}

export interface AgendaWeek {
  year: SchoolCalendar;
  days: AgendaDay[];
}

/** How many days ahead each search for the next lesson looks. Only holidays need the last. */
const SEARCH_DAY_COUNTS = [0, 7, 120];

/** Lists the lessons of all classes in `range`, by date and period. */
export function listAgenda(
  { classes, storedYears, bellTimes }: AgendaSources,
  range: DateRange,
): AgendaEntry[] {
  return classes
    .flatMap((records) => {
      const { schoolClass } = records;
      const blocks = listBlocks(records, getSchoolYear(schoolClass.schoolYear, storedYears), range);
      return blocks.map((block) => ({ ...block, ...getBlockTimes(block, bellTimes), schoolClass }));
    })
    .sort(compareBlocks);
}

function compareBlocks(a: LessonBlock, b: LessonBlock): number {
  if (a.date !== b.date) return a.date < b.date ? -1 : 1;
  return a.lessons[0].period - b.lessons[0].period;
}

/** Finds the lesson in progress at `time` ("HH:MM") of `today`, or else the next one. */
export function findUpcomingEntry(
  sources: AgendaSources,
  today: LocalDate,
  time: string,
): AgendaEntry | undefined {
  for (const dayCount of SEARCH_DAY_COUNTS) {
    const entry = listAgenda(sources, { from: today, to: addDaysToDate(today, dayCount) }).find(
      ({ status, date, endTime }) => status !== 'cancelled' && (date > today || endTime > time),
    );
    if (entry) return entry;
  }
  return undefined;
}

/** The week of `date`: Monday to Friday, and a weekend day that has a lesson or is `pinnedDate`. */
export function getAgendaWeek(
  sources: AgendaSources,
  date: LocalDate,
  pinnedDate?: LocalDate,
): AgendaWeek {
  const classes = sources.classes.map(({ schoolClass }) => schoolClass);
  const year = getCurrentYear(classes, sources.storedYears, date);
  const range = { from: getMonday(date), to: addDaysToDate(getMonday(date), 6) };
  const entries = listAgenda(sources, range);
  const days = listDates(range).map((day) => ({
    date: day,
    holiday: findHoliday(year, day),
    entries: entries.filter((entry) => entry.date === day),
  }));
  const isListed = (day: AgendaDay): boolean =>
    WEEKDAYS.includes(getWeekday(day.date)) || day.entries.length > 0 || day.date === pinnedDate;
  return { year, days: days.filter(isListed) };
}

/** Finds a lesson that forbids an extra one. The period of a cancelled lesson is free for other classes. */
export function findBlockingEntry(
  sources: AgendaSources,
  { classId, date, periods }: ExtraLessonDraft,
): AgendaEntry | undefined {
  return listAgenda(sources, { from: date, to: date }).find(
    (entry) =>
      (entry.status !== 'cancelled' || entry.classId === classId) &&
      entry.periods.some((period) => periods.includes(period)),
  );
}
