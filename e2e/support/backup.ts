import { expect, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { chooseFile } from './controls';
import { openSettings } from './settings';

export interface SavedBackup {
  name: string;
  buffer: Buffer;
  code: string;
}

/** Starts on a screen that shows the main navigation. */
export async function openBackupScreen(page: Page): Promise<void> {
  await openSettings(page);
  await page.getByRole('button', { name: 'Backup', exact: true }).click();
}

/** Starts on the Backup or the Class file screen. */
export async function saveBackup(page: Page): Promise<SavedBackup> {
  await page.getByRole('button', { name: /^Create (backup|class file)$/ }).click();
  const code = await page.getByTestId('backup-code-value').innerText();
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: /^Save (backup|class) file$/ }).click();
  const download = await downloadEvent;
  await page.getByRole('button', { name: 'I have stored the code' }).click();
  return {
    name: download.suggestedFilename(),
    buffer: await readFile(await download.path()),
    code,
  };
}

/** Starts on the Backup screen, chooses the file and submits its code. */
export async function openBackupFile(
  page: Page,
  { name, buffer, code }: SavedBackup,
): Promise<void> {
  await chooseFile(page, name, buffer);
  await page.getByRole('textbox', { name: 'Code of this file' }).fill(code);
  await page.getByRole('button', { name: 'Open file' }).click();
}

/** Starts and ends on the Backup screen, and returns the record counts that the result showed. */
export async function restoreBackup(
  page: Page,
  backup: SavedBackup,
): Promise<{ added: string; updated: string }> {
  await openBackupFile(page, backup);
  await page.getByRole('button', { name: 'Restore', exact: true }).click();
  await expect(page.getByText('Restore complete')).toBeVisible({ timeout: 90_000 });
  const added = await page.getByTestId('restore-added').innerText();
  const updated = await page.getByTestId('restore-updated').innerText();
  await page.getByRole('button', { name: 'Done' }).click();
  return { added, updated };
}
