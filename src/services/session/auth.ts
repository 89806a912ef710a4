import { FirebaseError, type FirebaseApp } from 'firebase/app';
import {
  initializeAuth,
  isSignInWithEmailLink,
  onIdTokenChanged,
  sendSignInLinkToEmail,
  signInWithCustomToken,
  signInWithEmailLink,
  signOut,
  type User,
} from 'firebase/auth';

import { AuthError, type AuthErrorCode, type AuthPort, type AuthUser } from '../../ports/auth';
import { authPersistence, getLinkSettings, subscribeToLinks } from './authPlatform';

type ErrorCodeMap = Record<string, AuthErrorCode>;

const ERROR_CODES: ErrorCodeMap = {
  'auth/network-request-failed': 'offline',
  'auth/timeout': 'offline',
  'auth/invalid-email': 'invalidEmail',
  'auth/expired-action-code': 'invalidLink',
  'auth/invalid-action-code': 'invalidLink',
  'auth/too-many-requests': 'tooManyRequests',
  'auth/quota-exceeded': 'tooManyRequests',
  'auth/user-disabled': 'disabled',
};

/** Firebase reports an address that differs from the link's recipient as an invalid address. */
const LINK_ERROR_CODES: ErrorCodeMap = { ...ERROR_CODES, 'auth/invalid-email': 'emailMismatch' };

async function mapErrors<T>(request: Promise<T>, codes = ERROR_CODES): Promise<T> {
  try {
    return await request;
  } catch (cause) {
    const code = cause instanceof FirebaseError ? codes[cause.code] : undefined;
    throw new AuthError(code ?? 'unknown', { cause });
  }
}

function toAuthUser({ uid, email, displayName, providerData }: User): AuthUser {
  // An account that signs in with a custom token has no provider entry.
  return { uid, email, displayName, authProvider: providerData.length > 0 ? 'email' : 'sso' };
}

export function createAuth(app: FirebaseApp): AuthPort {
  const auth = initializeAuth(app, { persistence: authPersistence });

  return {
    subscribe: (listener) => onIdTokenChanged(auth, (user) => listener(user && toAuthUser(user))),

    async getRole() {
      const token = auth.currentUser && (await mapErrors(auth.currentUser.getIdTokenResult()));
      return token?.claims.role === 'admin' ? 'admin' : 'teacher';
    },

    sendSignInLink(email, languageCode, continueParameters) {
      const settings = getLinkSettings(app);
      const query = continueParameters ? `?${new URLSearchParams(continueParameters)}` : '';
      auth.languageCode = languageCode;
      return mapErrors(
        sendSignInLinkToEmail(auth, email, { ...settings, url: settings.url + query }),
      );
    },

    subscribeToSignInLinks: (listener) =>
      subscribeToLinks((url) => isSignInWithEmailLink(auth, url), listener),

    async signInWithLink(email, link) {
      const { user } = await mapErrors(signInWithEmailLink(auth, email, link), LINK_ERROR_CODES);
      return toAuthUser(user);
    },

    async signInWithCustomToken(token) {
      const { user } = await mapErrors(signInWithCustomToken(auth, token));
      return toAuthUser(user);
    },

    signOut: () => mapErrors(signOut(auth)),
  };
}
