import {
  findHoliday,
  listLessonsOn,
  type LessonSources,
  type ScheduledLesson,
  type SchoolCalendar,
} from '../calendar';
import { groupBy } from '../groupBy';
import { memoize } from '../memoize';
import type { LocalDate } from '../records';
import type { GetTeachingDay } from './totals';

function createLookup(
  year: SchoolCalendar,
  getLessons: (date: LocalDate) => ScheduledLesson[],
): GetTeachingDay {
  return memoize((date) => {
    const lessons = getLessons(date);
    return {
      periods: lessons.map((lesson) => lesson.period),
      cancelledPeriods: lessons
        .filter((lesson) => lesson.status === 'cancelled')
        .map((lesson) => lesson.period),
      isHoliday: findHoliday(year, date) !== undefined,
    };
  });
}

/** Returns a lookup of a class's lessons by date that computes only the dates it is asked for. */
export function createTeachingDayLookup(
  sources: LessonSources,
  year: SchoolCalendar,
): GetTeachingDay {
  return createLookup(year, (date) => listLessonsOn(sources, year, date));
}

/** Returns a lookup that is valid for the range that `lessons` were listed for. */
export function indexTeachingDays(
  lessons: readonly ScheduledLesson[],
  year: SchoolCalendar,
): GetTeachingDay {
  const lessonsByDate = groupBy(lessons, (lesson) => lesson.date);
  return createLookup(year, (date) => lessonsByDate.get(date) ?? []);
}
