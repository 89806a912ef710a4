import { createSlot } from '../test/support/calendar';
import { CLASS_ID, createRecord } from '../test/support/records';
import { expect, PHONE_VIEWPORT, test } from './support';
import { getStudentButton, openLesson } from './support/lessons';

test.use({ viewport: PHONE_VIEWPORT, hasTouch: true });

const students = Array.from({ length: 28 }, (_, index) =>
  createRecord('students', { firstName: 'Mia', lastName: `Nr${index}` }),
);

test.beforeEach(async ({ teacher, page }) => {
  await teacher.saveRecords({
    classes: [createRecord('classes')],
    students,
    slots: [createSlot(3, 1)],
  });
  await openLesson(page, '7b Maths');
});

/** Puts a finger on `target`, and returns functions that move and lift it. */
async function startTouch(target) {
  const page = target.page();
  const client = await page.context().newCDPSession(page);
  const { x, y } = await target.boundingBox();
  const sendTouch = (type, touchPoints) =>
    client.send('Input.dispatchTouchEvent', { type, touchPoints });
  await sendTouch('touchStart', [{ x: x + 20, y: y + 20 }]);
  return {
    moveUp: (distance) => sendTouch('touchMove', [{ x: x + 20, y: y + 20 - distance }]),
    release: () => sendTouch('touchEnd', []),
  };
}

test('a tap clicks once', async ({ page }) => {
  await page.evaluate(() => {
    globalThis.clickCount = 0;
    addEventListener('click', () => globalThis.clickCount++, { capture: true });
  });

  await getStudentButton(page, 'Mia Nr3').tap();

  await expect(page.getByTestId('snackbar')).toContainText('Mia Nr3: Absent');
  expect(await page.evaluate(() => globalThis.clickCount)).toBe(1);
});

test('scrolling the roll call marks nobody', async ({ teacher, page }) => {
  const touch = await startTouch(getStudentButton(page, 'Mia Nr6'));
  for (const distance of [30, 200, 450]) await touch.moveUp(distance);
  await touch.release();

  await expect(getStudentButton(page, 'Mia Nr0')).not.toBeInViewport();
  expect(await teacher.loadRecords('absences', CLASS_ID)).toEqual([]);
});

test('a long press opens the options and marks nobody', async ({ teacher, page }) => {
  const options = page.getByRole('dialog', { name: 'Mia Nr3' });
  const touch = await startTouch(getStudentButton(page, 'Mia Nr3'));
  await expect(options).toBeVisible();
  await touch.release();

  expect(await teacher.loadRecords('absences', CLASS_ID)).toEqual([]);
  await options.getByRole('radio', { name: 'Excused', exact: true }).tap();
  await expect(getStudentButton(page, 'Mia Nr3', 'Excused')).toBeVisible();
});

test('a tap on a button takes the focus from a text field', async ({ page }) => {
  await page.getByRole('tab', { name: 'Plan' }).tap();
  const topicField = page.getByRole('textbox', { name: 'Topic' });
  await topicField.fill('Fractions');

  await page.getByRole('radio', { name: 'Held' }).tap();

  await expect(topicField).not.toBeFocused();
});
