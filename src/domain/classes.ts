import { getSchoolYearName, shiftSchoolYearName } from './dates';
import type { FieldsOf, LocalDate, SchoolClass } from './records';
import { MAX_CLASS_NAME_LENGTH } from './records/roster';
import { compareText } from './text';

type ClassName = Pick<FieldsOf<'classes'>, 'name' | 'subject'>;

/** "7b Maths". A subject that already ends the name is not repeated. */
export function formatClassName({ name, subject }: ClassName): string {
  const endsWithSubject = ` ${name}`.toLowerCase().endsWith(` ${subject}`.toLowerCase());
  return endsWithSubject ? name : `${name} ${subject}`.trim();
}

export function compareClasses(a: ClassName, b: ClassName): number {
  return compareText(a.name, b.name) || compareText(a.subject, b.subject);
}

/** School software pads names for sorting: "07b" becomes "7b". */
export function stripLeadingZeros(name: string): string {
  return name.replace(/^0+(?=\d)/, '');
}

/** Whether `schoolClass` teaches the group `groupName`: "7b", "7 B" and "7b Maths" match "07b". */
export function isClassOfGroup(schoolClass: Pick<ClassName, 'name'>, groupName: string): boolean {
  const normalizeName = (name: string): string =>
    `${stripLeadingZeros(name)
      .toLowerCase()
      .replace(/^(\d+) ([a-z])(?= |$)/, '$1$2')} `;
  return normalizeName(schoolClass.name).startsWith(normalizeName(groupName));
}

/** Years 11 to 13 and the qualification phase ("Q1", "K2", "J1") grade in points. */
const UPPER_SCHOOL_PATTERN = /^(1[1-3](?!\d)|[QKJ]\d)/i;

/** The fields of a new class. */
export function createClassFields(
  { name, subject }: ClassName,
  schoolYear: string,
): FieldsOf<'classes'> {
  return {
    name: stripLeadingZeros(name).slice(0, MAX_CLASS_NAME_LENGTH),
    subject,
    schoolYear,
    gradeScale: UPPER_SCHOOL_PATTERN.test(name) ? '15-0' : '1-6',
    archived: false,
  };
}

/** The current school year, or a later one if classes have been set up for it ahead of time. */
export function getWorkingSchoolYear(classes: readonly SchoolClass[], today: LocalDate): string {
  return classes
    .filter(({ archived }) => !archived)
    .reduce(
      (latest, { schoolYear }) => (schoolYear > latest ? schoolYear : latest),
      getSchoolYearName(today),
    );
}

/** The years of archived classes after which a whole further school year has ended. */
export function listYearsDueForErasure(
  classes: readonly SchoolClass[],
  today: LocalDate,
): string[] {
  const previousYear = shiftSchoolYearName(getSchoolYearName(today), -1);
  const oldClasses = classes.filter(
    ({ archived, schoolYear }) => archived && schoolYear < previousYear,
  );
  return [...new Set(oldClasses.map(({ schoolYear }) => schoolYear))].sort();
}
