import { createLesson, createSlot } from '../test/support/calendar';
import { CLASS_ID, createId, createRecord } from '../test/support/records';
import { expect, expectAccessible, test } from './support';
import { openClass } from './support/classes';
import { chooseFile } from './support/controls';
import {
  addHoliday,
  addSlot,
  getLessonCard,
  getTimetableCell,
  removeSlot,
  showDay,
  startNewTimetable,
} from './support/lessons';

const maths = createRecord('classes');
const physics = createRecord('classes', { id: createId(), name: '9a', subject: 'Physics' });

const goBack = (page) => page.getByRole('button', { name: 'Back', exact: true }).click();
const openTimetable = (page) => page.getByRole('button', { name: /^Timetable/ }).click();
const openSchoolYear = (page) =>
  page.getByRole('button', { name: 'School year and holidays' }).click();

test('acceptance 2: a second class in Monday period 2 shows an overlap error and is not saved', async ({
  page,
  teacher,
}) => {
  await teacher.saveRecords({ classes: [maths, physics] });
  await page.getByRole('button', { name: 'Build timetable' }).click();
  await addSlot(page, 'Monday, period 2', { className: '7b Maths', room: '101' });

  await getTimetableCell(page, 'Monday, period 2').click();
  await page.getByRole('button', { name: 'Add another class' }).click();
  await page.getByRole('radio', { name: '9a Physics' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('alert').filter({ hasText: 'Lessons overlap' })).toContainText(
    'Monday, period 2 is already taken by 7b Maths',
  );
  expect(await teacher.loadRecords('slots', physics.id)).toEqual([]);
  await expectAccessible(page);
});

test('odd and even weeks share a cell', async ({ page, teacher }) => {
  const slots = [createSlot(1, 2, { weekPattern: 'odd' })];
  await teacher.saveRecords({ classes: [maths, physics], slots });
  await openClass(page, '9a Physics', 'Timetable');

  await addSlot(page, 'Monday, period 2', { className: '9a Physics', weeks: 'Even weeks' });

  await expect(getTimetableCell(page, 'Monday, period 2')).toHaveAccessibleName(
    /7b Maths.*Odd weeks; 9a Physics.*Even weeks/,
  );
  await expectAccessible(page);
});

test('a double period appears once on Today, with the edited bell times', async ({
  page,
  teacher,
}) => {
  await teacher.saveRecords({ classes: [maths] });
  await page.getByRole('button', { name: 'Build timetable' }).click();
  await addSlot(page, 'Wednesday, period 1', { className: '7b Maths', room: '12', isDouble: true });

  await page.getByRole('button', { name: 'Bell times' }).click();
  await page.getByRole('button', { name: /^Period 1 / }).click();
  await page.getByLabel('Start', { exact: true }).fill('07:45');
  await page.getByRole('button', { name: 'Save' }).click();
  await goBack(page);
  await expect(page.getByTestId('timetable-grid')).toBeVisible();
  await goBack(page);

  await expect(getLessonCard(page, '7b Maths')).toContainText('07:45–09:20 · Room 12');
});

test('a new timetable from a date keeps earlier lessons and moves later plans', async ({
  page,
  teacher,
}) => {
  const slot = createSlot(3, 1);
  const lessons = [
    createLesson(slot, '2027-03-03', { topic: 'Fractions', status: 'held' }),
    createLesson(slot, '2027-03-17', { topic: 'Decimals' }),
  ];
  await teacher.saveRecords({ classes: [maths], slots: [slot], lessons });
  await openTimetable(page);

  await startNewTimetable(page, '2027-03-15');
  await removeSlot(page, 'Wednesday, period 1', '7b Maths');
  await addSlot(page, 'Friday, period 4', { className: '7b Maths' });
  await goBack(page);

  await showDay(page, '2027-03-03');
  await expect(getLessonCard(page, '7b Maths')).toContainText('Fractions');
  await showDay(page, '2027-03-17');
  await expect(page.getByText('No lessons on this day')).toBeVisible();
  await page.getByRole('tab', { name: /Friday,? 19 March/ }).click();
  await expect(getLessonCard(page, '7b Maths')).toContainText('Decimals');
});

test('holidays from a calendar file remove the lessons of their days', async ({
  page,
  teacher,
}) => {
  const calendar = [
    'BEGIN:VCALENDAR',
    'BEGIN:VEVENT',
    'SUMMARY:Easter holidays',
    'DTSTART;VALUE=DATE:20270322',
    'DTEND;VALUE=DATE:20270403',
    'END:VEVENT',
    'END:VCALENDAR',
  ].join('\r\n');
  await teacher.saveRecords({ classes: [maths], slots: [createSlot(3, 1)] });
  await openSchoolYear(page);

  await chooseFile(page, 'holidays.ics', calendar, 'Read from .ics file');
  await page.getByRole('button', { name: 'Add 1 entry' }).click();
  await expect(page.getByRole('button', { name: 'Easter holidays' })).toContainText(
    '22 Mar 2027 – 2 Apr 2027',
  );
  await expectAccessible(page);
  await goBack(page);

  await showDay(page, '2027-03-24');
  await expect(page.getByTestId('today-lessons')).toContainText('Easter holidays');
  await expect(getLessonCard(page, '7b Maths')).toBeHidden();
});

test('a holiday that changes past lessons is saved only after a confirmation', async ({
  page,
  teacher,
}) => {
  const slot = createSlot(3, 1);
  const lessons = [createLesson(slot, '2027-03-03', { status: 'held' })];
  await teacher.saveRecords({ classes: [maths], slots: [slot], lessons });
  await openSchoolYear(page);

  await addHoliday(page, { name: 'Christmas', from: '2026-12-23', to: '2027-01-06' });
  await expect(page.getByRole('dialog', { name: 'Change past days?' })).toContainText(
    '3 past days',
  );
  expect(await teacher.loadRecords('schoolYears')).toEqual([]);

  await page.getByRole('button', { name: 'Change past days' }).click();
  await expect(page.getByRole('button', { name: 'Christmas' })).toBeVisible();
  expect(await teacher.loadRecords('lessons', CLASS_ID)).toMatchObject([{ status: 'held' }]);
});

test('A and B weeks alternate from the chosen week', async ({ page, teacher }) => {
  const slots = [createSlot(3, 1, { weekPattern: 'odd' })];
  await teacher.saveRecords({ classes: [maths], slots });
  await expect(page.getByText('No lessons on this day')).toBeVisible();
  await openSchoolYear(page);

  await page.getByRole('button', { name: 'Odd and even calendar weeks' }).click();
  await page.getByRole('radio', { name: 'Alternating A and B weeks' }).click();
  await page.getByLabel('A day in an A week').fill('2027-02-22');
  await page.getByRole('button', { name: 'Save' }).click();
  await goBack(page);

  await expect(page.getByText('Week 10 · A')).toBeVisible();
  await expect(getLessonCard(page, '7b Maths')).toBeVisible();
});
