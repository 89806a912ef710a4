import type { FirebaseApp } from 'firebase/app';

import type { DataPorts } from '../../ports/dataPorts';
import { createExpoSql } from './expoSql';
import { openFirestoreAccount } from './firestoreAccount';

export function createDataPorts(app: FirebaseApp): DataPorts {
  return {
    sql: createExpoSql(),
    remote: { openAccount: (uid) => openFirestoreAccount(app, uid) },
  };
}
