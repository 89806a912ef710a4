import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';

import { AuthError, type AuthPort, type AuthUser } from '../../src/ports/auth';
import type { CryptoPort } from '../../src/ports/crypto';
import type { KeyDocument, SessionPorts } from '../../src/ports/sessionPorts';
import { computeArgon2id } from '../../src/services/session/webArgon2';

/** Real AES-256-GCM and Argon2id. The cipher resolves in microtasks, so it needs no timers. */
export const nodeCrypto: CryptoPort = {
  createRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
  createUuid: () => randomUUID(),
  async createCipher(keyBytes) {
    const key = Buffer.from(keyBytes);
    return {
      async encrypt(plaintext, associatedData) {
        const nonce = randomBytes(12);
        const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(associatedData);
        const parts = [nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()];
        return new Uint8Array(Buffer.concat(parts));
      },
      async decrypt(sealed, associatedData) {
        const nonce = sealed.subarray(0, 12);
        const decipher = createDecipheriv('aes-256-gcm', key, nonce, { authTagLength: 16 });
        decipher.setAAD(associatedData).setAuthTag(sealed.subarray(-16));
        const parts = [decipher.update(sealed.subarray(12, -16)), decipher.final()];
        return new Uint8Array(Buffer.concat(parts));
      },
    };
  },
  deriveKey: computeArgon2id,
};

/** Derives keys at Argon2id's minimum cost, whatever the parameters. */
const lowCostCrypto: CryptoPort = {
  ...nodeCrypto,
  deriveKey: (secret, salt) =>
    nodeCrypto.deriveKey(secret, salt, { memoryKiB: 8, passes: 1, parallelism: 1 }),
};

/** An in-memory `keys/main` collection. Share one instance between the devices of a test. */
export function createTestKeyServer() {
  const server = {
    documents: new Map<string, KeyDocument>(),
    isReachable: true,
    async readKey(uid: string) {
      if (!server.isReachable) throw new Error('unavailable');
      return server.documents.get(uid) ?? null;
    },
    async writeKey(uid: string, document: KeyDocument) {
      if (!server.isReachable) throw new Error('unavailable');
      const stored = server.documents.get(uid);
      if (stored && stored.keyId !== document.keyId) throw new Error('permission-denied');
      server.documents.set(uid, document);
    },
  };
  return server;
}

/** The uid is the local part of `email`. */
export function buildAuthUser(email: string): AuthUser {
  return { uid: email.replace(/@.*/, ''), email, displayName: null, authProvider: 'email' };
}

function createTestAuth() {
  const userListeners = new Set<(user: AuthUser | null) => void>();
  const linkListeners = new Set<(link: string) => void>();
  const recipientByLink = new Map<string, string>();
  const sentLinks: string[] = [];
  let currentUser: AuthUser | null = null;

  function setUser<T extends AuthUser | null>(user: T): T {
    currentUser = user;
    userListeners.forEach((listener) => listener(user));
    return user;
  }

  const port: AuthPort = {
    subscribe(listener) {
      userListeners.add(listener);
      void Promise.resolve().then(() => userListeners.has(listener) && listener(currentUser));
      return () => userListeners.delete(listener);
    },
    getRole: async () => 'teacher',
    async sendSignInLink(email) {
      const link = `https://kladde.test/?mode=signIn&oobCode=${sentLinks.length}`;
      recipientByLink.set(link, email);
      sentLinks.push(link);
    },
    subscribeToSignInLinks(listener) {
      linkListeners.add(listener);
      return () => linkListeners.delete(listener);
    },
    async signInWithLink(email, link) {
      if (!recipientByLink.has(link)) throw new AuthError('invalidLink');
      if (recipientByLink.get(link) !== email) throw new AuthError('emailMismatch');
      recipientByLink.delete(link);
      return setUser(buildAuthUser(email));
    },
    signInWithCustomToken: async (token) =>
      setUser<AuthUser>({ uid: token, email: null, displayName: null, authProvider: 'sso' }),
    signOut: async () => void setUser(null),
  };

  const openLink = (link: string) => linkListeners.forEach((listener) => listener(link));
  return { ...port, setUser, sentLinks, openLink };
}

function createMemoryStorage() {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (name: string) => items.get(name) ?? null,
    setItem: async (name: string, value: string) => void items.set(name, value),
    removeItem: async (name: string) => void items.delete(name),
  };
}

/** The session ports of one phone. */
export function createTestSessionPorts(keyServer = createTestKeyServer()) {
  const printedTexts: string[] = [];
  const textPrinter = {
    printedTexts,
    printText: async (text: string) => void printedTexts.push(text),
  };
  return {
    crypto: lowCostCrypto,
    auth: createTestAuth(),
    keyServer,
    secureStorage: { ...createMemoryStorage(), isHardwareBacked: true as boolean },
    biometricStorage: { ...createMemoryStorage(), isAvailable: async () => true as boolean },
    screenPrivacy: { hideInAppSwitcher: async () => {} },
    textPrinter,
  } satisfies SessionPorts;
}
