import { CLASS_ID, createRecord } from '../test/support/records';
import { expect, expectAccessible, test } from './support';
import { createClass, openClass, openClassList, pasteStudents } from './support/classes';

test('acceptance 1: a first class with three pasted students', async ({ teacher: { page } }) => {
  await createClass(page, { name: '7b', subject: 'Maths' });
  await pasteStudents(page, ['Anna Lena Weiß', 'Jörg von Arx', 'Özdemir, Elif']);

  await openClassList(page);
  await expect(page.getByRole('button', { name: '7b Maths 3 students' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('tab', { name: 'Today' }).click();
  await expect(page.getByText('No timetable yet')).toBeVisible();
});

test('the preview corrects how a pasted name is split', async ({ teacher, page }) => {
  await teacher.saveRecords({ classes: [createRecord('classes')] });
  await openClass(page, '7b Maths');
  await page.getByRole('button', { name: 'Paste a list' }).click();
  await page.getByRole('textbox', { name: 'Names, one per line' }).fill('María García López');
  await expect(page.getByRole('textbox', { name: 'Last name, row 1' })).toHaveValue('López');
  await expectAccessible(page);

  await page.getByRole('textbox', { name: 'First name, row 1' }).fill('María');
  await page.getByRole('textbox', { name: 'Last name, row 1' }).fill('García López');
  await page.getByRole('button', { name: 'Add 1 student' }).click();

  await expect(page.getByTestId('students-list')).toBeVisible();
  expect(await teacher.loadRecords('students', CLASS_ID)).toMatchObject([
    { firstName: 'María', lastName: 'García López' },
  ]);
});

test('students are added one after another', async ({ teacher, page }) => {
  await teacher.saveRecords({ classes: [createRecord('classes')] });
  await openClass(page, '7b Maths');
  await page.getByRole('button', { name: 'Add student' }).click();
  const firstNameField = page.getByRole('textbox', { name: 'First name' });
  await firstNameField.fill('Mia');
  await page.getByRole('button', { name: 'Add and enter another' }).click();
  await expect(firstNameField).toHaveValue('');
  await firstNameField.fill('Ben');
  await page.getByRole('button', { name: 'Add', exact: true }).click();

  await expect(page.getByTestId('students-list')).toContainText(/Ben.*Mia/);
});

test('deleting a student needs a confirmation and cascades to their records', async ({
  teacher,
  page,
}) => {
  const student = createRecord('students');
  const assessment = createRecord('assessments');
  await teacher.saveRecords({
    classes: [createRecord('classes')],
    students: [student],
    assessments: [assessment],
    grades: [createRecord('grades', { studentId: student.id, assessmentId: assessment.id })],
    absences: [createRecord('absences', { studentId: student.id })],
    notes: [createRecord('notes', { studentId: student.id })],
  });
  await openClass(page, '7b Maths');
  await page.getByRole('button', { name: 'Edit Elif Özdemir' }).click();
  await page.getByRole('button', { name: 'Delete student' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('No students yet')).toBeVisible();
  for (const table of ['grades', 'absences', 'notes']) {
    expect(await teacher.loadRecords(table, CLASS_ID)).toMatchObject([
      { deletedAt: expect.any(String) },
    ]);
  }
});

test('a deleted class is archived with its students and can be restored', async ({
  teacher,
  page,
}) => {
  await teacher.saveRecords({
    classes: [createRecord('classes')],
    students: [createRecord('students')],
  });
  await openClass(page, '7b Maths');
  await page.getByRole('button', { name: 'Class options' }).click();
  await page.getByRole('button', { name: 'Delete class' }).click();
  await page.getByRole('button', { name: 'Move to archive' }).click();
  await expect(page.getByRole('heading', { name: 'No classes yet' })).toBeVisible();

  await page.getByRole('button', { name: '2026/27 1 class' }).click();
  await page.getByRole('button', { name: '7b Maths' }).click();
  await page.getByRole('button', { name: 'Class options' }).click();
  await page.getByRole('button', { name: 'Restore class' }).click();

  await openClassList(page);
  await expect(page.getByRole('button', { name: '7b Maths 1 student' })).toBeVisible();
});
