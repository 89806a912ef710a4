import { addDaysToDate } from '../dates';
import type { ClassRecords, DateRange, LocalDate, SchoolClass } from '../records';
import type { PeriodTimes } from '../records/schedule';
import type { BellTimes } from './bellTimes';
import { getBlockTimes, listBlocks, type LessonBlock } from './blocks';
import { getSchoolYear, type SchoolCalendar } from './schoolYear';

/** The records from which a teacher's lessons over all classes are listed. */
export interface AgendaSources {
  classes: readonly ClassRecords<'slots' | 'lessons'>[];
  storedYears: readonly SchoolCalendar[];
  bellTimes: BellTimes;
}

export interface AgendaEntry extends LessonBlock, PeriodTimes {
  schoolClass: SchoolClass;
}

/** Day counts of the searches for the next lesson. The first one almost always finds it. */
const SEARCH_DAY_COUNTS = [4, 21, 120];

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

export function compareBlocks(a: LessonBlock, b: LessonBlock): number {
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
