import { expect, type Page } from '@playwright/test';

import { fetchEmailLink } from '.';
import { SAMPLE_TEACHER } from '../../dev/sampleTeacher';

export const DEFAULT_PIN = SAMPLE_TEACHER.pin;

/** Starts on the sign-in screen and returns the link that was sent. */
export async function requestSignInLink(page: Page, email: string): Promise<string> {
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await page.getByRole('button', { name: 'Send sign-in link' }).click();
  await expect(page.getByText('Check your inbox')).toBeVisible();
  // Leaving the page while SQLite's WebAssembly is downloading would log an error.
  await page.waitForLoadState('networkidle');
  return fetchEmailLink(email);
}

/** Starts on the sign-in screen and ends on set-up, enrolment or the lock screen. */
export async function signInByLink(page: Page, email: string): Promise<void> {
  await page.goto(await requestSignInLink(page, email));
}

export async function fillNewPin(page: Page, pin: string): Promise<void> {
  await page.getByLabel('New PIN', { exact: true }).fill(pin);
  await page.getByLabel('Repeat PIN').fill(pin);
}

/** Starts on the display of a new recovery code, types its end back and returns the code. */
export async function typeBackRecoveryCode(page: Page): Promise<string> {
  const recoveryCode = await page.getByTestId('recovery-code-value').innerText();
  await page.getByRole('button', { name: 'I have stored the code' }).click();
  await page.getByLabel('Last 8 characters').fill(recoveryCode.replaceAll(' ', '').slice(-8));
  return recoveryCode;
}

export async function expectUnlocked(page: Page): Promise<void> {
  await expect(page.getByTestId('session-unlocked')).toBeAttached();
}

/** Sets up the first device of an account and returns the recovery code. */
export async function setUpAccount(page: Page, pin = DEFAULT_PIN): Promise<string> {
  await fillNewPin(page, pin);
  await page.getByRole('button', { name: 'Continue' }).click();
  const recoveryCode = await typeBackRecoveryCode(page);
  await page.getByRole('button', { name: 'Finish set-up' }).click();
  await expectUnlocked(page);
  return recoveryCode;
}

/** Starts on the recovery code form of a new device or of a forgotten PIN. */
export async function enterRecoveryCode(
  page: Page,
  recoveryCode: string,
  pin = DEFAULT_PIN,
): Promise<void> {
  await page.getByLabel('Recovery code', { exact: true }).fill(recoveryCode);
  await page.getByRole('button', { name: 'Continue' }).click();
  await fillNewPin(page, pin);
  await page.getByRole('button', { name: 'Open Kladde' }).click();
  await expectUnlocked(page);
}

/** Starts on the lock screen, in English or German. */
export async function unlockApp(page: Page, pin = DEFAULT_PIN): Promise<void> {
  const pinField = page.getByLabel('PIN', { exact: true });
  await pinField.fill(pin);
  await pinField.press('Enter');
  await expectUnlocked(page);
}
