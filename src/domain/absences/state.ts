import { groupBy } from '../groupBy';
import type { Absence, FieldsOf, LocalDate } from '../records';
import { doPeriodsOverlap, getPeriodsKey, normalizePeriods, type AbsencePeriods } from './periods';

export type AbsenceFields = FieldsOf<'absences'>;
export type AbsenceKind = 'absent' | 'late' | 'schoolEvent';

/** A student's state, merged from one or more overlapping records. */
export interface AbsenceState {
  kind: AbsenceKind;
  excused: boolean;
  lateMinutes: number;
  reason: string;
  records: readonly Absence[];
}

/** One row of the absence list: the records with equal student, date and periods. */
export interface AbsenceEntry extends AbsenceState {
  id: string;
  studentId: string;
  date: LocalDate;
  periods: Absence['periods'];
}

export function joinReasons(reasons: readonly string[]): string {
  return [...new Set(reasons.map((reason) => reason.trim()).filter(Boolean))].join('; ');
}

/**
 * Merges records that were entered concurrently for the same period:
 * a school event, "excused" and the longest lateness win.
 */
export function mergeAbsenceFields(
  records: readonly AbsenceFields[],
): Omit<AbsenceState, 'records' | 'reason'> {
  const excused = records.some((record) => record.excused);
  if (records.some((record) => record.schoolEvent)) {
    return { kind: 'schoolEvent', excused, lateMinutes: 0 };
  }
  const lateMinutes = Math.max(0, ...records.map((record) => record.lateMinutes));
  return { kind: lateMinutes > 0 ? 'late' : 'absent', excused, lateMinutes };
}

export function mergeAbsences(records: readonly Absence[]): AbsenceState {
  const reason = joinReasons(records.map((record) => record.reason));
  return { ...mergeAbsenceFields(records), reason, records };
}

export function findOverlappingAbsences(
  absences: readonly Absence[],
  studentId: string,
  date: LocalDate,
  periods: AbsencePeriods,
): Absence[] {
  return absences.filter(
    (absence) =>
      absence.date === date &&
      absence.studentId === studentId &&
      doPeriodsOverlap(absence.periods, periods),
  );
}

/** Returns the state in `periods` of `date` by student id. Present students have no key. */
export function getAbsenceStates(
  absences: readonly Absence[],
  date: LocalDate,
  periods: AbsencePeriods,
): Map<string, AbsenceState> {
  const matches = absences.filter(
    (absence) => absence.date === date && doPeriodsOverlap(absence.periods, periods),
  );
  const recordsByStudentId = groupBy(matches, (absence) => absence.studentId);
  return new Map([...recordsByStudentId].map(([id, records]) => [id, mergeAbsences(records)]));
}

/** Merges duplicate records into entries, sorted by date and first period. */
export function listAbsenceEntries(absences: readonly Absence[]): AbsenceEntry[] {
  const duplicates = groupBy(
    absences,
    ({ studentId, date, periods }) => `${studentId}/${date}/${getPeriodsKey(periods)}`,
  );
  return [...duplicates.values()]
    .map((records) => {
      const { id, studentId, date, periods } = records[0];
      return { ...mergeAbsences(records), id, studentId, date, periods: normalizePeriods(periods) };
    })
    .sort(compareEntries);
}

/** Returns the entry with exactly `periods`, or else the first one that overlaps them. */
export function findAbsenceEntry(
  absences: readonly Absence[],
  studentId: string,
  date: LocalDate,
  periods: AbsencePeriods,
): AbsenceEntry | undefined {
  const entries = listAbsenceEntries(findOverlappingAbsences(absences, studentId, date, periods));
  const periodsKey = getPeriodsKey(periods);
  return entries.find((entry) => getPeriodsKey(entry.periods) === periodsKey) ?? entries[0];
}

function compareEntries(left: AbsenceEntry, right: AbsenceEntry): number {
  if (left.date !== right.date) return left.date < right.date ? -1 : 1;
  return getFirstPeriod(left) - getFirstPeriod(right);
}

function getFirstPeriod({ periods }: AbsenceEntry): number {
  return periods === 'day' ? 0 : Math.min(...periods);
}
