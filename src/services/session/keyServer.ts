import type { FirebaseApp } from 'firebase/app';
import { Bytes, doc, getDoc, getFirestore, setDoc } from 'firebase/firestore/lite';
import { z } from 'zod';

import type { KeyServerPort } from '../../ports/sessionPorts';

const REQUEST_TIMEOUT_MS = 30_000;

const keyDocumentSchema = z.object({
  keyId: z.string(),
  wrapped: z
    .custom<Bytes>((value) => value instanceof Bytes)
    .transform((bytes) => bytes.toUint8Array()),
});

function withTimeout<T>(request: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No response within ${REQUEST_TIMEOUT_MS} ms`)),
      REQUEST_TIMEOUT_MS,
    );
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export function createKeyServer(app: FirebaseApp): KeyServerPort {
  const getReference = (uid: string) => doc(getFirestore(app), 'users', uid, 'keys', 'main');

  return {
    async readKey(uid) {
      const snapshot = await withTimeout(getDoc(getReference(uid)));
      return snapshot.exists() ? keyDocumentSchema.parse(snapshot.data()) : null;
    },
    writeKey: (uid, { keyId, wrapped }) =>
      withTimeout(setDoc(getReference(uid), { keyId, wrapped: Bytes.fromUint8Array(wrapped) })),
  };
}
