import { Mutex } from 'async-mutex';
import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite';

import type { SqlDatabase, SqlPort, SqlStatement, SqlValue } from '../../ports/sql';
import { completeFilePool } from './sqlFilePool';
import { runTransaction } from './sqlTransaction';
import { decodeRow, encodeParameter } from './sqlValues';

export function createExpoSql(): SqlPort {
  // `withTransactionAsync` includes any query that runs meanwhile, and the browser's worker fails
  // if it gets a second request while it starts. One mutex for all calls prevents both.
  const mutex = new Mutex();
  return {
    preloadEngine: () =>
      mutex.runExclusive(async () => {
        await completeFilePool();
        await (await openConnection(':memory:')).closeAsync();
      }),
    openDatabase: (name) =>
      mutex.runExclusive(async () => wrapConnection(await openConnection(name), mutex)),
    deleteDatabase: (name) =>
      mutex.runExclusive(async () => {
        // On a phone, deleting a missing file is an error. Opening creates it.
        await (await openConnection(name)).closeAsync();
        await deleteDatabaseAsync(name);
      }),
  };
}

function openConnection(name: string): Promise<SQLiteDatabase> {
  return openDatabaseAsync(name, { useNewConnection: true });
}

function wrapConnection(connection: SQLiteDatabase, mutex: Mutex): SqlDatabase {
  // Reusing a prepared statement saves two of the three round trips of a write.
  const preparedStatements = new Map<string, SQLiteStatement>();

  async function runStatement<Row>({ sql, parameters = [] }: SqlStatement): Promise<Row[]> {
    const statement = preparedStatements.get(sql) ?? (await connection.prepareAsync(sql));
    preparedStatements.set(sql, statement);
    try {
      const values = parameters.map(encodeParameter);
      const result = await statement.executeAsync<Record<string, SqlValue>>(values);
      return (await result.getAllAsync()).map(decodeRow) as Row[];
    } catch (error) {
      preparedStatements.delete(sql);
      // Finalizing a failed statement frees it and reports the same error again.
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  }

  return {
    queryRows: <Row>(statement: SqlStatement) =>
      mutex.runExclusive(() => runStatement<Row>(statement)),
    executeTransaction: (statements) =>
      mutex.runExclusive(() => runTransaction(connection, statements, runStatement)),
    close: () =>
      mutex.runExclusive(async () => {
        for (const statement of preparedStatements.values()) await statement.finalizeAsync();
        await connection.closeAsync();
      }),
  };
}
