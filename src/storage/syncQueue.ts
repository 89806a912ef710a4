import type { RecordReference } from './recordRepository';

export type SyncErrorCode =
  /** The server could not be reached or did not answer before the deadline. */
  | 'unavailable'
  /** The server refused the request. */
  | 'refused'
  /** The record exceeds the size limit of an upload. */
  | 'tooLarge'
  /** A newer release wrote the server's copy of the record. */
  | 'newerFormat'
  /** The server's records are encrypted with a different user key. */
  | 'keyMismatch'
  /** The device failed, for example because its storage is full. */
  | 'local';

/** The pending upload of one record. Its payload is the record's state at the time of upload. */
export interface SyncQueueItem {
  record: RecordReference;
  op: 'upsert' | 'delete';
  attempts: number;
  lastError: SyncErrorCode | null;
  /** The end of the back-off in epoch milliseconds, or `null` if no attempt has failed. */
  retryAtMs: number | null;
}
