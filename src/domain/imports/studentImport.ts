import { createClassFields, isClassOfGroup, stripLeadingZeros } from '../classes';
import { groupBy } from '../groupBy';
import type { ClassRecords, SchoolClass } from '../records';
import { buildInsert, type RecordChange } from '../records/changes';
import type { EditContext } from '../records/ids';
import { buildStudentInsert, excludeExistingStudents } from '../students';
import { compareText } from '../text';
import type { ClassListEntry } from './classList';

export const MAX_STUDENTS_PER_CLASS = 500;
export const MAX_GROUP_COUNT = 1000;

/** A list of at most this many rows is one course, even if its students come from several classes. */
const MAX_COURSE_ROW_COUNT = 40;

/** The rows of a file that name the same class. `name` is empty for rows without a class. */
export interface EntryGroup {
  name: string;
  entries: ClassListEntry[];
}

/** The students to add to one class. `classId` is null if the class has to be created. */
export interface StudentAddition {
  classId: string | null;
  className: string;
  entries: ClassListEntry[];
}

export function groupEntries(entries: readonly ClassListEntry[]): EntryGroup[] {
  const groups = groupBy(entries, ({ className }) => stripLeadingZeros(className).toLowerCase());
  return [...groups.values()]
    .map((group) => ({ name: stripLeadingZeros(group[0].className), entries: group }))
    .sort((a, b) => compareText(a.name, b.name));
}

export function isImportable({ exclusionReason, firstName, lastName }: ClassListEntry): boolean {
  return exclusionReason === null && `${firstName}${lastName}`.trim() !== '';
}

/** The groups to preselect: those that `classes` teach, or else all of a short list. */
export function suggestGroups(groups: EntryGroup[], classes: readonly SchoolClass[]): EntryGroup[] {
  const isTaught = (group: EntryGroup): boolean =>
    classes.some((schoolClass) => isClassOfGroup(schoolClass, group.name));
  // A group without students is selected too, so that the preview shows its rows as left out.
  if (groups.some(isTaught))
    return groups.filter((group) => isTaught(group) || !group.entries.some(isImportable));

  const rowCount = groups.reduce((count, { entries }) => count + entries.length, 0);
  return groups.length === 1 || rowCount <= MAX_COURSE_ROW_COUNT ? groups : [];
}

/** Adds the students of all `groups` to one class, except those that it already has. */
export function planImportIntoClass(
  groups: readonly EntryGroup[],
  { schoolClass, students }: ClassRecords<'students'>,
): StudentAddition {
  const entries = groups.flatMap((group) => group.entries).filter(isImportable);
  return {
    classId: schoolClass.id,
    className: schoolClass.name,
    entries: excludeExistingStudents(entries, students),
  };
}

/** Adds each group to every class of that name, one for each subject, or else to a new class. */
export function planImportByGroup(
  groups: readonly EntryGroup[],
  classes: readonly ClassRecords<'students'>[],
): StudentAddition[] {
  return groups.flatMap((group) => {
    const matches = classes.filter(({ schoolClass }) => isClassOfGroup(schoolClass, group.name));
    return matches.length > 0
      ? matches.map((match) => planImportIntoClass([group], match))
      : { classId: null, className: group.name, entries: group.entries.filter(isImportable) };
  });
}

export function buildStudentImport(
  additions: readonly StudentAddition[],
  schoolYear: string,
  context: EditContext,
): RecordChange[] {
  return additions
    .filter(({ entries }) => entries.length > 0)
    .flatMap(({ classId, className, entries }) => {
      const targetId = classId ?? context.createId();
      const inserts = entries.map((entry) =>
        buildStudentInsert(context.createId(), targetId, entry),
      );
      if (classId) return inserts;
      const fields = createClassFields({ name: className, subject: '' }, schoolYear);
      return [buildInsert('classes', targetId, fields), ...inserts];
    });
}
