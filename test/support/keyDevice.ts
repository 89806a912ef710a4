import { createAccountKeys, createSecretCode } from '../../src/storage/keys';
import { createTestDevicePorts } from './devicePorts';
import { createTestSessionPorts, nodeCrypto } from './sessionPorts';

export const UID = 'teacher';
export const PIN = '471108';
export const RECOVERY_CODE = createSecretCode(nodeCrypto);
export const OTHER_CODE = createSecretCode(nodeCrypto);

export const createDevice = (keyServer?) => ({
  ...createTestDevicePorts(),
  ...createTestSessionPorts(keyServer),
});

/** Sets up the first device, or enrols another one if `keyServer` holds the account's key. */
export async function setUpDevice(keyServer?) {
  const ports = createDevice(keyServer);
  const keys = await createAccountKeys(ports, { uid: UID, pin: PIN, recoveryCode: RECOVERY_CODE });
  return { ports, keys };
}
