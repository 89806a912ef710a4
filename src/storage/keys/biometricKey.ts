import { base64 } from '@scure/base';

import type { UnlockedKeys } from '../unlockedKeys';
import { unlockWithUserKey } from './deviceKeys';
import { KeyError } from './keyError';
import type { KeyPorts } from './keyPorts';
import { updateLockSettings } from './lockSettings';

function getItemName(uid: string): string {
  return `kladde.biometric.${uid}`;
}

function throwBiometricsFailed(cause: unknown): never {
  throw new KeyError('biometricsFailed', { cause });
}

export async function enableBiometrics(
  ports: KeyPorts,
  { uid, userKey }: UnlockedKeys,
  prompt: string,
): Promise<void> {
  await ports.biometricStorage
    .setItem(getItemName(uid), base64.encode(userKey), prompt)
    .catch(throwBiometricsFailed);
  await updateLockSettings(ports, uid, { usesBiometrics: true });
}

export async function disableBiometrics(ports: KeyPorts, uid: string): Promise<void> {
  await ports.biometricStorage.removeItem(getItemName(uid));
  await updateLockSettings(ports, uid, { usesBiometrics: false });
}

/** Rejects with a `KeyError` of code `biometricsFailed` or `biometricsInvalidated`. */
export async function unlockWithBiometrics(
  ports: KeyPorts,
  uid: string,
  prompt: string,
): Promise<UnlockedKeys> {
  const encodedKey = await ports.biometricStorage
    .getItem(getItemName(uid), prompt)
    .catch(throwBiometricsFailed);
  const keys = encodedKey && (await unlockWithUserKey(ports, uid, base64.decode(encodedKey)));
  if (keys) return keys;
  await disableBiometrics(ports, uid);
  throw new KeyError('biometricsInvalidated');
}
