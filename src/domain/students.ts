import type { DateRange, FieldsOf, LocalDate } from './records';
import { compareText } from './text';

export type StudentName = Pick<FieldsOf<'students'>, 'firstName' | 'lastName'>;
type Enrolment = Pick<FieldsOf<'students'>, 'joinedOn' | 'leftOn'>;

/** "Jörg von Arx" */
export function formatStudentName({ firstName, lastName }: StudentName): string {
  return `${firstName} ${lastName}`.trim();
}

/** Orders by last name, then by first name. */
export function compareStudents(a: StudentName, b: StudentName): number {
  return compareText(a.lastName, b.lastName) || compareText(a.firstName, b.firstName);
}

/** Whether the student is in the class on at least one day of `range`. */
export function isEnrolledDuring({ joinedOn, leftOn }: Enrolment, range: DateRange): boolean {
  return (!joinedOn || joinedOn <= range.to) && (!leftOn || range.from <= leftOn);
}

/** The day of joining and the day of leaving both count as enrolled. */
export function isEnrolledOn(student: Enrolment, date: LocalDate): boolean {
  return isEnrolledDuring(student, { from: date, to: date });
}
