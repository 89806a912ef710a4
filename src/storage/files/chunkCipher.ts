import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import type { Cipher, CryptoPort } from '../../ports/crypto';
import type { UnlockedKeys } from '../unlockedKeys';

export const CHUNK_BYTES = 512 * 1024;

const FORMAT_VERSION = 1;

/** A file's id is that of its material. */
export interface FileReference {
  id: string;
  sizeBytes: number;
}

export class CorruptFileError extends Error {
  constructor(file: FileReference, index: number, options?: ErrorOptions) {
    super(`Chunk ${index} of file ${file.id} failed authentication`, options);
    this.name = 'CorruptFileError';
  }
}

export function countChunks(sizeBytes: number): number {
  return Math.max(1, Math.ceil(sizeBytes / CHUNK_BYTES));
}

export function listChunkIndexes(sizeBytes: number): number[] {
  return Array.from({ length: countChunks(sizeBytes) }, (_, index) => index);
}

/**
 * Encrypts chunks with the user key. An encrypted chunk is the format version (1 byte) followed by
 * the AES-GCM output, and is the same on the device and on the server.
 */
export class ChunkCipher {
  private cipher: Promise<Cipher> | undefined;

  constructor(
    private readonly crypto: CryptoPort,
    private readonly keys: UnlockedKeys,
  ) {}

  async encryptChunk(file: FileReference, index: number, bytes: Uint8Array): Promise<Uint8Array> {
    const cipher = await this.getCipher();
    const sealed = await cipher.encrypt(bytes, this.getAssociatedData(FORMAT_VERSION, file, index));
    return concatBytes(Uint8Array.of(FORMAT_VERSION), sealed);
  }

  async decryptChunk(file: FileReference, index: number, chunk: Uint8Array): Promise<Uint8Array> {
    const cipher = await this.getCipher();
    try {
      return await cipher.decrypt(chunk.slice(1), this.getAssociatedData(chunk[0], file, index));
    } catch (cause) {
      throw new CorruptFileError(file, index, { cause });
    }
  }

  private getCipher(): Promise<Cipher> {
    return (this.cipher ??= this.crypto.createCipher(this.keys.userKey));
  }

  private getAssociatedData(
    formatVersion: number | undefined,
    { id, sizeBytes }: FileReference,
    index: number,
  ): Uint8Array {
    const { uid, keyId } = this.keys;
    const fields = ['file', formatVersion, uid, keyId, id, index, countChunks(sizeBytes)];
    return utf8ToBytes(JSON.stringify(fields));
  }
}
