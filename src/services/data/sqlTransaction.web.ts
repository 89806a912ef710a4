import type { SQLiteDatabase } from 'expo-sqlite';

import type { SqlStatement } from '../../ports/sql';
import { buildTransactionScript } from './sqlScript';

/** Sends the worker a single message, so that it commits while the page renders. */
export async function runTransaction(
  connection: Pick<SQLiteDatabase, 'execAsync' | 'isInTransactionAsync'>,
  statements: readonly SqlStatement[],
): Promise<void> {
  try {
    await connection.execAsync(buildTransactionScript(statements));
  } catch (error) {
    // After some errors, such as a full disk, SQLite has rolled back by itself.
    if (await connection.isInTransactionAsync()) await connection.execAsync('ROLLBACK');
    throw error;
  }
}
