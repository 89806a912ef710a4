import { EVALUATED_CLASS, jan } from '../test/support/evaluatedClass';
import { createAbsence } from '../test/support/records';
import { DESKTOP_VIEWPORT, expect, expectAccessible, test } from './support';
import { openClass } from './support/classes';
import { exportCsvText, exportPdfLines, getAbsenceTotals } from './support/reports';

const absences = [
  createAbsence(jan, '2027-03-01', { excused: true }),
  createAbsence(jan, '2027-03-04'),
  createAbsence(jan, '2027-03-09', { periods: [3], lateMinutes: 15 }),
];

test.beforeEach(async ({ page, teacher }) => {
  await teacher.saveRecords({ ...EVALUATED_CLASS, absences });
  await openClass(page, '7b', 'Evaluation');
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('acceptance 8: the PDF, exported offline, holds the figures on screen', async ({
    page,
    teacher,
  }) => {
    await expect(page.getByTestId('evaluation-averages').getByRole('button')).toHaveText([
      /^Overall average.*3\.40$/,
      /^Exam.*3\.50$/,
      /^Oral.*3\.00$/,
      /^Homework.*—$/,
      /^Other.*—$/,
    ]);
    await expect(getAbsenceTotals(page, 'Missed lessons')).toHaveText(['2', '0', '2']);
    await expect(getAbsenceTotals(page, 'Missed days')).toHaveText(['0', '1', '1']);
    await expect(getAbsenceTotals(page, 'Minutes late').last()).toHaveText('15');
    await expectAccessible(page);
    await teacher.goOffline();

    expect(await exportPdfLines(page)).toEqual(
      expect.arrayContaining([
        'Overall average | 3.40 | 3',
        'Exam | 3.50 | 2',
        'Oral | 3.00 | 1',
        'Homework | — | 0',
        'Missed lessons | 2 | 0 | 2',
        'Missed days | 0 | 1 | 1',
        'Minutes late | 15',
        'Yılmaz | Jan | 2.33 | — | — | 2.00 | 3.00 | 2 | 0 | 0 | 1 | 1 | 15',
        'Коваль | Олена | 5.00 | — | — | 5.00 | — | 0 | 0 | 0 | 0 | 0 | 0',
        '03/03/2027 | Jan Yılmaz | Often tired',
      ]),
    );
  });
});

test.describe('on a PC', () => {
  test.use({ viewport: DESKTOP_VIEWPORT });

  test("the parents' meeting shows no classmate, and notes only once chosen", async ({ page }) => {
    await page.getByRole('button', { name: 'Parents’ meeting' }).click();
    await page.getByRole('searchbox', { name: 'Name or class' }).fill('yilmaz');
    await page.getByRole('button', { name: 'Jan Yılmaz 7b Maths' }).click();

    await expect(page.getByRole('switch', { name: 'Show my notes' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Overall average' })).toContainText('2.33');
    const confidentialText = /Коваль|5\.00|3\.40|Often tired/;
    expect(await page.locator('body').innerText()).not.toMatch(confidentialText);
    expect((await exportPdfLines(page)).join()).not.toMatch(confidentialText);

    await page.getByRole('switch', { name: 'Show my notes' }).click();
    await expect(page.getByText('Often tired').filter({ visible: true })).toBeVisible();
    expect(await exportPdfLines(page)).toContain('03/03/2027 | Often tired');
    await expectAccessible(page);
  });

  test('the conference sheet has one row per student, on screen and as CSV', async ({ page }) => {
    await page.getByRole('button', { name: 'Conference sheet' }).click();
    await page.getByRole('button', { name: 'Report grade of Jan' }).click();
    await page.getByRole('dialog').getByRole('button', { name: '2', exact: true }).click();

    const figures = ['2.33', '2', '2.00', '3.00', '2', '0', '0', '1', '1', '15'];
    await expect(page.getByRole('row', { name: 'Jan Yılmaz' }).getByRole('cell')).toHaveText(
      figures,
    );
    expect(await exportCsvText(page)).toContain(`\r\nYılmaz,Jan,${figures.join()}\r\n`);
    await expectAccessible(page);
  });
});
