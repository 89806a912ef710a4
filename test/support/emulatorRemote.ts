import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInAnonymously } from 'firebase/auth';
import {
  Bytes,
  connectFirestoreEmulator,
  doc,
  getFirestore,
  setDoc,
  setLogLevel,
} from 'firebase/firestore/lite';
import { randomUUID } from 'node:crypto';

import { DEV_FIREBASE_OPTIONS } from '../../dev/addresses';
import { openFirestoreAccount } from '../../src/services/data/firestoreAccount';
import { createTestKeys } from './dataPorts';

/** Signs in to a new account of the emulators and returns the real Firestore adapter for it. */
export async function openEmulatorRemote() {
  // The SDK logs every refused request, and the tests provoke refusals.
  setLogLevel('silent');
  const app = initializeApp(DEV_FIREBASE_OPTIONS, randomUUID());
  const auth = getAuth(app);
  const firestore = getFirestore(app);
  const [host, port] = process.env.FIRESTORE_EMULATOR_HOST.split(':');
  connectFirestoreEmulator(firestore, host, Number(port));
  connectAuthEmulator(auth, `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`, {
    disableWarnings: true,
  });

  const { user } = await signInAnonymously(auth);
  const keys = createTestKeys(user.uid);
  await setDoc(doc(firestore, `users/${user.uid}/keys/main`), {
    keyId: keys.keyId,
    wrapped: Bytes.fromUint8Array(new Uint8Array(97)),
  });
  return {
    keys,
    firestore,
    remote: { openAccount: (uid: string) => openFirestoreAccount(app, uid) },
    signOut: () => auth.signOut(),
    close: () => deleteApp(app),
  };
}
