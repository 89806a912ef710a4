import { createSlot } from '../test/support/calendar';
import { CLASS_ID, createRecord } from '../test/support/records';
import { expect, expectAccessible, PHONE_VIEWPORT, test } from './support';
import {
  chooseAttendance,
  getLessonCard,
  getStudentButton,
  markAbsent,
  openLesson,
  showDay,
} from './support/lessons';
import { startCountingTaps } from './support/taps';

test.use({ viewport: PHONE_VIEWPORT });

const elif = createRecord('students');
const joerg = createRecord('students', { firstName: 'Jörg', lastName: 'von Arx' });
const anna = createRecord('students', { firstName: 'Anna Lena', lastName: 'Weiß' });

test.beforeEach(({ teacher }) =>
  teacher.saveRecords({
    classes: [createRecord('classes')],
    students: [elif, joerg, anna],
    slots: [createSlot(3, 1), createSlot(3, 2)],
  }),
);

test('everybody present takes 1 tap from Today', async ({ page, teacher }) => {
  const getTapCount = await startCountingTaps(page);

  await page.getByRole('button', { name: 'Mark all present' }).click();

  await expect(getLessonCard(page, '7b Maths')).toContainText('Held');
  expect(await getTapCount()).toBe(1);
  expect(await teacher.loadRecords('lessons', CLASS_ID)).toMatchObject([
    { status: 'held' },
    { status: 'held' },
  ]);
  await expectAccessible(page);
});

test('two absent take 3 taps from Today and write only the two absences', async ({
  page,
  teacher,
}) => {
  const getTapCount = await startCountingTaps(page);

  await page.getByTestId('today-hero').getByRole('button', { name: '7b Maths' }).click();
  await markAbsent(page, 'Elif Özdemir');
  await markAbsent(page, 'Anna Lena Weiß');

  const absence = { date: '2027-03-10', periods: [1, 2], excused: false };
  expect(await getTapCount()).toBe(3);
  expect(await teacher.loadRecords('absences', CLASS_ID)).toMatchObject([absence, absence]);
  expect(await teacher.loadRecords('lessons', CLASS_ID)).toEqual([]);
  await expectAccessible(page);
});

test('a mark can be undone', async ({ page }) => {
  await openLesson(page, '7b Maths');
  await chooseAttendance(page, 'Jörg von Arx', '10 min');

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(getStudentButton(page, 'Jörg von Arx', 'Present')).toBeVisible();
});

test('the keyboard marks a student absent', async ({ page }) => {
  await openLesson(page, '7b Maths');
  await getStudentButton(page, 'Elif Özdemir').focus();

  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Space');

  await expect(getStudentButton(page, 'Jörg von Arx', 'Absent')).toBeFocused();
});

test('the list of students has two tab stops', async ({ page }) => {
  await openLesson(page, '7b Maths');
  await getStudentButton(page, 'Elif Özdemir').focus();

  await page.keyboard.press('Tab');
  await expect(page.getByRole('button', { name: 'Late or excused: Elif Özdemir' })).toBeFocused();
  await page.keyboard.press('Tab');

  await expect(page.getByTestId('lesson-students').locator(':focus')).toHaveCount(0);
  await expect(page.getByText('The arrow keys move between students.')).toBeVisible();
});

test('opening a date and its lesson writes nothing', async ({ page, teacher }) => {
  await showDay(page, '2027-04-14');
  await openLesson(page, '7b Maths');
  await page.getByRole('textbox', { name: 'Planned content' }).click();
  await page.getByRole('tab', { name: 'Attendance' }).click();

  await expect(getStudentButton(page, 'Elif Özdemir', 'Present')).toBeVisible();
  expect(await teacher.loadRecords('lessons', CLASS_ID)).toEqual([]);
});

test('the seating plan takes attendance in 1 tap and an oral mark in 2', async ({
  page,
  teacher,
}) => {
  const seats = [elif, joerg, anna].map(({ id }, col) => ({ row: 0, col, studentId: id }));
  await teacher.saveRecords({ seatingPlans: [createRecord('seatingPlans', { seats })] });
  await openLesson(page, '7b Maths');
  await page.getByRole('button', { name: 'Seating plan' }).click();
  await expect(page.getByRole('button', { name: 'List', exact: true })).toBeVisible();
  await markAbsent(page, 'Elif Özdemir');
  await page.getByRole('tab', { name: 'Oral marks' }).click();
  const getTapCount = await startCountingTaps(page);

  await getStudentButton(page, 'Jörg von Arx').click();
  await page.getByRole('dialog').getByRole('button', { name: '2', exact: true }).click();

  await expect(getStudentButton(page, 'Jörg von Arx', '2')).toBeVisible();
  expect(await getTapCount()).toBe(2);
  expect(await teacher.loadRecords('grades', CLASS_ID)).toMatchObject([
    { studentId: joerg.id, value: 2 },
  ]);
  await expectAccessible(page);
});

test.describe('at 00:30 on 1 March in Berlin', () => {
  test.use({ startTime: '2027-03-01T00:30:00+01:00' });

  test('an absence is stored in March', async ({ page, teacher }) => {
    await teacher.saveRecords({ slots: [createSlot(1, 1)] });
    await openLesson(page, '7b Maths');
    await markAbsent(page, 'Elif Özdemir');

    expect(await teacher.loadRecords('absences', CLASS_ID)).toMatchObject([{ date: '2027-03-01' }]);
  });
});

test('a long subject stays clear of the quick mark on Today', async ({ page, teacher }) => {
  const subject = 'Gesellschaftswissenschaften';
  await teacher.saveRecords({ classes: [createRecord('classes', { subject })] });
  const card = getLessonCard(page, subject);

  const title = await card.getByText(subject).boundingBox();
  const quickMark = await card.getByRole('button', { name: 'Everybody present' }).boundingBox();

  expect(title.x + title.width).toBeLessThanOrEqual(quickMark.x);
});
