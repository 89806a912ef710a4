import { buildAttendanceChanges, getAbsenceStates, type AbsenceState } from './absences';
import type { Absence, Student } from './records';
import type { RecordChange } from './records/changes';
import type { EditContext } from './records/ids';
import { isEnrolledOn } from './students';
import { buildStatusChanges, type LessonBlock } from './calendar';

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

/** Whether `state` holds no more than one tap enters, so that one tap may also remove it. */
export function isQuickMark({ kind, excused, reason, records }: AbsenceState): boolean {
  const isWholeDay = records.some(({ periods }) => periods === 'day');
  return kind === 'absent' && !excused && !reason && !isWholeDay;
}

/**
 * Sets `block` to held and removes its quick marks. Entries with more detail stay: a sick note for
 * the whole day, a lateness, a school event. `dayPeriods` are the class's periods on that date.
 */
export function buildAllPresentChanges(
  sources: AttendanceSources,
  block: LessonBlock,
  dayPeriods: readonly number[],
  context: EditContext,
): RecordChange[] {
  const { roster, states } = getLessonAttendance(sources, block);
  const { date, periods } = block;
  const removals = roster.flatMap((student) => {
    const state = states.get(student.id);
    const target = { absences: sources.absences, student, date, periods, dayPeriods };
    return state && isQuickMark(state) ? buildAttendanceChanges(context, target, null) : [];
  });
  return [...buildStatusChanges(block.lessons, 'held', context), ...removals];
}
