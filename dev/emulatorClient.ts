import Constants from 'expo-constants';
import type { FirebaseApp } from 'firebase/app';
import { connectAuthEmulator, getAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { Platform } from 'react-native';

import { FUNCTIONS_REGION } from '../src/domain/schools/contract';
import { getServerPorts, LOOPBACK_HOST } from './addresses';

const siteAddress = Platform.OS === 'web' ? location.host : (Constants.expoConfig?.hostUri ?? '');

export const SERVER_PORTS = getServerPorts(Number(siteAddress.split(':').at(-1)));

/** Must run before the first request to any of the three services. */
export function connectEmulators(app: FirebaseApp): void {
  connectAuthEmulator(getAuth(app), `http://${LOOPBACK_HOST}:${SERVER_PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(getFirestore(app), LOOPBACK_HOST, SERVER_PORTS.firestore);
  connectFunctionsEmulator(
    getFunctions(app, FUNCTIONS_REGION),
    LOOPBACK_HOST,
    SERVER_PORTS.functions,
  );
}
