import { utf8ToBytes } from '@noble/hashes/utils.js';

import type { CryptoPort } from '../../ports/crypto';

export const KEY_BYTE_COUNT = 32;

/** The associated data of a wrapped key. It binds the key to one account and purpose. */
export interface WrappingContext {
  purpose: 'pin' | 'recovery' | 'database';
  uid: string;
  keyId: string;
}

function encodeContext({ purpose, uid, keyId }: WrappingContext): Uint8Array {
  return utf8ToBytes(JSON.stringify(['kladde-key', 1, purpose, uid, keyId]));
}

export async function wrapKey(
  crypto: CryptoPort,
  key: Uint8Array,
  wrappingKey: Uint8Array,
  context: WrappingContext,
): Promise<Uint8Array> {
  const cipher = await crypto.createCipher(wrappingKey);
  return cipher.encrypt(key, encodeContext(context));
}

/** Returns null if `wrapped` fails authentication under `wrappingKey` and `context`. */
export async function unwrapKey(
  crypto: CryptoPort,
  wrapped: Uint8Array,
  wrappingKey: Uint8Array,
  context: WrappingContext,
): Promise<Uint8Array | null> {
  const cipher = await crypto.createCipher(wrappingKey);
  return cipher.decrypt(wrapped, encodeContext(context)).catch(() => null);
}
