import { CLASS_TABLES, type RecordBase } from '../../domain/records';
import type { RecordReference, RecordRepository } from '../../storage/recordRepository';

/** A record from a backup can be downloaded before the parent that is restored with it. */
function isRestored(record: RecordBase): boolean {
  return 'restored' in record;
}

async function listOrphans(
  records: RecordRepository,
  parent: RecordReference,
): Promise<RecordReference[]> {
  const classId = parent.classId ?? parent.id;
  const isChild = (record: RecordBase): boolean =>
    parent.table === 'classes' || ('studentId' in record && record.studentId === parent.id);
  const orphans = await Promise.all(
    CLASS_TABLES.map(async (table) =>
      (await records.loadPartition({ table, classId }))
        .filter((record) => isChild(record) && !isRestored(record))
        .map(({ id }) => ({ table, classId, id })),
    ),
  );
  const isParentRestored = (await records.loadPartition(parent)).some(({ id }) => id === parent.id);
  return isParentRestored ? [] : orphans.flat();
}

/** Erases the records of the `erased` classes and students that the erasing device did not have. */
export async function eraseOrphans(
  records: RecordRepository,
  erased: readonly RecordReference[],
): Promise<void> {
  const parents = erased.filter(({ table }) => table === 'classes' || table === 'students');
  for (const parent of parents) {
    await records.eraseRecords(await listOrphans(records, parent));
  }
}
