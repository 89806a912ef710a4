import type { Table } from '../domain/records';
import { readRecord } from '../storage/replica/readState';
import type { SyncContext } from './syncContext';
import type { HistoryEntry } from './syncController';

export async function loadHistory<T extends Table>(
  { store, remote, codec }: SyncContext,
  table: T,
  id: string,
): Promise<HistoryEntry<T>[]> {
  const logEntries = await remote.listLogEntries(id);
  return Promise.all(
    logEntries.map(async ({ seq, at, entries }) => {
      const payload = entries[id];
      const decrypted = payload && (await codec.decryptRecord({ id, table, payload }));
      return {
        seq,
        uploadedAt: new Date(at / 1000).toISOString(),
        record:
          decrypted && 'state' in decrypted ? readRecord<T>(decrypted.state, store.uid) : null,
      };
    }),
  );
}
