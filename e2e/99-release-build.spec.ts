import fs from 'node:fs';
import path from 'node:path';

import { SAMPLE_TEACHER } from '../dev/sampleTeacher';
import { measureBundleSize } from '../dev/scripts/bundleSize';
import { CACHE_DIRECTORY } from '../dev/scripts/environment';
import { exportReleaseSite } from '../dev/scripts/site';
import { expect, test } from './support';

const SITE_DIRECTORY = path.join(CACHE_DIRECTORY, 'release-test-site');

const readSiteFiles = (extension) =>
  fs
    .readdirSync(SITE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith(extension))
    .map((file) => fs.readFileSync(path.join(SITE_DIRECTORY, file), 'utf8'));

// The tests share one export, so they run in one worker.
test.describe.configure({ mode: 'default' });

test.beforeAll(async () => {
  test.setTimeout(20 * 60_000);
  await exportReleaseSite(SITE_DIRECTORY);
});

test('the release bundle holds no module from dev, test, e2e or bench', () => {
  const sources = readSiteFiles('.js.map').flatMap((sourceMap) => JSON.parse(sourceMap).sources);

  expect(sources).toContain('/src/KladdeApp.tsx');
  expect(sources.filter((source) => /^\/(dev|test|e2e|bench)\//.test(source))).toEqual([]);
});

test('the release bundle holds no sample credentials', () => {
  const code = readSiteFiles('.js').join('\n');

  expect(Object.values(SAMPLE_TEACHER).filter((value) => code.includes(value))).toEqual([]);
});

test('the first screen needs at most 900 KB of gzipped JavaScript', () => {
  expect(measureBundleSize(SITE_DIRECTORY).firstScreenGzipKb).toBeLessThanOrEqual(900);
});

test.describe('without a network', () => {
  // The sign-in screen may ask the demo project for its school providers. No request leaves the browser.
  test.use({ expectedErrors: /cloudfunctions\.net/ });

  test('the release entry starts on the sign-in screen', async ({ page, context }) => {
    await context.route('/**', (route) => {
      const { pathname } = new URL(route.request().url());
      return route.fulfill({
        path: path.join(SITE_DIRECTORY, pathname === '/' ? 'index.html' : pathname),
      });
    });
    await context.setOffline(true);

    await page.goto('/');

    await expect(page.getByText('Connect once to sign in.')).toBeVisible();
  });
});
