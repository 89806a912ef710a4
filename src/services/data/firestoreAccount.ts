import type { FirebaseApp } from 'firebase/app';
import {
  Bytes,
  collection,
  deleteField,
  doc,
  documentId,
  getCount,
  getDoc,
  getDocs,
  getFirestore,
  limit,
  orderBy,
  query,
  serverTimestamp,
  startAfter,
  updateDoc,
  where,
  writeBatch,
  type QueryConstraint,
} from 'firebase/firestore/lite';

import type { RecordQuery, RemoteAccount } from '../../ports/remote';
import { callFirestore, DEFAULT_TIMEOUT_MS } from './callFirestore';
import { parseHead, parseLogEntry, parseRecord, toTimestamp } from './firestoreDocuments';

/** Firestore's limit for `array-contains-any`. */
const MAX_FILTER_VALUES = 30;
/** For responses of up to about 1 MB. */
const DOWNLOAD_TIMEOUT_MS = 90_000;
/** Each payload is sent twice and in Base64, so this allows for an uplink of about 100 kbit/s. */
const UPLOAD_TIMEOUT_MS_PER_BYTE = 0.2;

export function openFirestoreAccount(app: FirebaseApp, uid: string): RemoteAccount {
  const firestore = getFirestore(app);
  const head = doc(firestore, 'users', uid, 'sync', 'head');
  const log = collection(firestore, 'users', uid, 'log');
  const records = collection(firestore, 'users', uid, 'records');
  const runRequest = <Result>(
    request: () => Promise<Result>,
    timeoutMs?: number,
  ): Promise<Result> => callFirestore(app, uid, request, timeoutMs);

  return {
    async getHead() {
      const snapshot = await runRequest(() => getDoc(head));
      return snapshot.exists() ? parseHead(snapshot) : null;
    },

    async getLogEntry(seq) {
      const snapshot = await runRequest(() => getDoc(doc(log, String(seq))), DOWNLOAD_TIMEOUT_MS);
      return snapshot.exists() ? parseLogEntry(snapshot) : null;
    },

    async listLogEntries(recordId) {
      const logQuery = query(log, where('ids', 'array-contains', recordId));
      const { docs } = await runRequest(() => getDocs(logQuery), DOWNLOAD_TIMEOUT_MS);
      return docs.map(parseLogEntry).sort((first, second) => first.seq - second.seq);
    },

    async listRecords(recordQuery) {
      const pageQuery = query(records, ...buildConstraints(recordQuery));
      const { docs } = await runRequest(() => getDocs(pageQuery), DOWNLOAD_TIMEOUT_MS);
      return docs.map(parseRecord);
    },

    countRecords: async () => (await runRequest(() => getCount(records))).data().count,

    async commitBatch({ seq, keyId, records: uploads }) {
      const batch = writeBatch(firestore);
      const at = serverTimestamp();
      const entries: Record<string, Bytes> = {};
      let timeoutMs = DEFAULT_TIMEOUT_MS;
      for (const { id, table, payload } of uploads) {
        const bytes = Bytes.fromUint8Array(payload);
        entries[id] = bytes;
        batch.set(doc(records, id), { id, ownerId: uid, table, updatedAt: at, payload: bytes });
        timeoutMs += payload.length * UPLOAD_TIMEOUT_MS_PER_BYTE;
      }
      batch.set(doc(log, String(seq)), { at, ids: Object.keys(entries), entries });
      batch.set(head, { seq, at, keyId });
      await runRequest(() => batch.commit(), timeoutMs);
    },

    async eraseLogPayloads(recordIds, untilSeq) {
      for (let start = 0; start < recordIds.length; start += MAX_FILTER_VALUES) {
        const filterIds = recordIds.slice(start, start + MAX_FILTER_VALUES);
        const logQuery = query(log, where('ids', 'array-contains-any', filterIds));
        const { docs } = await runRequest(() => getDocs(logQuery), DOWNLOAD_TIMEOUT_MS);
        for (const snapshot of docs) {
          const { seq, entries } = parseLogEntry(snapshot);
          const erasedIds = recordIds.filter((id) => id in entries);
          if (seq > untilSeq || erasedIds.length === 0) continue;
          const deletions = erasedIds.map((id) => [`entries.${id}`, deleteField()]);
          await runRequest(() => updateDoc(snapshot.ref, Object.fromEntries(deletions)));
        }
      }
    },
  };
}

function buildConstraints({
  after,
  until,
  tables,
  limit: maxCount,
}: RecordQuery): QueryConstraint[] {
  const constraints: QueryConstraint[] = [where('updatedAt', '<=', toTimestamp(until))];
  if (tables) constraints.push(where('table', 'in', tables));
  constraints.push(orderBy('updatedAt'), orderBy(documentId()), limit(maxCount));
  if (after) {
    const updatedAt = toTimestamp(after.updatedAt);
    constraints.push(after.id === null ? startAfter(updatedAt) : startAfter(updatedAt, after.id));
  }
  return constraints;
}
