export type SqlValue = string | number | Uint8Array | null;

export interface SqlStatement {
  sql: string;
  parameters?: SqlValue[];
}

/** One SQLite connection. Calls run one at a time, in the order they were made. */
export interface SqlDatabase {
  queryRows<Row>(statement: SqlStatement): Promise<Row[]>;
  /** Runs `statements` all or nothing. The commit is durable when the promise resolves. */
  executeTransaction(statements: readonly SqlStatement[]): Promise<void>;
  close(): Promise<void>;
}

export interface SqlPort {
  /** Loads the SQLite engine, so that the first `openDatabase` does not wait for it. */
  preloadEngine(): Promise<void>;
  /** Opens the database file `name`, creating it if it is missing. */
  openDatabase(name: string): Promise<SqlDatabase>;
  /** Deletes the database file `name`, which must not be open. A missing file is no error. */
  deleteDatabase(name: string): Promise<void>;
}
