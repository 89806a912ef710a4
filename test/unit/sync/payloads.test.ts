import { createTestKeys } from '../../support/dataPorts';
import { createId } from '../../support/records';
import { nodeCrypto } from '../../support/sessionPorts';
import {
  buildGradeUpsert,
  buildStudentInsert,
  GRADE,
  openDevice,
  openDevicePair,
  syncDevices,
  UID,
} from '../../support/syncDevice';

const { keyId, userKey } = createTestKeys();
const OTHER_GRADE = { ...GRADE, id: createId() };

let remote, phone, pc;

beforeEach(async () => {
  ({ remote, phone, pc } = await openDevicePair());
  await phone.saveChanges(
    buildGradeUpsert({ value: 5 }),
    buildGradeUpsert({ value: 1 }, OTHER_GRADE.id),
  );
  await phone.sync();
});

const getPayload = (id) => remote.getDocuments(UID).records.get(id).payload;

/** Uploads a record past the sync code, as someone with access to the server could. */
function uploadRecord({ id = GRADE.id, table = 'grades', payload }) {
  const seq = remote.getDocuments(UID).head.seq + 1;
  return remote.openAccount(UID).commitBatch({ seq, keyId, records: [{ id, table, payload }] });
}

const getAssociatedData = (format, table, id) =>
  Buffer.from(JSON.stringify(['kladde/record', format, UID, table, id, keyId]));

/** Uploads `content` as a newer release would, with the user key. */
async function uploadContent({ format = 1, table = 'grades', id = GRADE.id }, content) {
  const cipher = await nodeCrypto.createCipher(userKey);
  const sealed = await cipher.encrypt(
    Buffer.from(JSON.stringify(content)),
    getAssociatedData(format, table, id),
  );
  await uploadRecord({ id, table, payload: Uint8Array.of(format, ...sealed) });
}

const flipBit = (payload, index) => payload.map((byte, at) => (at === index ? byte ^ 2 : byte));

describe.each([
  ['altered', () => ({ payload: flipBit(getPayload(GRADE.id), 40) })],
  ['given another format byte', () => ({ payload: flipBit(getPayload(GRADE.id), 0) })],
  ['truncated', () => ({ payload: getPayload(GRADE.id).slice(0, -1) })],
  ['emptied', () => ({ payload: new Uint8Array() })],
  ['swapped with that of another record', () => ({ payload: getPayload(OTHER_GRADE.id) })],
  ['moved to another table', () => ({ table: 'reportGrades', payload: getPayload(GRADE.id) })],
])('a payload that was %s', (_name, buildForgery) => {
  beforeEach(() => uploadRecord(buildForgery()));

  test('is quarantined and reported, and the other records arrive', async () => {
    await pc.sync();
    expect(await pc.listRecords('grades')).toMatchObject([{ id: OTHER_GRADE.id, value: 1 }]);
    expect(await pc.session.sync.listQuarantinedDownloads()).toMatchObject([
      { id: GRADE.id, reason: 'corrupt' },
    ]);
    expect(pc.getStatus()).toMatchObject({ quarantinedCount: 1, lastError: null });
  });

  test('is repaired by a device that holds the record', async () => {
    await syncDevices(pc, phone);
    expect((await pc.getRecord(GRADE)).value).toBe(5);
    expect(pc.getStatus().quarantinedCount).toBe(0);
  });
});

test('a payload copied from another account is quarantined even under the same key', async () => {
  remote.restoreBackup('colleague', remote.createBackup(UID));
  const colleague = await openDevice(remote, { keys: createTestKeys('colleague') });
  await colleague.sync();
  expect(await colleague.listRecords('grades')).toEqual([]);
  expect(colleague.getStatus().quarantinedCount).toBe(2);
});

test('the report of a corrupt payload can be dismissed', async () => {
  await uploadRecord({ payload: new Uint8Array(40) });
  await pc.sync();
  await pc.session.sync.dismissQuarantinedDownloads();
  expect(pc.getStatus().quarantinedCount).toBe(0);
});

test('a rolled-back payload changes no device and is replaced', async () => {
  const oldPayload = getPayload(GRADE.id);
  await phone.saveGrade({ value: 2 });
  await phone.sync();
  const expectedGrade = await phone.getRecord(GRADE);
  await uploadRecord({ payload: oldPayload });
  await syncDevices(phone, pc);
  expect(await phone.getRecord(GRADE)).toEqual(expectedGrade);
  expect(await pc.getRecord(GRADE)).toEqual(expectedGrade);
});

test('a payload holds no name in plain text', async () => {
  const student = buildStudentInsert('Wilhelmine');
  await phone.saveChanges(student);
  await phone.sync();
  expect(Buffer.from(getPayload(student.id)).includes('Wilhelmine')).toBe(false);
});

test('the length of a payload does not depend on the grade, for any length of comment', async () => {
  const comments = Array.from({ length: 256 }, (_, length) => 'x'.repeat(length));
  const buildGrades = (value) =>
    comments.map((comment) => buildGradeUpsert({ value, comment }, createId()));
  const [shortGrades, longGrades] = [buildGrades(1), buildGrades(5.75)];
  await phone.saveChanges(...shortGrades, ...longGrades);
  await phone.sync();
  const listLengths = (grades) => grades.map(({ id }) => getPayload(id).length);
  expect(listLengths(shortGrades)).toEqual(listLengths(longGrades));
});

describe('data of a newer release', () => {
  test('keeps an unknown field through an edit', async () => {
    await phone.saveGrade({ rubric: { style: 4 } });
    await syncDevices(phone, pc);
    await pc.saveGrade({ value: 2 });
    await syncDevices(pc, phone);
    expect(await phone.getRecord(GRADE)).toMatchObject({ value: 2, rubric: { style: 4 } });
  });

  test('keeps an unknown table, hidden from listeners, and uploads it after a restore', async () => {
    const id = createId();
    const editedAt = '2027-01-08T08:00:00.000Z';
    const edit = {
      replicaId: 'r',
      counter: 1,
      editedAt,
      values: { title: 'Trip' },
      defaults: { createdAt: editedAt },
    };
    await uploadContent(
      { table: 'events', id },
      { classId: null, state: { id, clock: { r: 1 }, edits: [edit] } },
    );
    const listener = jest.fn();
    phone.session.records.subscribe(listener);
    await phone.sync();
    remote.restoreBackup(UID);
    await phone.sync();
    expect(listener).not.toHaveBeenCalled();
    expect(remote.getDocuments(UID).records.get(id).table).toBe('events');
  });

  test('in a newer format is never overwritten, and holds up only its own record', async () => {
    await uploadContent({ format: 2 }, { layout: 'unknown' });
    await phone.saveChanges(buildGradeUpsert({ value: 2 }), buildStudentInsert());
    await phone.sync();
    expect(getPayload(GRADE.id)[0]).toBe(2);
    expect(await phone.listQueueItems()).toMatchObject([
      { record: GRADE, lastError: 'newerFormat' },
    ]);
  });
});
