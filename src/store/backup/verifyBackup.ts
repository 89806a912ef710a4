import type { Table } from '../../domain/records';
import {
  assertBackupSize,
  openBackupReader,
  splitFrames,
  type BackupReader,
} from '../../storage/backup';
import type { AppThunk } from '../thunk';
import { createStepCounter, type ProgressListener } from './progress';

export interface PickedBackup {
  name: string;
  frames: Uint8Array[];
}

export interface VerifiedBackup {
  reader: BackupReader;
  liveRecordCounts: Partial<Record<Table, number>>;
}

/** Resolves with null if the user cancels. Rejects with a `BackupError` for an unsuitable file. */
export function pickBackup(): AppThunk<Promise<PickedBackup | null>> {
  return async (_dispatch, _getState, { ports }) => {
    const [file] = await ports.filePicker.pickFiles();
    if (!file) return null;
    assertBackupSize(file.sizeBytes);
    return { name: file.name, frames: splitFrames(await file.readBytes()) };
  };
}

/** Decrypts and validates every frame without storing anything. Rejects with a `BackupError`. */
export function verifyBackup(
  { frames }: PickedBackup,
  code: string,
  onProgress: ProgressListener,
): AppThunk<Promise<VerifiedBackup>> {
  return async (_dispatch, _getState, { ports }) => {
    const reader = await openBackupReader(ports.crypto, frames, code);
    const { recordFrameIndexes, fileFrameIndexes } = reader.manifest;
    const materialIds = Object.keys(fileFrameIndexes);
    const stepCount = recordFrameIndexes.length + materialIds.length;
    const completeStep = createStepCounter(stepCount, onProgress);

    const liveRecordCounts: VerifiedBackup['liveRecordCounts'] = {};
    for (const frameIndex of recordFrameIndexes) {
      for (const { table, record } of await reader.readRecords(frameIndex)) {
        if (!record.deletedAt) liveRecordCounts[table] = (liveRecordCounts[table] ?? 0) + 1;
      }
      completeStep();
    }
    for (const materialId of materialIds) {
      await reader.readFile(materialId);
      completeStep();
    }
    return { reader, liveRecordCounts };
  };
}
