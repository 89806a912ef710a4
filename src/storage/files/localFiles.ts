import type { Ports } from '../../ports';
import type { BlobStorePort } from '../../ports/libraryPorts';
import type { UnlockedKeys } from '../unlockedKeys';
import { CHUNK_BYTES, ChunkCipher, listChunkIndexes, type FileReference } from './chunkCipher';

/**
 * Persistent flags of a file: `upload` and `erase` mark a pending server operation, and `erased`
 * allows an erasure to be repeated after a restore of the server.
 */
export type FileMarker = 'upload' | 'erase' | 'erased';

const MARKER_CONTENT = Uint8Array.of(1);

function getBlobName(fileId: string, part: number | FileMarker): string {
  return `${fileId}.${part}`;
}

export function deleteLocalFiles(ports: Pick<Ports, 'blobStore'>, uid: string): Promise<void> {
  return ports.blobStore.deleteAllBlobs(uid);
}

/** One account's files on this device, each stored as encrypted chunks. */
export class LocalFiles {
  private constructor(
    private readonly blobStore: BlobStorePort,
    private readonly uid: string,
    private readonly cipher: ChunkCipher,
    private readonly blobNames: Set<string>,
  ) {}

  static async open(
    { blobStore, crypto }: Pick<Ports, 'blobStore' | 'crypto'>,
    keys: UnlockedKeys,
  ): Promise<LocalFiles> {
    const blobNames = new Set(await blobStore.listBlobs(keys.uid));
    return new LocalFiles(blobStore, keys.uid, new ChunkCipher(crypto, keys), blobNames);
  }

  listMissingChunks({ id, sizeBytes }: FileReference): number[] {
    return listChunkIndexes(sizeBytes).filter(
      (index) => !this.blobNames.has(getBlobName(id, index)),
    );
  }

  hasAllChunks(file: FileReference): boolean {
    return this.listMissingChunks(file).length === 0;
  }

  async writeFile(id: string, bytes: Uint8Array): Promise<void> {
    const file = { id, sizeBytes: bytes.length };
    for (const index of listChunkIndexes(bytes.length)) {
      const plaintext = bytes.slice(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES);
      await this.writeBlob(
        getBlobName(id, index),
        await this.cipher.encryptChunk(file, index, plaintext),
      );
    }
  }

  async readFile(file: FileReference): Promise<Uint8Array> {
    const bytes = new Uint8Array(file.sizeBytes);
    for (const index of listChunkIndexes(file.sizeBytes)) {
      const chunk = await this.readEncryptedChunk(file.id, index);
      bytes.set(await this.cipher.decryptChunk(file, index, chunk), index * CHUNK_BYTES);
    }
    return bytes;
  }

  readEncryptedChunk(fileId: string, index: number): Promise<Uint8Array> {
    return this.blobStore.readBlob(this.uid, getBlobName(fileId, index));
  }

  /** Rejects with a `CorruptFileError`, storing nothing, unless `chunk` belongs at `index`. */
  async writeEncryptedChunk(file: FileReference, index: number, chunk: Uint8Array): Promise<void> {
    await this.cipher.decryptChunk(file, index, chunk);
    await this.writeBlob(getBlobName(file.id, index), chunk);
  }

  async deleteFile(fileId: string): Promise<void> {
    await this.clearMarker(fileId, 'upload');
    const names = [...this.blobNames].filter((name) => name.replace(/\.\d+$/, '') === fileId);
    for (const name of names) await this.deleteBlob(name);
  }

  listMarkedFileIds(marker: FileMarker): string[] {
    const suffix = getBlobName('', marker);
    const names = [...this.blobNames].filter((name) => name.endsWith(suffix));
    return names.map((name) => name.slice(0, -suffix.length));
  }

  hasMarker(fileId: string, marker: FileMarker): boolean {
    return this.blobNames.has(getBlobName(fileId, marker));
  }

  setMarker(fileId: string, marker: FileMarker): Promise<void> {
    return this.writeBlob(getBlobName(fileId, marker), MARKER_CONTENT);
  }

  clearMarker(fileId: string, marker: FileMarker): Promise<void> {
    return this.deleteBlob(getBlobName(fileId, marker));
  }

  private async writeBlob(name: string, bytes: Uint8Array): Promise<void> {
    await this.blobStore.writeBlob(this.uid, name, bytes);
    this.blobNames.add(name);
  }

  private async deleteBlob(name: string): Promise<void> {
    if (!this.blobNames.has(name)) return;
    await this.blobStore.deleteBlob(this.uid, name);
    this.blobNames.delete(name);
  }
}
