import { CLASS_ID, createRecord } from '../test/support/records';
import { expect, expectAccessible, test } from './support';
import { confirmDialog, pressSettingsRow } from './support/settings';

const student = createRecord('students');
const assessment = createRecord('assessments');
const classRecords = {
  students: [student],
  assessments: [assessment],
  grades: [createRecord('grades', { studentId: student.id, assessmentId: assessment.id })],
};

test('a deleted student is restored with their grades', async ({ teacher, page }) => {
  await teacher.saveRecords({ classes: [createRecord('classes')], ...classRecords });
  await page.getByRole('tab', { name: 'Classes' }).click();
  await page.getByRole('button', { name: '7b Maths' }).click();
  await page.getByRole('button', { name: 'Edit Elif Özdemir' }).click();
  await page.getByRole('button', { name: 'Delete student' }).click();
  await page
    .getByRole('dialog', { name: 'Delete Elif Özdemir?' })
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect(page.getByText('No students yet')).toBeVisible();

  await teacher.openPath('/settings/deleted');
  await page.getByRole('button', { name: /^Student: Elif Özdemir/ }).click();
  await expect(page.getByRole('dialog')).toContainText('1 grade, absence or note was deleted');
  await page.getByRole('button', { name: 'Restore', exact: true }).click();
  await expect(page.getByText('Nothing deleted')).toBeVisible();
  expect(await teacher.loadRecords('students', CLASS_ID)).toMatchObject([{ deletedAt: null }]);
  expect(await teacher.loadRecords('grades', CLASS_ID)).toMatchObject([
    { value: 2, deletedAt: null },
  ]);
});

test('erasing an archived class empties it on every device and in the log', async ({
  teacher,
  page,
  openDevice,
}) => {
  await teacher.saveRecords({
    classes: [createRecord('classes', { archived: true })],
    ...classRecords,
  });
  await teacher.syncNow();
  const otherDevice = await openDevice();
  await otherDevice.signIn();
  await otherDevice.syncNow();
  const [{ id: gradeId }] = await otherDevice.loadRecords('grades', CLASS_ID);

  await pressSettingsRow(page, 'Recently deleted');
  const eraseButton = page.getByRole('button', { name: 'Erase 7b Maths (2026/27) for good' });
  await expect(eraseButton).toBeVisible();
  await expectAccessible(page);
  await eraseButton.click();
  await confirmDialog(page, 'Erase for good?', 'Erase for good');
  await expect(page.getByText('Archived classes')).toBeHidden();

  await teacher.syncNow();
  await otherDevice.syncNow();
  expect(await otherDevice.loadRecords('classes')).toEqual([]);
  expect(await otherDevice.loadRecords('students', CLASS_ID)).toEqual([]);
  const history = await page.evaluate(
    (id) => appDriver.getDataSession().sync.loadHistory('grades', id),
    gradeId,
  );
  expect(new Set(history.map(({ record }) => record))).toEqual(new Set([null]));
});
