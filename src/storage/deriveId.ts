import { hkdf } from '@noble/hashes/hkdf.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import type { DeriveId } from '../domain/records/ids';
import { encodeJson } from './json';

const KEY_PURPOSE = utf8ToBytes('kladde/record-id/1');

/** Derives version 8 UUIDs with HMAC-SHA-256 under a subkey of `userKey`. */
export function createDeriveId(userKey: Uint8Array): DeriveId {
  let keyedHash: ReturnType<typeof hmac.create> | undefined;
  return (...parts) => {
    keyedHash ??= hmac.create(sha256, hkdf(sha256, userKey, undefined, KEY_PURPOSE, 32));
    const hex = bytesToHex(keyedHash.clone().update(encodeJson(parts)).digest());
    return [
      hex.slice(0, 8),
      hex.slice(8, 12),
      `8${hex.slice(12, 15)}`,
      `a${hex.slice(15, 18)}`,
      hex.slice(18, 30),
    ].join('-');
  };
}
