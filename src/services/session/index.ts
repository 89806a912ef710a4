import type { FirebaseApp } from 'firebase/app';

import type { SessionPorts } from '../../ports/sessionPorts';
import { createAuth } from './auth';
import { biometricStorage } from './biometricStorage';
import { cryptoAdapter } from './crypto';
import { createKeyServer } from './keyServer';
import { screenPrivacy } from './screenPrivacy';
import { createSecureStorage } from './secureStorage';
import { textPrinter } from './textPrinter';

/** Initializes Firebase Auth with persistence, so it must run before any `getAuth(app)`. */
export function createSessionPorts(app: FirebaseApp): SessionPorts {
  return {
    crypto: cryptoAdapter,
    auth: createAuth(app),
    keyServer: createKeyServer(app),
    secureStorage: createSecureStorage(),
    biometricStorage,
    screenPrivacy,
    textPrinter,
  };
}
