import { toBackupRecord } from '../../domain/backup/backupRecord';
import { hasFile } from '../../domain/materials';
import type { Material } from '../../domain/records';
import { assertBackupSize, BackupWriter } from '../../storage/backup';
import { getMaterialFiles } from '../materialFiles';
import type { AppThunk } from '../thunk';
import { listAccountContent, listClassContent } from './backupContent';
import { createStepCounter, type ProgressListener } from './progress';
import { requireCompleteSession } from './requireCompleteSession';

export interface BackupOptions {
  /** Limits the file to one class. */
  classId?: string;
  /** If false, the materials that have a file are left out. Links are always included. */
  includesFiles: boolean;
}

export interface CreatedBackup {
  bytes: Uint8Array;
  code: string;
}

/** The file of a material is neither on this device nor downloadable. */
export class UnavailableMaterialError extends Error {
  constructor(
    readonly material: Material,
    options?: ErrorOptions,
  ) {
    super(`The file of material ${material.id} is unavailable`, options);
    this.name = 'UnavailableMaterialError';
  }
}

/** Rejects rather than writing a file that lacks a record or a requested material. */
export function createBackup(
  { classId, includesFiles }: BackupOptions,
  onProgress: ProgressListener,
): AppThunk<Promise<CreatedBackup>> {
  return async (dispatch, _getState, { ports }) => {
    const { deriveId } = (await dispatch(requireCompleteSession())).records;
    const files = dispatch(getMaterialFiles());
    const content = await dispatch(classId ? listClassContent(classId) : listAccountContent());
    // The file of a deleted material may never have been uploaded.
    const materials = content.materials.filter(
      (material) => !hasFile(material) || (includesFiles && material.deletedAt === null),
    );
    const fileMaterials = materials.filter(hasFile);
    assertBackupSize(fileMaterials.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0));

    const stepCount = fileMaterials.length + content.groupLoaders.length;
    const completeStep = createStepCounter(stepCount, onProgress);
    const writer = await BackupWriter.create(ports.crypto);
    for (const material of fileMaterials) {
      const bytes = await files.readFile(material).catch((cause: unknown) => {
        throw new UnavailableMaterialError(material, { cause });
      });
      await writer.addFile(material.id, bytes);
      completeStep();
    }
    await writer.addRecords(
      materials.map((record) => toBackupRecord(deriveId, 'materials', record)),
    );
    for (const loadGroup of content.groupLoaders) {
      const group = await loadGroup();
      await writer.addRecords(
        group.map(({ table, record }) => toBackupRecord(deriveId, table, record)),
      );
      completeStep();
    }

    const createdAt = ports.clock.getNow().toISOString();
    const bytes = await writer.finishFile({ scope: classId ? 'class' : 'account', createdAt });
    return { bytes, code: writer.code };
  };
}
