import { isInRange } from '../dates';
import { groupBy } from '../groupBy';
import type { Absence, ClassRecords, DateRange, Student } from '../records';
import type { RecordChange } from '../records/changes';
import { buildAbsenceUpdates } from './attendance';
import { joinReasons, listAbsenceEntries, type AbsenceEntry } from './state';
import {
  countAbsences,
  countUnexcused,
  isCounted,
  type AbsenceTotals,
  type GetTeachingDay,
} from './totals';

/** The absences of one student that still need an excuse. */
export interface UnexcusedAbsences {
  student: Student;
  /** Sorted by date. */
  entries: AbsenceEntry[];
  /** From the first entry to the last. */
  range: DateRange;
  totals: AbsenceTotals;
}

/**
 * Lists the students with unexcused lessons or days, within `range` if it is given.
 * Lateness, school events and cancelled lessons need no excuse.
 */
export function listUnexcusedAbsences(
  { students, absences }: Pick<ClassRecords, 'students' | 'absences'>,
  getTeachingDay: GetTeachingDay,
  range?: DateRange,
): UnexcusedAbsences[] {
  const absencesByStudentId = groupBy(
    absences.filter(({ date }) => !range || isInRange(date, range)),
    (absence) => absence.studentId,
  );
  const hasUnexcusedTime = (records: Absence[]): boolean =>
    records.some((record) => !record.excused) &&
    countUnexcused(countAbsences(records, getTeachingDay)) > 0;

  return students.flatMap((student) => {
    const recordsByDate = groupBy(absencesByStudentId.get(student.id) ?? [], ({ date }) => date);
    const records = [...recordsByDate.values()].filter(hasUnexcusedTime).flat();
    const entries = listAbsenceEntries(records).filter(
      (entry) =>
        entry.kind === 'absent' && !entry.excused && isCounted(entry, getTeachingDay(entry.date)),
    );
    const from = entries[0]?.date;
    const to = entries[entries.length - 1]?.date;
    if (!from || !to) return [];
    return {
      student,
      entries,
      range: { from, to },
      totals: countAbsences(records, getTeachingDay),
    };
  });
}

/** Excuses all `entries`. A non-empty `reason` is appended to the reason of each record. */
export function buildExcuseChanges(
  entries: readonly AbsenceEntry[],
  reason: string,
): RecordChange[] {
  return entries
    .flatMap((entry) => entry.records)
    .flatMap((record) =>
      buildAbsenceUpdates(record, { excused: true, reason: joinReasons([record.reason, reason]) }),
    );
}
