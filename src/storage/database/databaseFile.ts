import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import type { SqlDatabase, SqlPort } from '../../ports/sql';
import { readQueueSummary, type QueueSummary } from '../queueSummary';
import { readMetadataCiphertext } from '../syncMetadata';
import { readLikelyAgendaRows, type PageRow } from './pageRows';

/** An open database, with what a session needs first and can read without a key. */
export interface DatabaseFile {
  database: SqlDatabase;
  metadataCiphertext: Uint8Array | null;
  summary: QueueSummary;
  readAheadRows: PageRow[];
}

/** Entry n migrates format n to format n + 1. A released entry never changes. */
const MIGRATIONS: readonly string[][] = [
  [
    `CREATE TABLE pages (
      partition_key TEXT NOT NULL,
      page_index INTEGER NOT NULL,
      ciphertext BLOB NOT NULL,
      PRIMARY KEY (partition_key, page_index)
    )`,
    `CREATE TABLE sync_queue (
      id INTEGER PRIMARY KEY,
      record_id TEXT NOT NULL UNIQUE,
      table_name TEXT NOT NULL,
      class_id TEXT,
      op TEXT NOT NULL,
      erases_log INTEGER,
      revision INTEGER NOT NULL DEFAULT 1,
      attempts INTEGER NOT NULL DEFAULT 0,
      last_error TEXT,
      retry_at_ms REAL
    )`,
    'CREATE INDEX sync_queue_failed ON sync_queue (attempts) WHERE attempts > 0',
    `CREATE TABLE quarantine (
      record_id TEXT PRIMARY KEY,
      table_name TEXT NOT NULL,
      reason TEXT NOT NULL
    )`,
    'CREATE TABLE sync_metadata (id INTEGER PRIMARY KEY CHECK (id = 1), ciphertext BLOB NOT NULL)',
  ],
];

function getDatabaseName(uid: string): string {
  // The browser's SQLite limits paths to 64 characters.
  return `kladde-${bytesToHex(sha256(utf8ToBytes(uid))).slice(0, 24)}.db`;
}

/** Opens the database of `uid` and migrates it to the current format. */
export async function openDatabaseFile(sql: SqlPort, uid: string): Promise<DatabaseFile> {
  const database = await sql.openDatabase(getDatabaseName(uid));
  let format: number | undefined;
  try {
    // Overwrites freed pages, so that no old ciphertext of an erased record stays in the file.
    await database.queryRows({ sql: 'PRAGMA secure_delete = ON' });
    await database.queryRows({ sql: 'PRAGMA temp_store = MEMORY' });
    const [row] = await database.queryRows<{ user_version: number }>({
      sql: 'PRAGMA user_version',
    });
    format = row?.user_version;
    await migrateDatabase(database, format ?? 0);
    return {
      database,
      metadataCiphertext: await readMetadataCiphertext(database),
      summary: await readQueueSummary(database),
      // A damaged page fails the screen that needs it, and must not keep the others closed.
      readAheadRows: await readLikelyAgendaRows(database).catch(() => []),
    };
  } catch (error) {
    await database.close();
    // The browser's SQLite has a fixed number of files, and an empty one would use one up.
    if (format === 0) await deleteDatabaseFile(sql, uid);
    throw error;
  }
}

async function migrateDatabase(database: SqlDatabase, format: number): Promise<void> {
  if (format === MIGRATIONS.length) return;
  if (format > MIGRATIONS.length) {
    throw new Error(`Database format ${format} is newer than supported (${MIGRATIONS.length}).`);
  }
  const statements = [
    ...MIGRATIONS.slice(format).flat(),
    `PRAGMA user_version = ${MIGRATIONS.length}`,
  ];
  await database.executeTransaction(statements.map((sql) => ({ sql })));
}

export function deleteDatabaseFile(sql: SqlPort, uid: string): Promise<void> {
  return sql.deleteDatabase(getDatabaseName(uid));
}
