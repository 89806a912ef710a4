import type { CryptoPort } from '../../ports/crypto';
import { createWebCipher, type UnsharedBytes } from './webCipher';

export const cryptoAdapter: CryptoPort = {
  createRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),

  createUuid: () => crypto.randomUUID(),

  async createCipher(keyBytes) {
    const usages: KeyUsage[] = ['encrypt', 'decrypt'];
    return createWebCipher(
      await crypto.subtle.importKey('raw', keyBytes as UnsharedBytes, 'AES-GCM', false, usages),
    );
  },

  async deriveKey(secret, salt, { memoryKiB, passes, parallelism }) {
    const { argon2id } = await import('hash-wasm');
    return argon2id({
      password: secret,
      salt,
      memorySize: memoryKiB,
      iterations: passes,
      parallelism,
      hashLength: 32,
      outputType: 'binary',
    });
  },
};
