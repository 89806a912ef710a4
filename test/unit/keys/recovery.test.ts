import {
  createAccountKeys,
  downloadKeys,
  hasDeviceKeys,
  reconcileServerKey,
  replaceRecoveryCode,
  saveDeviceKeys,
  unlockWithPin,
  unlockWithRecoveryCode,
} from '../../../src/storage/keys';
import { createTestKeyServer } from '../../support/sessionPorts';
import {
  createDevice,
  OTHER_CODE,
  PIN,
  RECOVERY_CODE,
  setUpDevice,
  UID,
} from '../../support/keyDevice';

const credentials = { uid: UID, pin: PIN, recoveryCode: RECOVERY_CODE };
const canEnrol = async (keyServer, code) =>
  (await downloadKeys(createDevice(keyServer), UID, code)) !== null;

/** Applies the next write and then fails it, optionally taking the server offline. */
function loseNextAcknowledgement(keyServer, { staysReachable }) {
  const { writeKey } = keyServer;
  keyServer.writeKey = async (uid, document) => {
    await writeKey(uid, document);
    Object.assign(keyServer, { writeKey, isReachable: staysReachable });
    throw new Error('timeout');
  };
}

describe('creating the first key', () => {
  it('stores nothing until the server has accepted it', async () => {
    const ports = createDevice();
    ports.keyServer.writeKey = () => Promise.reject(new Error('unavailable'));
    await expect(createAccountKeys(ports, credentials)).rejects.toMatchObject({
      code: 'serverUnavailable',
    });
    expect(ports.secureStorage.items.size).toBe(0);
  });

  it('is refused on the second of two concurrent devices', async () => {
    const keyServer = createTestKeyServer();
    const [phone, pc] = [createDevice(keyServer), createDevice(keyServer)];
    const results = await Promise.allSettled([
      createAccountKeys(phone, credentials),
      createAccountKeys(pc, { ...credentials, recoveryCode: OTHER_CODE }),
    ]);
    expect(results).toMatchObject([{ status: 'fulfilled' }, { reason: { code: 'keyConflict' } }]);
    expect(await hasDeviceKeys(pc, UID)).toBe(false);
  });

  it('succeeds when only the acknowledgement is lost', async () => {
    const ports = createDevice();
    loseNextAcknowledgement(ports.keyServer, { staysReachable: true });
    const keys = await createAccountKeys(ports, credentials);
    expect(ports.keyServer.documents.get(UID).keyId).toBe(keys.keyId);
  });

  it('reuses its own key on a retry after an unconfirmed upload', async () => {
    const ports = createDevice();
    loseNextAcknowledgement(ports.keyServer, { staysReachable: false });
    await expect(createAccountKeys(ports, credentials)).rejects.toMatchObject({
      code: 'serverUnavailable',
    });
    ports.keyServer.isReachable = true;
    const keys = await createAccountKeys(ports, credentials);
    expect(ports.keyServer.documents.get(UID).keyId).toBe(keys.keyId);
  });

  it('never replaces the keys of a device that has some', async () => {
    const { ports, keys } = await setUpDevice();
    await expect(createAccountKeys(ports, credentials)).rejects.toThrow('unreadable');
    expect(await unlockWithPin(ports, UID, PIN)).toEqual(keys);
  });

  it('leaves the server document independent of the PIN', async () => {
    const { ports, keys } = await setUpDevice();
    const document = ports.keyServer.documents.get(UID);
    await saveDeviceKeys(ports, keys, '902817');
    expect(ports.keyServer.documents.get(UID)).toBe(document);
  });
});

describe('a second device', () => {
  it('gets the same user key and a database key of its own', async () => {
    const phone = await setUpDevice();
    const pc = await setUpDevice(phone.ports.keyServer);
    expect(pc.keys.userKey).toEqual(phone.keys.userKey);
    expect(pc.keys.databaseKey).not.toEqual(phone.keys.databaseKey);
  });

  it('is refused with the code of another account', async () => {
    const { ports } = await setUpDevice();
    expect(await canEnrol(ports.keyServer, OTHER_CODE)).toBe(false);
  });
});

