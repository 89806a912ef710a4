import initSqlJs from 'sql.js';

import type { SqlPort } from '../../src/ports/sql';

let engine;
const loadEngine = () => (engine ??= initSqlJs());

const statementCaches = new WeakMap();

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
    /** Returns the raw bytes of the file. This resets pragmas and frees prepared statements. */
    exportDatabase(name: string): Uint8Array {
      statementCaches.delete(databases.get(name));
      return databases.get(name).export();
    },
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
    async queryRows(statement) {
      assertOpen();
      return runStatement(database, statement);
    },
    async executeTransaction(statements) {
      assertOpen();
      runStatement(database, { sql: 'BEGIN' });
      try {
        for (const statement of statements) runStatement(database, statement);
        runStatement(database, { sql: 'COMMIT' });
      } catch (error) {
        runStatement(database, { sql: 'ROLLBACK' });
        throw error;
      }
    },
    async close() {
      isOpen = false;
    },
  };
}

function runStatement(database, { sql, parameters = [] }) {
  if (!statementCaches.has(database)) statementCaches.set(database, new Map());
  const cache = statementCaches.get(database);
  if (!cache.has(sql)) cache.set(sql, database.prepare(sql));
  const statement = cache.get(sql);
  try {
    statement.bind(parameters);
    const rows = [];
    while (statement.step()) rows.push(statement.getAsObject());
    return rows;
  } finally {
    statement.reset();
  }
}
