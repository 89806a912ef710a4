import { CodedError } from '../domain/codedError';

/** A time of the server's clock, in microseconds since the epoch. */
export type ServerTime = number;

export type RemoteErrorCode = 'unavailable' | 'unauthenticated' | 'refused';

/** A failed server call. After `unavailable`, a write may or may not have been applied. */
export class RemoteError extends CodedError<RemoteErrorCode> {
  override readonly name = 'RemoteError';
}

export interface RemoteHead {
  seq: number;
  at: ServerTime;
  keyId: string;
}

export interface EncryptedRecord {
  id: string;
  table: string;
  payload: Uint8Array;
}

export interface RemoteRecord extends EncryptedRecord {
  updatedAt: ServerTime;
}

export interface RemoteLogEntry {
  seq: number;
  at: ServerTime;
  /** Payloads by record id. An erased payload is absent. */
  entries: Record<string, Uint8Array>;
}

/** A position in the order (updatedAt, id). A `null` id is after every id of that time. */
export interface RecordCursor {
  updatedAt: ServerTime;
  id: string | null;
}

export interface RecordQuery {
  /** Exclusive lower bound. */
  after: RecordCursor | null;
  /** Inclusive upper bound of `updatedAt`. */
  until: ServerTime;
  /** Selects all tables if omitted. */
  tables?: readonly string[];
  limit: number;
}

export interface UploadBatch {
  seq: number;
  keyId: string;
  records: readonly EncryptedRecord[];
}

/** The server documents of one account. Every method rejects with a `RemoteError`. */
export interface RemoteAccount {
  getHead(): Promise<RemoteHead | null>;
  getLogEntry(seq: number): Promise<RemoteLogEntry | null>;
  /** Returns the log entries that list `recordId`, in ascending order of `seq`. */
  listLogEntries(recordId: string): Promise<RemoteLogEntry[]>;
  listRecords(query: RecordQuery): Promise<RemoteRecord[]>;
  countRecords(): Promise<number>;
  /** Writes head, log entry and records atomically. Refused unless `seq` is the head's plus 1. */
  commitBatch(batch: UploadBatch): Promise<void>;
  /** Removes the payloads of `recordIds` from the log entries up to and including `untilSeq`. */
  eraseLogPayloads(recordIds: readonly string[], untilSeq: number): Promise<void>;
}

export interface RemotePort {
  openAccount(uid: string): RemoteAccount;
}
