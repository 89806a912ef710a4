import { MAX_MATERIAL_BYTES } from '../../domain/records/material';
import type { RemoteFile } from '../../ports/libraryPorts';
import { RemoteError } from '../../ports/remote';
import {
  countChunks,
  listChunkIndexes,
  type FileReference,
  type LocalFiles,
} from '../../storage/files';

export interface ChunkTransfer {
  file: FileReference;
  local: LocalFiles;
  remote: RemoteFile;
  /** Awaited before each chunk, with the fraction that is done. Rejecting aborts the transfer. */
  beforeChunk: (progress: number) => Promise<void>;
}

/** The device that added the file has not uploaded all of it. */
export class MissingFileError extends Error {
  constructor(fileId: string) {
    super(`The server lacks chunks of file ${fileId}`);
    this.name = 'MissingFileError';
  }
}

/** A chunk that exists already is refused. The final count shows whether that was the reason. */
function ignoreRefusal(error: unknown): void {
  if (!(error instanceof RemoteError && error.code === 'refused')) throw error;
}

/** Uploads the chunks that the server lacks, holding one at a time in memory. */
export async function uploadChunks({
  file,
  local,
  remote,
  beforeChunk,
}: ChunkTransfer): Promise<void> {
  const chunkCount = countChunks(file.sizeBytes);

  const uploadFrom = async (startIndex: number): Promise<boolean> => {
    for (let index = startIndex; index < chunkCount; index++) {
      await beforeChunk(index / chunkCount);
      const chunk = await local.readEncryptedChunk(file.id, index);
      await remote.createChunk(index, chunk).catch(ignoreRefusal);
    }
    return (await remote.countChunks()) >= chunkCount;
  };

  // Chunks go up in order, so their count is the index to resume at. Only a restore of the server
  // during an upload leaves a gap, which the second pass fills.
  const isComplete = (await uploadFrom(await remote.countChunks())) || (await uploadFrom(0));
  if (!isComplete) throw new RemoteError('refused');
}

/** Downloads the chunks that the device lacks, holding one at a time in memory. */
export async function downloadChunks({
  file,
  local,
  remote,
  beforeChunk,
}: ChunkTransfer): Promise<void> {
  for (const index of local.listMissingChunks(file)) {
    await beforeChunk(index / countChunks(file.sizeBytes));
    const chunk = await remote.getChunk(index);
    if (!chunk) throw new MissingFileError(file.id);
    await local.writeEncryptedChunk(file, index, chunk);
  }
}

/** An erased record no longer tells the file's size, so every possible index is deleted. */
export async function deleteRemoteChunks(remote: RemoteFile): Promise<void> {
  if ((await remote.countChunks()) === 0) return;
  await Promise.all(listChunkIndexes(MAX_MATERIAL_BYTES).map((index) => remote.deleteChunk(index)));
}
