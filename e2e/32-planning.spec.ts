import { createLesson, createSlot } from '../test/support/calendar';
import { CLASS_ID, createId, createRecord } from '../test/support/records';
import { DESKTOP_VIEWPORT, expect, expectAccessible, test } from './support';
import { getLessonCard, openLesson } from './support/lessons';

const parallelClass = createRecord('classes', { id: createId(), name: '7c' });
const slot = createSlot(3, 1);
const plannedLessons = [
  createLesson(slot, '2027-03-10', { topic: 'Fractions', homework: 'Page 12' }),
  createLesson(slot, '2027-03-17', { topic: 'Decimals' }),
];

async function chooseLessonAction(page, name) {
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

test.beforeEach(({ teacher }) =>
  teacher.saveRecords({
    classes: [createRecord('classes'), parallelClass],
    students: [createRecord('students')],
    slots: [slot, createSlot(4, 3, { classId: parallelClass.id })],
  }),
);

test('the texts of a lesson are saved as they are typed and survive a reload', async ({
  page,
  teacher,
}) => {
  await openLesson(page, '7b Maths');
  await page.getByRole('tab', { name: 'Plan' }).click();

  await page.getByRole('textbox', { name: 'Topic' }).fill('Fractions');
  await page.getByRole('textbox', { name: 'Planned content' }).fill('Pizza slices');
  await page.getByRole('textbox', { name: 'Homework' }).fill('Page 12');
  await page.getByRole('textbox', { name: 'Lesson note' }).fill('Fire drill');

  await expect
    .poll(() => teacher.loadRecords('lessons', CLASS_ID))
    .toMatchObject([
      {
        topic: 'Fractions',
        content: '<p>Pizza slices</p>',
        homework: 'Page 12',
        note: 'Fire drill',
      },
    ]);
  await teacher.reload();
  await expect(page.getByRole('textbox', { name: 'Lesson note' })).toHaveValue('Fire drill');
  await expectAccessible(page);
});

test('cancelling offers to move the plan, and those after it, one lesson on', async ({
  page,
  teacher,
}) => {
  await teacher.saveRecords({ lessons: plannedLessons });
  await openLesson(page, '7b Maths');

  await page.getByRole('radio', { name: 'Cancelled' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Move the plan on' }).click();
  await chooseLessonAction(page, 'All lessons');

  await expect(page.getByRole('textbox', { name: '24 Mar' })).toHaveValue('Decimals');
  await expect(page.getByRole('textbox', { name: '17 Mar' })).toHaveValue('Fractions');
  await expect(page.getByRole('textbox', { name: '10 Mar' })).toHaveValue('');
  await expectAccessible(page);
});

test('a plan is copied to a parallel class', async ({ page, teacher }) => {
  await teacher.saveRecords({ lessons: plannedLessons });
  await openLesson(page, '7b Maths');

  await chooseLessonAction(page, 'Copy plan to another class');
  await page.getByRole('dialog').getByRole('button', { name: '11 Mar' }).click();

  await expect
    .poll(() => teacher.loadRecords('lessons', parallelClass.id))
    .toMatchObject([{ date: '2027-03-11', topic: 'Fractions', homework: 'Page 12' }]);
});

test('the week plan takes the topics of a later week', async ({ page, teacher }) => {
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await page.getByRole('button', { name: 'Week plan' }).click();
  await page.getByTestId('week-screen').getByRole('button', { name: 'Next week' }).click();

  await page.getByRole('textbox', { name: /7c Maths.*18 Mar/ }).fill('Percentages');

  await expect
    .poll(() => teacher.loadRecords('lessons', parallelClass.id))
    .toMatchObject([{ date: '2027-03-18', topic: 'Percentages' }]);
  await expectAccessible(page);
});

test('an extra lesson needs a free period and then shows on Today', async ({ page }) => {
  await page.getByRole('button', { name: 'Add extra lesson' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Class/ })
    .click();
  await page.getByRole('radio', { name: '7c Maths' }).click();
  await page.getByRole('checkbox', { name: 'Period 1', exact: true }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('This overlaps 7b Maths (Period 1)')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Period 1', exact: true }).click();
  await page.getByRole('checkbox', { name: 'Period 7' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(getLessonCard(page, '7c Maths')).toContainText('13:50–14:35 · Extra');
});
