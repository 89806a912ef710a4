import { deriveRecordId } from '../../../src/domain/records/ids';
import { eraseWithChildren } from '../../../src/store/sync/thunks';
import { CLASS_ID } from '../../support/records';
import { insertSampleClass, openAccount, WORKSHEET_BYTES } from './testAccount';

const DELETED_AT = '2027-01-08T09:00:00.000Z';

let source;
let target;
beforeEach(async () => {
  source = await openAccount();
  target = await openAccount();
  await insertSampleClass(source);
});

const copyToTarget = async () => target.restoreBackup(await source.createBackup());

describe('into another account', () => {
  test.each([
    ['assessments', CLASS_ID],
    ['grades', CLASS_ID],
    ['lessons', CLASS_ID],
    ['reportGrades', CLASS_ID],
    ['schoolYears', null],
  ])('derives the ids of %s anew', async (table, classId) => {
    await copyToTarget();
    const [record] = await target.loadRecords(table, classId);
    expect(record.id).toBe(deriveRecordId(target.records.deriveId, table, record));
  });

  test.each([
    ['grades', 'assessmentId', 'assessments'],
    ['notes', 'lessonId', 'lessons'],
  ])('remaps %s.%s', async (table, field, parentTable) => {
    await copyToTarget();
    const [parent] = await target.loadRecords(parentTable);
    expect(await target.loadRecords(table)).toMatchObject([{ [field]: parent.id }]);
  });

  test('restores the file of a material and leaves it to be uploaded', async () => {
    target.ports.remoteFiles.beforeRequest = () => Promise.reject(new Error('unavailable'));
    await copyToTarget();
    const [material] = await target.loadRecords('materials', null);
    expect(await target.files.readFile(material)).toEqual(WORKSHEET_BYTES);
    expect(target.files.getState(material)).toBe('awaitingUpload');
    expect(material.remoteFileId).toBeNull();
  });

  test('keeps the creation time, which orders the records of one day', async () => {
    await copyToTarget();
    const [{ createdAt }] = await source.loadRecords('notes');
    expect(await target.loadRecords('notes')).toMatchObject([{ createdAt }]);
  });

  test('keeps fields that this release does not know', async () => {
    await source.updateFirstRecord('students', { pronouns: 'she' });
    await copyToTarget();
    expect(await target.loadRecords('students')).toMatchObject([{ pronouns: 'she' }]);
  });

  test('restores a soft-deleted record as deleted', async () => {
    await source.updateFirstRecord('notes', { deletedAt: DELETED_AT });
    await copyToTarget();
    expect(await target.loadRecords('notes')).toMatchObject([{ deletedAt: DELETED_AT }]);
  });
});

describe('restoring again', () => {
  let backup;
  beforeEach(async () => {
    backup = await source.createBackup();
    await target.restoreBackup(backup);
  });

  test('changes nothing', async () => {
    const result = await target.restoreBackup(backup);
    expect(result).toEqual({ addedCount: 0, updatedCount: 0, keptCount: 10, erasedCount: 0 });
  });

  test('changes nothing in the account that wrote the backup', async () => {
    const result = await source.restoreBackup(backup);
    expect(result).toEqual({ addedCount: 0, updatedCount: 0, keptCount: 10, erasedCount: 0 });
  });

  test.each([[{ value: 1 }], [{ deletedAt: DELETED_AT }]])(
    'keeps the later edit %j',
    async (patch) => {
      await target.updateFirstRecord('grades', patch);
      await target.restoreBackup(backup);
      expect(await target.loadRecords('grades')).toMatchObject([patch]);
    },
  );

  test('a newer backup updates a record that was not edited here', async () => {
    await source.updateFirstRecord('grades', { value: 3 });
    await copyToTarget();
    expect(await target.loadRecords('grades')).toMatchObject([{ value: 3 }]);
  });

  test('a newer backup never replaces an edit made here', async () => {
    await target.updateFirstRecord('lessons', { note: 'Fire drill' });
    await source.updateFirstRecord('lessons', { topic: 'Fractions' });
    await copyToTarget();
    expect(await target.loadRecords('lessons')).toMatchObject([{ note: 'Fire drill' }]);
  });

  test("a file handed back brings the colleague's edits", async () => {
    await target.updateFirstRecord('grades', { value: 1 });
    await source.restoreBackup(await target.createBackup({ classId: CLASS_ID }));
    expect(await source.loadRecords('grades')).toMatchObject([{ value: 1 }]);
  });
});

describe('after an erasure', () => {
  async function eraseFirstRecord(table, classId = CLASS_ID) {
    const [record] = await target.loadRecords(table, classId);
    await target.dispatch(eraseWithChildren([{ table, record }]));
    return record;
  }

  test('leaves out an erased student with their grades, and counts them', async () => {
    await copyToTarget();
    await eraseFirstRecord('students');
    expect(await copyToTarget()).toMatchObject({ addedCount: 0, keptCount: 7, erasedCount: 3 });
    expect(await target.loadRecords('students')).toEqual([]);
  });

  test.each([
    ['students', CLASS_ID],
    ['classes', null],
  ])('leaves out a child of erased %s that only the file holds', async (table, classId) => {
    await copyToTarget();
    await eraseFirstRecord(table, classId);
    const [student] = await source.loadRecords('students');
    await source.insertRecord('absences', { studentId: student.id });
    await copyToTarget();
    expect(await target.loadRecords('absences')).toEqual([]);
  });

  test('does not write the file of an erased material', async () => {
    await copyToTarget();
    await eraseFirstRecord('materials', null);
    const writeFile = jest.spyOn(target.files, 'writeFile');
    await copyToTarget();
    expect(writeFile).not.toHaveBeenCalled();
  });

  test('downloads the erasures of other devices first', async () => {
    const staleDevice = await openAccount(target);
    await staleDevice.sync.syncNow();
    await copyToTarget();
    await eraseFirstRecord('students');
    await target.sync.syncNow();
    await staleDevice.restoreBackup(await source.createBackup());
    expect(await staleDevice.loadRecords('students')).toEqual([]);
  });
});

test.each([[[0, 1]], [[1, 0]]])('the newer of two backups wins in the order %j', async (order) => {
  const backups = [await source.createBackup()];
  await source.updateFirstRecord('grades', { value: 3 });
  backups.push(await source.createBackup());

  for (const index of order) await target.restoreBackup(backups[index]);
  expect(await target.loadRecords('grades')).toMatchObject([{ value: 3 }]);
});

test('a restore loses to an edit that the device has not downloaded yet', async () => {
  const staleDevice = await openAccount(target);
  await staleDevice.sync.syncNow();
  const backup = await source.createBackup();
  await target.restoreBackup(backup);
  await target.updateFirstRecord('grades', { value: 1 });

  await staleDevice.restoreBackup(backup);
  await target.sync.syncNow();
  await staleDevice.sync.syncNow();

  expect(await staleDevice.loadRecords('grades')).toMatchObject([{ value: 1 }]);
});

test('a second run completes an interrupted restore', async () => {
  const backup = await source.createBackup();
  jest.spyOn(target.records, 'saveChanges').mockRejectedValueOnce(new Error('disk full'));
  await expect(target.restoreBackup(backup)).rejects.toThrow('disk full');
  expect(await target.restoreBackup(backup)).toMatchObject({ addedCount: 10 });
});
