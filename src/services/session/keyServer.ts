import type { FirebaseApp } from 'firebase/app';
import { Bytes, doc, getDoc, getFirestore, setDoc } from 'firebase/firestore/lite';
import { z } from 'zod';

import type { KeyServerPort } from '../../ports/sessionPorts';
import { callFirestore } from '../data/callFirestore';

const keyDocumentSchema = z.object({
  keyId: z.string(),
  wrapped: z
    .custom<Bytes>((value) => value instanceof Bytes)
    .transform((bytes) => bytes.toUint8Array()),
});

export function createKeyServer(app: FirebaseApp): KeyServerPort {
  const getReference = (uid: string) => doc(getFirestore(app), 'users', uid, 'keys', 'main');

  return {
    async readKey(uid) {
      const snapshot = await callFirestore(app, uid, () => getDoc(getReference(uid)));
      return snapshot.exists() ? keyDocumentSchema.parse(snapshot.data()) : null;
    },
    writeKey: (uid, { keyId, wrapped }) =>
      callFirestore(app, uid, () =>
        setDoc(getReference(uid), { keyId, wrapped: Bytes.fromUint8Array(wrapped) }),
      ),
  };
}
