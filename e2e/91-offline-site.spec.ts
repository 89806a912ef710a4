import { chromium } from '@playwright/test';
import fs from 'node:fs';
import path from 'node:path';

import { LOOPBACK_HOST } from '../dev/addresses';
import { getLaunchOptions } from '../dev/scripts/chromium';
import { TEST_SITE_DIRECTORY } from '../dev/scripts/environment';
import { generateServiceWorker, serveSite } from '../dev/scripts/site';
import { CLASS_ID } from '../test/support/records';
import { Device, expect, expectAccessible, test, TEST_PORTS, USES_DEV_SERVER } from './support';
import { openLessonPlan } from './support/library';
import { unlockApp } from './support/signIn';

test.skip(USES_DEV_SERVER, 'Only an exported site has a service worker.');
test.use({ serviceWorkers: 'allow' });

const getTopicField = (page) => page.getByRole('textbox', { name: 'Topic' });

test('an offline reload unlocks, saves an edit and syncs it later', async ({ teacher, page }) => {
  await teacher.goOffline();
  await openLessonPlan(teacher);
  await getTopicField(page).fill('Fractions');
  await getTopicField(page).blur();
  const listTopics = async () =>
    (await teacher.loadRecords('lessons', CLASS_ID)).map(({ topic }) => topic);
  await expect.poll(listTopics).toEqual(['Fractions']);

  await page.reload();
  await unlockApp(page, teacher.account.pin);

  await expect(getTopicField(page)).toHaveValue('Fractions');
  await teacher.goOnline();
  await teacher.syncNow();
});

test('the first visit caches every file of the site', async ({ device, page }) => {
  const siteFiles = fs
    .readdirSync(TEST_SITE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.(html|js|png|ttf|wasm)$/.test(file) && file !== 'sw.js');
  await page.goto('/');
  await device.goOffline();

  const sizes = await page.evaluate(
    (files) =>
      Promise.all(files.map(async (file) => (await (await fetch(`/${file}`)).blob()).size)),
    siteFiles,
  );

  expect(siteFiles).toContainEqual(expect.stringMatching(/\.wasm$/));
  expect(sizes).toEqual(
    siteFiles.map((file) => fs.statSync(path.join(TEST_SITE_DIRECTORY, file)).size),
  );
});

test('Chromium finds the site installable', async ({}, testInfo) => {
  // The default context is an incognito one, where nothing is installable.
  const context = await chromium.launchPersistentContext(
    testInfo.outputPath('profile'),
    getLaunchOptions(),
  );
  try {
    const page = await context.newPage();
    await page.goto('/');
    const client = await context.newCDPSession(page);

    await expect
      .poll(() => client.send('Page.getInstallabilityErrors'))
      .toEqual({ installabilityErrors: [] });
  } finally {
    await context.close();
  }
});

test('unlocking asks for persistent storage', async ({ device, page }) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (globalThis.hasRequestedPersistence = true);
  });

  await device.signIn();

  await expect.poll(() => page.evaluate(() => globalThis.hasRequestedPersistence)).toBe(true);
});

test('an update waits for the teacher and keeps typed text', async ({
  account,
  prepareContext,
}, testInfo) => {
  // This browser gets a private copy of the site at the usual address, so no other test updates.
  const siteDirectory = testInfo.outputPath('site');
  fs.cpSync(TEST_SITE_DIRECTORY, siteDirectory, { recursive: true });
  const site = await serveSite(siteDirectory, 0);
  const browser = await chromium.launch(
    getLaunchOptions({ [`localhost:${TEST_PORTS.site}`]: `${LOOPBACK_HOST}:${site.port}` }),
  );
  try {
    const context = await browser.newContext();
    await prepareContext(context);
    const page = await context.newPage();
    const teacher = new Device(page, account, true);
    await teacher.signIn();
    await teacher.waitForServiceWorker();
    await openLessonPlan(teacher);

    fs.appendFileSync(path.join(siteDirectory, 'index.html'), '<meta name="next-version">');
    await generateServiceWorker(siteDirectory);
    await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    await expect(page.getByText('A new version of Kladde is ready.')).toBeVisible();
    await expectAccessible(page);
    await getTopicField(page).fill('Fractions');
    await page.getByRole('button', { name: 'Update', exact: true }).click();

    await expect(page.locator('meta[name="next-version"]')).toBeAttached();
    await unlockApp(page, account.pin);
    await expect(getTopicField(page)).toHaveValue('Fractions');
  } finally {
    await browser.close();
    await site.stop();
  }
});
