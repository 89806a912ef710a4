import { createDeriveId } from '../../../src/storage/deriveId';
import { deleteLocalDatabase } from '../../../src/sync/dataSession';
import { createTestKeys } from '../../support/dataPorts';
import { CLASS_ID, createId } from '../../support/records';
import {
  buildLessonUpsert,
  buildStudentInsert,
  buildStudentInserts,
  LESSON,
  openDevice,
  UID,
} from '../../support/syncDevice';

let device, sql, databaseName;

beforeEach(async () => {
  device = await openDevice();
  sql = device.ports.sql;
  [databaseName] = sql.listDatabaseNames();
});

const readFile = () => Buffer.from(sql.exportDatabase(databaseName));
const runSql = async (source) => (await sql.openDatabase(databaseName)).queryRows({ sql: source });

function recordSqlCalls() {
  const calls = [];
  device.interceptSql = async ({ method, args, proceed }) => {
    const result = await proceed();
    calls.push({ method, args, result });
    return result;
  };
  return calls;
}

test('the file holds ids but no name', async () => {
  await device.saveChanges(buildStudentInsert('Wilhelmine'));
  expect(readFile().includes(CLASS_ID)).toBe(true);
  expect(readFile().includes('Wilhelmine')).toBe(false);
});

test('erasure leaves no part of the old ciphertext in the file', async () => {
  const students = buildStudentInserts(100);
  await device.saveChanges(...students);
  const [{ ciphertext }] = await runSql('SELECT ciphertext FROM pages');
  const fragments = [1000, 10_000, 20_000].map((start) => ciphertext.subarray(start, start + 16));
  const countFragments = () => fragments.filter((bytes) => readFile().includes(bytes)).length;
  expect(countFragments()).toBe(3);

  await device.restart();
  await device.session.records.eraseRecords(students);
  expect(countFragments()).toBe(0);
});

test('a second teacher on the device has a separate database and queue', async () => {
  await device.saveChanges(buildStudentInsert());
  const colleague = await openDevice(undefined, { sql, keys: createTestKeys('colleague') });
  expect(await colleague.listRecords('students')).toEqual([]);
  expect(colleague.getStatus().pendingCount).toBe(0);
});

test('deleteLocalDatabase removes the database of one teacher only', async () => {
  await openDevice(undefined, { sql, keys: createTestKeys('colleague') });
  const [, colleagueDatabaseName] = sql.listDatabaseNames();
  await device.session.close();
  await deleteLocalDatabase({ sql }, UID);
  expect(sql.listDatabaseNames()).toEqual([colleagueDatabaseName]);
});

test('a database of a newer format is refused and left as it is', async () => {
  await device.saveChanges(buildStudentInsert());
  await runSql('PRAGMA user_version = 99');
  await expect(device.restart()).rejects.toThrow('format 99');
  expect(await runSql('SELECT count(*) AS pageCount FROM pages')).toEqual([{ pageCount: 1 }]);
});

test('a page copied into another partition fails to load without harm to the rest', async () => {
  await device.saveChanges(buildStudentInsert());
  await runSql(`INSERT INTO pages SELECT 'notes/${CLASS_ID}', page_index, ciphertext FROM pages`);
  await device.restart();
  const results = await Promise.allSettled([
    device.listRecords('students'),
    device.listRecords('notes'),
  ]);
  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
});

test('concurrent loads share one query, which reads no other partition', async () => {
  await device.saveChanges(...buildStudentInserts(150));
  await device.saveGrade({ value: 2 });
  await device.restart();
  const calls = recordSqlCalls();
  await Promise.all(['students', 'slots', 'lessons'].map((table) => device.listRecords(table)));
  expect(calls.map(({ result }) => result.length)).toEqual([2]);
});

test('an edit rewrites one page', async () => {
  const students = buildStudentInserts(500);
  await device.saveChanges(...students);
  const calls = recordSqlCalls();
  await device.patchRecord(students[250], { notes: 'Front row' });
  const [statements] = calls.find(({ method }) => method === 'executeTransaction').args;
  expect(statements.filter((statement) => statement.sql.includes('INTO pages'))).toHaveLength(1);
});

test('more partitions than the cache holds are saved and loaded at once', async () => {
  const changes = buildStudentInserts(300).map((change) => {
    const classId = createId();
    return { ...change, classId, patch: { ...change.patch, classId } };
  });
  await device.saveChanges(...changes);
  const records = await Promise.all(changes.map((change) => device.getRecord(change)));
  expect(records.map(({ id }) => id)).toEqual(changes.map(({ id }) => id));
});

describe('deriveId', () => {
  const deriveId = createDeriveId(createTestKeys().userKey);

  test('depends on the user key', () => {
    expect(createDeriveId(new Uint8Array(32))('grades', 'a')).not.toBe(deriveId('grades', 'a'));
  });

  test('depends on the boundaries between its parts', () => {
    expect(deriveId('ab', 'c')).not.toBe(deriveId('a', 'bc'));
  });
});

describe('pages that were read ahead', () => {
  beforeEach(async () => {
    await device.saveChanges(buildLessonUpsert({ topic: 'Fractions' }));
    await device.restart();
  });

  test('load without another query', async () => {
    const calls = recordSqlCalls();
    expect(await device.getRecord(LESSON)).toMatchObject({ topic: 'Fractions' });
    expect(calls).toEqual([]);
  });

  test('do not come back after a later edit and a failed write', async () => {
    await device.saveChanges(buildLessonUpsert({ topic: 'Decimals' }));
    await expect(device.saveChanges(buildLessonUpsert({ topic: 5 }))).rejects.toThrow('topic');
    expect(await device.getRecord(LESSON)).toMatchObject({ topic: 'Decimals' });
  });
});
