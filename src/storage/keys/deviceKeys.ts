import { z } from 'zod';

import type { Argon2Parameters } from '../../ports/crypto';
import type { UnlockedKeys } from '../unlockedKeys';
import { KeyError } from './keyError';
import type { KeyPorts } from './keyPorts';
import { unwrapKey, wrapKey } from './keyWrapping';
import { recordPinAttempt, resetPinAttempts } from './pinThrottle';
import { bytesCodec, createSecureItem, type SecureItem } from './secureItem';

const PIN_PARAMETERS: Argon2Parameters = { memoryKiB: 65_536, passes: 3, parallelism: 1 };
const SALT_BYTE_COUNT = 16;

/**
 * The PIN wraps the user key, and the user key wraps the database key. The recovery code therefore
 * also opens the local database, which keeps unsynced work after a forgotten PIN.
 */
const deviceKeysSchema = z.object({
  format: z.literal(1),
  keyId: z.string(),
  salt: bytesCodec,
  parameters: z.object({ memoryKiB: z.int(), passes: z.int(), parallelism: z.int() }),
  wrappedUserKey: bytesCodec,
  wrappedDatabaseKey: bytesCodec,
});
type DeviceKeys = z.infer<typeof deviceKeysSchema>;

export function getDeviceKeysItem(ports: KeyPorts, uid: string): SecureItem<DeviceKeys> {
  return createSecureItem(ports.secureStorage, `keys.${uid}`, deviceKeysSchema);
}

export async function hasDeviceKeys(ports: KeyPorts, uid: string): Promise<boolean> {
  return (await getDeviceKeysItem(ports, uid).read()) !== null;
}

async function readDeviceKeys(ports: KeyPorts, uid: string): Promise<DeviceKeys> {
  const deviceKeys = await getDeviceKeysItem(ports, uid).read();
  if (!deviceKeys) throw new Error(`This device has no keys for uid "${uid}"`);
  return deviceKeys;
}

function derivePinKey(
  { crypto }: KeyPorts,
  pin: string,
  { salt, parameters }: Pick<DeviceKeys, 'salt' | 'parameters'>,
): Promise<Uint8Array> {
  // Keyboards differ in whether they compose a letter and its accent into one code point.
  return crypto.deriveKey(pin.normalize('NFC'), salt, parameters);
}

/** Stores `keys` on this device under `pin`, replacing any earlier PIN in one write. */
export async function saveDeviceKeys(
  ports: KeyPorts,
  { uid, keyId, userKey, databaseKey }: UnlockedKeys,
  pin: string,
): Promise<void> {
  const { crypto } = ports;
  const kdf = { salt: crypto.createRandomBytes(SALT_BYTE_COUNT), parameters: PIN_PARAMETERS };
  const pinKey = await derivePinKey(ports, pin, kdf);
  const [wrappedUserKey, wrappedDatabaseKey] = await Promise.all([
    wrapKey(crypto, userKey, pinKey, { purpose: 'pin', uid, keyId }),
    wrapKey(crypto, databaseKey, userKey, { purpose: 'database', uid, keyId }),
  ]);
  const item = getDeviceKeysItem(ports, uid);
  await item.write({ format: 1, keyId, ...kdf, wrappedUserKey, wrappedDatabaseKey });
  await resetPinAttempts(ports, uid);
}

/** Unwraps the database key of this device. Returns null if `userKey` belongs to another key id. */
export async function unlockWithUserKey(
  ports: KeyPorts,
  uid: string,
  userKey: Uint8Array,
): Promise<UnlockedKeys | null> {
  return unwrapDatabaseKey(ports, uid, userKey, await readDeviceKeys(ports, uid));
}

async function unwrapDatabaseKey(
  ports: KeyPorts,
  uid: string,
  userKey: Uint8Array,
  { keyId, wrappedDatabaseKey }: DeviceKeys,
): Promise<UnlockedKeys | null> {
  const context = { purpose: 'database', uid, keyId } as const;
  const databaseKey = await unwrapKey(ports.crypto, wrappedDatabaseKey, userKey, context);
  if (!databaseKey) return null;
  await resetPinAttempts(ports, uid);
  return { uid, keyId, userKey, databaseKey };
}

/** Rejects with a `KeyError` of code `wrongPin` or `throttled`. Needs no network. */
export async function unlockWithPin(
  ports: KeyPorts,
  uid: string,
  pin: string,
): Promise<UnlockedKeys> {
  const deviceKeys = await readDeviceKeys(ports, uid);
  await recordPinAttempt(ports, uid);
  const pinKey = await derivePinKey(ports, pin, deviceKeys);
  const context = { purpose: 'pin', uid, keyId: deviceKeys.keyId } as const;
  const userKey = await unwrapKey(ports.crypto, deviceKeys.wrappedUserKey, pinKey, context);
  const keys = userKey && (await unwrapDatabaseKey(ports, uid, userKey, deviceKeys));
  if (!keys) throw new KeyError('wrongPin');
  return keys;
}
