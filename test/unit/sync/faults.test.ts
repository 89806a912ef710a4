import { RemoteError } from '../../../src/ports/remote';
import { PULL_PAGE_SIZE } from '../../../src/sync/pull';
import { createTestKeys } from '../../support/dataPorts';
import {
  buildStudentInsert,
  buildStudentInserts,
  failRemoteCalls,
  GRADE,
  interceptNextCall,
  openDevice,
  openDevicePair,
  syncDevices,
  UID,
} from '../../support/syncDevice';

const DAY_MS = 86_400_000;

let remote, phone, pc;

beforeEach(async () => {
  ({ remote, phone, pc } = await openDevicePair());
});

test('records with equal timestamps across a page boundary all arrive', async () => {
  await pc.sync();
  await phone.saveChanges(...buildStudentInserts(50));
  await phone.sync();
  await phone.saveChanges(...buildStudentInserts(PULL_PAGE_SIZE));
  await syncDevices(phone, pc);
  expect(await pc.listRecords('students')).toHaveLength(PULL_PAGE_SIZE + 50);
});

test('a second edit made while the first uploads stays queued', async () => {
  await phone.saveGrade({ value: 2 });
  interceptNextCall(phone, 'commitBatch', (proceed) => phone.saveGrade({ value: 3 }).then(proceed));
  await phone.sync();
  expect(phone.getStatus().pendingCount).toBe(1);
  await syncDevices(phone, pc);
  expect((await pc.getRecord(GRADE)).value).toBe(3);
});

test('an edit made while its record downloads is not overwritten', async () => {
  await phone.saveGrade({ value: 2 });
  await phone.sync();
  await pc.sync();
  await phone.saveGrade({ value: 3 });
  await phone.sync();
  interceptNextCall(pc, 'listRecords', (proceed) =>
    pc.saveGrade({ comment: 'Neat' }).then(proceed),
  );
  await syncDevices(pc, phone);
  expect(await phone.getRecord(GRADE)).toMatchObject({ value: 3, comment: 'Neat' });
});

test('deleting a record that never synced empties the queue and can be undone elsewhere', async () => {
  await phone.saveGrade({ value: 2 });
  await phone.deleteRecord(GRADE);
  await syncDevices(phone, pc);
  expect(phone.getStatus().pendingCount).toBe(0);
  expect(await pc.getRecord(GRADE)).toMatchObject({ value: 2, deletedAt: expect.any(String) });
});

test('an edit after a lost acknowledgement is no conflict', async () => {
  await phone.saveGrade({ value: 2 });
  interceptNextCall(phone, 'commitBatch', async (proceed) => {
    await proceed();
    failRemoteCalls(phone, 'unavailable');
    throw new RemoteError('unavailable');
  });
  await phone.sync();
  phone.interceptRemote = null;
  await phone.saveGrade({ value: 3 });
  await syncDevices(phone, pc);
  const grade = await pc.getRecord(GRADE);
  expect(grade.value).toBe(3);
  expect(grade.conflicts).toBeUndefined();
});

test('a device with a different first key uploads nothing and keeps its queue', async () => {
  const keys = { ...createTestKeys(), keyId: 'other-key', userKey: new Uint8Array(32) };
  const tablet = await openDevice(remote, { keys });
  await phone.saveChanges(buildStudentInsert());
  await tablet.saveChanges(buildStudentInsert());
  await syncDevices(phone, tablet);
  expect(remote.getDocuments(UID).records.size).toBe(1);
  expect(tablet.getStatus()).toMatchObject({ pendingCount: 1, lastError: 'keyMismatch' });
});

test('an edit time from the future does not outrank later edits', async () => {
  phone.ports.clock.advance(3650 * DAY_MS);
  await phone.saveGrade({ value: 2 });
  await syncDevices(phone, pc);
  await pc.saveGrade({ value: 3 });
  await syncDevices(pc, phone);
  expect((await phone.getRecord(GRADE)).value).toBe(3);
});

test('a server document from the future does not move the cursor past later uploads', async () => {
  await phone.saveGrade({ value: 2 });
  await phone.sync();
  const { records } = remote.getDocuments(UID);
  records.set(GRADE.id, { ...records.get(GRADE.id), updatedAt: Number.MAX_SAFE_INTEGER });
  await pc.sync();
  await phone.saveChanges(buildStudentInsert());
  await syncDevices(phone, pc);
  expect(await pc.listRecords('students')).toHaveLength(1);
});

test('an edit uploaded a week late reaches a device that has synced in between', async () => {
  await phone.saveGrade({ value: 2 });
  for (const device of [phone, pc]) device.ports.clock.advance(7 * DAY_MS);
  await pc.saveChanges(buildStudentInsert());
  await pc.sync();
  await syncDevices(phone, pc);
  expect((await pc.getRecord(GRADE)).value).toBe(2);
});

test('a cloned database loses no edit of either copy', async () => {
  await phone.saveGrade({ value: 1 });
  const [name] = phone.ports.sql.listDatabaseNames();
  await pc.ports.sql.importDatabase(name, phone.ports.sql.exportDatabase(name));
  await pc.restart();
  await phone.saveGrade({ value: 2 });
  await pc.saveGrade({ value: 3 });
  await syncDevices(phone, pc);
  expect(await phone.getRecord(GRADE)).toMatchObject({ value: 3, conflicts: [{ value: 2 }] });
});
