import { loadPartitions } from '../../../src/store/records/thunks';
import {
  finishLocking,
  lockApp,
  recoverAccount,
  restoreAccount,
  selectIsSignInExpired,
  setUpAccount,
  signOut,
  unlockByPin,
  wipeLocalAccount,
} from '../../../src/store/session';
import { selectPendingCount, selectSyncSummary } from '../../../src/store/sync/selectors';
import { CLASS_ID } from '../../support/records';
import { buildAuthUser } from '../../support/sessionPorts';
import { CREDENTIALS, EMAIL, OTHER_EMAIL, startApp, startUnlockedApp } from './sessionDevice';

const { uid: UID } = buildAuthUser(EMAIL);

/** An unlocked app that is offline and holds one student that it has not uploaded. */
async function startAppWithUnsyncedWork() {
  const app = await startUnlockedApp();
  await app.waitForState((state) => selectSyncSummary(state) === 'synced' && !state.sync.isRunning);
  app.ports.network.setOnline(false);
  await app.saveStudent('Elif');
  return app;
}

async function expectUnsyncedWork(app) {
  expect(await app.listFirstNames()).toEqual(['Elif']);
  expect(selectPendingCount(app.getState())).toBe(1);
}

async function lockAndClose(app) {
  app.dispatch(lockApp());
  await app.dispatch(finishLocking());
}

async function switchToOtherTeacher(app) {
  await app.dispatch(signOut());
  await app.signIn(OTHER_EMAIL, 'settingUp');
  await app.dispatch(setUpAccount({ ...CREDENTIALS, pin: '902817' }));
}

describe('locking', () => {
  it('drops the keys and records from memory', async () => {
    const app = await startAppWithUnsyncedWork();
    await app.dispatch(loadPartitions([{ table: 'students', classId: CLASS_ID }]));
    await lockAndClose(app);
    expect(JSON.stringify(app.getState())).not.toContain('Elif');
    expect(app.dispatch((_dispatch, _getState, { dataSession }) => dataSession.current)).toBeNull();
  });

  it('keeps a write that is requested while the screens unmount', async () => {
    const app = await startUnlockedApp();
    app.dispatch(lockApp());
    void app.saveStudent('Jörg');
    await app.dispatch(finishLocking());
    await app.dispatch(unlockByPin(CREDENTIALS.pin));
    expect(await app.listFirstNames()).toEqual(['Jörg']);
  });

  it('removes decrypted temporary files', async () => {
    const app = await startUnlockedApp();
    const removeTemporaryFiles = jest.spyOn(app.ports.share, 'removeTemporaryFiles');
    await lockAndClose(app);
    expect(removeTemporaryFiles).toHaveBeenCalled();
  });
});

describe('a wrong PIN', () => {
  it('leaves the database closed', async () => {
    const app = await startUnlockedApp();
    await lockAndClose(app);
    const openDatabase = jest.spyOn(app.ports.sql, 'openDatabase');
    await Promise.allSettled([app.dispatch(unlockByPin('902817'))]);
    const database = await openDatabase.mock.results[0].value;
    await expect(database.queryRows({ sql: 'SELECT 1' })).rejects.toThrow('closed');
  });
});

describe('a database that fails to open during set-up', () => {
  it('is reported, and opens with the PIN on a retry', async () => {
    const app = startApp();
    await app.signIn(EMAIL, 'settingUp');
    jest.spyOn(app.ports.sql, 'openDatabase').mockRejectedValueOnce(new Error('disk is full'));
    await expect(app.dispatch(setUpAccount(CREDENTIALS))).rejects.toThrow('disk is full');
    expect(app.getPhase()).toBe('storageFailed');
    await app.dispatch(restoreAccount());
    await app.dispatch(unlockByPin(CREDENTIALS.pin));
    expect(app.getPhase()).toBe('unlocked');
  });
});

describe('unsynced work', () => {
  it('opens after a restart, although the sign-in service never answers', async () => {
    const { ports, stop } = await startAppWithUnsyncedWork();
    stop();
    const app = startApp({ ...ports, auth: { ...ports.auth, subscribe: () => () => {} } });
    await app.waitForPhase('locked');
    await app.dispatch(unlockByPin(CREDENTIALS.pin));
    await expectUnsyncedWork(app);
  });

  it('survives a PIN reset', async () => {
    const app = await startAppWithUnsyncedWork();
    await lockAndClose(app);
    await app.dispatch(recoverAccount({ ...CREDENTIALS, pin: '902817' }));
    await expectUnsyncedWork(app);
  });

  it('survives a sign-out and the sign-in of a second teacher', async () => {
    const app = await startAppWithUnsyncedWork();
    await switchToOtherTeacher(app);
    await app.saveStudent('Jörg');
    await app.dispatch(wipeLocalAccount(buildAuthUser(OTHER_EMAIL).uid));
    await app.signIn(EMAIL, 'locked');
    await app.dispatch(unlockByPin(CREDENTIALS.pin));
    await expectUnsyncedWork(app);
  });

  it('is invisible to a second teacher', async () => {
    const app = await startAppWithUnsyncedWork();
    await switchToOtherTeacher(app);
    expect(await app.listFirstNames()).toEqual([]);
    expect(selectPendingCount(app.getState())).toBe(0);
  });
});

describe('an expired sign-in', () => {
  it('still allows edits', async () => {
    const app = await startUnlockedApp();
    app.ports.auth.setUser(null);
    await app.waitForState(selectIsSignInExpired);
    await app.saveStudent('Elif');
    expect(await app.listFirstNames()).toEqual(['Elif']);
    expect(selectSyncSummary(app.getState())).toBe('needsSignIn');
  });

  it('is renewed without locking the app', async () => {
    const app = await startUnlockedApp();
    app.ports.auth.setUser(null);
    await app.waitForState(selectIsSignInExpired);
    app.ports.auth.openLink(await app.requestLink(EMAIL));
    await app.waitForState((state) => selectSyncSummary(state) === 'synced');
    expect(app.getPhase()).toBe('unlocked');
  });

  it('closes the records when a different account signs in', async () => {
    const app = await startAppWithUnsyncedWork();
    await app.signIn(OTHER_EMAIL, 'settingUp');
    await expect(app.listFirstNames()).rejects.toThrow('locked');
  });
});

describe('wiping an account', () => {
  it('leaves no database, no key and no trace of its owner', async () => {
    const app = await startAppWithUnsyncedWork();
    await app.dispatch(wipeLocalAccount(UID));
    expect(app.ports.sql.listDatabaseNames()).toEqual([]);
    expect([...app.ports.secureStorage.items]).toEqual([['kladde.uids', '[]']]);
    expect(app.getPhase()).toBe('signedOut');
  });

  it('leaves a different active account unlocked', async () => {
    const app = await startAppWithUnsyncedWork();
    await switchToOtherTeacher(app);
    await app.dispatch(wipeLocalAccount(UID));
    expect(app.getPhase()).toBe('unlocked');
  });
});
