import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { readPdfPages } from '../../test/support/pdfText';
import { choosePickerOption } from './controls';

/**
 * Fills in and submits the absence form from the Absences tab, and returns its dialog.
 * `entry` has `student` and optionally `date`, `endDate`, `periods`, `status`, `reason` and
 * `lateMinutes`.
 */
export async function submitAbsence(page, entry) {
  const { student, date, endDate, periods, status, reason, lateMinutes } = entry;
  await page.getByRole('button', { name: 'Add absence' }).click();
  const form = page.getByRole('dialog', { name: 'Add absence' });
  await choosePickerOption(page, 'Student', student, form);
  if (date) await form.getByLabel('Date', { exact: true }).fill(date);
  if (endDate) {
    await form.getByRole('radio', { name: 'Several days' }).click();
    await form.getByLabel('To', { exact: true }).fill(endDate);
  }
  if (periods) await form.getByRole('radio', { name: 'Lessons' }).click();
  for (const period of periods ?? []) {
    await form.getByRole('checkbox', { name: `Period ${period}`, exact: true }).click();
  }
  if (status) await form.getByRole('radio', { name: status, exact: true }).click();
  if (reason) await form.getByRole('textbox', { name: 'Reason' }).fill(reason);
  if (lateMinutes) await form.getByRole('textbox', { name: 'Minutes late' }).fill(`${lateMinutes}`);
  await form.getByRole('button', { name: 'Save', exact: true }).click();
  return form;
}

/** `submitAbsence` for an entry that must be accepted. */
export async function addAbsence(page, entry) {
  await expect(await submitAbsence(page, entry)).toBeHidden();
}

/** The excused, unexcused and total cells of one row of the absence totals. */
export function getAbsenceTotals(page, rowName) {
  return page.getByRole('row', { name: rowName }).getByRole('cell');
}

async function downloadExport(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 120_000 }),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  return readFile(await download.path());
}

/** Exports the open view and resolves with the lines of the PDF. */
export async function exportPdfLines(page) {
  return (await readPdfPages(await downloadExport(page, 'Export PDF'))).flat();
}

export async function exportCsvText(page) {
  return (await downloadExport(page, 'Export CSV')).toString();
}