describe('a forgotten PIN', () => {
  it('is recovered offline with the same database key', async () => {
    const { ports, keys } = await setUpDevice();
    ports.keyServer.isReachable = false;
    expect(await unlockWithRecoveryCode(ports, UID, RECOVERY_CODE)).toEqual(keys);
  });

  it('is recovered only with the code that another device issued last', async () => {
    const phone = await setUpDevice();
    const pc = await setUpDevice(phone.ports.keyServer);
    await replaceRecoveryCode(pc.ports, pc.keys, OTHER_CODE);
    expect(await unlockWithRecoveryCode(phone.ports, UID, RECOVERY_CODE)).toBeNull();
    expect(await unlockWithRecoveryCode(phone.ports, UID, OTHER_CODE)).toEqual(phone.keys);
  });

  it('does not call a code wrong that only the unreachable server could confirm', async () => {
    const phone = await setUpDevice();
    const pc = await setUpDevice(phone.ports.keyServer);
    await replaceRecoveryCode(pc.ports, pc.keys, OTHER_CODE);
    phone.ports.keyServer.isReachable = false;
    await expect(unlockWithRecoveryCode(phone.ports, UID, OTHER_CODE)).rejects.toMatchObject({
      code: 'unverifiedRecoveryCode',
    });
  });
});

describe('a new recovery code', () => {
  it('replaces the old one for new devices', async () => {
    const { ports, keys } = await setUpDevice();
    await replaceRecoveryCode(ports, keys, OTHER_CODE);
    expect(await canEnrol(ports.keyServer, RECOVERY_CODE)).toBe(false);
    expect(await canEnrol(ports.keyServer, OTHER_CODE)).toBe(true);
  });

  it('leaves the old one valid if its upload fails', async () => {
    const { ports, keys } = await setUpDevice();
    ports.keyServer.writeKey = () => Promise.reject(new Error('unavailable'));
    await expect(replaceRecoveryCode(ports, keys, OTHER_CODE)).rejects.toMatchObject({
      code: 'serverUnavailable',
    });
    expect(await unlockWithRecoveryCode(ports, UID, RECOVERY_CODE)).toEqual(keys);
  });

  it('works offline on another device once that has reconciled', async () => {
    const phone = await setUpDevice();
    const pc = await setUpDevice(phone.ports.keyServer);
    await replaceRecoveryCode(pc.ports, pc.keys, OTHER_CODE);
    await reconcileServerKey(phone.ports, phone.keys);
    phone.ports.keyServer.isReachable = false;
    expect(await unlockWithRecoveryCode(phone.ports, UID, OTHER_CODE)).toEqual(phone.keys);
  });
});

describe('reconciling with the server', () => {
  it('uploads the key again if a restore removed it', async () => {
    const { ports, keys } = await setUpDevice();
    ports.keyServer.documents.clear();
    await reconcileServerKey(ports, keys);
    expect(await canEnrol(ports.keyServer, RECOVERY_CODE)).toBe(true);
  });

  it('uploads the newer code again if a restore brought back the old one', async () => {
    const { ports, keys } = await setUpDevice();
    const backup = ports.keyServer.documents.get(UID);
    await replaceRecoveryCode(ports, keys, OTHER_CODE);
    ports.keyServer.documents.set(UID, backup);
    await reconcileServerKey(ports, keys);
    expect(await canEnrol(ports.keyServer, OTHER_CODE)).toBe(true);
  });

  it('repairs a document whose generation was altered', async () => {
    const { ports, keys } = await setUpDevice();
    const document = ports.keyServer.documents.get(UID);
    ports.keyServer.documents.set(UID, { ...document, wrapped: document.wrapped.with(1, 255) });
    await reconcileServerKey(ports, keys);
    expect(ports.keyServer.documents.get(UID)).toEqual(document);
  });

  it('reports a different key id and keeps the local keys', async () => {
    const { ports, keys } = await setUpDevice();
    ports.keyServer.documents.set(UID, { keyId: 'other', wrapped: new Uint8Array(97) });
    await expect(reconcileServerKey(ports, keys)).rejects.toMatchObject({ code: 'keyConflict' });
    expect(await unlockWithRecoveryCode(ports, UID, RECOVERY_CODE)).toEqual(keys);
  });
});
