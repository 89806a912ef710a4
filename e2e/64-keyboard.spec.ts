import { createSlot } from '../test/support/calendar';
import { CLASS_ID, createRecord } from '../test/support/records';
import { DESKTOP_VIEWPORT, expect, test } from './support';
import { expectGrade } from './support/grades';
import { getStudentButton } from './support/lessons';

test.use({ viewport: DESKTOP_VIEWPORT });

const MAX_TAB_PRESS_COUNT = 60;

const mia = createRecord('students', { firstName: 'Mia', lastName: 'Adler' });
const ben = createRecord('students', { firstName: 'Ben', lastName: 'Berg' });

/** Presses Tab until `control` has the focus. */
async function focusByKeyboard(control) {
  const hasFocus = () => control.evaluate((element) => element === document.activeElement);
  for (let count = 0; count < MAX_TAB_PRESS_COUNT && !(await hasFocus()); count += 1) {
    await control.page().keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
}

async function pressByKeyboard(control) {
  await focusByKeyboard(control);
  await expect(control).toHaveCSS('outline-style', 'solid');
  await control.page().keyboard.press('Enter');
}

test.beforeEach(({ teacher }) =>
  teacher.saveRecords({
    classes: [createRecord('classes')],
    students: [mia, ben],
    slots: [createSlot(3, 1)],
  }),
);

test('a lesson is recorded by keyboard alone', async ({ page, teacher }) => {
  await pressByKeyboard(page.getByTestId('today-hero').getByRole('button', { name: '7b Maths' }));
  await focusByKeyboard(getStudentButton(page, 'Mia Adler'));
  await page.keyboard.press('ArrowDown');
  await pressByKeyboard(getStudentButton(page, 'Ben Berg', 'Present'));
  await pressByKeyboard(page.getByRole('button', { name: 'The rest are present' }));
  await expect(page.getByRole('radio', { name: 'Held' })).toBeChecked();
  await focusByKeyboard(page.getByRole('textbox', { name: 'Topic' }));
  await page.keyboard.type('Fractions');

  await expect
    .poll(() => teacher.loadRecords('lessons', CLASS_ID))
    .toMatchObject([{ status: 'held', topic: 'Fractions' }]);
  expect(await teacher.loadRecords('absences', CLASS_ID)).toMatchObject([{ studentId: ben.id }]);
});

test('an exam is graded and evaluated by keyboard alone', async ({ page }) => {
  await pressByKeyboard(page.getByRole('tab', { name: 'Classes' }));
  await pressByKeyboard(page.getByTestId('classes-list').getByRole('button', { name: '7b Maths' }));
  await pressByKeyboard(page.getByRole('tab', { name: 'Grades' }));
  await pressByKeyboard(page.getByRole('button', { name: 'New assessment' }));
  await pressByKeyboard(page.getByRole('button', { name: 'Create assessment' }));
  await expect(page.getByRole('textbox', { name: 'Grade of Mia Adler, Exam' })).toBeFocused();
  await page.keyboard.type('2\n3\n');
  await expectGrade(page, 'Ben Berg', 'Exam', '3');
  await pressByKeyboard(page.getByRole('tab', { name: 'Evaluation' }));

  await expect(page.getByRole('button', { name: 'Overall average' })).toContainText('2.50');
});
