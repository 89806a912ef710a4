import type { Transaction } from '../storage/database/transaction';
import {
  listQueue,
  recordFailedAttempts,
  type PendingUpload,
  type SyncErrorCode,
} from '../storage/syncQueue';
import type { SyncContext } from './syncContext';

const MINUTE_MS = 60_000;
const INITIAL_RETRY_DELAYS_MS = [MINUTE_MS / 2, 2 * MINUTE_MS, 10 * MINUTE_MS];
const MAX_RETRY_DELAY_MS = 30 * MINUTE_MS;

/** From this many failed attempts of one item on, the status shows an error. */
export const ERROR_ATTEMPT_COUNT = 10;

export function getRetryDelayMs(failedAttemptCount: number): number {
  return INITIAL_RETRY_DELAYS_MS[failedAttemptCount - 1] ?? MAX_RETRY_DELAY_MS;
}

export async function listDueItems({ store, clock }: SyncContext): Promise<PendingUpload[]> {
  const items = await store.runTransaction(listQueue);
  const nowMs = clock.getNow().getTime();
  // A wait longer than the maximum delay means that the clock was set back.
  return items.filter(
    ({ retryAtMs }) =>
      retryAtMs === null || retryAtMs <= nowMs || retryAtMs > nowMs + MAX_RETRY_DELAY_MS,
  );
}

/** Counts a failed attempt for each of `items` and starts its back-off. */
export function postponeItems(
  transaction: Transaction,
  items: readonly PendingUpload[],
  error: SyncErrorCode,
  now: Date,
): void {
  const failures = items.map(({ record, attempts }) => ({
    recordId: record.id,
    error,
    retryAtMs: now.getTime() + getRetryDelayMs(attempts + 1),
  }));
  recordFailedAttempts(transaction, failures);
}
