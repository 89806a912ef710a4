import type { RecordCursor, ServerTime } from '../ports/remote';
import type { SqlDatabase, SqlStatement } from '../ports/sql';
import type { RowCipher } from './database/rowCipher';
import type { RecordReference } from './recordRepository';

/** A log entry that this device wrote and whose server time it has not read yet. */
export interface UploadCheckpoint {
  seq: number;
  recordId: string;
  payloadFingerprint: string;
}

/** The newest log entry known to this device. If the server loses it, the server was restored. */
export type Checkpoint = { seq: number; at: ServerTime } | UploadCheckpoint;

export interface FirstDownloadProgress {
  downloadedCount: number;
  /** `null` until the server has answered. */
  totalCount: number | null;
  hasTodayTables: boolean;
}

/** Announces the entry `conflictId` in the `conflicts` of a record, which may be soft-deleted. */
export interface ConflictNotice {
  record: RecordReference;
  conflictId: string;
}

export interface SyncMetadata {
  checkpoint: Checkpoint | null;
  /** Every server record up to this position has been merged. */
  cursor: RecordCursor | null;
  firstDownload: FirstDownloadProgress | null;
  /** A restore was detected and its handlers have not completed yet. */
  isRestorePending: boolean;
  conflictNotices: readonly ConflictNotice[];
  lastSuccessAt: string | null;
  /** The erased classes, students and assessments that may still have children on this device. */
  pendingErasures?: readonly RecordReference[];
}

const ROW_NAME = 'sync_metadata';

const INITIAL_METADATA: SyncMetadata = {
  checkpoint: null,
  cursor: null,
  firstDownload: { downloadedCount: 0, totalCount: null, hasTodayTables: false },
  isRestorePending: false,
  conflictNotices: [],
  lastSuccessAt: null,
};

export async function readMetadataCiphertext(database: SqlDatabase): Promise<Uint8Array | null> {
  const [row] = await database.queryRows<{ ciphertext: Uint8Array }>({
    sql: 'SELECT ciphertext FROM sync_metadata',
  });
  return row?.ciphertext ?? null;
}

export async function decryptMetadata(
  ciphertext: Uint8Array | null,
  cipher: RowCipher,
): Promise<SyncMetadata> {
  return ciphertext ? cipher.decryptRow(ROW_NAME, ciphertext) : INITIAL_METADATA;
}

export async function buildMetadataStatement(
  metadata: SyncMetadata,
  cipher: RowCipher,
): Promise<SqlStatement> {
  return {
    sql: 'REPLACE INTO sync_metadata (id, ciphertext) VALUES (1, ?)',
    parameters: [await cipher.encryptRow(ROW_NAME, metadata)],
  };
}
