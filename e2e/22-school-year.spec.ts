import { createAccount, expect, test } from './support';
import { openBackupScreen, restoreBackup, saveBackup } from './support/backup';
import { openClass, openClassList, openClassTab, openMainTab } from './support/classes';
import { chooseFile, choosePickerOption } from './support/controls';
import { createAssessment, enterGrade } from './support/grades';
import {
  addHoliday,
  getLessonCard,
  getStudentButton,
  markAbsent,
  openLesson,
} from './support/lessons';
import { addAbsence, getAbsenceTotals } from './support/reports';

async function setClock(teacher, time) {
  await teacher.context.clock.setSystemTime(time);
  await teacher.openPath('/');
}

/** `cells` are pairs of weekday and period. */
async function importTimetable(page, className, cells) {
  const rows = cells.map(([weekday, period]) => `1;${className};KLA;M;101;${weekday};${period};;`);
  await openClassList(page);
  await page.getByRole('button', { name: 'Import timetable' }).click();
  await chooseFile(page, 'GPU001.TXT', rows.join('\n'));
  await page.getByRole('button', { name: 'Import 1 course' }).click();
  await expect(page.getByRole('heading', { name: 'Classes' })).toBeVisible();
}

async function expectEvaluation(page, { average, missedLessons, missedDays }) {
  await expect(page.getByTestId('evaluation-average')).toContainText(average);
  await expect(getAbsenceTotals(page, 'Missed lessons')).toHaveText(missedLessons);
  await expect(getAbsenceTotals(page, 'Missed days')).toHaveText(missedDays);
}

test('a class lives through a school year and into the next', async ({
  teacher,
  page,
  openDevice,
}) => {
  test.slow();

  await test.step('import the timetable and the class list', async () => {
    await setClock(teacher, '2026-09-14T08:10:00+02:00');
    await importTimetable(page, '07b', [
      [1, 1],
      [1, 2],
      [3, 3],
    ]);
    await page.getByRole('button', { name: 'Import class lists' }).click();
    await chooseFile(page, 'list.csv', 'Name;Klasse\nElif Özdemir;7b\nJan Yılmaz;7b\nZoe Weiß;7b');
    await page.getByRole('button', { name: 'Add 3 students' }).click();
    await expect(page.getByRole('button', { name: '7b M 3 students' })).toBeVisible();
  });

  await test.step('teach a double period and grade an exam', async () => {
    await openMainTab(page, 'Today');
    await openLesson(page, '7b');
    await markAbsent(page, 'Jan Yılmaz');
    await page.getByRole('tab', { name: 'Plan' }).click();
    await page.getByRole('textbox', { name: 'Topic' }).fill('Fractions');
    await openClass(page, '7b', 'Grades');
    await createAssessment(page, { title: 'Exam 1', type: 'Exam', weight: '2' });
    await enterGrade(page, 'Elif Özdemir', 'Exam 1', '1');
    await enterGrade(page, 'Jan Yılmaz', 'Exam 1', '2');
    await enterGrade(page, 'Zoe Weiß', 'Exam 1', '4');
  });

  await test.step('the holidays have no lessons', async () => {
    await openMainTab(page, 'Today');
    await page.getByRole('button', { name: 'School year and holidays' }).click();
    await addHoliday(page, { name: 'Autumn break', from: '2026-10-19', to: '2026-10-30' });
    await expect(page.getByRole('dialog')).toBeHidden();
    await setClock(teacher, '2026-10-19T08:10:00+02:00');
    await expect(page.getByText('Autumn break').first()).toBeVisible();
    await expect(getLessonCard(page, '7b')).toHaveCount(0);
  });

  await test.step('an illness spans the holidays, and a new timetable follows', async () => {
    await setClock(teacher, '2026-11-04T14:00:00+01:00');
    await openClass(page, '7b', 'Absences');
    // One lesson on Wednesday, two days without lessons, and two lessons on the Monday after.
    await addAbsence(page, {
      student: 'Jan Yılmaz',
      date: '2026-10-14',
      endDate: '2026-11-02',
      status: 'Excused',
    });
    await importTimetable(page, '07b', [[2, 1]]);
  });

  await test.step('Zoe is absent on her last day, before Emil joins', async () => {
    await setClock(teacher, '2026-11-17T08:10:00+01:00');
    await openClass(page, '7b');
    await page.getByRole('button', { name: 'Edit Zoe Weiß' }).click();
    await page.getByLabel('Last day, if leaving').fill('2026-11-17');
    await page.getByRole('button', { name: 'Save' }).click();
    await page.getByRole('button', { name: 'Add student' }).click();
    await page.getByRole('textbox', { name: 'First name' }).fill('Emil');
    await page.getByLabel('First day, if joining later').fill('2027-02-01');
    await page.getByRole('button', { name: 'Add', exact: true }).click();
    await openClassTab(page, 'Grades');
    await createAssessment(page, { title: 'Talk', type: 'Oral', weight: '1' });
    await enterGrade(page, 'Jan Yılmaz', 'Talk', '3');
    await openMainTab(page, 'Today');
    await openLesson(page, '7b');
    await markAbsent(page, 'Zoe Weiß');
    await expect(getStudentButton(page, 'Emil')).toHaveCount(0);
  });

  await test.step('the half-year evaluation leaves out February', async () => {
    await setClock(teacher, '2027-02-02T08:10:00+01:00');
    await openLesson(page, '7b');
    await markAbsent(page, 'Emil');
    await expect(getStudentButton(page, 'Zoe Weiß')).toHaveCount(0);
    await openClass(page, '7b', 'Evaluation');
    await choosePickerOption(page, 'Period', 'First half-year');
    // (1×2 + 2×2 + 4×2 + 3×1) / 7 = 2.43. Unexcused: two lessons of Jan and one of Zoe.
    await expectEvaluation(page, {
      average: '2.43',
      missedLessons: ['3', '3', '6'],
      missedDays: ['2', '0', '2'],
    });
  });

  await test.step('7b becomes 8b with its students and lesson plans', async () => {
    await setClock(teacher, '2027-09-13T07:30:00+02:00');
    await openClassList(page);
    await page.getByRole('button', { name: 'New school year' }).click();
    await page.getByRole('button', { name: 'Start 2027/28' }).click();
    await expect(page.getByRole('button', { name: '8b M 3 students' })).toBeVisible();
    await importTimetable(page, '08b', [[1, 1]]);
    await openClass(page, '8b');
    await page.getByRole('button', { name: 'Take over plans' }).click();
    await openMainTab(page, 'Today');
    await expect(getLessonCard(page, '8b')).toContainText('Fractions');
  });

  await test.step('a backup restores the archived year into an empty account', async () => {
    await openBackupScreen(page);
    const backup = await saveBackup(page);
    const otherDevice = await openDevice({ account: createAccount() });
    await otherDevice.context.clock.setSystemTime('2027-09-14T15:00:00+02:00');
    await otherDevice.signIn();
    await openBackupScreen(otherDevice.page);
    await restoreBackup(otherDevice.page, backup);

    await openClassList(otherDevice.page);
    await otherDevice.page.getByRole('button', { name: '2026/27 1 class' }).click();
    await openClass(otherDevice.page, '7b', 'Evaluation');
    await expectEvaluation(otherDevice.page, {
      average: '2.43',
      missedLessons: ['3', '4', '7'],
      missedDays: ['2', '0', '2'],
    });
  });
});
