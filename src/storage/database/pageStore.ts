import { groupBy } from '../../domain/groupBy';
import { getPartitionKey, type Partition, type Table } from '../../domain/records';
import type { SqlDatabase, SqlStatement } from '../../ports/sql';
import type { RecordReference } from '../recordRepository';
import type { RecordState } from '../replica/recordState';
import { readPageRows, type PageRow } from './pageRows';
import type { RowCipher } from './rowCipher';

/** A save rewrites one page, and a load decrypts once per page. */
const RECORDS_PER_PAGE = 100;
/** A school year of 10 classes has 94 partitions. */
const MAX_CACHED_PARTITIONS = 128;

type Page = Map<string, RecordState>;

/** Stores each partition as encrypted pages of records. Callers serialise access to it. */
export class PageStore {
  /** Decrypted pages by partition key, least recently used first. */
  private readonly cache = new Map<string, Page[]>();
  private readonly prefetchKeys = new Set<string>();
  private readonly dirtyPages = new Map<Page, Omit<PageRow, 'ciphertext'>>();
  /** Rows read ahead, by partition key. A write follows a load, so none of them is outdated. */
  private readonly readAheadRows: Map<string, PageRow[]>;

  constructor(
    private readonly database: SqlDatabase,
    private readonly cipher: RowCipher,
    readAheadRows: readonly PageRow[],
  ) {
    this.readAheadRows = groupBy(readAheadRows, (row) => row.partitionKey);
  }

  /** Includes `partition` in the next query, so that concurrent loads share one round trip. */
  schedulePrefetch(partition: Partition): void {
    this.prefetchKeys.add(getPartitionKey(partition));
  }

  /** Makes `partitions` available to the synchronous methods until `trimCache` is called. */
  async loadPartitions(partitions: readonly Partition[]): Promise<void> {
    const missingKeys: string[] = [];
    for (const key of new Set(partitions.map(getPartitionKey))) {
      const pages = this.cache.get(key);
      this.prefetchKeys.delete(key);
      this.cache.delete(key);
      if (pages) this.cache.set(key, pages);
      else missingKeys.push(key);
    }
    if (missingKeys.length === 0) return;

    const prefetchKeys = [...this.prefetchKeys].filter((key) => !this.cache.has(key));
    const keys = [...missingKeys, ...prefetchKeys.slice(0, MAX_CACHED_PARTITIONS - 1)];
    const rowsByKey = await this.takeRows(keys);
    const results = await Promise.allSettled(
      keys.map(async (key) => {
        const partitionRows = rowsByKey.get(key) ?? [];
        this.cache.set(key, await Promise.all(partitionRows.map((row) => this.decryptPage(row))));
      }),
    );
    // An unreadable prefetched partition fails its own load, not this one.
    for (const result of results.slice(0, missingKeys.length)) {
      if (result.status === 'rejected') throw result.reason;
    }
  }

  /** Lists every stored partition, including those of tables that this release does not know. */
  async listPartitions(): Promise<Partition[]> {
    const rows = await this.database.queryRows<Pick<PageRow, 'partitionKey'>>({
      sql: 'SELECT DISTINCT partition_key AS partitionKey FROM pages',
    });
    return rows.map(({ partitionKey }) => {
      const [table, classId] = partitionKey.split('/');
      return { table: table as Table, classId: classId || null };
    });
  }

  listStates(partition: Partition): RecordState[] {
    return this.getPages(partition).flatMap((page) => [...page.values()]);
  }

  getState(reference: RecordReference): RecordState | undefined {
    const { id } = reference;
    const page = this.getPages(reference).find((candidate) => candidate.has(id));
    return page?.get(id);
  }

  setState(partition: Partition, state: RecordState): void {
    const pages = this.getPages(partition);
    let page =
      pages.find((candidate) => candidate.has(state.id)) ??
      pages.find((candidate) => candidate.size < RECORDS_PER_PAGE);
    if (!page) {
      page = new Map();
      pages.push(page);
    }
    page.set(state.id, state);
    if (!this.dirtyPages.has(page)) {
      const partitionKey = getPartitionKey(partition);
      this.dirtyPages.set(page, { partitionKey, pageIndex: pages.indexOf(page) });
    }
  }

  /** Returns the statements that store the pages changed by `setState` since the last call. */
  async flushPages(): Promise<SqlStatement[]> {
    const statements: SqlStatement[] = [];
    for (const [page, { partitionKey, pageIndex }] of this.dirtyPages) {
      const rowName = getRowName(partitionKey, pageIndex);
      const ciphertext = await this.cipher.encryptRow(rowName, [...page.values()]);
      statements.push({
        sql: 'REPLACE INTO pages (partition_key, page_index, ciphertext) VALUES (?, ?, ?)',
        parameters: [partitionKey, pageIndex, ciphertext],
      });
    }
    this.dirtyPages.clear();
    return statements;
  }

  trimCache(): void {
    for (const key of this.cache.keys()) {
      if (this.cache.size <= MAX_CACHED_PARTITIONS) return;
      this.cache.delete(key);
    }
  }

  /** Drops all decrypted pages, and with them every uncommitted change. */
  clearCache(): void {
    this.cache.clear();
    this.dirtyPages.clear();
  }

  private async takeRows(keys: readonly string[]): Promise<Map<string, PageRow[]>> {
    const rows = keys.flatMap((key) => this.readAheadRows.get(key) ?? []);
    const otherKeys = keys.filter((key) => !this.readAheadRows.has(key));
    for (const key of keys) this.readAheadRows.delete(key);
    if (otherKeys.length > 0) rows.push(...(await readPageRows(this.database, otherKeys)));
    return groupBy(rows, (row) => row.partitionKey);
  }

  private getPages(partition: Partition): Page[] {
    const key = getPartitionKey(partition);
    const pages = this.cache.get(key);
    if (!pages) throw new Error(`Partition ${key} is not loaded.`);
    return pages;
  }

  private async decryptPage({ partitionKey, pageIndex, ciphertext }: PageRow): Promise<Page> {
    const rowName = getRowName(partitionKey, pageIndex);
    const states = await this.cipher.decryptRow<RecordState[]>(rowName, ciphertext);
    const page: Page = new Map();
    for (const state of states) page.set(state.id, state);
    return page;
  }
}

function getRowName(partitionKey: string, pageIndex: number): string {
  return `pages/${partitionKey}/${pageIndex}`;
}
