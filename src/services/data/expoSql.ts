import { Mutex } from 'async-mutex';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlDatabase, SqlPort, SqlStatement, SqlValue } from '../../ports/sql';
import { decodeRow, encodeParameter } from './sqlValues';

function openConnection(name: string): Promise<SQLiteDatabase> {
  return openDatabaseAsync(name, { useNewConnection: true });
}

export function createExpoSql(): SqlPort {
  // `withTransactionAsync` includes any query that runs meanwhile, and the browser's worker fails
  // if it gets a second request while it starts. One mutex for all calls prevents both.
  const mutex = new Mutex();

  function wrapConnection(connection: SQLiteDatabase): SqlDatabase {
    return {
      queryRows: <Row>({ sql, parameters = [] }: SqlStatement) =>
        mutex.runExclusive(async () => {
          const values = parameters.map(encodeParameter);
          const rows = await connection.getAllAsync<Record<string, SqlValue>>(sql, values);
          return rows.map(decodeRow) as Row[];
        }),
      executeTransaction: (statements) =>
        mutex.runExclusive(() =>
          connection.withTransactionAsync(async () => {
            for (const { sql, parameters = [] } of statements) {
              await connection.runAsync(sql, parameters.map(encodeParameter));
            }
          }),
        ),
      close: () => mutex.runExclusive(() => connection.closeAsync()),
    };
  }

  return {
    preloadEngine: () =>
      mutex.runExclusive(async () => {
        await (await openConnection(':memory:')).closeAsync();
      }),
    openDatabase: (name) =>
      mutex.runExclusive(async () => wrapConnection(await openConnection(name))),
    deleteDatabase: (name) =>
      mutex.runExclusive(async () => {
        // On a phone, deleting a missing file is an error. Opening creates it.
        await (await openConnection(name)).closeAsync();
        await deleteDatabaseAsync(name);
      }),
  };
}
