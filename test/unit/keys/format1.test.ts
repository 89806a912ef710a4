import { hexToBytes } from '@noble/hashes/utils.js';

import {
  downloadKeys,
  getActiveAccountItem,
  listStoredUids,
  readLockSettings,
  unlockWithBiometrics,
  unlockWithPin,
  unlockWithRecoveryCode,
} from '../../../src/storage/keys';
import { getVerifiedGeneration } from '../../../src/storage/keys/recoveryDocument';
import fixture from '../../fixtures/format1/keys.json';
import { createTestDevicePorts } from '../../support/devicePorts';
import { createTestSessionPorts, nodeCrypto } from '../../support/sessionPorts';

// Every release must open this fixture. Add a fixture for a new format; never regenerate this one.
const { uid } = fixture.keys;
const expectedKeys = {
  ...fixture.keys,
  userKey: hexToBytes(fixture.keys.userKey),
  databaseKey: hexToBytes(fixture.keys.databaseKey),
};
const serverDocument = {
  keyId: fixture.serverDocument.keyId,
  wrapped: hexToBytes(fixture.serverDocument.wrapped),
};

const createPorts = () => ({
  ...createTestDevicePorts(),
  ...createTestSessionPorts(),
  crypto: nodeCrypto,
});

function createFixtureDevice() {
  const ports = createPorts();
  for (const storage of ['secureStorage', 'biometricStorage']) {
    for (const [name, value] of Object.entries(fixture[storage]))
      ports[storage].items.set(name, value);
  }
  return ports;
}

describe('keys stored in format 1', () => {
  it('open with the PIN', async () => {
    expect(await unlockWithPin(createFixtureDevice(), uid, fixture.pin)).toEqual(expectedKeys);
  });

  it('open with biometrics', async () => {
    expect(await unlockWithBiometrics(createFixtureDevice(), uid, 'Unlock')).toEqual(expectedKeys);
  });

  it('open with the recovery code', async () => {
    const keys = await unlockWithRecoveryCode(createFixtureDevice(), uid, fixture.recoveryCode);
    expect(keys).toEqual(expectedKeys);
  });

  it('enrol a new device from the server document', async () => {
    const ports = createPorts();
    ports.keyServer.documents.set(uid, serverDocument);
    const keys = await downloadKeys(ports, uid, fixture.recoveryCode);
    expect(keys.userKey).toEqual(expectedKeys.userKey);
  });

  it('authenticate the generation of the server document', () => {
    expect(getVerifiedGeneration(serverDocument, expectedKeys.userKey)).toBe(1);
  });

  it('keep the account and its lock settings', async () => {
    const ports = createFixtureDevice();
    expect(await getActiveAccountItem(ports).read()).toMatchObject({ uid, role: 'teacher' });
    expect(await listStoredUids(ports)).toEqual([uid]);
    expect(await readLockSettings(ports, uid)).toEqual({
      autoLockMinutes: 5,
      usesBiometrics: true,
    });
  });
});
