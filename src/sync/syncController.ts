import type { RecordOf, Table } from '../domain/records';
import type { QuarantinedDownload } from '../storage/quarantine';
import type { ConflictNotice, FirstDownloadProgress } from '../storage/syncMetadata';
import type { SyncErrorCode, SyncQueueItem } from '../storage/syncQueue';

export type { ConflictNotice, FirstDownloadProgress };

export interface SyncStatus {
  /** The number of records with changes that the server has not acknowledged. */
  pendingCount: number;
  isRunning: boolean;
  isOffline: boolean;
  /** The sign-in has expired. Call `syncNow` after the next sign-in. */
  needsSignIn: boolean;
  /** A queue item has failed 10 times or more. It stays queued. */
  hasError: boolean;
  /** Why the most recent cycle failed, or `null` if it did not. */
  lastError: SyncErrorCode | null;
  lastSuccessAt: string | null;
  /** `null` once this device has downloaded all records of the account. */
  firstDownload: FirstDownloadProgress | null;
  /** The number of downloads that could not be read and were quarantined. */
  quarantinedCount: number;
  /** Keeps its identity until a notice is added or removed. */
  conflictNotices: readonly ConflictNotice[];
}

/** One uploaded state of a record, from the audit log. */
export interface HistoryEntry<T extends Table = Table> {
  seq: number;
  /** The server's time of the upload, as an ISO timestamp. */
  uploadedAt: string;
  /** `null` if the payload was erased or cannot be read. */
  record: RecordOf<T> | null;
}

export interface SyncController {
  /** Syncs now, then on reconnect, on foreground, after edits, on back-off and every 5 minutes. */
  start(): void;
  stop(): void;
  /** Runs a cycle that ignores the back-off. Never rejects: the status holds the outcome. */
  syncNow(): Promise<void>;
  /** The result keeps its identity until the status changes. */
  getStatus(): SyncStatus;
  subscribe(listener: (status: SyncStatus) => void): () => void;
  /** Returns the queue in upload order. */
  listQueueItems(): Promise<SyncQueueItem[]>;
  listQuarantinedDownloads(): Promise<QuarantinedDownload[]>;
  /** Forgets the corrupt downloads. Those in a newer format stay until the app can read them. */
  dismissQuarantinedDownloads(): Promise<void>;
  /** Removes the notices on this device. The conflict entries stay on their records. */
  dismissConflictNotices(notices: readonly ConflictNotice[]): Promise<void>;
  /** Reads the server's log, oldest entry first. Rejects with a `RemoteError` when offline. */
  loadHistory<T extends Table>(table: T, id: string): Promise<HistoryEntry<T>[]>;
  /**
   * Registers `handler` to run after a restore of the server was detected and before any upload.
   * All handlers run again in each cycle, also after a restart, until all of them have resolved.
   * Register before `start`.
   */
  addRestoreHandler(handler: () => Promise<void>): () => void;
}
