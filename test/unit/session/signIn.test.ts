import {
  checkServerKey,
  completeSignIn,
  recoverAccount,
  selectAccount,
  selectSignInLink,
  sendSignInLink,
  setUpAccount,
} from '../../../src/store/session';
import { syncNow } from '../../../src/store/sync/thunks';
import { createTestPorts } from '../../support/ports';
import { OTHER_CODE } from '../../support/keyDevice';
import {
  CREDENTIALS,
  EMAIL,
  OTHER_EMAIL,
  startApp,
  startOtherDevice,
  startUnlockedApp,
} from './sessionDevice';

async function openLink(app, link) {
  app.ports.auth.openLink(link);
  await app.waitForState((state) => selectSignInLink(state)?.status !== 'pending');
  return selectSignInLink(app.getState());
}

async function sendLinkFromElsewhere({ auth }, email) {
  await auth.sendSignInLink(email);
  return auth.sentLinks.at(-1);
}

describe('a sign-in link', () => {
  it('signs in on the device that requested it, also after a restart', async () => {
    const firstRun = startApp();
    const link = await firstRun.requestLink(EMAIL);
    firstRun.stop();
    const app = startApp(firstRun.ports);
    await openLink(app, link);
    expect(selectAccount(app.getState())).toMatchObject({ email: EMAIL, role: 'teacher' });
  });

  it('asks for the address when it was requested elsewhere', async () => {
    const app = startApp();
    const url = await sendLinkFromElsewhere(app.ports, EMAIL);
    expect(await openLink(app, url)).toEqual({ url, status: 'needsEmail' });
  });

  it('stays usable after a wrong address was typed', async () => {
    const app = startApp();
    const url = await sendLinkFromElsewhere(app.ports, EMAIL);
    await app.dispatch(completeSignIn(url, OTHER_EMAIL));
    expect(selectSignInLink(app.getState()).error).toBe('emailMismatch');
    await app.dispatch(completeSignIn(url, EMAIL));
    expect(selectAccount(app.getState()).email).toBe(EMAIL);
  });

  it('is reported when it has expired', async () => {
    const app = startApp();
    const link = await app.requestLink(EMAIL);
    expect((await openLink(app, `${link}-expired`)).status).toBe('invalid');
  });

  it('of another address does not replace the active account', async () => {
    const app = await startUnlockedApp();
    await openLink(app, await sendLinkFromElsewhere(app.ports, OTHER_EMAIL));
    expect(app.getState().session).toMatchObject({ phase: 'unlocked', account: { email: EMAIL } });
  });

  it('is ignored when it carries an invite', async () => {
    const app = startApp();
    const link = await app.requestLink(EMAIL);
    expect(await openLink(app, `${link}&invite=token`)).toBeNull();
  });

  it('cannot be requested offline', async () => {
    const app = startApp();
    app.ports.network.setOnline(false);
    await expect(app.dispatch(sendSignInLink(EMAIL, 'en'))).rejects.toMatchObject({
      code: 'offline',
    });
  });
});

describe('a device without keys', () => {
  it('offers no set-up until the server has confirmed that there is no key', async () => {
    const app = startApp();
    app.ports.keyServer.isReachable = false;
    await app.signIn(EMAIL, 'keyCheckFailed');
    app.ports.keyServer.isReachable = true;
    await app.dispatch(checkServerKey());
    expect(app.getPhase()).toBe('settingUp');
  });

  it('receives the records of the first device after enrolment', async () => {
    const phone = await startUnlockedApp();
    await phone.saveStudent('Elif');
    await phone.dispatch(syncNow());
    const pc = startOtherDevice(phone.ports);
    await pc.signIn(EMAIL, 'enrolling');
    await pc.dispatch(recoverAccount({ ...CREDENTIALS, pin: '902817' }));
    await pc.dispatch(syncNow());
    expect(await pc.listFirstNames()).toEqual(['Elif']);
  });

  it('moves on to enrolment when another device finishes set-up first', async () => {
    const phone = startApp();
    const pc = startOtherDevice(phone.ports);
    await Promise.all([phone, pc].map((app) => app.signIn(EMAIL, 'settingUp')));
    await phone.dispatch(setUpAccount(CREDENTIALS));
    await pc.dispatch(setUpAccount({ ...CREDENTIALS, recoveryCode: OTHER_CODE }));
    expect(pc.getState().session).toMatchObject({ phase: 'enrolling', hasSetUpConflict: true });
  });

  it('returns to sign-in when the sign-in expires', async () => {
    const app = startApp();
    await app.signIn(EMAIL, 'settingUp');
    app.ports.auth.setUser(null);
    await app.waitForPhase('signedOut');
    expect(selectAccount(app.getState())).toBeNull();
  });
});

describe('unreadable secure storage', () => {
  it('is reported instead of being taken for a new device', async () => {
    const ports = createTestPorts();
    ports.secureStorage.getItem = () => Promise.reject(new Error('keystore is busy'));
    const app = startApp(ports);
    await app.waitForState((state) => state.session.phase !== 'loading');
    expect(app.getPhase()).toBe('storageFailed');
  });
});
