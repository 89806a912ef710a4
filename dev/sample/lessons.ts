import { DEFAULT_BELL_TIMES, getPeriodTimes, listSchoolDays } from '../../src/domain/calendar';
import { addDaysToDate, countDaysBetween, getWeekday } from '../../src/domain/dates';
import type { FieldsOf, LocalDate } from '../../src/domain/records';
import { buildInsert, type RecordChange } from '../../src/domain/records/changes';
import { deriveRecordId } from '../../src/domain/records/ids';
import type { ClassContext, LessonDay } from './context';
import { SAMPLE_COURSES } from './courses';
import { getItemAtFraction } from './random';
import { LESSON_CONTENT, LESSON_NOTES, LESSON_PHASES, TOPICS } from './texts';

const PLANNED_DAY_COUNT = 7;
const MAX_DAYS_PER_YEAR = 366;

export function listLessonDays(
  { course, year }: Pick<ClassContext, 'course' | 'year'>,
  lastDate: LocalDate,
): LessonDay[] {
  return listSchoolDays(year, { from: year.startDate, to: lastDate }).flatMap((date) => {
    const periods = course.periods[getWeekday(date)];
    return periods ? { date, periods } : [];
  });
}

function createLessonFields(context: ClassContext, date: LocalDate): FieldsOf<'lessons'> {
  const { classId, course, random, today, year } = context;
  const yearFraction = countDaysBetween(year.startDate, date) / MAX_DAYS_PER_YEAR;
  // Classes of one subject start at different units.
  const startFraction = SAMPLE_COURSES.indexOf(course) / SAMPLE_COURSES.length;
  const unit = getItemAtFraction(TOPICS[course.subject], (startFraction + yearFraction) % 1);
  const pageNumber = 10 + Math.round(yearFraction * 200);
  return {
    classId,
    slotId: null,
    date,
    topic: `${unit}: ${random.drawItem(LESSON_PHASES)}`,
    content: LESSON_CONTENT,
    homework: random.drawBoolean(0.7) ? `Page ${pageNumber}, exercises 1 to 4` : '',
    note: date < today && random.drawBoolean(0.1) ? random.drawItem(LESSON_NOTES) : '',
    status: date < today ? 'held' : 'planned',
    materialIds: [],
  };
}

/** Builds the slots of the class, and its lessons until a week from today. */
export function buildTimetableAndLessons(context: ClassContext): RecordChange[] {
  const { classId, course, deriveId, today } = context;
  const getSlotId = (weekday: number, period: number) =>
    deriveId('sampleSlot', classId, String(weekday), String(period));

  const slots = Object.entries(course.periods).flatMap(([weekday, periods]) =>
    periods.map((period) =>
      buildInsert('slots', getSlotId(Number(weekday), period), {
        classId,
        weekday: Number(weekday),
        period,
        ...getPeriodTimes(DEFAULT_BELL_TIMES, period),
        room: course.room,
        weekPattern: 'all',
      }),
    ),
  );
  const days = listLessonDays(context, addDaysToDate(today, PLANNED_DAY_COUNT));
  const lessons = days.flatMap(({ date, periods }) => {
    const fields = createLessonFields(context, date);
    return periods.map((period) => {
      const slotId = getSlotId(getWeekday(date), period);
      const id = deriveRecordId(deriveId, 'lessons', { slotId, date });
      return buildInsert('lessons', id, { ...fields, slotId, period });
    });
  });
  return [...slots, ...lessons];
}

/** Builds a lesson outside the timetable, so that Today is not empty on a free day. */
export function buildExtraLesson(context: ClassContext, period: number): RecordChange {
  const fields = createLessonFields(context, context.today);
  return buildInsert('lessons', context.createId(), {
    ...fields,
    period,
    room: context.course.room,
  });
}
