import {
  enableBiometrics,
  findPinProblem,
  getPinDelayMs,
  getPinPolicy,
  readLockSettings,
  removeAccountKeys,
  saveDeviceKeys,
  unlockWithBiometrics,
  unlockWithPin,
} from '../../../src/storage/keys';
import { PIN, RECOVERY_CODE, setUpDevice, UID } from '../../support/keyDevice';

const DAY_MS = 86_400_000;

async function enterWrongPins(ports, count) {
  for (let attempt = 0; attempt < count; attempt++) {
    ports.clock.advance(await getPinDelayMs(ports, UID));
    await expect(unlockWithPin(ports, UID, '000001')).rejects.toMatchObject({ code: 'wrongPin' });
  }
}

describe('the PIN policy', () => {
  it.each([
    ['471108', null],
    ['47110', 'tooShort'],
    ['47110a', 'notNumeric'],
    ['123456', 'predictable'],
    ['654321', 'predictable'],
    ['777777', 'predictable'],
  ])('classifies "%s" on a phone as %s', (pin, problem) => {
    expect(findPinProblem(pin, getPinPolicy({ isHardwareBacked: true }))).toBe(problem);
  });

  it.each([
    ['chalk 4711', null],
    ['471108923', 'tooShort'],
    ['1234567890', 'predictable'],
  ])('classifies "%s" in a browser as %s', (pin, problem) => {
    expect(findPinProblem(pin, getPinPolicy({ isHardwareBacked: false }))).toBe(problem);
  });
});

describe('unlocking with the PIN', () => {
  it('returns the keys without the server', async () => {
    const { ports, keys } = await setUpDevice();
    ports.keyServer.isReachable = false;
    expect(await unlockWithPin(ports, UID, PIN)).toEqual(keys);
  });

  it('accepts only the new PIN after a change', async () => {
    const { ports, keys } = await setUpDevice();
    await saveDeviceKeys(ports, keys, '902817');
    await expect(unlockWithPin(ports, UID, PIN)).rejects.toMatchObject({ code: 'wrongPin' });
    expect(await unlockWithPin(ports, UID, '902817')).toEqual(keys);
  });

  it('treats composed and decomposed accents alike', async () => {
    const { ports, keys } = await setUpDevice();
    await saveDeviceKeys(ports, keys, 'Grüße aus Köln'.normalize('NFC'));
    expect(await unlockWithPin(ports, UID, 'Grüße aus Köln'.normalize('NFD'))).toEqual(keys);
  });

  it('refuses keys that were copied to another uid', async () => {
    const { ports } = await setUpDevice();
    const { items } = ports.secureStorage;
    items.set('kladde.keys.other', items.get(`kladde.keys.${UID}`));
    await expect(unlockWithPin(ports, 'other', PIN)).rejects.toMatchObject({ code: 'wrongPin' });
  });
});

describe('the delay after wrong PINs', () => {
  it('starts with the fifth attempt and grows to an hour', async () => {
    const { ports } = await setUpDevice();
    const delaysSeconds = [];
    for (let attempt = 0; attempt < 10; attempt++) {
      await enterWrongPins(ports, 1);
      delaysSeconds.push((await getPinDelayMs(ports, UID)) / 1000);
    }
    expect(delaysSeconds).toEqual([0, 0, 0, 0, 30, 60, 300, 900, 3600, 3600]);
  });

  it('refuses even the right PIN until it has elapsed', async () => {
    const { ports, keys } = await setUpDevice();
    await enterWrongPins(ports, 5);
    await expect(unlockWithPin(ports, UID, PIN)).rejects.toMatchObject({ code: 'throttled' });
    ports.clock.advance(30_000);
    expect(await unlockWithPin(ports, UID, PIN)).toEqual(keys);
  });

  it('is reset by a successful unlock', async () => {
    const { ports } = await setUpDevice();
    await enterWrongPins(ports, 4);
    await unlockWithPin(ports, UID, PIN);
    await enterWrongPins(ports, 4);
    expect(await getPinDelayMs(ports, UID)).toBe(0);
  });

  it('counts an attempt that is interrupted during key derivation', async () => {
    const { ports } = await setUpDevice();
    await enterWrongPins(ports, 4);
    const crypto = { ...ports.crypto, deriveKey: () => Promise.reject(new Error('killed')) };
    await expect(unlockWithPin({ ...ports, crypto }, UID, '000002')).rejects.toThrow('killed');
    expect(await getPinDelayMs(ports, UID)).toBe(30_000);
  });

  it('does not last a day when the clock is corrected by a day', async () => {
    const { ports } = await setUpDevice();
    await enterWrongPins(ports, 5);
    ports.clock.advance(-DAY_MS);
    expect(await getPinDelayMs(ports, UID)).toBe(0);
  });
});

describe('unlocking with biometrics', () => {
  it('returns the keys', async () => {
    const { ports, keys } = await setUpDevice();
    await enableBiometrics(ports, keys, 'Unlock');
    expect(await unlockWithBiometrics(ports, UID, 'Unlock')).toEqual(keys);
  });

  it('stays enabled after a cancelled check', async () => {
    const { ports, keys } = await setUpDevice();
    await enableBiometrics(ports, keys, 'Unlock');
    ports.biometricStorage.getItem = () => Promise.reject(new Error('cancelled'));
    await expect(unlockWithBiometrics(ports, UID, 'Unlock')).rejects.toMatchObject({
      code: 'biometricsFailed',
    });
    expect((await readLockSettings(ports, UID)).usesBiometrics).toBe(true);
  });

  it('is disabled once the system has invalidated its key', async () => {
    const { ports, keys } = await setUpDevice();
    await enableBiometrics(ports, keys, 'Unlock');
    ports.biometricStorage.items.clear();
    await expect(unlockWithBiometrics(ports, UID, 'Unlock')).rejects.toMatchObject({
      code: 'biometricsInvalidated',
    });
    expect((await readLockSettings(ports, UID)).usesBiometrics).toBe(false);
  });
});

describe('secure storage', () => {
  it('holds no key, PIN or recovery code in the clear', async () => {
    const { ports, keys } = await setUpDevice();
    const storedText = [...ports.secureStorage.items.values()].join();
    const encodedKeys = [keys.userKey, keys.databaseKey].map((key) =>
      Buffer.from(key).toString('base64'),
    );
    for (const secret of [...encodedKeys, `"${PIN}"`, RECOVERY_CODE]) {
      expect(storedText).not.toContain(secret);
    }
  });

  it('is empty after the keys are removed', async () => {
    const { ports, keys } = await setUpDevice();
    await enableBiometrics(ports, keys, 'Unlock');
    await enterWrongPins(ports, 1);
    await removeAccountKeys(ports, UID);
    expect([...ports.secureStorage.items, ...ports.biometricStorage.items]).toEqual([]);
  });
});
