import { listStoredUids } from '../../../src/storage/keys';
import { deleteAccount, wipeDeletedAccounts } from '../../../src/store/schools/accountDeletion';
import { selectIsSignInExpired, signOut } from '../../../src/store/session';
import { startUnlockedApp } from '../session/sessionDevice';

let app;
let handlers;
beforeEach(async () => {
  app = await startUnlockedApp();
  handlers = app.ports.functions.handlers;
  await app.saveStudent('Elif');
});

const confirmDeletion = () => ({ isDeleted: true });

async function expectWiped() {
  expect(app.getPhase()).toBe('signedOut');
  expect(await listStoredUids(app.ports)).toEqual([]);
}

async function expireSignIn() {
  app.ports.auth.setUser(null);
  await app.waitForState(selectIsSignInExpired);
}

describe('on the deleting device', () => {
  test('wipes once the server has accepted', async () => {
    handlers.deleteAccount = () => {};
    await app.dispatch(deleteAccount());
    await expectWiped();
  });

  test('keeps everything if the server has not accepted', async () => {
    await expect(app.dispatch(deleteAccount())).rejects.toMatchObject({ code: 'unreachable' });
    expect(await app.listFirstNames()).toEqual(['Elif']);
  });

  test('wipes if only the response was lost', async () => {
    handlers.getAccountStatus = confirmDeletion;
    await app.dispatch(deleteAccount());
    await expectWiped();
  });
});

describe('on another device', () => {
  test('wipes an expired account whose deletion is confirmed', async () => {
    handlers.getAccountStatus = confirmDeletion;
    await expireSignIn();
    await app.dispatch(wipeDeletedAccounts());
    await expectWiped();
  });

  test('wipes a signed-out account whose deletion is confirmed', async () => {
    handlers.getAccountStatus = confirmDeletion;
    await app.dispatch(signOut());
    await app.dispatch(wipeDeletedAccounts());
    await expectWiped();
  });

  test.each([
    ['denies a deletion', () => ({ isDeleted: false })],
    ['fails', undefined],
  ])('keeps an expired account if the status call %s', async (_outcome, handler) => {
    handlers.getAccountStatus = handler;
    await expireSignIn();
    await app.dispatch(wipeDeletedAccounts());
    expect(await app.listFirstNames()).toEqual(['Elif']);
  });
});
