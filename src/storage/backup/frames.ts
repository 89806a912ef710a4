import { z } from 'zod';

import type { Cipher, CryptoPort } from '../../ports/crypto';
import { encodeJson } from '../json';
import { deriveKeyFromSecret, parseSecretCode } from '../keys';
import { BackupError } from './backupError';
import { FORMAT_VERSION } from './container';

/** `check` comes first and distinguishes a wrong code from a damaged file. `manifest` comes last. */
export type FrameKind = 'check' | 'records' | 'file' | 'manifest';

export const manifestSchema = z.object({
  scope: z.enum(['account', 'class']),
  createdAt: z.iso.datetime(),
  recordFrameIndexes: z.array(z.int()),
  /** By material id. */
  fileFrameIndexes: z.record(z.string(), z.int()),
});
export type Manifest = z.infer<typeof manifestSchema>;

/** Authenticates kind and position, so that a removed or reordered frame fails to decrypt. */
export function buildAssociatedData(kind: FrameKind, frameIndex: number): Uint8Array {
  return encodeJson(['kladde-backup', FORMAT_VERSION, kind, frameIndex]);
}

export async function createBackupCipher(crypto: CryptoPort, code: string): Promise<Cipher> {
  const parsedCode = parseSecretCode(code);
  if (!parsedCode.isValid) throw new BackupError('mistypedCode');
  return crypto.createCipher(deriveKeyFromSecret(parsedCode.secret, 'backup'));
}
