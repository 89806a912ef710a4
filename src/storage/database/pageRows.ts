import type { Table } from '../../domain/records';
import type { SqlDatabase } from '../../ports/sql';

export interface PageRow {
  partitionKey: string;
  pageIndex: number;
  ciphertext: Uint8Array;
}

/** The tables that Today reads. */
const AGENDA_TABLES: Table[] = ['classes', 'schoolYears', 'bellSchedules', 'slots', 'lessons'];
const TYPICAL_CLASS_COUNT = 12;

/** Reads all pages of the partitions `partitionKeys`, in order. */
export function readPageRows(
  database: SqlDatabase,
  partitionKeys: readonly string[],
): Promise<PageRow[]> {
  return database.queryRows<PageRow>({
    sql: `SELECT partition_key AS partitionKey, page_index AS pageIndex, ciphertext FROM pages
      WHERE partition_key IN (SELECT value FROM json_each(?))
      ORDER BY partition_key, page_index`,
    parameters: [JSON.stringify(partitionKeys)],
  });
}

/**
 * Reads the pages that Today will probably need. Which classes are active is encrypted, so this
 * takes the partitions written last: each write gives a page a new rowid.
 */
export async function readLikelyAgendaRows(database: SqlDatabase): Promise<PageRow[]> {
  const partitionKeys: string[] = [];
  for (const table of AGENDA_TABLES) {
    const rows = await database.queryRows<Pick<PageRow, 'partitionKey'>>({
      sql: `SELECT partition_key AS partitionKey FROM pages WHERE partition_key GLOB ?
        GROUP BY partition_key ORDER BY max(rowid) DESC LIMIT ?`,
      parameters: [`${table}/*`, TYPICAL_CLASS_COUNT],
    });
    partitionKeys.push(...rows.map((row) => row.partitionKey));
  }
  return readPageRows(database, partitionKeys);
}
