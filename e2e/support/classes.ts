import { expect } from '@playwright/test';

/** Opens a tab of the main navigation. On a phone, the screens that cover it are closed first. */
export async function openMainTab(page, name) {
  const tab = page.getByRole('tab', { name, exact: true });
  const backButton = page.getByRole('button', { name: 'Back', exact: true });
  await expect(tab.or(backButton).first()).toBeVisible();
  if (await tab.isVisible()) return tab.click();
  await backButton.click();
  await openMainTab(page, name);
}

export async function openClassList(page) {
  await openMainTab(page, 'Classes');
}

/** Creates a class and stays on its Students tab. `scale` is the label of a grade scale. */
export async function createClass(page, { name, subject = '', scale = undefined }) {
  await openClassList(page);
  await page.getByRole('button', { name: 'Create class' }).click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill(name);
  await page.getByRole('textbox', { name: 'Subject' }).fill(subject);
  if (scale) await page.getByRole('radio', { name: scale }).click();
  await page.getByRole('button', { name: 'Create class' }).click();
  await expect(page.getByText('No students yet')).toBeVisible();
}

/** Pastes `names` on the Students tab of the open class. */
export async function pasteStudents(page, names) {
  await page.getByRole('button', { name: 'Paste a list' }).click();
  await page.getByRole('textbox', { name: 'Names, one per line' }).fill(names.join('\n'));
  await page.getByRole('button', { name: `Add ${names.length} student` }).click();
  await expect(page.getByTestId('students-list')).toBeVisible();
}

export async function openClassTab(page, tabName) {
  await page.getByRole('tab', { name: tabName, exact: true }).click();
}

export async function openClass(page, className, tabName = 'Students') {
  await openClassList(page);
  await page.getByRole('button', { name: className }).click();
  await openClassTab(page, tabName);
}
