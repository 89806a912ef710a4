import type { OutputFile, PickedFile } from './device';

/** Binary objects on the device, grouped by account. Callers encrypt what they write. */
export interface BlobStorePort {
  listBlobs(uid: string): Promise<string[]>;
  /** Rejects if the blob does not exist. */
  readBlob(uid: string, name: string): Promise<Uint8Array>;
  /** Writes all of `bytes` or nothing. */
  writeBlob(uid: string, name: string, bytes: Uint8Array): Promise<void>;
  /** A missing blob is no error. */
  deleteBlob(uid: string, name: string): Promise<void>;
  deleteAllBlobs(uid: string): Promise<void>;
}

/** The server's chunks of one file. Every method rejects with a `RemoteError`. */
export interface RemoteFile {
  countChunks(): Promise<number>;
  getChunk(index: number): Promise<Uint8Array | null>;
  /** Refused if the chunk exists. */
  createChunk(index: number, data: Uint8Array): Promise<void>;
  deleteChunk(index: number): Promise<void>;
}

export interface RemoteFilesPort {
  openFile(uid: string, fileId: string): RemoteFile;
}

export class PermissionDeniedError extends Error {
  constructor(permission: string) {
    super(`The user denied the permission "${permission}"`);
    this.name = 'PermissionDeniedError';
  }
}

/** Both pickers resolve with an empty list when the user cancels. */
export interface CameraPort {
  /** Asks for camera access if necessary. Rejects with a `PermissionDeniedError` without it. */
  takePhoto(): Promise<PickedFile[]>;
  /** Opens the system's photo picker, which needs no permission. */
  pickPhotos(): Promise<PickedFile[]>;
}

export interface ImageEncoding {
  format: 'jpeg' | 'png';
  /** The maximum length of the longer edge, in pixels. A smaller image keeps its size. */
  maxEdge: number;
  /** From 0 to 1. Applies to JPEG only. */
  quality: number;
}

export interface ImageEncoderPort {
  /** Encodes the pixels anew, which drops all metadata. Rejects if `bytes` cannot be decoded. */
  encodeImage(bytes: Uint8Array, encoding: ImageEncoding): Promise<Uint8Array>;
}

export interface FileDropListener {
  onDragChange(isDragging: boolean): void;
  onDrop(files: PickedFile[]): void;
}

export interface FileDropPort {
  /** Reports files dragged onto the window. Returns a function that unsubscribes. */
  subscribe(listener: FileDropListener): () => void;
}

export interface ViewerPort {
  /** Shows the file in the platform's viewer or hands it to another app. */
  openFile(file: OutputFile): Promise<void>;
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. Absent in a browser. */
  openSettings?: () => Promise<void>;
}

export interface LibraryPorts {
  blobStore: BlobStorePort;
  remoteFiles: RemoteFilesPort;
  camera: CameraPort;
  imageEncoder: ImageEncoderPort;
  fileDrop: FileDropPort;
  viewer: ViewerPort;
}
