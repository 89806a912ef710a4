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
        return aesDecryptAsync(AESSealedData.fromCombined(sealed), key, { additionalData });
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
