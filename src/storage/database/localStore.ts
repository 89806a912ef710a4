import { Mutex } from 'async-mutex';

import { tableSchemas, type TableRecord } from '../../domain/records';
import type { Ports } from '../../ports';
import type { SqlDatabase } from '../../ports/sql';
import { Emitter } from '../emitter';
import { readQueueSummary, type QueueSummary } from '../queueSummary';
import type { RecordsChangedEvent } from '../recordRepository';
import { readRecord } from '../replica/readState';
import { buildMetadataStatement, decryptMetadata, type SyncMetadata } from '../syncMetadata';
import type { UnlockedKeys } from '../unlockedKeys';
import { openDatabaseFile } from './databaseFile';
import type { PageRow } from './pageRows';
import { PageStore } from './pageStore';
import { createRowCipher, type RowCipher } from './rowCipher';
import { Transaction } from './transaction';

/** The encrypted database of one account. Its transactions run one at a time, in call order. */
export class LocalStore {
  readonly recordEvents = new Emitter<RecordsChangedEvent>();
  /** Emits after each commit, when `metadata` and `summary` are up to date. */
  readonly commitEvents = new Emitter<void>();
  readonly schedulePrefetch: PageStore['schedulePrefetch'];
  private readonly pages: PageStore;
  private readonly mutex = new Mutex();
  private closing: Promise<void> | null = null;

  private constructor(
    readonly uid: string,
    private readonly database: SqlDatabase,
    private readonly cipher: RowCipher,
    public metadata: SyncMetadata,
    public summary: QueueSummary,
    readAheadRows: readonly PageRow[],
  ) {
    this.pages = new PageStore(database, cipher, readAheadRows);
    this.schedulePrefetch = (partition) => this.pages.schedulePrefetch(partition);
  }

  static async open(
    ports: Pick<Ports, 'crypto' | 'sql'>,
    keys: UnlockedKeys,
    databaseFile = openDatabaseFile(ports.sql, keys.uid),
  ): Promise<LocalStore> {
    const { database, metadataCiphertext, summary, readAheadRows } = await databaseFile;
    try {
      const cipher = await createRowCipher(ports.crypto, keys);
      const metadata = await decryptMetadata(metadataCiphertext, cipher);
      return new LocalStore(keys.uid, database, cipher, metadata, summary, readAheadRows);
    } catch (error) {
      await database.close();
      throw error;
    }
  }

  async runTransaction<Result>(
    task: (transaction: Transaction) => Result | Promise<Result>,
  ): Promise<Result> {
    if (this.closing) throw new Error('The local database is closed.');
    return this.mutex.runExclusive(async () => {
      const transaction = new Transaction(this.database, this.pages, this.metadata);
      try {
        const result = await task(transaction);
        await this.commitTransaction(transaction);
        return result;
      } catch (error) {
        this.pages.clearCache();
        throw error;
      } finally {
        this.pages.trimCache();
      }
    });
  }

  updateMetadata(patch: Partial<SyncMetadata>): Promise<void> {
    return this.runTransaction((transaction) => transaction.updateMetadata(patch));
  }

  /** Completes the transactions already requested and refuses new ones. */
  close(): Promise<void> {
    this.closing ??= this.mutex.runExclusive(() => {
      this.pages.clearCache();
      return this.database.close();
    });
    return this.closing;
  }

  private async commitTransaction(transaction: Transaction): Promise<void> {
    this.removeObsoleteNotices(transaction);
    const statements = [...(await this.pages.flushPages()), ...transaction.statements];
    if (transaction.metadata !== this.metadata) {
      statements.push(await buildMetadataStatement(transaction.metadata, this.cipher));
    }
    if (statements.length === 0) return;

    await this.database.executeTransaction(statements);
    this.metadata = transaction.metadata;
    this.publishRecords(transaction);
    if (transaction.statements.length > 0) {
      // The commit has succeeded, so a failed count must not make it look like a failed write.
      this.summary = await readQueueSummary(this.database).catch(() => this.summary);
    }
    this.commitEvents.emit();
  }

  /** Removes the notices whose conflict entries `transaction` resolves or erases. */
  private removeObsoleteNotices(transaction: Transaction): void {
    const { conflictNotices } = transaction.metadata;
    const remainingNotices = conflictNotices.filter(({ record, conflictId }) => {
      const state = transaction.writtenRecords.get(record.id)?.state;
      return !state || readRecord(state, this.uid)?.conflicts?.some(({ id }) => id === conflictId);
    });
    if (remainingNotices.length < conflictNotices.length) {
      transaction.updateMetadata({ conflictNotices: remainingNotices });
    }
  }

  private publishRecords({ writtenRecords }: Transaction): void {
    const event: RecordsChangedEvent = { written: [], erased: [] };
    for (const { reference, state } of writtenRecords.values()) {
      if (!(reference.table in tableSchemas)) continue;
      const record = readRecord(state, this.uid);
      if (record) event.written.push({ table: reference.table, record } as TableRecord);
      else event.erased.push(reference);
    }
    if (event.written.length > 0 || event.erased.length > 0) this.recordEvents.emit(event);
  }
}
