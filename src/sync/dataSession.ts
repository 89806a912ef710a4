import type { Ports } from '../ports';
import type { RecordRepository } from '../storage/recordRepository';
import type { UnlockedKeys } from '../storage/unlockedKeys';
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
