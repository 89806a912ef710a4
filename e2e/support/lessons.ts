import { expect } from '@playwright/test';

export async function openToday(page) {
  await page.getByRole('tab', { name: 'Today', exact: true }).click();
}

/** Shows `date` ("YYYY-MM-DD") on Today or in the week plan. */
export async function showDay(page, date) {
  await page.getByRole('button', { name: 'Choose a day' }).click();
  await page.getByRole('dialog').getByLabel('Date').fill(date);
  await page.getByRole('button', { name: 'Show this day' }).click();
}

/** The card of a lesson in the day list of Today. */
export const getLessonCard = (page, className) =>
  page.getByTestId('today-lesson').filter({ hasText: className });

export async function openLesson(page, className) {
  await getLessonCard(page, className).getByRole('button').first().click();
}

/** The row or seat of a student in the open lesson. `state` is "Present", "Absent" and so on. */
export const getStudentButton = (page, name, state = '') =>
  page.getByTestId('lesson-students').getByRole('button', { name: `${name}: ${state}` });

export async function markAbsent(page, name) {
  await getStudentButton(page, name, 'Present').click();
  await expect(getStudentButton(page, name, 'Absent')).not.toHaveAttribute('aria-busy');
}

/** `choice` is "Present", "Absent", "Excused", "School event" or a lateness such as "10 min". */
export async function chooseAttendance(page, name, choice) {
  await page.getByRole('button', { name: `Late or excused: ${name}` }).click();
  await page.getByRole('dialog').getByRole('radio', { name: choice, exact: true }).click();
  await expect(getStudentButton(page, name, choice)).not.toHaveAttribute('aria-busy');
}

/** `cell` is a weekday and a period, as in "Monday, period 2". */
export const getTimetableCell = (page, cell) => page.getByRole('button', { name: `${cell}:` });

/** Fills a free cell of the open timetable. */
export async function addSlot(
  page,
  cell,
  { className, room = '', weeks = 'Every week', isDouble = false },
) {
  await getTimetableCell(page, cell).click();
  const sheet = page.getByRole('dialog', { name: 'Add to timetable' });
  await sheet.getByRole('radio', { name: className }).click();
  await sheet.getByRole('textbox', { name: 'Room' }).fill(room);
  await sheet.getByRole('radio', { name: weeks }).click();
  if (isDouble) await sheet.getByRole('switch', { name: 'Double period' }).click();
  await sheet.getByRole('button', { name: 'Save' }).click();
  await expect(sheet).toBeHidden();
}

export async function removeSlot(page, cell, className) {
  await getTimetableCell(page, cell).click();
  await page.getByRole('dialog').getByRole('button', { name: className }).click();
  await page.getByRole('button', { name: 'Remove from timetable' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Makes the following edits of the open timetable apply from `date`. */
export async function startNewTimetable(page, date) {
  await page.getByRole('button', { name: 'New timetable from a date' }).click();
  await page.getByLabel('First day').fill(date);
  await page.getByRole('button', { name: 'Continue' }).click();
}

/** Submits a holiday on the School year screen. One that changes past lessons then needs confirming. */
export async function addHoliday(page, { name, from, to }) {
  await page.getByRole('button', { name: 'Add holidays' }).click();
  const sheet = page.getByRole('dialog', { name: 'Add holidays' });
  await sheet.getByRole('textbox', { name: 'Name' }).fill(name);
  await sheet.getByLabel('First day').fill(from);
  await sheet.getByLabel('Last day').fill(to);
  await sheet.getByRole('button', { name: 'Save' }).click();
}
