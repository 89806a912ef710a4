import { expect } from '@playwright/test';

/** Presses the button `buttonName` and answers the file chooser with `files`. */
export async function chooseFiles(page, buttonName, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles(files);
}

/** `chooseFiles` for one file called `name` that holds `content`. */
export async function chooseFile(page, name, content, buttonName = 'Choose file') {
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  await chooseFiles(page, buttonName, file);
}

export async function choosePickerOption(page, label, option, container = page) {
  await container.getByRole('button', { name: new RegExp(`^${label}:`) }).click();
  const picker = page.getByRole('dialog', { name: label, exact: true });
  await picker.getByRole('radio', { name: option }).click();
  await expect(picker).toBeHidden();
}
