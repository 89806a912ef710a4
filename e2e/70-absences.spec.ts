import { EVALUATED_CLASS, jan } from '../test/support/evaluatedClass';
import { CLASS_ID, createAbsence } from '../test/support/records';
import { expect, expectAccessible, test } from './support';
import { openClass, openClassTab } from './support/classes';
import { choosePickerOption } from './support/controls';
import { addAbsence, getAbsenceTotals, submitAbsence } from './support/reports';

const student = 'Jan Yılmaz';

test('acceptance 7: an evaluation for March counts only the March absences', async ({
  page,
  teacher,
}) => {
  await teacher.saveRecords(EVALUATED_CLASS);
  await openClass(page, '7b', 'Absences');
  // Tuesday 30 March to Monday 5 April: two lessons in March, two days and two lessons in April.
  await addAbsence(page, { student, date: '2027-03-30', endDate: '2027-04-05', status: 'Excused' });
  await addAbsence(page, { student, date: '2027-03-01', periods: [2] });
  await addAbsence(page, { student, date: '2027-03-04' });

  await openClassTab(page, 'Evaluation');
  await expect(getAbsenceTotals(page, 'Missed lessons')).toHaveText(['4', '1', '5']);
  await expect(getAbsenceTotals(page, 'Missed days')).toHaveText(['2', '1', '3']);
  await choosePickerOption(page, 'Period', 'March 2027');

  await expect(getAbsenceTotals(page, 'Missed lessons')).toHaveText(['2', '1', '3']);
  await expect(getAbsenceTotals(page, 'Missed days')).toHaveText(['0', '1', '1']);
});

test('an overlapping absence is refused and can replace the earlier one', async ({
  page,
  teacher,
}) => {
  const absences = [createAbsence(jan, '2027-03-01', { periods: [1, 2] })];
  await teacher.saveRecords({ ...EVALUATED_CLASS, absences });
  await openClass(page, '7b', 'Absences');

  const entry = { student, date: '2027-03-01', periods: [2], lateMinutes: 10, reason: 'Bus' };
  const form = await submitAbsence(page, entry);
  await expect(form.getByRole('alert')).toContainText('overlaps an existing absence');
  expect(await teacher.loadRecords('absences', CLASS_ID)).toHaveLength(1);
  await expectAccessible(page);

  await form.getByRole('button', { name: 'Replace and save' }).click();
  await expect(page.getByText(/^Unexcused · /)).toHaveText([
    'Unexcused · Period 1',
    'Unexcused · Period 2 · 10 min late · Bus',
  ]);
});

test('Today leads to the unexcused absences, where one action excuses a range', async ({
  page,
  teacher,
}) => {
  const absences = ['01', '02', '03', '09'].map((day) => createAbsence(jan, `2027-03-${day}`));
  await teacher.saveRecords({ ...EVALUATED_CLASS, absences });

  await page.getByRole('button', { name: 'Unexcused absences' }).click();
  await page.getByRole('button', { name: '5 lessons' }).click();
  await page.getByLabel('To', { exact: true }).fill('2027-03-03');
  await page.getByRole('button', { name: 'Excuse 4 lessons' }).click();

  await expect(page.getByRole('button', { name: '1 lesson · 9 Mar' })).toBeVisible();
  await expectAccessible(page);
});
