import { readFile } from 'node:fs/promises';

import { createRecord } from '../test/support/records';
import { expect, expectAccessible, test } from './support';
import {
  DEFAULT_PIN,
  enterRecoveryCode,
  expectUnlocked,
  fillNewPin,
  requestSignInLink,
  setUpAccount,
  signInByLink,
  typeBackRecoveryCode,
} from './support/signIn';

test('a new teacher signs in by link, chooses a PIN and stores the recovery code', async ({
  page,
  account,
}) => {
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Welcome to Kladde' })).toBeVisible();
  await expectAccessible(page);
  await signInByLink(page, account.email);

  await fillNewPin(page, '471108');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('This PIN is too short. At least 10 characters.')).toBeVisible();
  expect(new URL(page.url()).search).toBe('');
  await expectAccessible(page);
  await fillNewPin(page, DEFAULT_PIN);
  await page.getByRole('button', { name: 'Continue' }).click();

  const recoveryCode = await page.getByTestId('recovery-code-value').innerText();
  await expectAccessible(page);
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save code' }).click();
  const savedText = await readFile(await (await downloadEvent).path(), 'utf8');
  expect(savedText).toContain(recoveryCode.replaceAll(' ', '-'));

  await page.getByRole('button', { name: 'I have stored the code' }).click();
  await page.getByLabel('Last 8 characters').fill('UUUU UUUU');
  await page.getByRole('button', { name: 'Finish set-up' }).click();
  await expect(page.getByText('That is not the end of the code.')).toBeVisible();
  await page.getByLabel('Last 8 characters').fill(recoveryCode.slice(-9).toLowerCase());
  await page.getByLabel('Last 8 characters').press('Enter');

  await expectUnlocked(page);
  await expect(page.getByRole('button', { name: 'Sync status: Synced' })).toBeVisible();
});

test('a first sign-in without a network asks to connect once', async ({ device, page }) => {
  await device.goOffline();
  await page.goto('/');
  const notice = page.getByText('Connect once to sign in.', { exact: true });
  await expect(notice).toBeVisible();
  await device.goOnline();
  await expect(notice).toBeHidden();
});

test('a link works once, in any browser that knows its address', async ({
  page,
  account,
  openDevice,
}) => {
  await page.goto('/');
  const link = await requestSignInLink(page, account.email);
  // The emulator redirects only unused links to the site. Firebase redirects used ones too.
  const redirect = await fetch(link, { redirect: 'manual', headers: { connection: 'close' } });
  const siteLink = redirect.headers.get('location');

  const { page: otherPage } = await openDevice();
  await otherPage.goto(siteLink);
  await expect(otherPage.getByRole('heading', { name: 'Confirm your e-mail' })).toBeVisible();
  const emailField = otherPage.getByRole('textbox', { name: 'E-mail address' });
  await emailField.fill('someone-else@example.org');
  await emailField.press('Enter');
  await expect(otherPage.getByText('This link was sent to a different address.')).toBeVisible();
  await emailField.fill(` ${account.email.toUpperCase()} `);
  await emailField.press('Enter');
  await expect(otherPage.getByRole('heading', { name: 'Choose a PIN' })).toBeVisible();

  await page.goto(siteLink);
  await expect(page.getByText('This sign-in link has expired or was already used.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send sign-in link' })).toBeVisible();
});

test('of two devices that set up at once, the second joins with the code of the first', async ({
  device,
  page,
  account,
  openDevice,
}) => {
  const { page: otherPage } = await openDevice();
  await otherPage.goto('/');
  await signInByLink(otherPage, account.email);
  await fillNewPin(otherPage, DEFAULT_PIN);
  await otherPage.getByRole('button', { name: 'Continue' }).click();
  await typeBackRecoveryCode(otherPage);

  await page.goto('/');
  await signInByLink(page, account.email);
  const recoveryCode = await setUpAccount(page);
  await device.saveRecords({ classes: [createRecord('classes')] });
  await device.syncNow();

  await otherPage.getByRole('button', { name: 'Finish set-up' }).click();
  await expect(otherPage.getByText('Another device was set up first')).toBeVisible();
  await enterRecoveryCode(otherPage, recoveryCode);
  await otherPage.getByRole('tab', { name: 'Classes' }).click();
  await expect(otherPage.getByRole('button', { name: '7b Maths' })).toBeVisible();
});
