import { expect } from '@playwright/test';

export const getGradeCell = (page, studentName, title) =>
  page.getByRole('cell', { name: `${studentName}, ${title}:` });

export const getKeypadKey = (page, label) =>
  page
    .getByRole('group', { name: 'Grade keypad' })
    .getByRole('button', { name: label, exact: true });

/** `description` is the rest of the cell's accessible name, such as "2.5" or "no grade". */
export async function expectGrade(page, studentName, title, description) {
  await expect(getGradeCell(page, studentName, title)).toHaveAccessibleName(
    `${studentName}, ${title}: ${description}`,
  );
}

/** Creates an assessment on the open Grades tab. `type` is the label of an assessment type. */
export async function createAssessment(
  page,
  { title, type = undefined, weight = undefined, maxPoints = undefined },
) {
  await page.getByRole('button', { name: 'New assessment' }).click();
  const sheet = page.getByRole('dialog', { name: 'New assessment' });
  await sheet.getByRole('textbox', { name: 'Title' }).fill(title);
  if (type) await sheet.getByRole('radio', { name: type }).click();
  if (weight) await sheet.getByRole('textbox', { name: 'Weight' }).fill(weight);
  if (maxPoints) {
    await sheet.getByRole('switch', { name: 'Enter as points' }).click();
    await sheet.getByRole('textbox', { name: 'Maximum points' }).fill(maxPoints);
  }
  await sheet.getByRole('button', { name: 'Create assessment' }).click();
  await expect(sheet).toBeHidden();
}

/** Selects a cell on the open Grades tab and waits until it takes keystrokes. */
export async function selectGradeCell(page, studentName, title) {
  await getGradeCell(page, studentName, title).click();
  await expect(
    page.getByRole('textbox', { name: `Grade of ${studentName}, ${title}` }),
  ).toBeFocused();
}

export async function finishGradeEntry(page) {
  await page.getByRole('button', { name: 'Finish entering grades' }).click();
}

/** Types a grade or points as a plain number and waits until it is stored. */
export async function enterGrade(page, studentName, title, text) {
  await selectGradeCell(page, studentName, title);
  await page.keyboard.type(text);
  await finishGradeEntry(page);
  await expect(getGradeCell(page, studentName, title)).toHaveText(new RegExp(`^${text}( |$)`));
  await expect(getGradeCell(page, studentName, title)).not.toHaveAttribute('aria-busy');
}

/** Opens the sheet with a grade's comment, conflict entries and history, and returns it. */
export async function openGradeDetails(page, studentName, title) {
  await selectGradeCell(page, studentName, title);
  await page.getByRole('button', { name: 'Comment and history' }).click();
  return page.getByRole('dialog', { name: studentName });
}
