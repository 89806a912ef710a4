import type { Ports } from '../ports';
import { createRecordRepository } from '../storage/createRecordRepository';
import { deleteDatabaseFile, type DatabaseFile } from '../storage/database/databaseFile';
import { LocalStore } from '../storage/database/localStore';
import type { RecordRepository } from '../storage/recordRepository';
import type { UnlockedKeys } from '../storage/unlockedKeys';
import { createSyncController } from './createSyncController';
import { createPayloadCodec } from './payloadCodec';
import type { SyncController } from './syncController';

export type * from './syncController';

export type DataSessionPorts = Pick<
  Ports,
  'clock' | 'crypto' | 'lifecycle' | 'network' | 'remote' | 'sql'
>;

/** The open database and sync of one unlocked account. */
export interface DataSession {
  keys: UnlockedKeys;
  records: RecordRepository;
  sync: SyncController;
  /** Stops sync, waits for the local writes already requested and closes the database. */
  close(): Promise<void>;
}

/**
 * Opens the local database of `keys.uid`, or takes over `databaseFile` if the caller has begun to.
 * It needs no network and does not start sync.
 */
export async function openDataSession(
  ports: DataSessionPorts,
  keys: UnlockedKeys,
  databaseFile?: Promise<DatabaseFile>,
): Promise<DataSession> {
  const codec = await createPayloadCodec(ports.crypto, keys);
  const store = await LocalStore.open(ports, keys, databaseFile);
  const { scheduleAfterEdit, ...sync } = createSyncController(ports, {
    store,
    codec,
    remote: ports.remote.openAccount(keys.uid),
    clock: ports.clock,
    keyId: keys.keyId,
  });
  const records = createRecordRepository(ports, {
    store,
    userKey: keys.userKey,
    onEdit: scheduleAfterEdit,
  });
  return {
    keys,
    records,
    sync,
    close() {
      sync.stop();
      return store.close();
    },
  };
}

/** Deletes the records and the queue of `uid` from this device. Close its session first. */
export function deleteLocalDatabase(ports: Pick<Ports, 'sql'>, uid: string): Promise<void> {
  return deleteDatabaseFile(ports.sql, uid);
}
