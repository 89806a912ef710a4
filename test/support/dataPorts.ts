import type { UnlockedKeys } from '../../src/storage/unlockedKeys';
import { createMemoryRemote } from './memoryRemote';
import { createTestSql } from './sqlJs';

/** The data ports of one device. Devices that are given the same `remote` sync with each other. */
export function createTestDataPorts(remote = createMemoryRemote()) {
  return { sql: createTestSql(), remote };
}

export function createTestKeys(uid = 'teacher'): UnlockedKeys {
  return {
    uid,
    keyId: 'test-key',
    userKey: new Uint8Array(32).fill(1),
    databaseKey: new Uint8Array(32).fill(2),
  };
}
