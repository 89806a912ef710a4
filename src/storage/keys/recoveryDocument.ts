import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';

import type { CryptoPort } from '../../ports/crypto';
import type { KeyDocument } from '../../ports/sessionPorts';
import type { UnlockedKeys } from '../unlockedKeys';
import { KeyError } from './keyError';
import { unwrapKey, wrapKey } from './keyWrapping';
import { deriveKeyFromSecret, parseSecretCode } from './secretCode';

/*
 * Layout of `KeyDocument.wrapped`: format (1 byte), generation (uint32, big-endian), the user key
 * sealed under the recovery code, and an HMAC-SHA-256 of all that under the user key.
 *
 * Each new recovery code increments the generation. The HMAC lets a device that has the user key
 * but not the code tell a newer document from a restored or forged one.
 */
const FORMAT = 1;
const HEADER_LENGTH = 5;
const MAC_LENGTH = 32;

function deriveRecoveryKey(recoveryCode: string): Uint8Array {
  const parsed = parseSecretCode(recoveryCode);
  if (!parsed.isValid) throw new KeyError('wrongRecoveryCode');
  return deriveKeyFromSecret(parsed.secret, 'recovery');
}

function computeMac(userKey: Uint8Array, body: Uint8Array): Uint8Array {
  return hmac(sha256, deriveKeyFromSecret(userKey, 'recovery-mac'), body);
}

export async function buildRecoveryDocument(
  crypto: CryptoPort,
  { uid, keyId, userKey }: UnlockedKeys,
  recoveryCode: string,
  generation: number,
): Promise<KeyDocument> {
  const header = new DataView(new ArrayBuffer(HEADER_LENGTH));
  header.setUint8(0, FORMAT);
  header.setUint32(1, generation);
  const context = { purpose: 'recovery', uid, keyId } as const;
  const sealedKey = await wrapKey(crypto, userKey, deriveRecoveryKey(recoveryCode), context);
  const body = concatBytes(new Uint8Array(header.buffer), sealedKey);
  return { keyId, wrapped: concatBytes(body, computeMac(userKey, body)) };
}

/** Returns the user key, or null if `recoveryCode` does not open `document`. */
export async function openRecoveryDocument(
  crypto: CryptoPort,
  uid: string,
  { keyId, wrapped }: KeyDocument,
  recoveryCode: string,
): Promise<Uint8Array | null> {
  const sealedKey = wrapped.slice(HEADER_LENGTH, -MAC_LENGTH);
  const context = { purpose: 'recovery', uid, keyId } as const;
  return unwrapKey(crypto, sealedKey, deriveRecoveryKey(recoveryCode), context);
}

/** Returns the generation of `document`, or 0 if it is missing or was not made with `userKey`. */
export function getVerifiedGeneration(document: KeyDocument | null, userKey: Uint8Array): number {
  if (!document) return 0;
  const body = Uint8Array.from(document.wrapped.subarray(0, -MAC_LENGTH));
  const mac = document.wrapped.subarray(-MAC_LENGTH);
  if (bytesToHex(computeMac(userKey, body)) !== bytesToHex(mac)) return 0;
  return new DataView(body.buffer).getUint32(1);
}
