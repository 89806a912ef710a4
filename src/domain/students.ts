import { groupBy } from './groupBy';
import type { ClassRecords, DateRange, FieldsOf, LocalDate } from './records';
import { buildInsert, type RecordChange } from './records/changes';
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

export function hasLeftBefore({ leftOn }: Enrolment, date: LocalDate): boolean {
  return Boolean(leftOn && leftOn < date);
}

export function countCurrentStudents(students: readonly Enrolment[], today: LocalDate): number {
  return students.filter((student) => !hasLeftBefore(student, today)).length;
}

/** Equal for names that differ only in letter case or in where they are split. */
export function getNameKey(name: StudentName): string {
  return formatStudentName(name).normalize('NFC').toUpperCase();
}

/** Drops one of `names` for each of `students` with that name, so that namesakes are kept. */
export function excludeExistingStudents<T extends StudentName>(
  names: readonly T[],
  students: readonly StudentName[],
): T[] {
  const unmatchedKeys = students.map(getNameKey);
  return names.filter((name) => {
    const matchIndex = unmatchedKeys.indexOf(getNameKey(name));
    if (matchIndex !== -1) unmatchedKeys.splice(matchIndex, 1);
    return matchIndex === -1;
  });
}

/** Counts the current students of `classes`, and those of a group with several subjects once. */
export function countDistinctStudents(
  classes: readonly ClassRecords<'students'>[],
  today: LocalDate,
): number {
  const groups = groupBy(classes, ({ schoolClass }) => schoolClass.name.split(' ')[0]);
  return [...groups.values()].flatMap((group) =>
    group
      .map(({ students }) => students.filter((student) => !hasLeftBefore(student, today)))
      .reduce((counted, students) => [...counted, ...excludeExistingStudents(students, counted)]),
  ).length;
}

export function buildStudentInsert(
  id: string,
  classId: string,
  { firstName, lastName }: StudentName,
  { joinedOn = null, leftOn = null }: Enrolment = {},
): RecordChange {
  return buildInsert('students', id, { classId, firstName, lastName, notes: '', joinedOn, leftOn });
}
