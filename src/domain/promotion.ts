import { shiftSchoolYearName } from './dates';
import type { ClassRecords } from './records';
import { buildInsert, buildUpdate, type RecordChange } from './records/changes';
import type { EditContext } from './records/ids';
import { buildRosterCopy, EMPTY_ROSTER } from './rosterCopy';

export interface Promotion {
  source: ClassRecords<'students' | 'seatingPlans'>;
  /** The name in the next school year; null if the class ends. */
  nextName: string | null;
}

/** "7b" becomes "8b", "Q1" "Q2", "5.2" "6.2" and "8a/8b" "9a/9b". */
export function suggestNextClassName(name: string): string {
  return name
    .split('/')
    .map((part) => part.replace(/\d+/, (digits) => String(Number(digits) + 1)))
    .join('/');
}

/** Archives a class and, unless it ends, creates its successor with its students and seating. */
export function buildPromotion(
  { source, nextName }: Promotion,
  context: EditContext,
): RecordChange[] {
  const { schoolClass } = source;
  const archiveChange = buildUpdate('classes', schoolClass, { archived: true });
  if (nextName === null) return [archiveChange];

  const classId = context.createId();
  // A student with a last day may still be in the class now, but not next year.
  const students = source.students.filter(({ leftOn }) => !leftOn);
  return [
    archiveChange,
    buildInsert('classes', classId, {
      name: nextName,
      subject: schoolClass.subject,
      schoolYear: shiftSchoolYearName(schoolClass.schoolYear, 1),
      gradeScale: schoolClass.gradeScale,
      gradeGroups: schoolClass.gradeGroups ?? null,
      archived: false,
      planSourceClassId: schoolClass.id,
    }),
    ...buildRosterCopy({ ...source, students }, classId, EMPTY_ROSTER, context),
  ];
}
