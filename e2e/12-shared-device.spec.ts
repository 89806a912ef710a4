import { LOOPBACK_HOST } from '../dev/addresses';
import { createRecord } from '../test/support/records';
import { createAccount, expect, test, TEST_PORTS } from './support';
import { confirmDialog, expectSignedOut, pressSettingsRow, signOut } from './support/settings';
import { enterRecoveryCode, setUpAccount, signInByLink, unlockApp } from './support/signIn';

test('a second teacher on the same device sees and loses nothing of the first', async ({
  teacher,
  page,
}) => {
  await teacher.goOffline();
  await teacher.saveRecords({ classes: [createRecord('classes')] });
  await pressSettingsRow(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText('1 change has not been synced yet.');
  await confirmDialog(page, 'Sign out?', 'Sign out');
  await expectSignedOut(page);
  await teacher.goOnline();

  await signInByLink(page, createAccount().email);
  await setUpAccount(page, 'another teacher');
  expect(await teacher.loadRecords('classes')).toEqual([]);
  await signOut(page);

  await signInByLink(page, teacher.account.email);
  await unlockApp(page);
  await expect(page.getByRole('button', { name: 'Sync status: Synced' })).toBeVisible();
  expect(await teacher.loadRecords('classes')).toMatchObject([{ name: '7b' }]);
});

test('a browser profile holds more teachers than SQLite has files at first', async ({
  teacher,
  page,
}) => {
  for (let teacherCount = 1; teacherCount < 6; teacherCount++) {
    await signOut(page);
    await page.goto('/');
    await page.evaluate((account) => appDriver.signIn(account), createAccount());
  }
  await teacher.saveRecords({ classes: [createRecord('classes')] });
  expect(await teacher.loadRecords('classes')).toHaveLength(1);
});

test('removing my data deletes the local keys and records, and keeps what was synced', async ({
  teacher,
  page,
}) => {
  await teacher.saveRecords({ classes: [createRecord('classes')] });
  await teacher.syncNow();
  await teacher.goOffline();
  await teacher.saveRecords({ materials: [createRecord('materials')] });
  await pressSettingsRow(page, 'Remove my data from this device');
  await expect(page.getByRole('dialog')).toContainText(
    '1 change has not been synced and will be lost.',
  );
  await confirmDialog(page, 'Remove your data from this device?', 'Remove my data');
  await expectSignedOut(page);
  await teacher.goOnline();

  await signInByLink(page, teacher.account.email);
  await enterRecoveryCode(page, teacher.account.recoveryCode);
  await teacher.syncNow();
  expect(await teacher.loadRecords('classes')).toMatchObject([{ name: '7b' }]);
  expect(await teacher.loadRecords('materials')).toEqual([]);
});

test('work goes on after the sign-in expires, and syncs after a new one', async ({
  teacher,
  page,
}) => {
  // This is how Firebase answers the start-up check of a revoked sign-in.
  const lookupUrl = `http://${LOOPBACK_HOST}:${TEST_PORTS.auth}/**/accounts:lookup*`;
  await page.route(lookupUrl, (route) =>
    route.fulfill({ status: 400, json: { error: { code: 400, message: 'TOKEN_EXPIRED' } } }),
  );
  await teacher.reload();
  await page.getByRole('button', { name: 'Sync status: Sign in to sync' }).click();
  await page.unroute(lookupUrl);

  await teacher.saveRecords({ classes: [createRecord('classes')] });
  await expect(page.getByTestId('sync-queue')).toContainText('Class: 7b Maths');

  await signInByLink(page, teacher.account.email);
  await unlockApp(page);
  await expect(page.getByRole('button', { name: 'Sync status: Synced' })).toBeVisible();
  expect(await teacher.loadRecords('classes')).toMatchObject([{ name: '7b' }]);
});
