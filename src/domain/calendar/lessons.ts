import { getWeekday, isInRange } from '../dates';
import { groupBy } from '../groupBy';
import type { DateRange, Lesson, LocalDate, TimetableSlot } from '../records';
import type { LessonStatus } from '../records/schedule';
import { hasPlanOrNote } from './lessonRecords';
import { listSchoolDays, type SchoolCalendar } from './schoolYear';
import { getSlotValidity } from './slots';
import { getWeekParity } from './weekCycle';

/** The live slots and stored lessons of one class. */
export interface LessonSources {
  slots: readonly TimetableSlot[];
  lessons: readonly Lesson[];
}

/** One period of a class on one date. A class has at most one for each date and period. */
export interface ScheduledLesson {
  classId: string;
  date: LocalDate;
  period: number;
  status: LessonStatus;
  /** Null if the timetable has no lesson here: an extra lesson, or one whose slot is gone. */
  slot: TimetableSlot | null;
  /** Null until the lesson is first edited. */
  record: Lesson | null;
  /** Further records of this period, created concurrently on other devices. */
  duplicates: readonly Lesson[];
}

/** The key sorts by date, then by period. */
function getLessonKey(date: LocalDate, period: number): string {
  return `${date}/${String(period).padStart(2, '0')}`;
}

/**
 * Lists the lessons of a class in `range`, by date and period. Stored lessons join generated ones
 * by date and period, so they survive the replacement of their slot. A stored lesson outside the
 * timetable is listed if it is an extra lesson, was held, or holds a plan or a note.
 */
export function listLessons(
  sources: LessonSources,
  year: SchoolCalendar,
  range: DateRange,
): ScheduledLesson[] {
  const lessonsByKey = generateLessons(sources.slots, year, range);
  const getPeriod = ({ period, slotId }: Lesson): number =>
    period ?? sources.slots.find((slot) => slot.id === slotId)?.period ?? 1;
  const recordsByKey = groupBy(
    sources.lessons.filter((record) => isInRange(record.date, range)).sort(compareRecords),
    (record) => getLessonKey(record.date, getPeriod(record)),
  );

  for (const [key, records] of recordsByKey) {
    const slot = lessonsByKey.get(key)?.slot ?? null;
    if (!slot && !records.some(isListedWithoutSlot)) continue;
    const [record, ...duplicates] = records;
    const { classId, date } = record;
    const status = mergeStatuses(records);
    const period = getPeriod(record);
    lessonsByKey.set(key, { classId, date, period, status, slot, record, duplicates });
  }
  return [...lessonsByKey].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, lesson]) => lesson);
}

export function listLessonsOn(
  sources: LessonSources,
  year: SchoolCalendar,
  date: LocalDate,
): ScheduledLesson[] {
  return listLessons(sources, year, { from: date, to: date });
}

function generateLessons(
  slots: readonly TimetableSlot[],
  year: SchoolCalendar,
  range: DateRange,
): Map<string, ScheduledLesson> {
  const lessonsByKey = new Map<string, ScheduledLesson>();
  const slotsByWeekday = groupBy(slots, (slot) => slot.weekday);
  for (const date of listSchoolDays(year, range)) {
    for (const slot of slotsByWeekday.get(getWeekday(date)) ?? []) {
      if (!isInRange(date, getSlotValidity(slot, year))) continue;
      if (slot.weekPattern !== 'all' && slot.weekPattern !== getWeekParity(year, date)) continue;
      lessonsByKey.set(getLessonKey(date, slot.period), {
        classId: slot.classId,
        date,
        period: slot.period,
        status: 'planned',
        slot,
        record: null,
        duplicates: [],
      });
    }
  }
  return lessonsByKey;
}

/** Orders duplicates alike on every device. */
function compareRecords(a: Lesson, b: Lesson): number {
  return a.id < b.id ? -1 : 1;
}

function isListedWithoutSlot(record: Lesson): boolean {
  return record.slotId === null || record.status === 'held' || hasPlanOrNote(record);
}

/** "Cancelled" wins over "held", and both win over "planned", which is the initial status. */
export function mergeStatuses(lessons: readonly { status: LessonStatus }[]): LessonStatus {
  const statuses = lessons.map((lesson) => lesson.status);
  if (statuses.includes('cancelled')) return 'cancelled';
  return statuses.includes('held') ? 'held' : 'planned';
}

/** Returns one lesson for each stored record of `lesson`, so that each record can be edited. */
export function splitDuplicates(lesson: ScheduledLesson): ScheduledLesson[] {
  return [lesson.record, ...lesson.duplicates].map((record) => ({
    ...lesson,
    record,
    duplicates: [],
  }));
}
