import type { FirebaseApp } from 'firebase/app';
import { setLogLevel } from 'firebase/firestore/lite';

import type { DataPorts } from '../../ports/dataPorts';
import { createExpoSql } from './expoSql';
import { openFirestoreAccount } from './firestoreAccount';

export function createDataPorts(app: FirebaseApp): DataPorts {
  // The SDK logs each interrupted request as an error. The sync status reports those failures.
  setLogLevel('silent');
  return {
    sql: createExpoSql(),
    remote: { openAccount: (uid) => openFirestoreAccount(app, uid) },
  };
}
