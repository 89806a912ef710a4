import { CLASS_ID, createRecord } from '../test/support/records';
import { createAccount, expect, expectAccessible, test } from './support';
import { openBackupFile, openBackupScreen, restoreBackup, saveBackup } from './support/backup';
import { confirmDialog } from './support/settings';

test.beforeEach(async ({ teacher }) => {
  const student = createRecord('students');
  const assessment = createRecord('assessments');
  await teacher.saveRecords({
    classes: [createRecord('classes')],
    students: [student],
    assessments: [assessment],
    grades: [
      createRecord('grades', { assessmentId: assessment.id, studentId: student.id, value: 2.25 }),
    ],
    materials: [createRecord('materials')],
  });
});

test('a backup restores into an empty account, once and only with its code', async ({
  page,
  account,
  openDevice,
}) => {
  await openBackupScreen(page);
  const backup = await saveBackup(page);
  await expectAccessible(page);
  const target = await openDevice({ account: createAccount() });
  await target.signIn();
  await openBackupScreen(target.page);

  await openBackupFile(target.page, { ...backup, code: account.recoveryCode });
  await expect(target.page.getByText('This code does not open this file.')).toBeVisible();
  await target.page.getByRole('button', { name: 'Close' }).click();

  expect(await restoreBackup(target.page, backup)).toMatchObject({ added: '5' });
  expect(await restoreBackup(target.page, backup)).toEqual({ added: '0', updated: '0' });
  await target.syncNow();
  expect(await target.loadRecords('grades', CLASS_ID)).toMatchObject([{ value: 2.25 }]);
});

test('a restore reports the records that were erased after the backup', async ({
  teacher,
  page,
}) => {
  await openBackupScreen(page);
  const backup = await saveBackup(page);
  await teacher.openPath(`/classes/${CLASS_ID}`);
  await page.getByRole('button', { name: 'Class options' }).click();
  await page.getByRole('button', { name: 'Delete class' }).click();
  await confirmDialog(page, 'Delete 7b Maths?', 'Move to archive');
  await expect(page.getByText('7b Maths archived')).toBeVisible();
  await teacher.openPath('/settings/deleted');
  await page.getByRole('button', { name: 'Erase 7b Maths (2026/27) for good' }).click();
  await confirmDialog(page, 'Erase for good?', 'Erase for good');
  await expect(page.getByText('Archived classes')).toBeHidden();
  await teacher.syncNow();

  await teacher.openPath('/settings/backup');
  await openBackupFile(page, backup);
  await page.getByRole('button', { name: 'Restore', exact: true }).click();

  await expect(page.getByText('4 records were not restored')).toBeInViewport();
  await expectAccessible(page);
});

test('a class file hands one class to a colleague', async ({ teacher, page, openDevice }) => {
  await teacher.openPath(`/settings/backup?classId=${CLASS_ID}`);
  const classFile = await saveBackup(page);
  expect(classFile.name).toBe('Kladde 7b Maths 2027-03-10.kladde');

  const colleague = await openDevice({ account: createAccount() });
  await colleague.signIn();
  await openBackupScreen(colleague.page);
  await restoreBackup(colleague.page, classFile);

  expect(await colleague.loadRecords('students', CLASS_ID)).toMatchObject([
    { lastName: 'Özdemir' },
  ]);
  expect(await colleague.loadRecords('materials')).toEqual([]);
});
