import { createRecord } from '../test/support/records';
import { expect, expectAccessible, test } from './support';
import { pressSettingsRow } from './support/settings';
import { enterRecoveryCode, signInByLink, typeBackRecoveryCode, unlockApp } from './support/signIn';

const NEW_PIN = 'chalk and slate';

async function enterWrongPin(page, pin = 'not the right one') {
  const pinField = page.getByLabel('PIN', { exact: true });
  await pinField.fill(pin);
  await page.getByRole('button', { name: 'Unlock' }).click();
  await expect(pinField).toHaveValue('');
  await expect(page.getByText('Wrong PIN.', { exact: true })).toBeVisible();
}

test('the app locks after five idle minutes and returns to the same screen', async ({
  teacher,
  page,
}) => {
  await teacher.saveRecords({
    classes: [createRecord('classes')],
    students: [createRecord('students')],
  });
  await page.getByRole('tab', { name: 'Classes' }).click();
  await page.getByRole('button', { name: '7b Maths' }).click();
  await expect(page.getByText('Elif Özdemir')).toBeVisible();

  await page.clock.fastForward('05:01');
  await expect(page.getByRole('heading', { name: 'Kladde is locked' })).toBeVisible();
  expect(await page.content()).not.toContain('Özdemir');
  await expectAccessible(page);

  await unlockApp(page);
  await expect(page.getByText('Elif Özdemir')).toBeVisible();
});

test('the lock screen offers no control of the app behind it', async ({ teacher, page }) => {
  await page.reload();
  await expect(page.getByTestId('today-screen')).toBeAttached();

  await expect(page.getByRole('tab')).toHaveCount(0);
  await expect(page.getByLabel('PIN', { exact: true })).toBeFocused();
});

test('a pasted class list survives the lock', async ({ teacher, page }) => {
  await teacher.saveRecords({ classes: [createRecord('classes')] });
  await page.getByRole('tab', { name: 'Classes' }).click();
  await page.getByRole('button', { name: '7b Maths' }).click();
  await page.getByRole('button', { name: 'Paste a list' }).click();
  await page.getByLabel('Names, one per line').fill('Elif Özdemir\nJörg von Arx');

  await page.clock.fastForward('05:01');
  await expect(page.getByRole('heading', { name: 'Kladde is locked' })).toBeVisible();
  await unlockApp(page);

  await page.getByRole('button', { name: 'Add 2 students' }).click();
  await expect(page.getByRole('button', { name: 'Edit Jörg von Arx' })).toBeVisible();
});

test('five wrong PINs start a delay that a reload does not end', async ({ teacher, page }) => {
  await page.reload();
  await page.clock.setFixedTime('2027-03-11T08:00:00Z');
  for (let attempt = 0; attempt < 5; attempt++) await enterWrongPin(page);
  await page.reload();
  await expect(page.getByText('Too many wrong PINs. Try again in 0:30.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Unlock' })).toBeDisabled();

  await page.clock.setFixedTime('2027-03-11T08:00:30Z');
  await expect(page.getByRole('button', { name: 'Unlock' })).toBeEnabled();
  await unlockApp(page, teacher.account.pin);
});

test('a PIN changed by keyboard alone replaces the old one', async ({ teacher, page }) => {
  await pressSettingsRow(page, 'Change PIN');
  const pinsByLabel = {
    'Current PIN': teacher.account.pin,
    'New PIN': NEW_PIN,
    'Repeat PIN': NEW_PIN,
  };
  for (const [label, pin] of Object.entries(pinsByLabel)) {
    await expect(page.getByLabel(label, { exact: true })).toBeFocused();
    await page.keyboard.insertText(pin);
    await page.keyboard.press('Enter');
  }
  await expect(page.getByRole('dialog')).toBeHidden();
  await expectAccessible(page);

  await pressSettingsRow(page, 'Lock now');
  await enterWrongPin(page, teacher.account.pin);
  await unlockApp(page, NEW_PIN);
});

test('a forgotten PIN is reset offline, and unsynced work is kept', async ({ teacher, page }) => {
  await teacher.syncNow();
  await teacher.goOffline();
  await teacher.saveRecords({ classes: [createRecord('classes')] });
  await pressSettingsRow(page, 'Lock now');

  await page.getByRole('button', { name: 'Forgot your PIN?' }).click();
  await enterRecoveryCode(page, teacher.account.recoveryCode, NEW_PIN);
  await page.getByRole('button', { name: '1 pending' }).click();
  await expect(page.getByTestId('sync-queue')).toContainText('Class: 7b Maths');
  await expect(page.getByTestId('sync-status-screen')).toContainText('You are offline.');
  await expectAccessible(page);
});

test('a new recovery code adds a device, and the old one no longer does', async ({
  teacher,
  page,
  openDevice,
}) => {
  const { email, pin, recoveryCode: oldCode } = teacher.account;
  await pressSettingsRow(page, 'New recovery code');
  await page.getByLabel('Current PIN').fill(pin);
  await page.getByRole('button', { name: 'Continue' }).click();
  const newCode = await typeBackRecoveryCode(page);
  await page.getByRole('button', { name: 'Replace the old code' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  const { page: otherPage } = await openDevice();
  await otherPage.goto('/');
  await signInByLink(otherPage, email);
  await otherPage.getByLabel('Recovery code', { exact: true }).fill(oldCode);
  await otherPage.getByRole('button', { name: 'Continue' }).click();
  await expect(otherPage.getByText('This is not the current recovery code')).toBeVisible();
  await enterRecoveryCode(otherPage, newCode);
});
