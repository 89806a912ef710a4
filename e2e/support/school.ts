import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

/** Returns the usernames of a school at the sample provider that no other test uses. */
export function createSchoolLogins() {
  const schoolCode = randomUUID();
  return { admin: `admin.${schoolCode}`, teacher: `teacher.${schoolCode}` };
}

/** Starts on the open school sign-in sheet and returns the provider's window. */
export async function openProviderPage(page: Page): Promise<Page> {
  const popupEvent = page.waitForEvent('popup', { timeout: 90_000 });
  // The first sign-in of a run waits for two functions to start.
  await page.getByRole('button', { name: 'Continue to Sample School' }).click({ timeout: 90_000 });
  return popupEvent;
}

/** The app closes the provider's window, possibly before the click has been acknowledged. */
export async function submitProviderForm(popup: Page, buttonName: string): Promise<void> {
  const button = popup.getByRole('button', { name: buttonName });
  await expect(button).toBeVisible();
  await Promise.all([popup.waitForEvent('close'), Promise.allSettled([button.click()])]);
}

/** Starts on the open school sign-in sheet. */
export async function signInAtProvider(page: Page, username: string): Promise<void> {
  const popup = await openProviderPage(page);
  await popup.getByLabel('Username').fill(username);
  await submitProviderForm(popup, 'Sign in');
}

export async function signInWithSchool(page: Page, username: string): Promise<void> {
  await page.getByRole('button', { name: 'Sign in with your school' }).click();
  await signInAtProvider(page, username);
}

export async function saveSchoolName(page: Page, buttonName: string, name: string): Promise<void> {
  await page.getByRole('button', { name: buttonName }).click({ timeout: 90_000 });
  await page.getByRole('textbox', { name: 'School name' }).fill(name);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

export async function createSchool(page: Page, adminUsername: string, name: string): Promise<void> {
  await page.goto('/');
  await signInWithSchool(page, adminUsername);
  await saveSchoolName(page, 'Create school', name);
}

export async function inviteTeachers(page: Page, emails: string[]): Promise<void> {
  await page.getByRole('button', { name: 'Invite teachers' }).click();
  await page.getByRole('textbox', { name: 'E-mail addresses' }).fill(emails.join('\n'));
  await page.getByRole('button', { name: /^Send/ }).click();
  await expect(page.getByRole('dialog', { name: 'Invite teachers' })).toBeHidden();
}
