import type { Absence, LocalDate, Student } from '../records';
import { buildDelete, buildInsert, buildUpdate, type RecordChange } from '../records/changes';
import type { EditContext } from '../records/ids';
import { coversPeriod, getPeriodsKey, sortPeriods, type AbsencePeriods } from './periods';
import { findOverlappingAbsences, mergeAbsences, type AbsenceFields } from './state';

/** The fields that a quick mark sets. An omitted field keeps its current value. */
export type AttendanceMark = Partial<
  Pick<AbsenceFields, 'excused' | 'lateMinutes' | 'reason' | 'schoolEvent'>
>;

export interface AttendanceTarget {
  absences: readonly Absence[];
  student: Student;
  date: LocalDate;
  /** The periods to mark. */
  periods: readonly number[];
  /** All periods in which the class has a lesson on `date`. */
  dayPeriods: readonly number[];
}

/** Builds the update of the `fields` that differ from `record`; none if all are equal. */
export function buildAbsenceUpdates(
  record: Absence,
  fields: Partial<AbsenceFields>,
): RecordChange[] {
  const current: Partial<AbsenceFields> = { ...record, schoolEvent: record.schoolEvent ?? false };
  const edits = Object.entries(fields).filter(
    ([field, value]) => String(value) !== String(current[field as keyof AbsenceFields]),
  );
  return edits.length > 0 ? [buildUpdate('absences', record, Object.fromEntries(edits))] : [];
}

/** Removes `periods` from `record`, and deletes it if it covers no other lesson. */
export function buildPeriodRemoval(
  context: EditContext,
  record: Absence,
  periods: AbsencePeriods,
  dayPeriods: readonly number[],
): RecordChange {
  const remaining = (record.periods === 'day' ? dayPeriods : record.periods).filter(
    (period) => !coversPeriod(periods, period),
  );
  return remaining.length > 0
    ? buildUpdate('absences', record, { periods: sortPeriods(remaining) })
    : buildDelete('absences', record, context.now);
}

/**
 * Sets a student's state in `target.periods` to `mark`, or to present if `mark` is null.
 * A record that also covers other lessons of the day keeps those lessons and its values.
 */
export function buildAttendanceChanges(
  context: EditContext,
  { absences, student, date, periods, dayPeriods }: AttendanceTarget,
  mark: AttendanceMark | null,
): RecordChange[] {
  const records = findOverlappingAbsences(absences, student.id, date, periods);
  const isExactMatch = (record: Absence): boolean =>
    getPeriodsKey(record.periods === 'day' ? [...dayPeriods, ...periods] : record.periods) ===
    getPeriodsKey(periods);

  const changes = records.flatMap((record) =>
    mark && isExactMatch(record)
      ? buildAbsenceUpdates(record, mark)
      : buildPeriodRemoval(context, record, periods, dayPeriods),
  );
  if (!mark || records.some(isExactMatch)) return changes;

  const { kind, excused, lateMinutes, reason } = mergeAbsences(records);
  const insert = buildInsert('absences', context.createId(), {
    classId: student.classId,
    studentId: student.id,
    date,
    periods: sortPeriods(periods),
    excused,
    lateMinutes,
    reason,
    schoolEvent: kind === 'schoolEvent',
    ...mark,
  });
  return [...changes, insert];
}
