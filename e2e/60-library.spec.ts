import { readFile } from 'node:fs/promises';

import { DESKTOP_VIEWPORT, expect, expectAccessible, test } from './support';
import { chooseFiles } from './support/controls';
import {
  createPhoto,
  getMaterialRow,
  openLessonPlan,
  openLibrary,
  submitLink,
} from './support/library';

test('acceptance 9: a photo is attached to a lesson, and deleting it warns of that', async ({
  teacher,
  page,
}) => {
  await openLessonPlan(teacher);
  await page.getByRole('button', { name: 'Add material' }).click();
  await page.getByRole('button', { name: 'New material' }).click();
  await chooseFiles(page, 'Add from camera', await createPhoto(page));
  await expect(page.getByRole('checkbox', { name: 'Photo 10 Mar 2027' })).toBeChecked();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(getMaterialRow(page, 'Photo').getByTestId('material-thumbnail')).toBeVisible();

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await openLibrary(page);
  await page.getByRole('button', { name: 'Edit Photo' }).click();
  await page.getByRole('button', { name: 'Delete material' }).click();
  await expect(page.getByRole('dialog', { name: 'Delete' })).toContainText('in use by 1 lesson');
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('No materials yet')).toBeVisible();
});

test('acceptance 11: a denied camera points to the settings, and a link can still be added', async ({
  teacher,
  page,
}) => {
  await teacher.denyCamera();
  await openLibrary(page);
  await page.getByRole('button', { name: 'Add material' }).click();
  await page.getByRole('button', { name: 'Add from camera' }).click();
  await expect(page.getByRole('alert')).toContainText('Allow access in settings');

  await page.getByRole('button', { name: 'Add link' }).click();
  await submitLink(page, 'https://example.org/fractions', 'Fractions video');
  await expect(getMaterialRow(page, 'Fractions video')).toContainText('Link · example.org');
  await expectAccessible(page);
});

test('a photo is downscaled and loses its location', async ({ teacher: { page } }) => {
  await openLibrary(page);
  await page.getByRole('button', { name: 'Add material' }).click();
  await chooseFiles(page, 'Add from files', await createPhoto(page));
  await getMaterialRow(page, 'Board').getByText('Board').click();
  await expect(page.getByAltText('Board')).toHaveJSProperty('naturalWidth', 2400);

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share or save' }).click();
  const bytes = await readFile(await (await download).path());
  expect(bytes.includes('GPSLatitude')).toBe(false);
});

test.describe('on a PC', () => {
  test.use({ viewport: DESKTOP_VIEWPORT });

  test('dropped files are added, except one over 25 MB', async ({ teacher: { page } }) => {
    await openLibrary(page);
    const dataTransfer = await page.evaluateHandle(() => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([new Uint8Array(25 * 1024 * 1024 + 1)], 'Film.mp4'));
      transfer.items.add(new File(['%PDF'], 'Exam.pdf', { type: 'application/pdf' }));
      return transfer;
    });
    await page.getByText('No materials yet').dispatchEvent('drop', { dataTransfer });

    await expect(page.getByRole('alert')).toContainText(/Film\.mp4.*larger than 25 MB/);
    await expect(page.getByTestId('material-row')).toHaveText([/Exam/]);
  });
});
