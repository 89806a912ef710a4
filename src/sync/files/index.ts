export { MissingFileError } from './chunkTransfer';
export { MaterialFiles, type FileState } from './materialFiles';
