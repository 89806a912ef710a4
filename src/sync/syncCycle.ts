import type { NetworkPort } from '../ports/device';
import { RemoteError } from '../ports/remote';
import { KeyError } from '../storage/keys/keyError';
import { clearBackoff, type SyncErrorCode } from '../storage/syncQueue';
import { listDueItems, postponeItems } from './backoff';
import { pullChanges } from './pull';
import { pushChanges } from './push';
import type { SyncContext } from './syncContext';

export type CycleOutcome = 'success' | 'offline' | 'unauthenticated' | { error: SyncErrorCode };

export interface CycleOptions {
  network: NetworkPort;
  restoreHandlers: Iterable<() => Promise<void>>;
  ignoresBackoff: boolean;
}

/** Pulls and pushes until the due queue items are uploaded. Never rejects. */
export async function runSyncCycle(
  context: SyncContext,
  options: CycleOptions,
): Promise<CycleOutcome> {
  const { network } = options;
  let hasBeenOffline = false;
  const unsubscribe = network.subscribe((isOnline) => {
    hasBeenOffline ||= !isOnline;
  });
  try {
    await exchangeChanges(context, options);
    return 'success';
  } catch (cause) {
    const error = classifyError(cause);
    if (error === 'unauthenticated') return error;
    if (hasBeenOffline || !network.isOnline()) return 'offline';
    // If even the attempt cannot be stored, the items simply stay due.
    await countFailedAttempt(context, error).catch(() => undefined);
    return { error };
  } finally {
    unsubscribe();
  }
}

async function exchangeChanges(context: SyncContext, options: CycleOptions): Promise<void> {
  const { store, clock } = context;
  if (options.ignoresBackoff) await store.runTransaction(clearBackoff);
  let headSeq: number;
  do {
    headSeq = await pullChanges(context);
    if (store.metadata.isRestorePending) {
      for (const handleRestore of options.restoreHandlers) await handleRestore();
      await store.updateMetadata({ isRestorePending: false });
    }
  } while ((await pushChanges(context, headSeq)) === 'headMoved');
  await store.updateMetadata({ lastSuccessAt: clock.getNow().toISOString() });
}

function classifyError(error: unknown): SyncErrorCode | 'unauthenticated' {
  if (error instanceof RemoteError) return error.code;
  if (error instanceof KeyError)
    return error.code === 'keyConflict' ? 'keyMismatch' : 'unavailable';
  return 'local';
}

async function countFailedAttempt(context: SyncContext, error: SyncErrorCode): Promise<void> {
  const items = await listDueItems(context);
  await context.store.runTransaction((transaction) =>
    postponeItems(transaction, items, error, context.clock.getNow()),
  );
}
