import type { Table } from '../records';
import type { DeriveId } from '../records/ids';
import { findDerivedId, type BackupRecord } from './backupRecord';

/** The tables with derived ids that other records refer to, and the fields that refer to them. */
const REFERENCED_TABLES: readonly Table[] = ['assessments', 'lessons'];
const REFERENCE_FIELDS = ['assessmentId', 'lessonId'];

/**
 * Derives the ids of `entries` with this account's `deriveId` and updates the references to them.
 * Random ids are kept. `entries` must contain whole classes.
 */
export function remapIds(entries: readonly BackupRecord[], deriveId: DeriveId): BackupRecord[] {
  const newIdByOldId = new Map<unknown, string>();
  const isReferenced = ({ table }: BackupRecord): boolean => REFERENCED_TABLES.includes(table);
  const orderedEntries = [
    ...entries.filter(isReferenced),
    ...entries.filter((entry) => !isReferenced(entry)),
  ];

  return orderedEntries.map((entry) => {
    const record = { ...entry.record };
    for (const field of REFERENCE_FIELDS) {
      if (newIdByOldId.has(record[field])) record[field] = newIdByOldId.get(record[field]);
    }
    const derivedId = entry.hasDerivedId && findDerivedId(deriveId, entry.table, record);
    if (derivedId) {
      newIdByOldId.set(record.id, derivedId);
      record.id = derivedId;
    }
    return { ...entry, record };
  });
}
