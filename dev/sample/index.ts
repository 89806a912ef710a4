import {
  DEFAULT_BELL_TIMES,
  buildBellTimeChanges,
  type SchoolCalendar,
} from '../../src/domain/calendar';
import {
  addDaysToDate,
  countDaysBetween,
  getSchoolYearName,
  getWeekday,
  shiftSchoolYearName,
} from '../../src/domain/dates';
import { buildInsert, type RecordChange } from '../../src/domain/records/changes';
import { deriveRecordId, type EditContext } from '../../src/domain/records/ids';
import type { ClassContext, SampleContext } from './context';
import { SAMPLE_COURSES, type SampleCourse } from './courses';
import { buildAssessments, buildFirstTermReportGrades } from './grades';
import { buildExtraLesson, buildTimetableAndLessons, listLessonDays } from './lessons';
import { buildMaterials } from './materials';
import { SeededRandom } from './random';
import { createSampleYear } from './schoolYear';
import { buildAbsences, buildSeatingPlan, buildStudentNotes, buildStudents } from './students';

export interface SampleOptions {
  seed: number;
  /** The current school year and the archived years before it. */
  yearCount: number;
  /** Classes per year, at most 10. */
  classCount: number;
  studentCount: number;
  /** Assessments per class in a complete year. The current year has its share up to today. */
  assessmentCount: number;
  materialCount: number;
}

const ONE_YEAR: SampleOptions = {
  seed: 1,
  yearCount: 1,
  classCount: 10,
  studentCount: 28,
  assessmentCount: 60,
  materialCount: 24,
};

export const SAMPLE_SIZES = {
  oneClass: { ...ONE_YEAR, classCount: 1, assessmentCount: 20, materialCount: 6 },
  oneYear: ONE_YEAR,
  tenYears: { ...ONE_YEAR, yearCount: 10 },
} satisfies Record<string, SampleOptions>;

export type SampleSize = keyof typeof SAMPLE_SIZES;

const MIN_YEAR_FRACTION = 0.1;
const EXTRA_LESSON_COUNT = 3;

function createClassContext(
  context: SampleContext,
  course: SampleCourse,
  year: SchoolCalendar,
  studentCount: number,
): ClassContext {
  return {
    ...context,
    classId: context.createId(),
    course,
    year,
    students: Array.from({ length: studentCount }, () => ({
      id: context.createId(),
      ability: context.random.drawAround(0.62, 0.38),
    })),
    pastDays: listLessonDays({ course, year }, addDaysToDate(context.today, -1)),
  };
}

function getElapsedYearFraction({ today, year }: ClassContext): number {
  const fraction =
    countDaysBetween(year.startDate, today) / countDaysBetween(year.startDate, year.endDate);
  return Math.min(Math.max(fraction, MIN_YEAR_FRACTION), 1);
}

function buildClass(context: ClassContext, assessmentCount: number): RecordChange[] {
  const { classId, course, today, year } = context;
  return [
    buildInsert('classes', classId, {
      name: course.name,
      subject: course.subject,
      schoolYear: year.name,
      gradeScale: course.gradeScale,
      archived: year.endDate < today,
    }),
    ...buildStudents(context),
    buildSeatingPlan(context),
    ...buildTimetableAndLessons(context),
    ...buildAssessments(context, Math.ceil(assessmentCount * getElapsedYearFraction(context))),
    ...buildFirstTermReportGrades(context),
    ...buildAbsences(context),
    ...buildStudentNotes(context),
  ];
}

function* generateYear(
  context: SampleContext,
  name: string,
  options: SampleOptions,
): Generator<RecordChange[]> {
  const year = createSampleYear(name, context.today);
  yield [buildInsert('schoolYears', deriveRecordId(context.deriveId, 'schoolYears', year), year)];

  const courses = SAMPLE_COURSES.slice(0, options.classCount);
  const needsExtraLessons =
    context.today <= year.endDate &&
    !courses.some((course) => course.periods[getWeekday(context.today)]);
  for (const [index, course] of courses.entries()) {
    const classContext = createClassContext(context, course, year, options.studentCount);
    const changes = buildClass(classContext, options.assessmentCount);
    if (needsExtraLessons && index < EXTRA_LESSON_COUNT) {
      changes.push(buildExtraLesson(classContext, index + 1));
    }
    yield changes;
  }
}

/** Generates a teacher's records up to `editContext.today`, oldest first, a class at a time. */
export function* generateSample(
  editContext: EditContext,
  options: SampleOptions,
): Generator<RecordChange[]> {
  const context = { ...editContext, random: new SeededRandom(options.seed) };
  yield [
    ...buildBellTimeChanges(DEFAULT_BELL_TIMES, [], context),
    ...buildMaterials(context, options.materialCount),
  ];
  const currentYearName = getSchoolYearName(context.today);
  // A separate generator keeps the current year the same for every `yearCount`.
  const archiveContext = { ...editContext, random: new SeededRandom(options.seed + 1) };
  for (let yearsAgo = options.yearCount - 1; yearsAgo > 0; yearsAgo--) {
    yield* generateYear(archiveContext, shiftSchoolYearName(currentYearName, -yearsAgo), options);
  }
  yield* generateYear(context, currentYearName, options);
}
