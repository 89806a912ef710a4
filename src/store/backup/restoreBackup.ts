import type { BackupRecord } from '../../domain/backup/backupRecord';
import { remapIds } from '../../domain/backup/remapIds';
import { buildRestoreChange } from '../../domain/backup/restoreChange';
import { deduplicatePartitions, getClassId, type RecordBase } from '../../domain/records';
import type { RecordChange } from '../../domain/records/changes';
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
}

/** Returns the stored records in the partitions of `entries`, by id. */
async function loadStoredRecords(
  records: RecordRepository,
  entries: readonly BackupRecord[],
): Promise<Map<string, RecordBase>> {
  const partitions = entries.map(({ table, record }) => ({ table, classId: getClassId(record) }));
  const tables = await Promise.all(
    deduplicatePartitions(partitions).map((partition) => records.loadPartition(partition)),
  );
  return new Map(tables.flat().map((record) => [record.id, record]));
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
    const { records } = await dispatch(requireCompleteSession());
    const files = dispatch(getMaterialFiles());
    const { scope, recordFrameIndexes, fileFrameIndexes } = reader.manifest;
    const stepCount = recordFrameIndexes.length + Object.keys(fileFrameIndexes).length;
    const completeStep = createStepCounter(stepCount, onProgress);
    const result: RestoreResult = { addedCount: 0, updatedCount: 0, keptCount: 0 };

    for (const frameIndex of recordFrameIndexes) {
      const group = remapIds(await reader.readRecords(frameIndex), records.deriveId);
      const entries = scope === 'class' ? await excludeSchoolYearsInUse(records, group) : group;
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
      completeStep();
    }
    return result;
  };
}
