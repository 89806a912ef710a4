import { randomBytes } from 'node:crypto';

import { buildInsert, buildUpdate } from '../../../src/domain/records/changes';
import { deriveRecordId } from '../../../src/domain/records/ids';
import { createStore } from '../../../src/store';
import { createBackup } from '../../../src/store/backup/createBackup';
import { restoreBackup } from '../../../src/store/backup/restoreBackup';
import { pickBackup, verifyBackup } from '../../../src/store/backup/verifyBackup';
import { attachDataSession } from '../../../src/store/dataSession';
import { getMaterialFiles } from '../../../src/store/materialFiles';
import { openDataSession } from '../../../src/sync/dataSession';
import { createTestDataPorts, createTestKeys } from '../../support/dataPorts';
import { createPickedFile, createTestClock } from '../../support/devicePorts';
import { createTestPorts } from '../../support/ports';
import { CLASS_ID, createId, createRecord } from '../../support/records';

export const WORKSHEET_BYTES = Uint8Array.from(Buffer.from('%PDF-1.7 Fractions'));

const clock = createTestClock();
const ignoreProgress = () => {};

/** Opens a device of a new account, or another device of `existingAccount`. */
export async function openAccount(existingAccount = undefined) {
  const keys = existingAccount?.keys ?? { ...createTestKeys(), userKey: randomBytes(32) };
  const ports = {
    ...createTestPorts(),
    ...createTestDataPorts(existingAccount?.ports.remote),
    clock,
  };
  return unlockDevice({ ports, keys });
}

/** Opens a session on the database that `ports` hold. */
export async function unlockDevice({ ports, keys }) {
  const { dispatch } = createStore(ports);
  const session = await openDataSession(ports, keys);
  dispatch(attachDataSession(session));

  function saveChange(change) {
    clock.advance(1000);
    return session.records.saveChanges([change]);
  }

  return {
    ...session,
    ports,
    dispatch,
    files: dispatch(getMaterialFiles()),
    async insertRecord(table, overrides = {}) {
      const record = createRecord(table, overrides);
      await saveChange(buildInsert(table, record.id, record));
      return record;
    },
    insertDerivedRecord(table, fields) {
      const id = deriveRecordId(session.records.deriveId, table, { classId: CLASS_ID, ...fields });
      return this.insertRecord(table, { ...fields, id });
    },
    async updateFirstRecord(table, patch) {
      const [record] = await this.loadRecords(table);
      await saveChange(buildUpdate(table, record, patch));
    },
    loadRecords: (table, classId = CLASS_ID) => session.records.loadPartition({ table, classId }),
    createBackup: (options = {}) =>
      dispatch(createBackup({ includesFiles: true, ...options }, ignoreProgress)),
    async restoreBackup({ bytes, code, sizeBytes = bytes.length }) {
      clock.advance(1000);
      ports.filePicker.queuedFiles.push({ ...createPickedFile('backup.kladde', bytes), sizeBytes });
      const backup = await dispatch(
        verifyBackup(await dispatch(pickBackup()), code, ignoreProgress),
      );
      return dispatch(restoreBackup(backup, ignoreProgress));
    },
  };
}

/** Stores 10 records that use every kind of derived id and of reference to one. */
export async function insertSampleClass(account) {
  const materialId = createId();
  await account.files.writeFile(materialId, WORKSHEET_BYTES);
  await account.insertRecord('materials', {
    id: materialId,
    type: 'pdf',
    url: null,
    localPath: materialId,
    remoteFileId: materialId,
    sizeBytes: WORKSHEET_BYTES.length,
  });
  await account.insertDerivedRecord('schoolYears', {
    name: '2026/27',
    startDate: '2026-08-01',
    secondTermStartDate: '2027-02-01',
    endDate: '2027-07-31',
    holidays: [],
  });
  await account.insertRecord('classes');
  const { id: studentId } = await account.insertRecord('students');
  const { id: slotId } = await account.insertRecord('slots');
  const date = '2027-01-04';
  const lesson = await account.insertDerivedRecord('lessons', {
    slotId,
    date,
    materialIds: [materialId],
  });
  const assessment = await account.insertDerivedRecord('assessments', { lessonDate: date });
  await account.insertDerivedRecord('grades', { assessmentId: assessment.id, studentId });
  await account.insertDerivedRecord('reportGrades', { studentId, term: 1 });
  await account.insertRecord('notes', { lessonId: lesson.id });
}
