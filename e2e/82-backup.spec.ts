import { CLASS_ID, createRecord } from '../test/support/records';
import { createAccount, expect, expectAccessible, test } from './support';
import { openBackupFile, openBackupScreen, restoreBackup, saveBackup } from './support/backup';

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
  const result = target.page.getByTestId('backup-restore-result');

  await openBackupFile(target.page, { ...backup, code: account.recoveryCode });
  await expect(target.page.getByText('This code does not open this file.')).toBeVisible();
  await target.page.getByRole('button', { name: 'Close' }).click();

  await restoreBackup(target.page, backup);
  await expect(result).toContainText('Records added: 5.');
  await restoreBackup(target.page, backup);
  await expect(result).toContainText('Records added: 0. Updated: 0.');
  await target.syncNow();
  expect(await target.loadRecords('grades', CLASS_ID)).toMatchObject([{ value: 2.25 }]);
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
