import type { SchoolCalendar } from '../../src/domain/calendar';
import type { LocalDate } from '../../src/domain/records';
import type { EditContext } from '../../src/domain/records/ids';
import type { SampleCourse } from './courses';
import type { SeededRandom } from './random';

export interface SampleContext extends EditContext {
  random: SeededRandom;
}

export interface SampleStudent {
  id: string;
  /** The student's typical result, from 0 (worst grade) to 1 (best grade). */
  ability: number;
}

export interface LessonDay {
  date: LocalDate;
  periods: number[];
}

/** What the generators of one class's tables share. */
export interface ClassContext extends SampleContext {
  classId: string;
  course: SampleCourse;
  year: SchoolCalendar;
  students: SampleStudent[];
  /** The days with lessons from the start of the year up to, but excluding, today. */
  pastDays: LessonDay[];
}
