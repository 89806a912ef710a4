import { expect } from '@playwright/test';

import { CLASS_ID, createRecord } from '../../test/support/records';

export const getMaterialRow = (page, title) =>
  page.getByTestId('material-row').filter({ hasText: title, visible: true });

export async function openLibrary(page) {
  await page.getByRole('tab', { name: 'Library' }).click();
}

export async function submitLink(page, url, title) {
  await page.getByRole('textbox', { name: 'Web address' }).fill(url);
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('button', { name: 'Save link' }).click();
}

/** Stores a class with a lesson at the tests' start time, and opens that lesson's plan. */
export async function openLessonPlan(teacher) {
  await teacher.saveRecords({
    classes: [createRecord('classes')],
    slots: [createRecord('slots', { weekday: 3 })],
  });
  await teacher.openPath(`/lessons/${CLASS_ID}/2027-03-10/1?tab=plan`);
  await expect(teacher.page.getByRole('textbox', { name: 'Planned content' })).toBeVisible();
}

/** Builds a 3200 × 2400 JPEG whose metadata holds a location. */
export async function createPhoto(page) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 3200, height: 2400 });
    const context = canvas.getContext('2d');
    context.fillStyle = 'darkgreen';
    context.fillRect(0, 0, canvas.width, canvas.height);
    return canvas.toDataURL('image/jpeg');
  });
  const jpeg = Buffer.from(dataUrl.split(',')[1], 'base64');
  const xmp = Buffer.from(
    'http://ns.adobe.com/xap/1.0/\0<exif:GPSLatitude>52,31N</exif:GPSLatitude>',
  );
  const app1Header = Buffer.of(0xff, 0xe1, 0, xmp.length + 2);
  const buffer = Buffer.concat([jpeg.subarray(0, 2), app1Header, xmp, jpeg.subarray(2)]);
  return { name: 'Board.jpg', mimeType: 'image/jpeg', buffer };
}
