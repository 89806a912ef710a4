import isEqual from 'fast-deep-equal';

import type { EncryptedRecord } from '../ports/remote';
import type { StoredRecord, Transaction } from '../storage/database/transaction';
import { addPendingErasures } from '../storage/pendingErasures';
import { addToQuarantine, removeFromQuarantine } from '../storage/quarantine';
import { listConflicts, resolveFields } from '../storage/replica/readState';
import type { RecordState } from '../storage/replica/recordState';
import type { SyncMetadata } from '../storage/syncMetadata';
import { dequeueRecords, enqueueRecords, type RecordToEnqueue } from '../storage/syncQueue';
import { mergeStates } from './mergeStates';
import { requeueRecords } from './requeueRecords';
import type { SyncContext } from './syncContext';

/** Merges `downloads` and saves `position` in one transaction. Unreadable ones are quarantined. */
export async function mergeDownloads(
  { store, codec }: SyncContext,
  downloads: readonly EncryptedRecord[],
  position: Partial<SyncMetadata>,
): Promise<void> {
  const results = await Promise.all(downloads.map((download) => codec.decryptRecord(download)));
  const readable = results.filter((result) => 'state' in result);
  const unreadable = results.filter((result) => 'reason' in result);

  // Uploading this device's copy repairs a corrupt one on the server.
  const corruptIds = new Set(
    unreadable.filter(({ reason }) => reason === 'corrupt').map(({ id }) => id),
  );
  if (corruptIds.size > 0) await requeueRecords(store, (id) => corruptIds.has(id));

  await store.runTransaction(async (transaction) => {
    const references = readable.map(({ reference }) => reference);
    await transaction.pages.loadPartitions(references);
    mergeRecords(transaction, readable);
    addPendingErasures(transaction);
    addToQuarantine(transaction, unreadable);
    removeFromQuarantine(
      transaction,
      references.map(({ id }) => id),
    );
    transaction.updateMetadata(position);
  });
}

/** Afterwards each of the records is queued exactly if the server's copy lacks something. */
function mergeRecords(transaction: Transaction, downloads: readonly StoredRecord[]): void {
  const syncedIds: string[] = [];
  const unsyncedRecords: RecordToEnqueue[] = [];

  for (const download of downloads) {
    const { reference, state: serverState } = download;
    const localState = transaction.pages.getState(reference);
    if (!localState) {
      transaction.writeRecord(download);
      continue;
    }

    const state = mergeStates(localState, serverState);
    if (!isEqual(state, localState)) {
      transaction.writeRecord({ reference, state });
      addConflictNotices(transaction, { reference, state }, localState);
    }
    if (isEqual(state, serverState)) {
      syncedIds.push(reference.id);
    } else {
      const erasesLog = !isEqual(state.erasures, serverState.erasures);
      unsyncedRecords.push({ reference, state, erasesLog });
    }
  }

  dequeueRecords(transaction, syncedIds);
  enqueueRecords(transaction, unsyncedRecords);
}

function addConflictNotices(
  transaction: Transaction,
  { reference, state }: StoredRecord,
  previousState: RecordState,
): void {
  const previousIds = listConflictIds(previousState);
  const notices = listConflictIds(state)
    .filter((conflictId) => !previousIds.includes(conflictId))
    .map((conflictId) => ({ record: reference, conflictId }));
  if (notices.length === 0) return;
  transaction.updateMetadata({
    conflictNotices: [...transaction.metadata.conflictNotices, ...notices],
  });
}

function listConflictIds(state: RecordState): string[] {
  return listConflicts(state, resolveFields(state) ?? {}).map(({ entry }) => entry.id);
}
