import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base32crockford } from '@scure/base';

import type { CryptoPort } from '../../ports/crypto';

const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const SECRET_BYTE_COUNT = 16;
const DATA_LENGTH = 26;
const CODE_LENGTH = 28;
/** The largest prime below 32², so every substitution and transposition changes the checksum. */
const CHECKSUM_MODULUS = 1021;

export type SecretCodeError = 'length' | 'checksum';

export type ParsedSecretCode =
  { isValid: true; secret: Uint8Array } | { isValid: false; error: SecretCodeError };

function computeChecksum(data: string): string {
  const sum = [...data].reduce(
    (total, character) => (total * 32 + ALPHABET.indexOf(character)) % CHECKSUM_MODULUS,
    1,
  );
  // As in ISO 7064, the check characters make the whole code a multiple of the modulus.
  const check = (CHECKSUM_MODULUS - ((sum * 32 * 32) % CHECKSUM_MODULUS)) % CHECKSUM_MODULUS;
  return ALPHABET.charAt(Math.floor(check / 32)) + ALPHABET.charAt(check % 32);
}

/** Formats 16 bytes as seven groups of four: Crockford base 32 and two check characters. */
export function formatSecretCode(secret: Uint8Array): string {
  const data = base32crockford.encode(secret);
  return (data + computeChecksum(data)).replace(/(.{4})(?=.)/g, '$1-');
}

/** Creates a random 128-bit code, as used for account recovery and for backup files. */
export function createSecretCode(crypto: Pick<CryptoPort, 'createRandomBytes'>): string {
  return formatSecretCode(crypto.createRandomBytes(SECRET_BYTE_COUNT));
}

/** Removes separators, converts to upper case and maps the letters O, I and L to digits. */
export function normalizeSecretCode(text: string): string {
  return text
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

export function parseSecretCode(text: string): ParsedSecretCode {
  const code = normalizeSecretCode(text);
  if (code.length !== CODE_LENGTH) return { isValid: false, error: 'length' };
  const data = code.slice(0, DATA_LENGTH);
  if (data + computeChecksum(data) !== code) return { isValid: false, error: 'checksum' };
  try {
    return { isValid: true, secret: base32crockford.decode(data) };
  } catch {
    return { isValid: false, error: 'checksum' };
  }
}

/** Derives a 32-byte key. A 128-bit random `secret` needs no key stretching. */
export function deriveKeyFromSecret(secret: Uint8Array, purpose: string): Uint8Array {
  return hkdf(sha256, secret, undefined, utf8ToBytes(`kladde/${purpose}`), 32);
}
