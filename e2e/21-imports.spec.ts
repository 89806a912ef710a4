import { CLASS_ID, createRecord } from '../test/support/records';
import { createWorkbook } from '../test/support/workbook';
import { expect, expectAccessible, test } from './support';
import { openClass, openClassList } from './support/classes';
import { chooseFile, choosePickerOption } from './support/controls';
import { startCountingTaps } from './support/taps';

const SCHOOL_CLASSES = [5, 6, 7, 8, 9, 10].flatMap((year) =>
  ['a', 'b', 'c'].map((letter) => `${year}${letter}`),
);

test('ten classes and their timetable take at most 30 taps', async ({ teacher: { page } }) => {
  const timetableRows = SCHOOL_CLASSES.map(
    (name, index) =>
      `${index};"${name}";"${index < 10 ? 'KLA' : 'ZED'}";"M";"101";${(index % 5) + 1};${Math.floor(index / 5) + 1};;`,
  );
  const studentRows = SCHOOL_CLASSES.flatMap((name) =>
    Array.from({ length: 28 }, (_, index) => `Müller${index};Jörg;${name.padStart(3, '0')}`),
  );
  const getTapCount = await startCountingTaps(page);

  await openClassList(page);
  await page.getByRole('button', { name: 'Import timetable' }).click();
  await chooseFile(page, 'GPU001.TXT', timetableRows.join('\r\n'));
  await choosePickerOption(page, 'Your code', 'KLA');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Import 10 courses' }).click();
  await page.getByRole('button', { name: 'Import class lists' }).click();
  await chooseFile(
    page,
    'school.csv',
    Buffer.from(['Nachname;Vorname;Klasse', ...studentRows].join('\r\n'), 'latin1'),
  );
  await expect(page.getByRole('textbox', { name: 'First name, row 2', exact: true })).toHaveValue(
    'Jörg',
  );
  await page.getByRole('button', { name: 'Add 280 students' }).click();

  await expect(page.getByRole('button', { name: 'M 28 students' })).toHaveCount(10);
  await page.getByRole('tab', { name: 'Today' }).click();
  await expect(page.getByRole('button', { name: /^7b M/ })).toBeVisible();
  expect(await getTapCount()).toBe(10);
});

test('the preview corrects the columns of a list', async ({ teacher, page }) => {
  await teacher.saveRecords({ classes: [createRecord('classes')] });
  await openClass(page, '7b Maths');
  await page.getByRole('button', { name: 'Import from a file' }).click();
  await chooseFile(page, 'list.txt', 'Roth;Bremen;Mia\nOtto;Achim;Ben');
  await page.getByRole('button', { name: 'No header row found' }).click();
  await choosePickerOption(page, 'First name', 'Column 3');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Add 2 students' }).click();

  await expect(page.getByTestId('students-list')).toContainText(/Ben Otto.*Mia Roth/);
});

test('grades come from a workbook, and a cell off the scale is listed', async ({
  teacher,
  page,
}) => {
  await teacher.saveRecords({
    classes: [createRecord('classes')],
    students: [createRecord('students')],
  });
  await openClass(page, '7b Maths');
  await page.getByRole('button', { name: 'Class options' }).click();
  await page.getByRole('button', { name: 'Import grades' }).click();
  await chooseFile(
    page,
    'grades.xlsx',
    createWorkbook({
      Grades: [
        ['Name', 'KA 1', 'Mündlich'],
        ['Özdemir, Elif', '2+', 7],
        ['Roth, Mia', 3, 2.5],
      ],
    }),
  );
  await expect(page.getByText('Elif Özdemir, Mündlich: 7')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Import 3 grades' }).click();

  await expect(page.getByText('3 grades imported')).toBeVisible();
  const grades = await teacher.loadRecords('grades', CLASS_ID);
  expect(grades.map(({ value }) => value).sort()).toEqual([1.75, 2.5, 3]);
});
