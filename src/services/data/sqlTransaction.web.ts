import type { SQLiteDatabase } from 'expo-sqlite';

import type { SqlStatement } from '../../ports/sql';
import { buildTransactionScript } from './sqlScript';

/** Sends the worker a single message, so that it commits while the page renders. */
export async function runTransaction(
  connection: Pick<SQLiteDatabase, 'execAsync'>,
  statements: readonly SqlStatement[],
): Promise<void> {
  try {
    await connection.execAsync(buildTransactionScript(statements));
  } catch (error) {
    // A full disk aborts COMMIT halfway. ROLLBACK then reports an error, but discards the changes.
    await Promise.allSettled([connection.execAsync('ROLLBACK')]);
    throw error;
  }
}
