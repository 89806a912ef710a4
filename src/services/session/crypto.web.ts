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

  // On the main thread, Argon2id would freeze the page and leave its memory to the garbage collector.
  deriveKey(...args) {
    const worker = new Worker(new URL('./argon2Worker', window.location.href));
    return new Promise<Uint8Array>((resolve, reject) => {
      worker.onmessage = ({ data }: MessageEvent<Uint8Array>) => resolve(data);
      worker.onerror = ({ message }) => reject(new Error(`The Argon2 worker failed: ${message}`));
      worker.postMessage(args);
    }).finally(() => worker.terminate());
  },
};
