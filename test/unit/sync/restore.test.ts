import {
  buildStudentInsert,
  buildStudentInserts,
  GRADE,
  interceptNextCall,
  openDevice,
  openDevicePair,
  recordRemoteCalls,
  syncDevices,
  UID,
} from '../../support/syncDevice';

let remote, phone, pc, backup;

beforeEach(async () => {
  ({ remote, phone, pc } = await openDevicePair());
  await phone.saveChanges(...buildStudentInserts(3));
  await phone.saveGrade({ value: 1 });
  await syncDevices(phone, pc);
  backup = remote.createBackup(UID);
  await phone.saveGrade({ value: 2 });
  await phone.sync();
});

async function enrolDevice() {
  const device = await openDevice(remote);
  await device.sync();
  return device;
}

test('an empty server wipes nothing and is filled again', async () => {
  remote.restoreBackup(UID);
  await phone.sync();
  expect(await phone.listRecords('students')).toHaveLength(3);
  expect(await (await enrolDevice()).listRecords('students')).toHaveLength(3);
});

test('a device uploads only what the restored server lacks', async () => {
  remote.restoreBackup(UID, backup);
  const calls = recordRemoteCalls(phone);
  await phone.sync();
  const uploads = calls.filter(({ method }) => method === 'commitBatch');
  expect(uploads.flatMap(({ args }) => args[0].records.map(({ id }) => id))).toEqual([GRADE.id]);
});

test.each([1, 2])('a restore is detected after another device made %i uploads', async (count) => {
  remote.restoreBackup(UID, backup);
  for (const change of buildStudentInserts(count)) {
    await pc.saveChanges(change);
    await pc.sync();
  }
  await syncDevices(phone, pc);
  expect((await pc.getRecord(GRADE)).value).toBe(2);
  expect(await phone.listRecords('students')).toHaveLength(3 + count);
});

test('a restore is detected although the time of the last upload was never read', async () => {
  const latestBackup = remote.createBackup(UID);
  await phone.saveGrade({ value: 3 });
  interceptNextCall(phone, 'getLogEntry', () => Promise.reject(new Error('crash')));
  await phone.sync();
  await phone.restart();
  remote.restoreBackup(UID, latestBackup);
  await pc.saveChanges(buildStudentInsert());
  await syncDevices(pc, phone);
  expect((await pc.getRecord(GRADE)).value).toBe(3);
});

test('a record that was rewritten during a pull and then restored still arrives', async () => {
  const latestBackup = remote.createBackup(UID);
  interceptNextCall(pc, 'listRecords', async (proceed) => {
    await phone.saveGrade({ value: 3 });
    await phone.sync();
    interceptNextCall(pc, 'listRecords', () => Promise.reject(new Error('crash')));
    return proceed();
  });
  await pc.sync();
  remote.restoreBackup(UID, latestBackup);
  await pc.sync();
  expect((await pc.getRecord(GRADE)).value).toBe(2);
});

test('an erasure is repeated by any device that knows of it', async () => {
  await phone.eraseRecord(GRADE);
  await syncDevices(phone, pc);
  remote.restoreBackup(UID, backup);
  await pc.sync();
  const tablet = await enrolDevice();
  const history = await tablet.session.sync.loadHistory('grades', GRADE.id);
  expect(await tablet.getRecord(GRADE)).toBeUndefined();
  expect(history.map(({ record }) => record)).toEqual([null, null]);
});

describe('a restore handler', () => {
  test('does not run without a restore', async () => {
    const handler = jest.fn();
    pc.session.sync.addRestoreHandler(handler);
    await pc.saveGrade({ value: 3 });
    await syncDevices(pc, phone);
    expect(handler).not.toHaveBeenCalled();
  });

  test('runs once, before the first upload', async () => {
    const observedHeads = [];
    phone.session.sync.addRestoreHandler(async () =>
      observedHeads.push(remote.getDocuments(UID).head),
    );
    remote.restoreBackup(UID);
    await syncDevices(phone);
    expect(observedHeads).toEqual([null]);
  });

  test('runs again after a failure and a restart', async () => {
    const handler = jest.fn().mockRejectedValueOnce(new Error('unreachable'));
    remote.restoreBackup(UID, backup);
    phone.session.sync.addRestoreHandler(handler);
    await phone.sync();
    await phone.restart();
    phone.session.sync.addRestoreHandler(handler);
    await phone.sync();
    expect(handler).toHaveBeenCalledTimes(2);
    expect(phone.getStatus().pendingCount).toBe(0);
  });
});
