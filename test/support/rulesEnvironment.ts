import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  Bytes,
  doc,
  serverTimestamp,
  setLogLevel,
  Timestamp,
  writeBatch,
} from 'firebase/firestore';
import { randomUUID } from 'node:crypto';

export const KEY_ID = 'key-1';
export const STORED_TIME = Timestamp.fromDate(new Date('2020-01-01T00:00:00Z'));
export const FUTURE_TIME = Timestamp.fromDate(new Date('2999-01-01T00:00:00Z'));

export const createBytes = (byteCount, fill = 1) =>
  Bytes.fromUint8Array(new Uint8Array(byteCount).fill(fill));

/** Connects to the Firestore emulator, which has loaded firestore.rules. */
export function openRulesEnvironment() {
  // The SDK logs every refused request.
  setLogLevel('silent');
  return initializeTestEnvironment({ projectId: process.env.GCLOUD_PROJECT });
}

/** Sets `documents`, given by path under `prefix`, in one batch. `undefined` ones are left out. */
export function commitDocuments(firestore, prefix, documents) {
  const batch = writeBatch(firestore);
  for (const [path, data] of Object.entries(documents)) {
    if (data) batch.set(doc(firestore, `${prefix}/${path}`), data);
  }
  return batch.commit();
}

export function commitAsServer(environment, prefix, documents) {
  return environment.withSecurityRulesDisabled((context) =>
    commitDocuments(context.firestore(), prefix, documents),
  );
}

/** The documents of a valid upload of the record "a", by path under the account. */
export function buildUpload(uid, seq, at = serverTimestamp()) {
  const payload = createBytes(16, seq);
  return {
    'sync/head': { seq, at, keyId: KEY_ID },
    [`log/${seq}`]: { at, ids: ['a'], entries: { a: payload } },
    'records/a': { id: 'a', ownerId: uid, table: 'grades', updatedAt: at, payload },
  };
}

/** Stores a new account with one document of each kind, and returns its uid. */
export async function seedAccount(environment, schoolId = null) {
  const uid = randomUUID();
  await commitAsServer(environment, `users/${uid}`, {
    '': { role: 'teacher', schoolId },
    'keys/main': { keyId: KEY_ID, wrapped: createBytes(97) },
    'files/f/chunks/0': { data: createBytes(16) },
    ...buildUpload(uid, 1, STORED_TIME),
  });
  return uid;
}
