import { expect, test } from './support';
import { openSettings } from './support/settings';

test.use({ locale: 'en-US' });

test.beforeEach(async ({ teacher: { page } }) => {
  await openSettings(page);
  await page.getByRole('radio', { name: 'Deutsch' }).click();
});

test('a date field shows a German date in an American browser', async ({ page }) => {
  await page.getByRole('button', { name: 'Schuljahr und Ferien' }).click();
  await page.getByRole('button', { name: 'Ferien eintragen' }).click();

  await page.getByLabel('Erster Tag').fill('2027-05-01');

  await expect(page.getByRole('dialog').getByText('1. Mai 2027').first()).toBeVisible();
});

test('German text lets the browser hyphenate it', async ({ page }) => {
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');
  await expect(page.getByText('Schuljahr und Ferien')).toHaveCSS('hyphens', 'auto');
});
