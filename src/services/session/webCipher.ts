import { concatBytes } from '@noble/hashes/utils.js';

import type { Cipher } from '../../ports/crypto';

const NONCE_LENGTH = 12;

/** WebCrypto's types exclude views of a `SharedArrayBuffer`, which the app never creates. */
export type UnsharedBytes = Uint8Array<ArrayBuffer>;

export function createWebCipher(key: CryptoKey): Cipher {
  const getAlgorithm = (nonce: Uint8Array, associatedData: Uint8Array): AesGcmParams => ({
    name: 'AES-GCM',
    iv: nonce as UnsharedBytes,
    additionalData: associatedData as UnsharedBytes,
  });

  return {
    async encrypt(plaintext, associatedData) {
      const nonce = crypto.getRandomValues(new Uint8Array(NONCE_LENGTH));
      const algorithm = getAlgorithm(nonce, associatedData);
      const ciphertext = await crypto.subtle.encrypt(algorithm, key, plaintext as UnsharedBytes);
      return concatBytes(nonce, new Uint8Array(ciphertext));
    },
    async decrypt(sealed, associatedData) {
      const algorithm = getAlgorithm(sealed.subarray(0, NONCE_LENGTH), associatedData);
      const ciphertext = sealed.subarray(NONCE_LENGTH) as UnsharedBytes;
      return new Uint8Array(await crypto.subtle.decrypt(algorithm, key, ciphertext));
    },
  };
}
