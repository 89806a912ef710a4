import type { FirebaseApp } from 'firebase/app';
import {
  Bytes,
  collection,
  deleteDoc,
  doc,
  getCount,
  getDoc,
  getFirestore,
  setDoc,
  type DocumentReference,
} from 'firebase/firestore/lite';

import type { RemoteFilesPort } from '../../ports/libraryPorts';
import { callFirestore } from '../data/callFirestore';

/** Enough for one chunk on a connection of about 50 kbit/s. */
const CHUNK_TIMEOUT_MS = 120_000;

export function createRemoteFiles(app: FirebaseApp): RemoteFilesPort {
  return {
    openFile(uid, fileId) {
      const chunks = collection(getFirestore(app), 'users', uid, 'files', fileId, 'chunks');
      const getReference = (index: number): DocumentReference => doc(chunks, String(index));
      return {
        async countChunks() {
          const snapshot = await callFirestore(app, uid, () => getCount(chunks));
          return snapshot.data().count;
        },
        async getChunk(index) {
          const snapshot = await callFirestore(
            app,
            uid,
            () => getDoc(getReference(index)),
            CHUNK_TIMEOUT_MS,
          );
          const data: unknown = snapshot.get('data');
          return data instanceof Bytes ? data.toUint8Array() : null;
        },
        createChunk(index, data) {
          const fields = { data: Bytes.fromUint8Array(data) };
          return callFirestore(
            app,
            uid,
            () => setDoc(getReference(index), fields),
            CHUNK_TIMEOUT_MS,
          );
        },
        deleteChunk: (index) => callFirestore(app, uid, () => deleteDoc(getReference(index))),
      };
    },
  };
}
