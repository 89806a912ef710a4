import type { StoredRecord, Transaction } from './database/transaction';
import type { RecordReference } from './recordRepository';
import { resolveFields } from './replica/readState';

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
  /** The end of the back-off in epoch milliseconds, or `null` if there is none. */
  retryAtMs: number | null;
}

export interface PendingUpload extends SyncQueueItem {
  /** Increases with each edit, which tells whether the record changed during its upload. */
  revision: number;
  /** The record has an erasure that the server's copy lacks. */
  erasesLog: boolean;
}

export interface RecordToEnqueue extends StoredRecord {
  /** If omitted, an existing item keeps its value. */
  erasesLog?: boolean;
}

type QueueRow = RecordReference &
  Omit<PendingUpload, 'record' | 'erasesLog'> & { erasesLog: number | null };

/** Lists the items of `recordIds`, or all items if it is omitted, in upload order. */
export async function listQueue(
  { database }: Transaction,
  recordIds?: readonly string[],
): Promise<PendingUpload[]> {
  const filter = recordIds ? 'WHERE record_id IN (SELECT value FROM json_each(?))' : '';
  const rows = await database.queryRows<QueueRow>({
    sql: `SELECT record_id AS id, table_name AS "table", class_id AS classId, op, revision, attempts,
        erases_log AS erasesLog, last_error AS lastError, retry_at_ms AS retryAtMs
      FROM sync_queue ${filter} ORDER BY sync_queue.id`,
    parameters: recordIds && [JSON.stringify(recordIds)],
  });
  return rows.map(({ id, table, classId, erasesLog, ...item }) => ({
    ...item,
    record: { id, table, classId },
    erasesLog: erasesLog === 1,
  }));
}

/** Queues `records`. One that is queued already keeps its position and its back-off. */
export function enqueueRecords(
  transaction: Transaction,
  records: readonly RecordToEnqueue[],
): void {
  transaction.addBulkStatement(
    `INSERT INTO sync_queue (record_id, table_name, class_id, op, erases_log)
      SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4
      FROM json_each(?) WHERE true
      ON CONFLICT (record_id) DO UPDATE SET
        op = excluded.op,
        erases_log = coalesce(excluded.erases_log, erases_log),
        revision = revision + 1`,
    records.map(({ reference: { id, table, classId }, state, erasesLog }) => {
      const op = resolveFields(state)?.deletedAt === null ? 'upsert' : 'delete';
      return [id, table, classId, op, erasesLog ?? null];
    }),
  );
}

export function dequeueRecords(transaction: Transaction, recordIds: readonly string[]): void {
  transaction.addBulkStatement(
    'DELETE FROM sync_queue WHERE record_id IN (SELECT value FROM json_each(?))',
    recordIds,
  );
}

/** Removes `items`, except those whose record was edited again after they were listed. */
export function acknowledgeUploads(
  transaction: Transaction,
  items: readonly PendingUpload[],
): void {
  transaction.addBulkStatement(
    `DELETE FROM sync_queue WHERE id IN (
      SELECT sync_queue.id FROM json_each(?) CROSS JOIN sync_queue
      ON record_id = value ->> 0 AND revision = value ->> 1)`,
    items.map(({ record, revision }) => [record.id, revision]),
  );
}

export function recordFailedAttempts(
  transaction: Transaction,
  failures: readonly { recordId: string; error: SyncErrorCode; retryAtMs: number }[],
): void {
  transaction.addBulkStatement(
    `UPDATE sync_queue SET attempts = attempts + 1, last_error = value ->> 1, retry_at_ms = value ->> 2
      FROM json_each(?) WHERE record_id = value ->> 0`,
    failures.map(({ recordId, error, retryAtMs }) => [recordId, error, retryAtMs]),
  );
}

export function moveToQueueEnd(transaction: Transaction, recordId: string): void {
  transaction.statements.push({
    sql: 'UPDATE sync_queue SET id = (SELECT max(id) + 1 FROM sync_queue) WHERE record_id = ?',
    parameters: [recordId],
  });
}

export function clearBackoff(transaction: Transaction): void {
  transaction.statements.push({
    sql: 'UPDATE sync_queue SET retry_at_ms = NULL WHERE attempts > 0',
  });
}
