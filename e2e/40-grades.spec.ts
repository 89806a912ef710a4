import { CLASS_ID, createRecord } from '../test/support/records';
import { DESKTOP_VIEWPORT, expect, expectAccessible, test } from './support';
import { openClass } from './support/classes';
import {
  createAssessment,
  enterGrade,
  expectGrade,
  getGradeCell,
  getKeypadKey,
  selectGradeCell,
} from './support/grades';
import { startCountingTaps } from './support/taps';

const STUDENT_NAMES = ['Mia Adler', 'Ben Berg', 'Cem Çelik', 'Dana Dorn'];
const [MIA, BEN, CEM, DANA] = STUDENT_NAMES;

async function openGradesTab(teacher, { gradeScale = '1-6', titles = [] } = {}) {
  await teacher.saveRecords({
    classes: [createRecord('classes', { gradeScale })],
    students: STUDENT_NAMES.map((name) => {
      const [firstName, lastName] = name.split(' ');
      return createRecord('students', { firstName, lastName });
    }),
    assessments: titles.map((title, index) =>
      createRecord('assessments', { title, date: `2027-02-0${index + 1}` }),
    ),
  });
  await openClass(teacher.page, '7b Maths', 'Grades');
}

test('acceptance 3: the profile shows the weighted average', async ({ teacher, page }) => {
  await openGradesTab(teacher);
  await createAssessment(page, { title: 'Exam 1', type: 'Exam', weight: '2' });
  await enterGrade(page, MIA, 'Exam 1', '2');
  await createAssessment(page, { title: 'Talk', type: 'Oral' });
  await enterGrade(page, MIA, 'Talk', '3');

  await page.getByRole('button', { name: MIA, exact: true }).click();

  await expect(page.getByTestId('student-average')).toHaveText('2.33');
  await expectAccessible(page);
});

test('acceptance 4: 17 is outside the 15-0 scale and is not saved', async ({ teacher, page }) => {
  await openGradesTab(teacher, { gradeScale: '15-0', titles: ['Exam 1'] });

  await selectGradeCell(page, MIA, 'Exam 1');
  await page.keyboard.type('17\n');

  await expect(page.getByText('Value outside scale', { exact: true })).toBeVisible();
  expect(await teacher.loadRecords('grades', CLASS_ID)).toEqual([]);
  await expectAccessible(page);
});

test('a new assessment with 28 grades takes at most 40 taps from Today', async ({
  teacher,
  page,
}) => {
  const [classId] = await teacher.saveSample('oneClass', { studentCount: 28 });
  const countGrades = async () => (await teacher.loadRecords('grades', classId)).length;
  const initialGradeCount = await countGrades();
  const getTapCount = await startCountingTaps(page);

  await openClass(page, '7b Maths', 'Grades');
  await page.getByRole('button', { name: 'New assessment' }).click();
  await page.getByRole('button', { name: 'Create assessment' }).click();
  for (let index = 0; index < 28; index += 1) {
    await getKeypadKey(page, String((index % 4) + 1)).click();
  }

  await expect(page.getByRole('cell', { name: 'Mean, Exam: 2.50' })).toBeVisible();
  await expect.poll(countGrades).toBe(initialGradeCount + 28);
  expect(await getTapCount()).toBeLessThanOrEqual(40);
});

test.describe('on a PC', () => {
  test.use({ viewport: DESKTOP_VIEWPORT });

  test('the table takes typing, arrows, Delete and undo like a spreadsheet', async ({
    teacher,
    page,
  }) => {
    await openGradesTab(teacher, { titles: ['Exam 1', 'Exam 2'] });
    await selectGradeCell(page, MIA, 'Exam 1');

    await test.step('typing without a pause loses nothing', async () => {
      await page.keyboard.type('2+\n2,5\n6\n4');
      await page.keyboard.press('ArrowUp');
      await page.keyboard.press('Delete');
      await page.keyboard.press('ArrowRight');
      await page.keyboard.type('1\n');

      await expectGrade(page, CEM, 'Exam 2', '1');
      await expectGrade(page, MIA, 'Exam 1', '1.75');
      await expectGrade(page, BEN, 'Exam 1', '2.5');
      await expectGrade(page, CEM, 'Exam 1', 'no grade');
      await expectGrade(page, DANA, 'Exam 1', '4');
    });

    await test.step('each undo reverts one entry', async () => {
      await page.keyboard.press('ControlOrMeta+z');
      await page.keyboard.press('ControlOrMeta+z');

      await expectGrade(page, CEM, 'Exam 1', '6');
      await expectGrade(page, CEM, 'Exam 2', 'no grade');
    });
  });

  test('a pasted column fills the cells from the selection down', async ({ teacher, page }) => {
    await openGradesTab(teacher, { titles: ['Exam 1'] });
    await selectGradeCell(page, BEN, 'Exam 1');

    // The system clipboard is shared with tests that run in parallel.
    await page.evaluate((text) => {
      const clipboardData = new DataTransfer();
      clipboardData.setData('text/plain', text);
      document.activeElement.dispatchEvent(
        new ClipboardEvent('paste', { clipboardData, bubbles: true }),
      );
    }, '2,5\r\n\r\n3-\r\n');

    await expectGrade(page, BEN, 'Exam 1', '2.5');
    await expectGrade(page, CEM, 'Exam 1', 'no grade');
    await expectGrade(page, DANA, 'Exam 1', '3.25');
  });
});

test('a table of 40 by 100 keeps its names in view and renders few columns', async ({
  teacher,
  page,
}) => {
  await teacher.saveRecords({
    classes: [createRecord('classes')],
    students: Array.from({ length: 40 }, (_, index) =>
      createRecord('students', { firstName: 'Student', lastName: String(index + 10) }),
    ),
    assessments: [
      createRecord('assessments', { title: 'Oldest', date: '2026-09-01' }),
      ...Array.from({ length: 98 }, () => createRecord('assessments')),
      createRecord('assessments', { title: 'Newest', date: '2027-03-01' }),
    ],
  });
  await openClass(page, '7b Maths', 'Grades');
  await expect(getGradeCell(page, 'Student 49', 'Newest')).toBeAttached();
  await getGradeCell(page, 'Student 10', 'Newest').hover();
  await expect(page.getByRole('button', { name: 'Student 10', exact: true })).toBeInViewport();

  await page.mouse.wheel(-10_000, 10_000);

  await expect(getGradeCell(page, 'Student 49', 'Oldest')).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Oldest' })).toBeInViewport();
  expect(await page.getByRole('row').first().getByRole('cell').count()).toBeLessThan(12);
});
