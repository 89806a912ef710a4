import type { UnlockedKeys } from '../unlockedKeys';
import { disableBiometrics } from './biometricKey';
import { getDeviceKeysItem, hasDeviceKeys, saveDeviceKeys, unlockWithUserKey } from './deviceKeys';
import { KeyError } from './keyError';
import type { KeyPorts } from './keyPorts';
import { KEY_BYTE_COUNT } from './keyWrapping';
import { getLockSettingsItem } from './lockSettings';
import { resetPinAttempts } from './pinThrottle';
import {
  buildRecoveryDocument,
  getVerifiedGeneration,
  openRecoveryDocument,
} from './recoveryDocument';
import { fetchServerKey, getCachedKeyItem, uploadServerKey } from './serverKey';

export interface KeyCredentials {
  uid: string;
  pin: string;
  recoveryCode: string;
}

/**
 * Gives a device without keys the keys of `uid`: the server's if `recoveryCode` opens them, or else
 * the account's first key. Nothing is stored until the server holds the key. Repeating the call
 * after a lost acknowledgement is safe.
 *
 * Rejects with a `KeyError` of code `keyConflict` if the server holds a key under another code.
 */
export async function createAccountKeys(
  ports: KeyPorts,
  { uid, pin, recoveryCode }: KeyCredentials,
): Promise<UnlockedKeys> {
  const keys =
    (await downloadKeys(ports, uid, recoveryCode)) ??
    (await uploadFirstKey(ports, uid, recoveryCode));
  await saveDeviceKeys(ports, keys, pin);
  return keys;
}

async function uploadFirstKey(
  ports: KeyPorts,
  uid: string,
  recoveryCode: string,
): Promise<UnlockedKeys> {
  const { crypto } = ports;
  const keys: UnlockedKeys = {
    uid,
    keyId: crypto.createUuid(),
    userKey: crypto.createRandomBytes(KEY_BYTE_COUNT),
    databaseKey: crypto.createRandomBytes(KEY_BYTE_COUNT),
  };
  await uploadServerKey(ports, uid, await buildRecoveryDocument(crypto, keys, recoveryCode, 1));
  return keys;
}

/**
 * Opens the server's key for a device that has none, with a new database key. Returns null if the
 * server has no key or `recoveryCode` does not open it. Pass the result to `saveDeviceKeys`.
 */
export async function downloadKeys(
  ports: KeyPorts,
  uid: string,
  recoveryCode: string,
): Promise<UnlockedKeys | null> {
  if (await hasDeviceKeys(ports, uid)) {
    throw new Error(`A new database key would make the database of uid "${uid}" unreadable`);
  }
  const document = await fetchServerKey(ports, uid);
  if (!document) return null;
  const userKey = await openRecoveryDocument(ports.crypto, uid, document, recoveryCode);
  if (!userKey) return null;
  await getCachedKeyItem(ports, uid).write(document);
  const databaseKey = ports.crypto.createRandomBytes(KEY_BYTE_COUNT);
  return { uid, keyId: document.keyId, userKey, databaseKey };
}

/**
 * Opens the keys that this device already has, so its database and queue stay readable. Works
 * offline from the cached document. Returns null for a wrong code, and for one known to be replaced.
 */
export async function unlockWithRecoveryCode(
  ports: KeyPorts,
  uid: string,
  recoveryCode: string,
): Promise<UnlockedKeys | null> {
  const serverDocument = await fetchServerKey(ports, uid).catch(() => undefined);
  const documents = [serverDocument ?? null, await getCachedKeyItem(ports, uid).read()];
  for (const document of documents) {
    const userKey =
      document && (await openRecoveryDocument(ports.crypto, uid, document, recoveryCode));
    if (!userKey) continue;
    const generation = getVerifiedGeneration(document, userKey);
    if (documents.some((other) => getVerifiedGeneration(other, userKey) > generation)) continue;
    return unlockWithUserKey(ports, uid, userKey);
  }
  if (serverDocument === undefined) throw new KeyError('unverifiedRecoveryCode');
  return null;
}

/** Removes every key and lock setting of `uid` from this device. The server's key stays. */
export async function removeAccountKeys(ports: KeyPorts, uid: string): Promise<void> {
  await disableBiometrics(ports, uid);
  await getDeviceKeysItem(ports, uid).remove();
  await getCachedKeyItem(ports, uid).remove();
  await getLockSettingsItem(ports, uid).remove();
  await resetPinAttempts(ports, uid);
}
