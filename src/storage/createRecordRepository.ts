import { bytesToHex } from '@noble/hashes/utils.js';

import { deduplicatePartitions, type Partition, type Table } from '../domain/records';
import type { RecordChange } from '../domain/records/changes';
import type { Ports } from '../ports';
import type { LocalStore } from './database/localStore';
import type { Transaction } from './database/transaction';
import { createDeriveId } from './deriveId';
import { addPendingErasures, removePendingErasures } from './pendingErasures';
import type { RecordReference, RecordRepository } from './recordRepository';
import { applyChange } from './replica/applyChange';
import { applyConflictResolution, applyErasure } from './replica/editState';
import { readRecord } from './replica/readState';
import {
  createEmptyState,
  hasCreation,
  type EditStamp,
  type RecordState,
} from './replica/recordState';
import { enqueueRecords } from './syncQueue';

interface RepositoryOptions {
  store: LocalStore;
  userKey: Uint8Array;
  /** Called after a local edit has been committed and queued. */
  onEdit: () => void;
}

export function createRecordRepository(
  ports: Pick<Ports, 'clock' | 'crypto'>,
  { store, userKey, onEdit }: RepositoryOptions,
): RecordRepository {
  // A stored replica id would repeat counters if the database were cloned or rolled back.
  const replicaId = bytesToHex(ports.crypto.createRandomBytes(6));

  /** Replaces the state of each target by the result of `editState` and queues those that changed. */
  function editRecords<Target extends RecordReference>(
    targets: readonly Target[],
    editState: (state: RecordState, target: Target, stamp: EditStamp) => RecordState,
    queueOptions: { erasesLog?: boolean } = {},
  ): Promise<void> {
    const stamp = { replicaId, editedAt: ports.clock.getNow().toISOString() };
    const writeEdits = async (transaction: Transaction): Promise<boolean> => {
      await transaction.pages.loadPartitions(targets);
      for (const target of targets) {
        const { table, classId, id } = target;
        const previousState = transaction.pages.getState(target) ?? createEmptyState(id);
        const state = editState(previousState, target, stamp);
        if (state === previousState) continue;
        transaction.writeRecord({ reference: { table, classId, id }, state });
      }
      const records = [...transaction.writtenRecords.values()];
      enqueueRecords(
        transaction,
        records.map((record) => ({ ...record, ...queueOptions })),
      );
      addPendingErasures(transaction);
      return records.length > 0;
    };
    return store.runTransaction(writeEdits).then((hasWritten) => {
      if (hasWritten) onEdit();
    });
  }

  return {
    loadPartition<T extends Table>(partition: Partition<T>) {
      store.schedulePrefetch(partition);
      return store.runTransaction(async ({ pages }) => {
        await pages.loadPartitions([partition]);
        return pages
          .listStates(partition)
          .map((state) => readRecord<T>(state, store.uid))
          .filter((record) => record !== null);
      });
    },

    async saveChanges(changes) {
      const undoChanges: RecordChange[] = [];
      await editRecords(changes, (state, change, stamp) => {
        const applied = applyChange(state, change, stamp);
        if (applied) undoChanges.push(applied.undoChange);
        return applied?.state ?? state;
      });
      return undoChanges.reverse();
    },

    eraseRecords: (references) =>
      editRecords(
        references,
        (state) => (state.edits.length > 0 ? applyErasure(state, replicaId) : state),
        { erasesLog: true },
      ),

    loadErasedIds: (partitions) =>
      store.runTransaction(async ({ pages }) => {
        await pages.loadPartitions(partitions);
        const states = deduplicatePartitions(partitions).flatMap((partition) =>
          pages.listStates(partition),
        );
        return new Set(states.filter(({ edits }) => !hasCreation(edits)).map(({ id }) => id));
      }),

    listPendingErasures: () => store.metadata.pendingErasures ?? [],

    completeErasures: (references) =>
      store.runTransaction((transaction) => removePendingErasures(transaction, references)),

    resolveConflict: (reference, conflictId, resolution) =>
      editRecords([reference], (state, _reference, stamp) =>
        applyConflictResolution(state, conflictId, resolution, stamp),
      ),

    subscribe: (listener) => store.recordEvents.subscribe(listener),
    deriveId: createDeriveId(userKey),
  };
}
