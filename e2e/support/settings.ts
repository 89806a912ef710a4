import { expect, type Page } from '@playwright/test';

export async function openSettings(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
}

/** Starts on a screen that shows the main navigation. */
export async function pressSettingsRow(page: Page, name: string): Promise<void> {
  await openSettings(page);
  await page.getByTestId('settings-screen').getByRole('button', { name }).click();
}

export async function confirmDialog(page: Page, title: string, buttonName: string): Promise<void> {
  const dialog = page.getByRole('dialog', { name: title });
  await dialog.getByRole('button', { name: buttonName, exact: true }).click();
}

export async function expectSignedOut(page: Page): Promise<void> {
  await expect(page.getByRole('heading', { name: 'Welcome to Kladde' })).toBeVisible();
}

export async function signOut(page: Page): Promise<void> {
  await pressSettingsRow(page, 'Sign out');
  await confirmDialog(page, 'Sign out?', 'Sign out');
  await expectSignedOut(page);
}
