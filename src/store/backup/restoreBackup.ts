import type { BackupRecord } from '../../domain/backup/backupRecord';
import { remapIds } from '../../domain/backup/remapIds';
import { buildRestoreChange } from '../../domain/backup/restoreChange';
import {
  deduplicatePartitions,
  getClassId,
  type Partition,
  type RecordBase,
} from '../../domain/records';
import type { RecordChange } from '../../domain/records/changes';
import { hasParentIn } from '../../domain/relations';
import type { BackupReader } from '../../storage/backup';
import type { RecordRepository } from '../../storage/recordRepository';
import type { MaterialFiles } from '../../sync/files';
import { getMaterialFiles } from '../materialFiles';
import type { AppThunk } from '../thunk';
import { createStepCounter, type ProgressListener } from './progress';
import { requireCompleteSession } from './requireCompleteSession';
import type { VerifiedBackup } from './verifyBackup';

export interface RestoreResult {
  addedCount: number;
  updatedCount: number;
  /** The records that the account already had, and that were left as they are. */
  keptCount: number;
  /** The records left out because the account has erased them or their parent. */
  erasedCount: number;
}

function listPartitions(entries: readonly BackupRecord[]): Partition[] {
  return deduplicatePartitions(
    entries.map(({ table, record }) => ({ table, classId: getClassId(record) })),
  );
}

/** Returns the stored records in the partitions of `entries`, by id. */
async function loadStoredRecords(
  records: RecordRepository,
  entries: readonly BackupRecord[],
): Promise<Map<string, RecordBase>> {
  const tables = await Promise.all(
    listPartitions(entries).map((partition) => records.loadPartition(partition)),
  );
  return new Map(tables.flat().map((record) => [record.id, record]));
}

async function excludeErased(
  records: RecordRepository,
  entries: readonly BackupRecord[],
): Promise<BackupRecord[]> {
  const erasedIds = await records.loadErasedIds(listPartitions(entries));
  return entries.filter(
    ({ record }) => !erasedIds.has(record.id) && !hasParentIn(record, erasedIds),
  );
}

/** A colleague's holidays and week cycle would change the figures of the account's own classes. */
async function excludeSchoolYearsInUse(
  records: RecordRepository,
  entries: readonly BackupRecord[],
): Promise<BackupRecord[]> {
  const classes = await records.loadPartition({ table: 'classes', classId: null });
  return entries.filter(
    ({ table, record }) =>
      table !== 'schoolYears' || classes.every(({ schoolYear }) => schoolYear !== record.name),
  );
}

async function writeMaterialFiles(
  files: MaterialFiles,
  reader: BackupReader,
  additions: readonly RecordChange[],
  onFileWritten: () => void,
): Promise<void> {
  for (const { id } of additions.filter(({ table }) => table === 'materials')) {
    const bytes = await reader.readFile(id);
    if (!bytes) continue;
    await files.writeFile(id, bytes);
    onFileWritten();
  }
}

/** Stores each class in one transaction. Running it again completes an interrupted restore. */
export function restoreBackup(
  { reader }: VerifiedBackup,
  onProgress: ProgressListener,
): AppThunk<Promise<RestoreResult>> {
  return async (dispatch) => {
    const { records, sync } = await dispatch(requireCompleteSession());
    // A record that is added without knowledge of its erasure would survive that erasure.
    await sync.syncNow();
    const files = dispatch(getMaterialFiles());
    const { scope, recordFrameIndexes, fileFrameIndexes } = reader.manifest;
    const stepCount = recordFrameIndexes.length + Object.keys(fileFrameIndexes).length;
    const completeStep = createStepCounter(stepCount, onProgress);
    const result: RestoreResult = { addedCount: 0, updatedCount: 0, keptCount: 0, erasedCount: 0 };

    for (const frameIndex of recordFrameIndexes) {
      const group = remapIds(await reader.readRecords(frameIndex), records.deriveId);
      const candidates = scope === 'class' ? await excludeSchoolYearsInUse(records, group) : group;
      const entries = await excludeErased(records, candidates);
      const storedById = await loadStoredRecords(records, entries);
      const changes = entries.flatMap(
        (entry) => buildRestoreChange(entry, storedById.get(entry.record.id)) ?? [],
      );
      const additions = changes.filter(({ id }) => !storedById.has(id));
      await writeMaterialFiles(files, reader, additions, completeStep);
      await records.saveChanges(changes);

      result.addedCount += additions.length;
      result.updatedCount += changes.length - additions.length;
      result.keptCount += entries.length - changes.length;
      result.erasedCount += candidates.length - entries.length;
      completeStep();
    }
    return result;
  };
}
