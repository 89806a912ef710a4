import { createRecord } from '../test/support/records';
import { expect, test } from './support';

test('a first visit that ends while SQLite creates its files leaves a usable browser', async ({
  device,
  page,
}) => {
  await page.goto('/manifest.json');
  await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const poolDirectory = await root.getDirectoryHandle('expo-sqlite', { create: true });
    await poolDirectory.getFileHandle('first-of-six', { create: true });
  });

  await device.signIn();
  await device.saveRecords({ classes: [createRecord('classes')] });

  expect(await device.loadRecords('classes')).toHaveLength(1);
});
