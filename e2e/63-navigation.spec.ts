import { createSlot } from '../test/support/calendar';
import { createRecord } from '../test/support/records';
import { DESKTOP_VIEWPORT, expect, test } from './support';
import { openClass } from './support/classes';
import { openLibrary } from './support/library';

const getSelectedTab = (page, name) => page.getByRole('tab', { name, exact: true, selected: true });

test('a reload keeps the route, and the back button then leads to its tab', async ({
  teacher,
  page,
}) => {
  await teacher.saveRecords({ classes: [createRecord('classes')] });
  await openClass(page, '7b', 'Absences');
  await expect(page).toHaveURL(/absences/);
  await teacher.reload();
  await expect(getSelectedTab(page, 'Absences')).toBeVisible();

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(getSelectedTab(page, 'Classes')).toBeVisible();
});

test('a form on Today keeps its input when a tablet is rotated', async ({ teacher, page }) => {
  const [width, height] = [820, 1180];
  await teacher.saveRecords({ classes: [createRecord('classes')], slots: [createSlot(3, 1)] });
  await page.setViewportSize({ width, height });
  await page.getByRole('button', { name: 'Add extra lesson' }).click();
  await page.getByRole('textbox', { name: 'Room' }).fill('Lab 2');

  await page.setViewportSize({ width: height, height: width });

  const getScheduleX = async () => (await page.getByTestId('today-lessons').boundingBox())?.x;
  await expect.poll(getScheduleX).toBeGreaterThan(height / 2);
  await expect(page.getByRole('textbox', { name: 'Room' })).toHaveValue('Lab 2');
});

test.describe('on a PC', () => {
  test.use({ viewport: DESKTOP_VIEWPORT });

  test("the browser's Back returns to the previous tab", async ({ teacher: { page } }) => {
    await openLibrary(page);
    await expect(page).toHaveURL('/library');
    await page.getByRole('tab', { name: 'Settings' }).click();
    await expect(page).toHaveURL('/settings');
    await page.goBack();

    await expect(getSelectedTab(page, 'Library')).toBeVisible();
    await expect(page).toHaveTitle('Library · Kladde');
  });

  test('a dialog takes the keyboard focus, and Escape restores it', async ({
    teacher: { page },
  }) => {
    await page.getByRole('tab', { name: 'Library' }).press('Space');
    const addButton = page.getByRole('button', { name: 'Add material' });
    await addButton.press('Enter');
    await expect(page.getByRole('dialog').getByRole('button', { name: 'Close' })).toBeFocused();

    await page.keyboard.press('Escape');
    await expect(addButton).toBeFocused();
  });
});
