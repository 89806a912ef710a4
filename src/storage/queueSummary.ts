import type { SqlDatabase } from '../ports/sql';

/** The aggregates of the queue and the quarantine that the sync status and its timer need. */
export interface QueueSummary {
  pendingCount: number;
  maxAttempts: number;
  /** The earliest end of a back-off, in epoch milliseconds. */
  nextRetryAtMs: number | null;
  quarantinedCount: number;
}

export async function readQueueSummary(database: SqlDatabase): Promise<QueueSummary> {
  const [summary] = await database.queryRows<QueueSummary>({
    sql: `SELECT
        (SELECT count(*) FROM sync_queue) AS pendingCount,
        coalesce(max(attempts), 0) AS maxAttempts,
        min(retry_at_ms) AS nextRetryAtMs,
        (SELECT count(*) FROM quarantine) AS quarantinedCount
      FROM sync_queue WHERE attempts > 0`,
  });
  if (!summary) throw new Error('The queue summary query returned no row.');
  return summary;
}
