// Every release must open these files. Never regenerate them: add a directory for a new format.
import fs from 'node:fs';

import account from '../../fixtures/format1/account.json';
import expected from '../../fixtures/format1/expected.json';
import server from '../../fixtures/format1/server.json';
import { createMemoryRemote } from '../../support/memoryRemote';
import { createTestSql } from '../../support/sqlJs';
import { openDevice, recordRemoteCalls, syncDevices } from '../../support/syncDevice';

const decodeBase64 = (text) => new Uint8Array(Buffer.from(text, 'base64'));

const keys = {
  uid: account.uid,
  keyId: account.keyId,
  userKey: decodeBase64(account.userKey),
  databaseKey: decodeBase64(account.databaseKey),
};
const [grade] = expected.records.grades;

function loadServer() {
  const decodeEntries = (entries) =>
    Object.fromEntries(Object.entries(entries).map(([id, text]) => [id, decodeBase64(text)]));
  const remote = createMemoryRemote();
  remote.restoreBackup(keys.uid, {
    head: server.head,
    log: new Map(
      server.log.map((entry) => [entry.seq, { ...entry, entries: decodeEntries(entry.entries) }]),
    ),
    records: new Map(
      server.records.map((record) => [
        record.id,
        { ...record, payload: decodeBase64(record.payload) },
      ]),
    ),
  });
  return remote;
}

async function openStoredDevice(remote) {
  const sql = createTestSql();
  const bytes = fs.readFileSync(require.resolve('../../fixtures/format1/database.sqlite'));
  await sql.importDatabase(account.databaseName, bytes);
  return openDevice(remote, { keys, sql });
}

async function expectRecords(device, recordsByTable) {
  for (const [table, records] of Object.entries(recordsByTable)) {
    expect(await device.listRecords(table, records[0].classId ?? null)).toEqual(records);
  }
}

describe('the server documents of format 1', () => {
  test('give a new device a record of every table', async () => {
    const device = await openDevice(loadServer(), { keys });
    await device.sync();
    await expectRecords(device, expected.records);
  });

  test('hold the history of a grade', async () => {
    const device = await openDevice(loadServer(), { keys });
    const history = await device.session.sync.loadHistory('grades', grade.id);
    expect(history.map(({ record }) => record.value)).toEqual([1, 2.25, 3, 2.5]);
  });
});

describe('a database of format 1', () => {
  test('holds the synced and the pending records', async () => {
    const notes = [...expected.records.notes, expected.pendingNote];
    await expectRecords(await openStoredDevice(), { ...expected.records, notes });
  });

  test('holds the queue with its back-off', async () => {
    const device = await openStoredDevice();
    expect(await device.listQueueItems()).toMatchObject([
      { record: { id: expected.pendingNote.id }, attempts: 1, lastError: 'unavailable' },
    ]);
  });

  test('holds the conflict notice', async () => {
    const device = await openStoredDevice();
    expect(device.getStatus().conflictNotices).toMatchObject([{ record: { id: grade.id } }]);
  });

  test('derives the same ids', async () => {
    const { deriveId } = (await openStoredDevice()).session.records;
    expect(deriveId('grades', grade.assessmentId, grade.studentId)).toBe(grade.id);
  });

  test('continues to sync from its cursor', async () => {
    const remote = loadServer();
    const [device, newDevice] = [
      await openStoredDevice(remote),
      await openDevice(remote, { keys }),
    ];
    const calls = recordRemoteCalls(device);
    await syncDevices(device, newDevice);
    expect(calls.map(({ method }) => method)).not.toContain('listRecords');
    expect(await newDevice.listRecords('notes', grade.classId)).toContainEqual(
      expected.pendingNote,
    );
  });
});
