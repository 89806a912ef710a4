import { buildNewTimetable, findOverlap, type TimetableEdit } from '../calendar';
import { createClassFields, isClassOfGroup } from '../classes';
import type { ClassRecords, SchoolClass } from '../records';
import { buildInsert, buildUpdate, type RecordChange } from '../records/changes';
import type { EditContext } from '../records/ids';
import { MAX_CLASS_NAME_LENGTH } from '../records/roster';
import { buildRosterCopy, EMPTY_ROSTER } from '../rosterCopy';
import type { Course } from './untisTimetable';

export const TIMETABLE_IMPORT_TABLES = ['students', 'seatingPlans', 'slots', 'lessons'] as const;
type ExistingClass = ClassRecords<(typeof TIMETABLE_IMPORT_TABLES)[number]>;

/** `classId` is null if the course becomes a new class. */
export interface CourseAssignment {
  course: Course;
  classId: string | null;
}

export interface TimetableImport extends Omit<TimetableEdit, 'records'> {
  assignments: readonly CourseAssignment[];
  /** The active classes of `year`. */
  classes: readonly ExistingClass[];
}

/** Best first: the same subject, one that the code abbreviates ("M", "Maths"), none entered yet. */
const SUBJECT_MATCHERS: readonly ((subject: string, code: string) => boolean)[] = [
  (subject, code) => subject === code,
  (subject, code) => subject.startsWith(code),
  (subject) => subject === '',
];

/** Matches each course with at most one class, and each class with at most one course. */
export function suggestAssignments(
  courses: readonly Course[],
  classes: readonly SchoolClass[],
): CourseAssignment[] {
  const assignments = courses.map((course): CourseAssignment => ({ course, classId: null }));
  for (const matchesSubject of SUBJECT_MATCHERS) {
    for (const assignment of assignments) {
      const { name, subject } = assignment.course;
      const match = classes.find(
        (schoolClass) =>
          isClassOfGroup(schoolClass, name.slice(0, MAX_CLASS_NAME_LENGTH)) &&
          matchesSubject(schoolClass.subject.toLowerCase(), subject.toLowerCase()) &&
          !assignments.some(({ classId }) => classId === schoolClass.id),
      );
      assignment.classId ??= match?.id ?? null;
    }
  }
  return assignments;
}

/** The classes outside the import whose slots an imported slot would overlap. */
export function listOverlappedClasses({
  assignments,
  classes,
  year,
  from,
}: TimetableImport): SchoolClass[] {
  const drafts = assignments.flatMap(({ course }) => course.slots);
  return classes
    .filter(({ schoolClass }) => !assignments.some(({ classId }) => classId === schoolClass.id))
    .filter(({ slots }) =>
      drafts.some((draft) => findOverlap({ ...draft, validFrom: from }, slots, year)),
    )
    .map(({ schoolClass }) => schoolClass);
}

function buildClassUpdate(
  records: ExistingClass,
  timetableImport: TimetableImport,
  context: EditContext,
): RecordChange[] {
  const { schoolClass } = records;
  const courses = timetableImport.assignments
    .filter(({ classId }) => classId === schoolClass.id)
    .map(({ course }) => course);
  const [firstCourse] = courses;
  if (!firstCourse) return [];

  const drafts = courses.flatMap(({ slots }) => slots);
  const changes = buildNewTimetable({ ...timetableImport, records }, drafts, context);
  const lacksSubject = schoolClass.subject === '' && !schoolClass.name.includes(' ');
  return lacksSubject
    ? [buildUpdate('classes', schoolClass, { subject: firstCourse.subject }), ...changes]
    : changes;
}

/** A further subject of a known group starts with that group's students. */
function buildClassCreation(
  course: Course,
  timetableImport: TimetableImport,
  context: EditContext,
): RecordChange[] {
  const id = context.createId();
  const sameGroup = timetableImport.classes.find(
    ({ schoolClass, students }) => students.length > 0 && isClassOfGroup(schoolClass, course.name),
  );
  const records = { schoolClass: { id }, slots: [], lessons: [] };
  return [
    buildInsert('classes', id, createClassFields(course, timetableImport.year.name)),
    ...buildRosterCopy(sameGroup ?? EMPTY_ROSTER, id, EMPTY_ROSTER, context),
    ...buildNewTimetable({ ...timetableImport, records }, course.slots, context),
  ];
}

export function buildTimetableImport(
  timetableImport: TimetableImport,
  context: EditContext,
): RecordChange[] {
  const newAssignments = timetableImport.assignments.filter(({ classId }) => classId === null);
  return [
    ...timetableImport.classes.flatMap((records) =>
      buildClassUpdate(records, timetableImport, context),
    ),
    ...newAssignments.flatMap(({ course }) => buildClassCreation(course, timetableImport, context)),
  ];
}
