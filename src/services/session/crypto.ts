import {
  AESEncryptionKey,
  AESSealedData,
  aesDecryptAsync,
  aesEncryptAsync,
  getRandomValues,
  randomUUID,
} from 'expo-crypto';
import { argon2 } from 'react-native-quick-crypto';

import type { CryptoPort } from '../../ports/crypto';

const NONCE_AND_TAG_LENGTH = 12 + 16;

export const cryptoAdapter: CryptoPort = {
  // Unlike `getRandomBytes`, `getRandomValues` never falls back to `Math.random`.
  createRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),

  createUuid: () => randomUUID(),

  async createCipher(keyBytes) {
    const key = await AESEncryptionKey.import(keyBytes);
    return {
      async encrypt(plaintext, additionalData) {
        const sealed = await aesEncryptAsync(plaintext, key, { additionalData });
        return sealed.combined();
      },
      async decrypt(sealed, additionalData) {
        const sealedData = AESSealedData.fromCombined(sealed);
        const output = await aesDecryptAsync(sealedData, key, { additionalData });
        // expo-crypto returns its whole output buffer, which is 16 bytes too long before Android 10.
        return output.subarray(0, sealed.length - NONCE_AND_TAG_LENGTH);
      },
    };
  },

  deriveKey(secret, salt, { memoryKiB, passes, parallelism }) {
    const options = { message: secret, nonce: salt, memory: memoryKiB, passes, parallelism };
    return new Promise((resolve, reject) => {
      argon2('argon2id', { ...options, tagLength: 32 }, (error, key) =>
        error ? reject(error) : resolve(new Uint8Array(key)),
      );
    });
  },
};
