export interface ClockPort {
  getNow(): Date;
  /** Calls `callback` once after `delayMs`. Returns a function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
}

export interface NetworkPort {
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface LifecyclePort {
  subscribe(listener: (isForeground: boolean) => void): () => void;
}

/** A file chosen by the user. `sizeBytes` is known before any content is read. */
export interface PickedFile {
  name: string;
  mimeType: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FilePickerPort {
  /** Resolves with an empty list when the user cancels. */
  pickFiles(options?: { multiple?: boolean }): Promise<PickedFile[]>;
}

export interface OutputFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface SharePort {
  /** Opens the share sheet on a phone and downloads the file on a PC. */
  shareFile(file: OutputFile): Promise<void>;
  /** Deletes the plaintext copies that picking, viewing and sharing files left on the device. */
  removeTemporaryFiles(): Promise<void>;
}

export interface DevicePorts {
  clock: ClockPort;
  network: NetworkPort;
  lifecycle: LifecyclePort;
  filePicker: FilePickerPort;
  share: SharePort;
}
