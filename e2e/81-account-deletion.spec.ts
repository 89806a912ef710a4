import type { Page } from '@playwright/test';

import { CLASS_ID, createRecord } from '../test/support/records';
import { expect, expectAccessible, test } from './support';
import { queryAccount } from './support/firestore';
import { expectSignedOut, pressSettingsRow } from './support/settings';
import { setUpAccount, signInByLink } from './support/signIn';

/** Returns the names of the account's collections in the Firestore emulator. */
async function listServerCollections(uid: string): Promise<string[]> {
  const response = await queryAccount(uid, 'listCollectionIds');
  return (await response.json()).collectionIds ?? [];
}

/** Counts the browser's SQLite files and the IndexedDB entries whose keys contain `uid`. */
function countLocalData(page: Page, uid: string) {
  return page.evaluate(async (accountUid) => {
    const toPromise = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));

    let entryCount = 0;
    for (const { name } of await indexedDB.databases()) {
      const database = await toPromise(indexedDB.open(name));
      for (const store of database.objectStoreNames) {
        const keys = await toPromise(database.transaction(store).objectStore(store).getAllKeys());
        entryCount += keys.filter((key) => `${name}/${key}`.includes(accountUid)).length;
      }
      database.close();
    }

    // expo-sqlite keeps a pool of files. An unused one has only its header.
    const POOL_HEADER_BYTES = 4096;
    let databaseCount = 0;
    const root = await navigator.storage.getDirectory();
    for await (const file of (await root.getDirectoryHandle('expo-sqlite')).values()) {
      if ((await file.getFile()).size > POOL_HEADER_BYTES) databaseCount += 1;
    }
    return { entryCount, databaseCount };
  }, uid);
}

async function confirmDeletion(page: Page) {
  await page.getByRole('checkbox', { name: 'I understand' }).click();
  await page.getByRole('button', { name: 'Delete account and records' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();
}

test('acceptance 12: deleting the account removes its data, and the next sign-in is empty', async ({
  teacher,
  page,
}) => {
  const uid = await teacher.getUid();
  await teacher.saveSample('oneClass', { studentCount: 3, assessmentCount: 2 });
  await teacher.syncNow();
  expect(await listServerCollections(uid)).toContain('records');
  expect(Object.values(await countLocalData(page, uid))).not.toContain(0);

  await pressSettingsRow(page, 'Delete my account');
  await expectAccessible(page);
  await confirmDeletion(page);

  await expectSignedOut(page);
  expect(await countLocalData(page, uid)).toEqual({ entryCount: 0, databaseCount: 0 });
  expect(await listServerCollections(uid)).toEqual([]);

  await signInByLink(page, teacher.account.email);
  await setUpAccount(page);
  await teacher.syncNow();
  await expect(page.getByText('No timetable yet')).toBeVisible();
  expect(await teacher.loadRecords('classes')).toEqual([]);
});

test('a second device with unsynced work is wiped and uploads nothing', async ({
  teacher,
  page,
  openDevice,
}) => {
  const uid = await teacher.getUid();
  const secondDevice = await openDevice();
  await secondDevice.signIn();
  await secondDevice.syncNow();
  await secondDevice.goOffline();
  await secondDevice.saveRecords({ classes: [createRecord('classes')] });

  await pressSettingsRow(page, 'Delete my account');
  await confirmDeletion(page);
  await expectSignedOut(page);
  await secondDevice.goOnline();

  // The timeout covers one back-off of the sync cycle that discovers the deletion.
  await expect(secondDevice.page.getByTestId('session-unlocked')).toBeHidden({ timeout: 90_000 });
  await expectSignedOut(secondDevice.page);
  expect(await countLocalData(secondDevice.page, uid)).toEqual({ entryCount: 0, databaseCount: 0 });
  expect(await listServerCollections(uid)).toEqual([]);
});

test('offline, the deletion is refused and the records stay', async ({ teacher, page }) => {
  await teacher.saveRecords({ classes: [createRecord('classes')] });
  await teacher.goOffline();
  await pressSettingsRow(page, 'Delete my account');
  await confirmDeletion(page);

  await expect(page.getByText('The deletion was not confirmed.')).toBeVisible();
  expect(await teacher.loadRecords('classes')).toMatchObject([{ id: CLASS_ID }]);
});

test('a teacher without the recovery code deletes the account from a new device', async ({
  teacher,
  openDevice,
}) => {
  const uid = await teacher.getUid();
  const { page } = await openDevice();
  await page.goto('/');
  await signInByLink(page, teacher.account.email);
  expect(await listServerCollections(uid)).toContain('keys');

  await page.getByRole('button', { name: 'No code and no other device?' }).click();
  await confirmDeletion(page);

  await expectSignedOut(page);
  expect(await listServerCollections(uid)).toEqual([]);
});
