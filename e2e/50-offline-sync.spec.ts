import { CLASS_ID, createRecord } from '../test/support/records';
import { expect } from './support';
import { openClass } from './support/classes';
import { enterGrade, expectGrade } from './support/grades';
import { getStudentButton, markAbsent, openLesson, openToday } from './support/lessons';
import { prepareBrowserKill, test } from './support/persistentProfile';

const CLASS_RECORDS = {
  classes: [createRecord('classes')],
  slots: [createRecord('slots', { weekday: 3 })],
  assessments: [createRecord('assessments', { title: 'Fractions' })],
  students: [
    createRecord('students', { firstName: 'Elif', lastName: 'Özdemir' }),
    createRecord('students', { firstName: 'Jörg', lastName: 'von Arx' }),
    createRecord('students', { firstName: 'Anna Lena', lastName: 'Weiß' }),
  ],
};

const getSyncBadge = (page) => page.getByTestId('today-screen').getByTestId('sync-badge');

test('acceptance 5: offline entries are pending, sync on reconnect and reach a second device', async ({
  teacher,
  page,
  openDevice,
}) => {
  await teacher.saveRecords(CLASS_RECORDS);
  await teacher.syncNow();
  await teacher.goOffline();

  await openLesson(page, '7b');
  await markAbsent(page, 'Elif Özdemir');
  await markAbsent(page, 'Jörg von Arx');
  await page.goBack();
  await openClass(page, '7b', 'Grades');
  await enterGrade(page, 'Anna Lena Weiß', 'Fractions', '2');
  await page.goBack();
  await openToday(page);
  await expect(getSyncBadge(page)).toContainText('3 pending');

  await teacher.goOnline();
  await expect(getSyncBadge(page)).toContainText('Synced', { timeout: 60_000 });

  const secondDevice = await openDevice();
  await secondDevice.signIn();
  await openLesson(secondDevice.page, '7b');
  await expect(getStudentButton(secondDevice.page, 'Elif Özdemir', 'Absent')).toBeVisible();
  await expect(getStudentButton(secondDevice.page, 'Jörg von Arx', 'Absent')).toBeVisible();
  await secondDevice.openPath(`/classes/${CLASS_ID}?tab=grades`);
  await expectGrade(secondDevice.page, 'Anna Lena Weiß', 'Fractions', '2');
});

test('a browser killed straight after a mark still has it', async ({ profile }) => {
  const device = await profile.launchBrowser();
  await device.signIn();
  await device.saveRecords(CLASS_RECORDS);
  await device.syncNow();
  await openLesson(device.page, '7b');
  await expect(getStudentButton(device.page, 'Elif Özdemir')).toBeVisible();
  // Offline, the mark cannot come back from the server.
  await device.goOffline();
  const killBrowser = await prepareBrowserKill(device);

  await markAbsent(device.page, 'Elif Özdemir');
  await killBrowser();

  const restarted = await profile.launchBrowser();
  await restarted.openPath('/');
  await openLesson(restarted.page, '7b');
  await expect(getStudentButton(restarted.page, 'Elif Özdemir', 'Absent')).toBeVisible();
});
