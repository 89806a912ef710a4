import isEqual from 'fast-deep-equal';

import type { RemoteHead } from '../ports/remote';
import { KeyError } from '../storage/keys/keyError';
import type { UploadCheckpoint } from '../storage/syncMetadata';
import { getPayloadFingerprint } from './payloadCodec';
import { requeueRecords } from './requeueRecords';
import type { SyncContext } from './syncContext';

interface VerifiedHead {
  head: RemoteHead | null;
  wasRestored: boolean;
}

/**
 * Reads the head and makes it the checkpoint. If the server has lost the previous checkpoint, it
 * queues every record and resets the cursor: the next pull dequeues what the server still has.
 */
export async function readVerifiedHead(context: SyncContext): Promise<VerifiedHead> {
  const { store, remote, keyId } = context;
  const head = await remote.getHead();
  if (head && head.keyId !== keyId) throw new KeyError('keyConflict');

  const wasRestored = !(await hasCheckpoint(context, head));
  const checkpoint = head && { seq: head.seq, at: head.at };
  if (wasRestored) {
    await requeueRecords(store, () => true);
    await store.updateMetadata({ checkpoint, cursor: null, isRestorePending: true });
  } else if (!isEqual(checkpoint, store.metadata.checkpoint)) {
    await store.updateMetadata({ checkpoint });
  }
  return { head, wasRestored };
}

async function hasCheckpoint(context: SyncContext, head: RemoteHead | null): Promise<boolean> {
  const { checkpoint } = context.store.metadata;
  if (!checkpoint) return true;
  if (!head || head.seq < checkpoint.seq) return false;
  if (!('at' in checkpoint)) return confirmUpload(context, checkpoint);
  const entry =
    head.seq === checkpoint.seq ? head : await context.remote.getLogEntry(checkpoint.seq);
  return entry?.at === checkpoint.at;
}

/**
 * Returns whether the log holds this device's last upload. If so, the cursor moves to its server
 * time, so that the device does not download its own records.
 */
export async function confirmUpload(
  { store, remote }: SyncContext,
  { seq, recordId, payloadFingerprint }: UploadCheckpoint,
): Promise<boolean> {
  const entry = await remote.getLogEntry(seq);
  const payload = entry?.entries[recordId];
  if (!payload || getPayloadFingerprint(payload) !== payloadFingerprint) return false;
  await store.updateMetadata({
    checkpoint: { seq, at: entry.at },
    cursor: { updatedAt: entry.at, id: null },
  });
  return true;
}
