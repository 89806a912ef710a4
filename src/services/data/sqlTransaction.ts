import type { SQLiteDatabase } from 'expo-sqlite';

import type { SqlStatement } from '../../ports/sql';

export function runTransaction(
  connection: SQLiteDatabase,
  statements: readonly SqlStatement[],
  runStatement: (statement: SqlStatement) => Promise<unknown>,
): Promise<void> {
  return connection.withTransactionAsync(async () => {
    for (const statement of statements) await runStatement(statement);
  });
}
