import { z } from 'zod';

import { backupRecordSchema, type BackupRecord } from '../../domain/backup/backupRecord';
import type { CryptoPort } from '../../ports/crypto';
import { decodeJson } from '../json';
import { BackupError } from './backupError';
import {
  buildAssociatedData,
  createBackupCipher,
  manifestSchema,
  type FrameKind,
  type Manifest,
} from './frames';

const recordGroupSchema = z.array(backupRecordSchema);

/** Every method rejects with a `BackupError`. */
export interface BackupReader {
  manifest: Manifest;
  readRecords(frameIndex: number): Promise<BackupRecord[]>;
  /** Resolves with null if the material has no file. */
  readFile(materialId: string): Promise<Uint8Array | null>;
}

/** Content that is authentic and still invalid was written by a release with other schemas. */
function parseContent<T>(schema: z.ZodType<T>, plaintext: Uint8Array): T {
  const result = schema.safeParse(decodeJson(plaintext));
  if (!result.success) throw new BackupError('newerFormat', { cause: result.error });
  return result.data;
}

export async function openBackupReader(
  crypto: CryptoPort,
  frames: readonly Uint8Array[],
  code: string,
): Promise<BackupReader> {
  const cipher = await createBackupCipher(crypto, code);

  async function decryptFrame(kind: FrameKind, frameIndex: number): Promise<Uint8Array> {
    const frame = frames[frameIndex];
    if (!frame) throw new BackupError('damaged');
    try {
      return await cipher.decrypt(frame, buildAssociatedData(kind, frameIndex));
    } catch (cause) {
      throw new BackupError(kind === 'check' ? 'wrongCode' : 'damaged', { cause });
    }
  }

  await decryptFrame('check', 0);
  const manifest = parseContent(manifestSchema, await decryptFrame('manifest', frames.length - 1));
  return {
    manifest,
    async readRecords(frameIndex) {
      return parseContent(recordGroupSchema, await decryptFrame('records', frameIndex));
    },
    async readFile(materialId) {
      const frameIndex = manifest.fileFrameIndexes[materialId];
      return frameIndex === undefined ? null : decryptFrame('file', frameIndex);
    },
  };
}
