import { findOverlappingAbsences } from './absences/state';
import type { Table, TableRecord } from './records';
import { excludeDeleted, hasParentIn, listChildren } from './relations';

/** Editing the timetable deletes slots as a side effect, and restoring one could cause an overlap. */
const UNLISTED_TABLES: readonly Table[] = ['slots', 'schoolYears', 'bellSchedules'];

export interface DeletedEntry {
  entry: TableRecord;
  deletedAt: string;
}

/** Lists the deleted records, newest first. A child of a deleted record is part of that entry. */
export function listDeletedEntries(storedRecords: readonly TableRecord[]): DeletedEntry[] {
  const deletedEntries = storedRecords.flatMap((entry) => {
    const { deletedAt } = entry.record;
    return deletedAt === null ? [] : [{ entry, deletedAt }];
  });
  const deletedIds = new Set(deletedEntries.map(({ entry }) => entry.record.id));
  return deletedEntries
    .filter(({ entry }) => !UNLISTED_TABLES.includes(entry.table))
    .filter(({ entry }) => !hasParentIn(entry.record, deletedIds))
    .sort((a, b) => Date.parse(b.deletedAt) - Date.parse(a.deletedAt));
}

/** Whether restoring `entry` would give a student two absences in the same period. */
export function wouldOverlapAbsence(
  entry: TableRecord,
  storedRecords: readonly TableRecord[],
): boolean {
  if (entry.table !== 'absences') return false;
  const absences = storedRecords.flatMap((other) =>
    other.table === 'absences' ? other.record : [],
  );
  const { studentId, date, periods } = entry.record;
  return findOverlappingAbsences(excludeDeleted(absences), studentId, date, periods).length > 0;
}

/** Lists `targets` with all their children, whether deleted or not. */
export function listErasedRecords(
  targets: readonly TableRecord[],
  storedRecords: readonly TableRecord[],
): TableRecord[] {
  const entries = targets.flatMap((target) => [...listChildren(target, storedRecords), target]);
  return [...new Map(entries.map((entry) => [entry.record.id, entry])).values()];
}
