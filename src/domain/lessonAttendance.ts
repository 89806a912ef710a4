import { buildAttendanceChanges, getAbsenceStates, type AbsenceState } from './absences';
import { buildStatusChanges, splitDuplicates, type LessonBlock } from './calendar';
import type { Absence, Student } from './records';
import { buildDelete, type RecordChange } from './records/changes';
import type { EditContext } from './records/ids';
import { isEnrolledOn } from './students';

export interface AttendanceSources {
  students: readonly Student[];
  absences: readonly Absence[];
}

export interface LessonAttendance {
  /** The class as it was on the date of the lesson. */
  roster: Student[];
  /** By student id. A present student has no key. */
  states: Map<string, AbsenceState>;
  /** Students who are not in the room: absent, or at a school event. */
  missingStudents: Student[];
  lateCount: number;
}

/** A student with an entry for the lesson stays on its roster, whatever their dates of enrolment. */
export function getLessonAttendance(
  { students, absences }: AttendanceSources,
  { date, periods }: Pick<LessonBlock, 'date' | 'periods'>,
): LessonAttendance {
  const states = getAbsenceStates(absences, date, periods);
  const roster = students.filter(
    (student) => isEnrolledOn(student, date) || states.has(student.id),
  );
  const markedStudents = roster.filter(({ id }) => states.has(id));
  const missingStudents = markedStudents.filter(({ id }) => states.get(id)?.kind !== 'late');
  const lateCount = markedStudents.length - missingStudents.length;
  return { roster, states, missingStudents, lateCount };
}

export function isWholeDay({ records }: AbsenceState): boolean {
  return records.some(({ periods }) => periods === 'day');
}

/** Whether `state` holds no more than one tap enters, so that one tap may also remove it. */
export function isQuickMark(state: AbsenceState): boolean {
  return state.kind === 'absent' && !state.excused && !state.reason && !isWholeDay(state);
}

/** Marks present those students whose state in `block` matches `isRemoved`. */
function buildMarkRemovals(
  sources: AttendanceSources,
  block: LessonBlock,
  isRemoved: (state: AbsenceState) => boolean,
  context: EditContext,
): RecordChange[] {
  const { roster, states } = getLessonAttendance(sources, block);
  const { date, periods } = block;
  return roster.flatMap((student) => {
    const state = states.get(student.id);
    if (!state || isWholeDay(state) || !isRemoved(state)) return [];
    // `dayPeriods` matters only for splitting a whole-day entry.
    const target = { absences: sources.absences, student, date, periods, dayPeriods: periods };
    return buildAttendanceChanges(context, target, null);
  });
}

/**
 * Sets `block` to held and removes its quick marks. Entries with more detail stay: a sick note for
 * the whole day, a lateness, a school event.
 */
export function buildAllPresentChanges(
  sources: AttendanceSources,
  block: LessonBlock,
  context: EditContext,
): RecordChange[] {
  return [
    ...buildStatusChanges(block.lessons, 'held', context),
    ...buildMarkRemovals(sources, block, isQuickMark, context),
  ];
}

/** Deletes a lesson outside the timetable, with the absences marked in it. Whole-day entries stay. */
export function buildLessonDeletion(
  sources: AttendanceSources,
  block: LessonBlock,
  context: EditContext,
): RecordChange[] {
  const records = block.lessons.flatMap(splitDuplicates).flatMap(({ record }) => record ?? []);
  return [
    ...records.map((record) => buildDelete('lessons', record, context.now)),
    ...buildMarkRemovals(sources, block, () => true, context),
  ];
}
