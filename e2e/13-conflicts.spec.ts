import { CLASS_ID, createRecord } from '../test/support/records';
import { DESKTOP_VIEWPORT, expect, expectAccessible, test } from './support';
import { enterGrade, getGradeCell, openGradeDetails } from './support/grades';

const STUDENT_NAME = 'Elif Özdemir';
const student = createRecord('students');
const assessment = createRecord('assessments', { title: 'Fractions' });
const createGrade = (value) =>
  createRecord('grades', { studentId: student.id, assessmentId: assessment.id, value });

test.use({ viewport: DESKTOP_VIEWPORT });

/** Gives `teacher` a class with the grade 2 and returns a second device that has downloaded it. */
async function syncGradeToSecondDevice(teacher, openDevice) {
  await teacher.saveRecords({
    classes: [createRecord('classes')],
    students: [student],
    assessments: [assessment],
    grades: [createGrade(2)],
  });
  await teacher.syncNow();
  const otherDevice = await openDevice();
  await otherDevice.signIn();
  await otherDevice.syncNow();
  return otherDevice;
}

test('acceptance 6: the newer of two offline grades wins and the older becomes a comment', async ({
  teacher,
  openDevice,
}) => {
  const otherDevice = await syncGradeToSecondDevice(teacher, openDevice);
  const devices = [teacher, otherDevice];
  for (const device of devices) {
    await device.openPath(`/classes/${CLASS_ID}?tab=grades`);
    await expect(getGradeCell(device.page, STUDENT_NAME, 'Fractions')).toHaveText('2');
    await device.goOffline();
  }

  await enterGrade(teacher.page, STUDENT_NAME, 'Fractions', '3');
  await otherDevice.page.clock.fastForward('01:00');
  await enterGrade(otherDevice.page, STUDENT_NAME, 'Fractions', '1');
  // The older value reaches the server last, so the order of upload cannot decide.
  for (const device of [otherDevice, teacher]) {
    await device.goOnline();
    await device.syncNow();
  }
  await otherDevice.syncNow();

  for (const { page } of devices) {
    await expect(getGradeCell(page, STUDENT_NAME, 'Fractions')).toHaveText(/^1/);
    const details = await openGradeDetails(page, STUDENT_NAME, 'Fractions');
    await expect(details.getByTestId('conflict-entry')).toContainText('Older value: 3');
    await details.getByRole('button', { name: 'Close' }).click();
    await page.getByRole('tab', { name: 'Today' }).click();
    await expect(page.getByTestId('today-screen').getByText('1 conflict resolved')).toBeVisible();
  }
});

test('one tap takes the other value, and the history lists every value', async ({
  teacher,
  page,
  openDevice,
}) => {
  const otherDevice = await syncGradeToSecondDevice(teacher, openDevice);
  await otherDevice.goOffline();
  await teacher.saveRecords({ grades: [createGrade(3)] });
  await teacher.syncNow();
  await otherDevice.page.clock.fastForward('01:00');
  await otherDevice.saveRecords({ grades: [createGrade(1)] });
  await otherDevice.goOnline();
  await otherDevice.syncNow();
  await teacher.syncNow();

  await page.getByRole('button', { name: 'Review' }).click();
  await expect(page.getByTestId('conflict-current-value')).toHaveText('1');
  await expect(page.getByTestId('conflict-other-value')).toHaveText('3');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Use the older value' }).click();
  await expect(page.getByText('No conflicts to review')).toBeVisible();

  await teacher.syncNow();
  await otherDevice.syncNow();
  await expect(otherDevice.page.getByTestId('conflict-notice')).toHaveCount(0);
  await otherDevice.openPath(`/classes/${CLASS_ID}?tab=grades`);
  const details = await openGradeDetails(otherDevice.page, STUDENT_NAME, 'Fractions');
  await details.getByRole('button', { name: 'Show history' }).click();
  await expect(details.getByTestId('history-entry')).toHaveText([/^3\s/, /^1\s/, /^3\s/, /^2\s/], {
    useInnerText: true,
  });
});
