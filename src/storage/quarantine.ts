import type { Transaction } from './database/transaction';

export type QuarantineReason = 'corrupt' | 'newerFormat';

/** A download that could not be read. `table` is unauthenticated and may be any string. */
export interface QuarantinedDownload {
  id: string;
  table: string;
  reason: QuarantineReason;
}

export function listQuarantine({ database }: Transaction): Promise<QuarantinedDownload[]> {
  return database.queryRows({
    sql: 'SELECT record_id AS id, table_name AS "table", reason FROM quarantine ORDER BY rowid',
  });
}

export function addToQuarantine(
  transaction: Transaction,
  downloads: readonly QuarantinedDownload[],
): void {
  transaction.addBulkStatement(
    `REPLACE INTO quarantine (record_id, table_name, reason)
      SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)`,
    downloads.map(({ id, table, reason }) => [id, table, reason]),
  );
}

export function removeFromQuarantine(transaction: Transaction, recordIds: readonly string[]): void {
  transaction.addBulkStatement(
    'DELETE FROM quarantine WHERE record_id IN (SELECT value FROM json_each(?))',
    recordIds,
  );
}

export function removeCorruptDownloads(transaction: Transaction): void {
  transaction.statements.push({ sql: "DELETE FROM quarantine WHERE reason = 'corrupt'" });
}
