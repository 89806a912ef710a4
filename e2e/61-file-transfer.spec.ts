import { randomBytes } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';

import { expect, test } from './support';
import { chooseFiles } from './support/controls';
import { createPhoto, getMaterialRow, openLessonPlan, openLibrary } from './support/library';

const TRANSFER_TIMEOUT = { timeout: 240_000 };

async function waitForUpload(teacher) {
  await expect
    .poll(() => teacher.loadRecords('materials'), TRANSFER_TIMEOUT)
    .toMatchObject([{ remoteFileId: expect.any(String) }]);
  await teacher.syncNow();
}

test('a 25 MB file that is interrupted halfway reaches a second device byte for byte', async ({
  teacher,
  page,
  openDevice,
}, testInfo) => {
  test.slow();
  const content = randomBytes(25 * 1024 * 1024);
  const filePath = testInfo.outputPath('Listening.mp3');
  await writeFile(filePath, content);

  let isInterrupted = false;
  await page.route(/documents:commit/, (route) => {
    if (!route.request().postData().includes('/chunks/25"')) return route.continue();
    isInterrupted = true;
    return route.abort();
  });
  await openLibrary(page);
  await page.getByRole('button', { name: 'Add material' }).click();
  await chooseFiles(page, 'Add from files', filePath);
  await expect.poll(() => isInterrupted, TRANSFER_TIMEOUT).toBe(true);
  await expect(getMaterialRow(page, 'Listening')).toContainText('Not uploaded yet');

  await page.reload();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await teacher.unlock();
  await waitForUpload(teacher);

  const secondDevice = await openDevice();
  await secondDevice.signIn();
  await openLibrary(secondDevice.page);
  const row = getMaterialRow(secondDevice.page, 'Listening');
  await expect(row).toContainText('Available when online');
  const download = secondDevice.page.waitForEvent('download', TRANSFER_TIMEOUT);
  await row.getByText('Listening').click();

  expect((await readFile(await (await download).path())).equals(content)).toBe(true);
});

test("a second device fetches the coming week's materials by itself", async ({
  teacher,
  page,
  openDevice,
}) => {
  await openLessonPlan(teacher);
  await page.getByRole('button', { name: 'Add material' }).click();
  await page.getByRole('button', { name: 'New material' }).click();
  await chooseFiles(page, 'Add from files', await createPhoto(page));
  await expect(getMaterialRow(page, 'Board')).toBeVisible();
  await waitForUpload(teacher);

  const secondDevice = await openDevice();
  const chunkRequest = secondDevice.page.waitForRequest(
    (request) => request.postData()?.includes('/chunks/0') ?? false,
    TRANSFER_TIMEOUT,
  );
  await secondDevice.signIn();
  await chunkRequest;
  await openLibrary(secondDevice.page);
  const row = getMaterialRow(secondDevice.page, 'Board');
  await expect(row).not.toContainText(/Available when online|Downloading/);

  await secondDevice.goOffline();
  await row.getByText('Board').click();
  await expect(secondDevice.page.getByAltText('Board')).toHaveJSProperty('naturalWidth', 2400);
});
