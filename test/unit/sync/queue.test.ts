import { RemoteError } from '../../../src/ports/remote';
import { MAX_BATCH_BYTES } from '../../../src/sync/push';
import { createId } from '../../support/records';
import {
  buildGradeUpsert,
  buildStudentInserts,
  failRemoteCalls,
  GRADE,
  interceptNextCall,
  openDevice,
  recordRemoteCalls,
} from '../../support/syncDevice';

let device;

beforeEach(async () => {
  device = await openDevice();
});

/** Syncs and returns the record ids of each accepted batch. */
async function syncBatches() {
  const calls = recordRemoteCalls(device);
  await device.sync();
  return calls
    .filter(({ method }) => method === 'commitBatch')
    .map(({ args }) => args[0].records.map(({ id }) => id));
}

function refuseBatches(isRefused) {
  device.interceptRemote = ({ method, args, proceed }) =>
    method === 'commitBatch' && isRefused(args[0].records)
      ? Promise.reject(new RemoteError('refused'))
      : proceed();
}

describe('a batch', () => {
  test('holds up to 100 records in the order of the queue', async () => {
    const students = buildStudentInserts(250).reverse();
    await device.saveChanges(...students);
    const batches = await syncBatches();
    expect(batches.map((ids) => ids.length)).toEqual([100, 100, 50]);
    expect(batches.flat()).toEqual(students.map(({ id }) => id));
  });

  test('holds up to 700 KB', async () => {
    const comment = 'x'.repeat(300_000);
    await device.saveChanges(
      ...[1, 2, 3].map((value) => buildGradeUpsert({ value, comment }, createId())),
    );
    expect((await syncBatches()).map((ids) => ids.length)).toEqual([2, 1]);
  });

  test('is halved until the server accepts it', async () => {
    await device.saveChanges(...buildStudentInserts(150));
    refuseBatches((records) => records.length > 9);
    await device.sync();
    expect(device.getStatus()).toMatchObject({ pendingCount: 0, lastError: null });
  });
});

describe('a failing item', () => {
  test('holds up only its own record', async () => {
    const students = buildStudentInserts(150);
    const { id } = students[40];
    await device.saveChanges(...students);
    refuseBatches((records) => records.some((record) => record.id === id));
    await device.sync();
    expect(await device.listQueueItems()).toMatchObject([
      { record: { id }, op: 'upsert', attempts: 1, lastError: 'refused' },
    ]);
  });

  test('does not starve the queue together with many others', async () => {
    await device.saveChanges(...buildStudentInserts(25), buildGradeUpsert({ value: 2 }));
    refuseBatches((records) => records.some(({ table }) => table === 'students'));
    for (let cycle = 0; cycle < 3; cycle++) await device.sync();
    expect(device.getStatus().pendingCount).toBe(25);
  });

  test('that is too large says so', async () => {
    await device.saveGrade({ value: 2, comment: 'x'.repeat(MAX_BATCH_BYTES) });
    await device.saveChanges(...buildStudentInserts(2));
    await device.sync();
    expect(await device.listQueueItems()).toMatchObject([{ record: GRADE, lastError: 'tooLarge' }]);
  });
});

describe('attempts', () => {
  beforeEach(async () => {
    await device.saveGrade({ value: 2 });
    failRemoteCalls(device, 'unavailable');
  });

  test('back off for 30 s, 2 min, 10 min and then 30 min', async () => {
    const delaysInMinutes = [];
    for (let attempt = 0; attempt < 5; attempt++) {
      await device.sync();
      const [{ retryAtMs }] = await device.listQueueItems();
      delaysInMinutes.push((retryAtMs - device.ports.clock.getNow().getTime()) / 60_000);
    }
    expect(delaysInMinutes).toEqual([0.5, 2, 10, 30, 30]);
  });

  test('show an error from the tenth on, and the item stays', async () => {
    for (let attempt = 0; attempt < 9; attempt++) await device.sync();
    expect(device.getStatus().hasError).toBe(false);
    await device.sync();
    await device.restart();
    expect(device.getStatus()).toMatchObject({ hasError: true, pendingCount: 1 });
  });

  test('end with the first success', async () => {
    for (let attempt = 0; attempt < 12; attempt++) await device.sync();
    expect(await syncBatches()).toEqual([[GRADE.id]]);
    expect(device.getStatus()).toMatchObject({ hasError: false, lastError: null, pendingCount: 0 });
  });

  test('are not used up while offline', async () => {
    device.ports.network.setOnline(false);
    await device.sync();
    expect(device.getStatus().isOffline).toBe(true);
    expect(await device.listQueueItems()).toMatchObject([{ attempts: 0 }]);
  });

  test('are not used up if the connection drops during a call', async () => {
    interceptNextCall(device, 'getHead', async () => {
      device.ports.network.setOnline(false);
      device.ports.network.setOnline(true);
      throw new RemoteError('unavailable');
    });
    await device.sync();
    expect(await device.listQueueItems()).toMatchObject([{ attempts: 0 }]);
  });

  test('are not used up by an expired sign-in', async () => {
    failRemoteCalls(device, 'unauthenticated');
    await device.sync();
    expect(device.getStatus().needsSignIn).toBe(true);
    expect(await device.listQueueItems()).toMatchObject([{ attempts: 0 }]);
  });
});
