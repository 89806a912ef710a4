import { createRecord } from '../test/support/records';
import { expect } from './support';
import { openClass, pasteStudents } from './support/classes';
import { queryAccount } from './support/firestore';
import { test } from './support/persistentProfile';

const SURNAME = 'Quastenflosser';
const CLASS_ID = '5b1f0c7e-93d4-4a68-b2c1-7e4d9a3f6c05';

/** The forms in which storage could hold `text`: UTF-8, UTF-16 and Base64 at each alignment. */
function listEncodings(text: string): Buffer[] {
  const base64Forms = [0, 1, 2].map((offset) =>
    Buffer.from(Buffer.from(text.slice(offset)).toString('base64').slice(0, -4)),
  );
  return [Buffer.from(text), Buffer.from(text, 'utf16le'), ...base64Forms];
}

function containsText(contents: Buffer[], text: string): boolean {
  return listEncodings(text).some((bytes) => contents.some((content) => content.includes(bytes)));
}

/** Returns every document under the account as raw JSON. */
async function readServerDocuments(uid: string): Promise<Buffer> {
  const response = await queryAccount(uid, 'runQuery', {
    structuredQuery: { from: [{ allDescendants: true }] },
  });
  return Buffer.from(await response.arrayBuffer());
}

async function addStudent(device) {
  await device.saveRecords({ classes: [createRecord('classes', { id: CLASS_ID })] });
  await openClass(device.page, '7b');
  await pasteStudents(device.page, [`Wilhelmine ${SURNAME}`]);
  await device.syncNow();
  const [student] = await device.loadRecords('students', CLASS_ID);
  expect(student.lastName).toBe(SURNAME);
  return student;
}

test("Firestore holds a student's id but not the name", async ({ teacher }) => {
  const student = await addStudent(teacher);
  const contents = [await readServerDocuments(await teacher.getUid())];
  expect(containsText(contents, student.id)).toBe(true);
  expect(containsText(contents, SURNAME)).toBe(false);
});

test("the browser's profile holds the class id and a control text but not a student's name", async ({
  profile,
}) => {
  const controlText = 'Unencrypted control';
  const device = await profile.launchBrowser();
  await device.signIn();
  await addStudent(device);
  await device.page.evaluate(
    (text) => localStorage.setItem('control', btoa(`"${text}"`)),
    controlText,
  );
  await device.context.close();

  const contents = await profile.readSiteFiles();
  expect(containsText(contents, `students/${CLASS_ID}`)).toBe(true);
  expect(containsText(contents, controlText)).toBe(true);
  expect(containsText(contents, SURNAME)).toBe(false);
});
