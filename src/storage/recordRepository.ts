import type { Partition, RecordOf, Table, TableRecord } from '../domain/records';
import type { RecordChange } from '../domain/records/changes';
import type { DeriveId } from '../domain/records/ids';

export interface RecordReference extends Partition {
  id: string;
}

/** Published after a transaction is committed, for local edits and merged downloads alike. */
export interface RecordsChangedEvent {
  written: TableRecord[];
  erased: RecordReference[];
}

/** The encrypted local store of one account. Calls take effect in the order they were made. */
export interface RecordRepository {
  /** Returns the records of `partition`, including soft-deleted and excluding erased ones. */
  loadPartition<T extends Table>(partition: Partition<T>): Promise<RecordOf<T>[]>;
  /**
   * Validates and writes `changes` and their queue items in one transaction, all or nothing.
   * Listeners are notified before the promise resolves. Returns the changes that undo the edit.
   */
  saveChanges(changes: readonly RecordChange[]): Promise<RecordChange[]>;
  /** Irreversibly empties the records on every device and in the server's log. */
  eraseRecords(references: readonly RecordReference[]): Promise<void>;
  /** Returns the ids in `partitions` that are erased and have not been created anew. */
  loadErasedIds(partitions: readonly Partition[]): Promise<Set<string>>;
  /** Lists the erased records whose children have not been checked for. It decrypts nothing. */
  listPendingErasures(): readonly RecordReference[];
  /** Removes `references`, which must be elements of `listPendingErasures()`, from that list. */
  completeErasures(references: readonly RecordReference[]): Promise<void>;
  /**
   * Removes the entry `conflictId` from the record's `conflicts` on every device. `take` also makes
   * the entry's value the current one. Does nothing if the entry no longer exists.
   */
  resolveConflict(
    reference: RecordReference,
    conflictId: string,
    resolution: 'take' | 'dismiss',
  ): Promise<void>;
  subscribe(listener: (event: RecordsChangedEvent) => void): () => void;
  deriveId: DeriveId;
}
