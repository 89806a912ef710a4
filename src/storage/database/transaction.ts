import type { SqlDatabase, SqlStatement } from '../../ports/sql';
import type { RecordReference } from '../recordRepository';
import type { RecordState } from '../replica/recordState';
import type { SyncMetadata } from '../syncMetadata';
import type { PageStore } from './pageStore';

export interface StoredRecord {
  reference: RecordReference;
  state: RecordState;
}

/** Collects the writes of one task, which `LocalStore` then commits all or nothing. */
export class Transaction {
  readonly pages: Pick<PageStore, 'loadPartitions' | 'listPartitions' | 'listStates' | 'getState'>;
  readonly writtenRecords = new Map<string, StoredRecord>();
  readonly statements: SqlStatement[] = [];

  /** Queries on `database` do not see the statements of this transaction. */
  constructor(
    readonly database: Pick<SqlDatabase, 'queryRows'>,
    private readonly pageStore: PageStore,
    public metadata: SyncMetadata,
  ) {
    this.pages = pageStore;
  }

  writeRecord(record: StoredRecord): void {
    this.writtenRecords.set(record.reference.id, record);
    this.pageStore.setState(record.reference, record.state);
  }

  /** Adds `sql`, whose only parameter is `rows` as JSON for `json_each`. No rows, no statement. */
  addBulkStatement(sql: string, rows: readonly unknown[]): void {
    if (rows.length > 0) this.statements.push({ sql, parameters: [JSON.stringify(rows)] });
  }

  updateMetadata(patch: Partial<SyncMetadata>): void {
    this.metadata = { ...this.metadata, ...patch };
  }
}
