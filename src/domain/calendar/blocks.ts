import type { DateRange, LocalDate } from '../records';
import type { RecordChange } from '../records/changes';
import type { EditContext } from '../records/ids';
import type { LessonStatus, PeriodTimes } from '../records/schedule';
import { getPeriodTimes, type BellTimes } from './bellTimes';
import { buildLessonUpdate, hasPlanOrNote } from './lessonRecords';
import {
  listLessons,
  mergeStatuses,
  splitDuplicates,
  type LessonSources,
  type ScheduledLesson,
} from './lessons';
import type { SchoolCalendar } from './schoolYear';

type LessonRun = [ScheduledLesson, ...ScheduledLesson[]];

/** A single or double period: consecutive lessons with one plan, one status and one attendance. */
export interface LessonBlock {
  classId: string;
  date: LocalDate;
  periods: number[];
  status: LessonStatus;
  room: string;
  lessons: LessonRun;
  /** The lesson whose record holds the plan and the note of the block. */
  primary: ScheduledLesson;
  /** Further lessons with a plan or note of their own, as when two single periods became a double. */
  secondaries: ScheduledLesson[];
}

function getRoom({ slot, record }: ScheduledLesson): string {
  return slot?.room ?? record?.room ?? '';
}

function isContinuation(previous: ScheduledLesson, next: ScheduledLesson): boolean {
  return (
    previous.date === next.date &&
    previous.period + 1 === next.period &&
    (previous.status === 'cancelled') === (next.status === 'cancelled') &&
    !previous.slot === !next.slot &&
    (previous.slot?.subject ?? '') === (next.slot?.subject ?? '')
  );
}

function createBlock(lessons: LessonRun): LessonBlock {
  const [first] = lessons;
  const [primary = first, ...secondaries] = lessons
    .flatMap(splitDuplicates)
    .filter(({ record }) => hasPlanOrNote(record));
  return {
    classId: first.classId,
    date: first.date,
    periods: lessons.map((lesson) => lesson.period),
    status: mergeStatuses(lessons),
    room: [...new Set(lessons.map(getRoom).filter(Boolean))].join(', '),
    lessons,
    primary,
    secondaries,
  };
}

/** Groups the sorted `lessons` of one class into blocks. */
export function groupLessons(lessons: readonly ScheduledLesson[]): LessonBlock[] {
  const runs: LessonRun[] = [];
  lessons.forEach((lesson, index) => {
    const previous = lessons[index - 1];
    const run = runs.at(-1);
    if (run && previous && isContinuation(previous, lesson)) run.push(lesson);
    else runs.push([lesson]);
  });
  return runs.map(createBlock);
}

export function listBlocks(
  sources: LessonSources,
  year: SchoolCalendar,
  range: DateRange,
): LessonBlock[] {
  return groupLessons(listLessons(sources, year, range));
}

export function getBlockKey({ classId, date, lessons }: LessonBlock): string {
  return `${classId}/${date}/${lessons[0].period}`;
}

/** A lesson without a slot takes its times from `bellTimes`. */
export function getBlockTimes({ lessons }: LessonBlock, bellTimes: BellTimes): PeriodTimes {
  const getTimes = ({ slot, period }: ScheduledLesson): PeriodTimes =>
    slot ?? getPeriodTimes(bellTimes, period);
  return {
    startTime: getTimes(lessons[0]).startTime,
    endTime: getTimes(lessons.at(-1) ?? lessons[0]).endTime,
  };
}

export function buildStatusChanges(
  lessons: readonly ScheduledLesson[],
  status: LessonStatus,
  context: EditContext,
): RecordChange[] {
  return lessons
    .flatMap(splitDuplicates)
    .flatMap((lesson) => buildLessonUpdate(lesson, { status }, context));
}

/** A lesson is from a removed slot if it was edited before its date left the timetable. */
export function getBlockOrigin({ primary }: LessonBlock): 'timetable' | 'extra' | 'removedSlot' {
  if (primary.slot) return 'timetable';
  return primary.record?.slotId ? 'removedSlot' : 'extra';
}
