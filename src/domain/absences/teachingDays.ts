import { findHoliday, listLessonsOn, type LessonSources, type SchoolCalendar } from '../calendar';
import { memoize } from '../memoize';
import type { GetTeachingDay } from './totals';

/** Returns a lookup of a class's lessons by date that computes each date once. */
export function createTeachingDayLookup(
  sources: LessonSources,
  year: SchoolCalendar,
): GetTeachingDay {
  return memoize((date) => {
    const lessons = listLessonsOn(sources, year, date);
    return {
      periods: lessons.map((lesson) => lesson.period),
      cancelledPeriods: lessons
        .filter((lesson) => lesson.status === 'cancelled')
        .map((lesson) => lesson.period),
      isHoliday: findHoliday(year, date) !== undefined,
    };
  });
}
