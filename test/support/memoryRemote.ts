import {
  RemoteError,
  type RemoteAccount,
  type RemoteHead,
  type RemoteLogEntry,
  type RemoteRecord,
} from '../../src/ports/remote';

/** The documents of one account. They are replaced, never mutated, so a shallow copy is a backup. */
export interface AccountDocuments {
  head: RemoteHead | null;
  log: Map<number, RemoteLogEntry & { ids: string[] }>;
  records: Map<string, RemoteRecord>;
}

const copyDocuments = (documents?: AccountDocuments): AccountDocuments => ({
  head: documents?.head ?? null,
  log: new Map(documents?.log),
  records: new Map(documents?.records),
});

const compareRecords = (first, second) =>
  first.updatedAt - second.updatedAt || (first.id < second.id ? -1 : 1);

const isAfter = (record, cursor) =>
  !cursor ||
  record.updatedAt > cursor.updatedAt ||
  (record.updatedAt === cursor.updatedAt && cursor.id !== null && record.id > cursor.id);

const toLogEntry = ({ seq, at, entries }) => ({ seq, at, entries });

/**
 * Firestore and its rules in memory. Share one instance between the devices of a test.
 * test/emulator/remoteContract.test.ts holds it and the emulator to the same behaviour.
 */
export function createMemoryRemote() {
  const accounts = new Map<string, AccountDocuments>();
  let serverTime = Date.UTC(2027, 0, 8, 8) * 1000;

  function getDocuments(uid: string) {
    if (!accounts.has(uid)) accounts.set(uid, copyDocuments());
    return accounts.get(uid)!;
  }

  const openAccount = (uid: string): RemoteAccount => ({
    getHead: async () => getDocuments(uid).head,
    async getLogEntry(seq) {
      const entry = getDocuments(uid).log.get(seq);
      return entry ? toLogEntry(entry) : null;
    },
    listLogEntries: async (recordId) =>
      [...getDocuments(uid).log.values()]
        .filter(({ ids }) => ids.includes(recordId))
        .map(toLogEntry),
    listRecords: async ({ after, until, tables, limit }) =>
      [...getDocuments(uid).records.values()]
        .filter((record) => record.updatedAt <= until && isAfter(record, after))
        .filter(({ table }) => !tables || tables.includes(table))
        .sort(compareRecords)
        .slice(0, limit),
    countRecords: async () => getDocuments(uid).records.size,
    async commitBatch({ seq, keyId, records }) {
      const documents = getDocuments(uid);
      const { head } = documents;
      const isAccepted =
        seq === (head?.seq ?? 0) + 1 &&
        keyId === (head?.keyId ?? keyId) &&
        records.length >= 1 &&
        records.length <= 100;
      if (!isAccepted) throw new RemoteError('refused');

      serverTime = Math.max(serverTime, head?.at ?? 0) + 1000;
      const at = serverTime;
      const entries = Object.fromEntries(records.map(({ id, payload }) => [id, payload]));
      documents.head = { seq, at, keyId };
      documents.log.set(seq, { seq, at, ids: Object.keys(entries), entries });
      for (const record of records) documents.records.set(record.id, { ...record, updatedAt: at });
    },
    async eraseLogPayloads(recordIds, untilSeq) {
      const { log } = getDocuments(uid);
      for (const [seq, entry] of log) {
        if (seq > untilSeq) continue;
        const kept = Object.entries(entry.entries).filter(([id]) => !recordIds.includes(id));
        log.set(seq, { ...entry, entries: Object.fromEntries(kept) });
      }
    },
  });

  return {
    openAccount,
    getDocuments,
    createBackup: (uid: string) => copyDocuments(getDocuments(uid)),
    /** Without `backup`, the account is emptied. */
    restoreBackup: (uid: string, backup?: AccountDocuments) =>
      void accounts.set(uid, copyDocuments(backup)),
  };
}
