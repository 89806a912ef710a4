import { expect, test } from './support';
import { requestSignInLink } from './support/signIn';

test.describe('on a Sunday', () => {
  // Early in the school year, so that the sample is small.
  test.use({ startTime: '2026-09-13T10:00:00+02:00' });

  test('the sample teacher has lessons today', async ({ page }) => {
    await page.goto('/');

    await page.getByRole('button', { name: 'Sample teacher' }).click();

    await expect(page.getByTestId('today-lesson')).toHaveCount(3, { timeout: 90_000 });
    await expect(page.getByRole('complementary', { name: 'Development' })).toBeHidden({
      timeout: 90_000,
    });
  });
});

test('the development bar opens the requested e-mail link', async ({ page, account }) => {
  await page.goto('/');
  await requestSignInLink(page, account.email);

  await page.getByRole('button', { name: 'Open latest link' }).click();

  await expect(page.getByLabel('New PIN', { exact: true })).toBeVisible();
});
