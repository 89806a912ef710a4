import { RemoteError, type EncryptedRecord } from '../ports/remote';
import { listQuarantine } from '../storage/quarantine';
import {
  acknowledgeUploads,
  listQueue,
  moveToQueueEnd,
  type PendingUpload,
  type SyncErrorCode,
} from '../storage/syncQueue';
import { listDueItems, postponeItems } from './backoff';
import { confirmUpload } from './checkpoint';
import { getPayloadFingerprint } from './payloadCodec';
import type { SyncContext } from './syncContext';

export const MAX_BATCH_RECORDS = 100;
export const MAX_BATCH_BYTES = 700_000;
/** After this many single records were refused, the server is taken to refuse everything. */
const MAX_REFUSALS_PER_CYCLE = 10;

interface Upload {
  item: PendingUpload;
  record: EncryptedRecord;
}

type Batch = [Upload, ...Upload[]];

/**
 * Uploads the due queue items in order, on top of the head `headSeq`. Returns `'headMoved'` after
 * a lost race or a lost acknowledgement, in which case the caller pulls and tries again.
 */
export async function pushChanges(
  context: SyncContext,
  headSeq: number,
): Promise<'done' | 'headMoved'> {
  const items = await listUploadableItems(context);
  let seq = headSeq;
  let batchLimit = MAX_BATCH_RECORDS;
  let refusalCount = 0;

  while (items.length > 0) {
    const batch = await buildBatch(context, items.slice(0, batchLimit));
    const outcome = await uploadBatch(context, batch, seq);
    if (outcome === 'headMoved') return outcome;
    if (outcome === 'committed') {
      seq += 1;
    } else if (batch.length > 1) {
      batchLimit = Math.ceil(batch.length / 2);
      continue;
    } else {
      await skipItem(context, batch[0].item, outcome);
      if (++refusalCount === MAX_REFUSALS_PER_CYCLE) throw new RemoteError('refused');
      batchLimit = MAX_BATCH_RECORDS;
    }
    items.splice(0, batch.length);
  }

  const { checkpoint } = context.store.metadata;
  if (!checkpoint || 'at' in checkpoint) return 'done';
  return (await confirmUpload(context, checkpoint)) ? 'done' : 'headMoved';
}

/** Postpones the due items that would overwrite a payload in a newer format, and lists the rest. */
async function listUploadableItems(context: SyncContext): Promise<PendingUpload[]> {
  const items = await listDueItems(context);
  if (items.length === 0) return items;
  return context.store.runTransaction(async (transaction) => {
    const downloads = await listQuarantine(transaction);
    const blockedIds = new Set(
      downloads.filter(({ reason }) => reason === 'newerFormat').map(({ id }) => id),
    );
    const blockedItems = items.filter(({ record }) => blockedIds.has(record.id));
    postponeItems(transaction, blockedItems, 'newerFormat', context.clock.getNow());
    return items.filter(({ record }) => !blockedIds.has(record.id));
  });
}

/** Encrypts the longest prefix of `items` that fits into a batch, and at least the first item. */
async function buildBatch(
  { store, codec }: SyncContext,
  items: readonly PendingUpload[],
): Promise<Batch> {
  const references = items.map(({ record }) => record);
  const snapshots = await store.runTransaction(async (transaction) => {
    await transaction.pages.loadPartitions(references);
    // A record may have been edited or erased since `items` was listed.
    const currentItems = await listQueue(
      transaction,
      references.map(({ id }) => id),
    );
    return currentItems.map((item) => ({ item, state: transaction.pages.getState(item.record) }));
  });
  const uploads = await Promise.all(
    snapshots.map(async ({ item, state }) => {
      if (!state) throw new Error(`The queued record ${item.record.id} is not stored.`);
      return { item, record: await codec.encryptRecord({ reference: item.record, state }) };
    }),
  );
  let byteCount = 0;
  return uploads.filter(({ record }, index) => {
    byteCount += record.payload.length;
    return index === 0 || byteCount <= MAX_BATCH_BYTES;
  }) as Batch;
}

/** Commits `batch` on top of the head `headSeq` and dequeues it. */
async function uploadBatch(
  { store, remote, keyId }: SyncContext,
  batch: Batch,
  headSeq: number,
): Promise<'committed' | 'headMoved' | 'refused' | 'tooLarge'> {
  const { id: recordId, payload } = batch[0].record;
  if (payload.length > MAX_BATCH_BYTES) return 'tooLarge';

  const seq = headSeq + 1;
  const items = batch.map(({ item }) => item);
  const erasedIds = items.filter(({ erasesLog }) => erasesLog).map(({ record }) => record.id);
  try {
    // The log is erased first, so an erased record on the server implies an erased log.
    if (erasedIds.length > 0) await remote.eraseLogPayloads(erasedIds, headSeq);
    await remote.commitBatch({ seq, keyId, records: batch.map(({ record }) => record) });
  } catch (error) {
    if (((await remote.getHead())?.seq ?? 0) !== headSeq) return 'headMoved';
    if (error instanceof RemoteError && error.code === 'refused') return 'refused';
    throw error;
  }

  await store.runTransaction((transaction) => {
    acknowledgeUploads(transaction, items);
    transaction.updateMetadata({
      checkpoint: { seq, recordId, payloadFingerprint: getPayloadFingerprint(payload) },
    });
  });
  return 'committed';
}

/** Postpones `item` and moves it behind all others, so that it holds up only its own record. */
function skipItem(context: SyncContext, item: PendingUpload, error: SyncErrorCode): Promise<void> {
  return context.store.runTransaction((transaction) => {
    postponeItems(transaction, [item], error, context.clock.getNow());
    moveToQueueEnd(transaction, item.record.id);
  });
}
