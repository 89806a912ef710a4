import { groupBy } from '../../domain/groupBy';
import { CLASS_TABLES, type RecordBase } from '../../domain/records';
import { hasParentIn } from '../../domain/relations';
import type { RecordReference, RecordRepository } from '../../storage/recordRepository';

/** A record from a backup can be downloaded before the parent that is restored with it. */
function isRestored(record: RecordBase): boolean {
  return 'restored' in record;
}

async function listOrphans(
  records: RecordRepository,
  classId: string,
  parents: readonly RecordReference[],
): Promise<RecordReference[]> {
  const tables = await Promise.all(
    CLASS_TABLES.map(async (table) => ({
      table,
      rows: await records.loadPartition({ table, classId }),
    })),
  );
  // Read last, so that a parent created anew during the reads above keeps its children.
  const erasedIds = await records.loadErasedIds(parents);
  return tables.flatMap(({ table, rows }) =>
    rows
      .filter((record) => hasParentIn(record, erasedIds) && !isRestored(record))
      .map(({ id }) => ({ table, classId, id })),
  );
}

/** Erases the children of erased records that the erasing device did not have. */
export async function eraseOrphans(records: RecordRepository): Promise<void> {
  const parentsByClassId = groupBy(
    records.listPendingErasures(),
    ({ classId, id }) => classId ?? id,
  );
  for (const [classId, parents] of parentsByClassId) {
    await records.eraseRecords(await listOrphans(records, classId, parents));
    await records.completeErasures(parents);
  }
}
