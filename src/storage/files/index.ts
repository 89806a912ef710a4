export {
  CHUNK_BYTES,
  CorruptFileError,
  countChunks,
  listChunkIndexes,
  type FileReference,
} from './chunkCipher';
export { LocalFiles, deleteLocalFiles } from './localFiles';
export { RejectedFileError, readPickedFile, type FileRejection } from './readPickedFile';
