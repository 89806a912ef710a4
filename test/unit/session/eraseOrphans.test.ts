import { detachDataSession } from '../../../src/store/dataSession';
import { CLASS_ID } from '../../support/records';
import { openAccount, unlockDevice } from '../backup/testAccount';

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

test('erasing an assessment erases a grade that was entered offline on another device', async () => {
  const { id } = await pc.insertRecord('assessments');
  await syncBothDevices();
  await phone.insertRecord('grades', { assessmentId: id, studentId: student.id });
  await pc.records.eraseRecords([{ table: 'assessments', classId: CLASS_ID, id }]);
  await syncBothDevices();
  expect(await phone.loadRecords('grades')).toEqual([]);
});

describe('an erasure that a lock interrupts', () => {
  beforeEach(async () => {
    await phone.insertRecord('notes', { studentId: student.id });
    await eraseStudent();
    await pc.sync.syncNow();
    phone.records.subscribe(() => void phone.dispatch(detachDataSession()));
    await phone.sync.syncNow();
    await phone.close();

    phone = await unlockDevice(phone);
    await syncBothDevices();
  });

  test('is completed after the next unlock', async () => {
    expect([await pc.loadRecords('notes'), await phone.loadRecords('notes')]).toEqual([[], []]);
  });

  test('leaves no class to decrypt on later unlocks', () => {
    expect(phone.records.listPendingErasures()).toEqual([]);
  });
});
