import { groupBy } from './groupBy';
import { tableSchemas, type ClassRecords, type Student } from './records';
import { buildInsert, type RecordChange } from './records/changes';
import type { EditContext } from './records/ids';
import { buildStudentInsert, getNameKey, hasLeftBefore } from './students';

export const ROSTER_TABLES = ['students', 'seatingPlans'] as const;

export type Roster = Omit<ClassRecords<(typeof ROSTER_TABLES)[number]>, 'schoolClass'>;

export const EMPTY_ROSTER: Roster = { students: [], seatingPlans: [] };

/**
 * Copies the students who have not left, and the seating plans, into the class `classId`, whose
 * present roster is `target`. Students and plans that it already has by name are not copied again.
 */
export function buildRosterCopy(
  source: Roster,
  classId: string,
  target: Roster,
  context: EditContext,
): RecordChange[] {
  const changes: RecordChange[] = [];
  const unmatchedStudents: Map<string, Student[]> = groupBy(target.students, getNameKey);
  const targetIds = new Map<string | null, string>();

  for (const student of source.students) {
    if (hasLeftBefore(student, context.today)) continue;
    const match = unmatchedStudents.get(getNameKey(student))?.shift();
    const targetId = match?.id ?? context.createId();
    targetIds.set(student.id, targetId);
    if (!match) changes.push(buildStudentInsert(targetId, classId, student, student));
  }

  for (const plan of source.seatingPlans) {
    if (target.seatingPlans.some(({ name }) => name === plan.name)) continue;
    const seats = plan.seats.map((seat) => ({
      ...seat,
      studentId: targetIds.get(seat.studentId) ?? null,
    }));
    // Parsing strips the common record fields.
    const fields = tableSchemas.seatingPlans.parse({ ...plan, classId, seats });
    changes.push(buildInsert('seatingPlans', context.createId(), fields));
  }
  return changes;
}
