import initSqlJs from 'sql.js';

import type { SqlPort } from '../../src/ports/sql';

let engine;
const loadEngine = () => (engine ??= initSqlJs());

/** Real SQLite in memory. A database outlives its connections, as a file would. */
export function createTestSql() {
  const databases = new Map();

  const port: SqlPort = {
    preloadEngine: async () => void (await loadEngine()),
    async openDatabase(name) {
      const { Database } = await loadEngine();
      if (!databases.has(name)) databases.set(name, new Database());
      return openConnection(databases.get(name));
    },
    async deleteDatabase(name) {
      databases.get(name)?.close();
      databases.delete(name);
    },
  };

  return {
    ...port,
    listDatabaseNames: (): string[] => [...databases.keys()],
    /** Returns the raw bytes of the file. This resets the connection's pragmas. */
    exportDatabase: (name: string): Uint8Array => databases.get(name).export(),
    async importDatabase(name: string, bytes: Uint8Array) {
      databases.set(name, new (await loadEngine()).Database(bytes));
    },
  };
}

function openConnection(database) {
  let isOpen = true;
  const assertOpen = () => {
    if (!isOpen) throw new Error('The connection is closed.');
  };
  return {
    async queryRows({ sql, parameters = [] }) {
      assertOpen();
      const statement = database.prepare(sql, parameters);
      try {
        const rows = [];
        while (statement.step()) rows.push(statement.getAsObject());
        return rows;
      } finally {
        statement.free();
      }
    },
    async executeTransaction(statements) {
      assertOpen();
      database.run('BEGIN');
      try {
        for (const { sql, parameters } of statements) database.run(sql, parameters);
        database.run('COMMIT');
      } catch (error) {
        database.run('ROLLBACK');
        throw error;
      }
    },
    async close() {
      isOpen = false;
    },
  };
}
