import { utf8ToBytes } from '@noble/hashes/utils.js';
import { createStore, del, get, set } from 'idb-keyval';

import type { SecureStoragePort } from '../../ports/sessionPorts';
import { createWebCipher } from './webCipher';

/** Each value has a non-extractable key of its own, so that one write stores both atomically. */
interface StoredItem {
  key: CryptoKey;
  sealed: Uint8Array;
}

export function createSecureStorage(): SecureStoragePort {
  const store = createStore('kladde-secure-storage', 'items');

  return {
    isHardwareBacked: false,

    async getItem(name) {
      const item = await get<StoredItem>(name, store);
      if (!item) return null;
      const plaintext = await createWebCipher(item.key).decrypt(item.sealed, utf8ToBytes(name));
      return new TextDecoder().decode(plaintext);
    },

    async setItem(name, value) {
      const algorithm = { name: 'AES-GCM', length: 256 };
      const key = await crypto.subtle.generateKey(algorithm, false, ['encrypt', 'decrypt']);
      const sealed = await createWebCipher(key).encrypt(utf8ToBytes(value), utf8ToBytes(name));
      await set(name, { key, sealed } satisfies StoredItem, store);
    },

    removeItem: (name) => del(name, store),
  };
}
