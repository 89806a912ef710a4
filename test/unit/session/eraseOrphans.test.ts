import { CLASS_ID } from '../../support/records';
import { openAccount } from '../backup/testAccount';

let pc, phone, student;

async function syncBothDevices() {
  for (const device of [pc, phone, phone, pc]) await device.sync.syncNow();
}

const eraseStudent = () =>
  pc.records.eraseRecords([{ table: 'students', classId: CLASS_ID, id: student.id }]);

beforeEach(async () => {
  pc = await openAccount();
  phone = await openAccount(pc);
  await pc.insertRecord('classes');
  student = await pc.insertRecord('students');
  await syncBothDevices();
});

test('erasing a student erases a note that was written offline on another device', async () => {
  await phone.insertRecord('notes', { studentId: student.id });
  await eraseStudent();
  await syncBothDevices();
  expect([await pc.loadRecords('notes'), await phone.loadRecords('notes')]).toEqual([[], []]);
});

test('erasing a student keeps the note on a classmate', async () => {
  const classmate = await phone.insertRecord('students');
  await phone.insertRecord('notes', { studentId: classmate.id });
  await eraseStudent();
  await syncBothDevices();
  expect(await pc.loadRecords('notes')).toHaveLength(1);
});

test('erasing a class erases a student who was added offline on another device', async () => {
  await phone.insertRecord('students');
  await eraseStudent();
  await pc.records.eraseRecords([{ table: 'classes', classId: null, id: CLASS_ID }]);
  await syncBothDevices();
  expect(await pc.loadRecords('students')).toEqual([]);
});

test('a restored note is kept while its student is still erased', async () => {
  await eraseStudent();
  const restored = { updatedAt: student.updatedAt, version: 1 };
  await pc.insertRecord('notes', { studentId: student.id, restored });
  await syncBothDevices();
  expect(await phone.loadRecords('notes')).toHaveLength(1);
});
