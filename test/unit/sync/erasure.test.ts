import { RemoteError } from '../../../src/ports/remote';
import { MAX_BATCH_RECORDS } from '../../../src/sync/push';
import {
  buildStudentInserts,
  GRADE,
  interceptNextCall,
  openDevicePair,
  syncDevices,
  UID,
} from '../../support/syncDevice';

let remote, phone, pc;

beforeEach(async () => {
  ({ remote, phone, pc } = await openDevicePair());
  for (const value of [1, 2]) {
    await phone.saveGrade({ value });
    await phone.sync();
  }
});

const loadHistory = () => pc.session.sync.loadHistory('grades', GRADE.id);
const listLoggedValues = async () =>
  (await loadHistory()).map(({ record }) => record?.value ?? null);

test('the history lists each uploaded value with the time of the server', async () => {
  const { log } = remote.getDocuments(UID);
  const getUploadTime = (seq) => new Date(log.get(seq).at / 1000).toISOString();
  expect(await loadHistory()).toMatchObject([
    { seq: 1, uploadedAt: getUploadTime(1), record: { value: 1 } },
    { seq: 2, uploadedAt: getUploadTime(2), record: { value: 2 } },
  ]);
});

test('an erasure is published on the other device', async () => {
  await pc.sync();
  const listener = jest.fn();
  pc.session.records.subscribe(listener);
  await phone.eraseRecord(GRADE);
  await syncDevices(phone, pc);
  expect(listener.mock.calls).toEqual([[{ written: [], erased: [GRADE] }]]);
});

test('an erasure also removes a concurrent edit, from the record and from the log', async () => {
  await pc.sync();
  await phone.eraseRecord(GRADE);
  await pc.saveGrade({ comment: 'Copied from a neighbour' });
  await syncDevices(pc, phone);
  expect(await pc.getRecord(GRADE)).toBeUndefined();
  expect(await listLoggedValues()).toEqual([null, null, null, null]);
});

test('a grade entered into a cell that was empty on that device survives an erasure', async () => {
  await phone.eraseRecord(GRADE);
  await pc.saveGrade({ value: 5 });
  await syncDevices(pc, phone);
  const grade = await phone.getRecord(GRADE);
  expect(grade.value).toBe(5);
  expect(grade.conflicts).toBeUndefined();
});

test('the log is erased although the id is used again before the upload', async () => {
  await phone.eraseRecord(GRADE);
  for (const value of [3, 4]) {
    await phone.saveGrade({ value });
    await phone.sync();
  }
  expect(await listLoggedValues()).toEqual([null, null, 3, 4]);
});

test('the log is erased for an erasure made during a push whose acknowledgement is lost', async () => {
  await phone.saveChanges(...buildStudentInserts(MAX_BATCH_RECORDS));
  await phone.saveGrade({ value: 3 });
  interceptNextCall(phone, 'commitBatch', async (commitFirstBatch) => {
    await phone.eraseRecord(GRADE);
    await commitFirstBatch();
    interceptNextCall(phone, 'commitBatch', async (commitSecondBatch) => {
      await commitSecondBatch();
      throw new RemoteError('unavailable');
    });
  });
  await phone.sync();
  expect(await listLoggedValues()).toEqual([null, null, null]);
});
