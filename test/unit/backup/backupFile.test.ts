import { readFileSync } from 'node:fs';
import path from 'node:path';

import { MAX_BACKUP_BYTES } from '../../../src/storage/backup';
import { joinFrames, splitFrames } from '../../../src/storage/backup/container';
import { CLASS_ID, createId } from '../../support/records';
import { insertSampleClass, openAccount, WORKSHEET_BYTES } from './testAccount';

let source;
let target;
beforeEach(async () => {
  source = await openAccount();
  target = await openAccount();
  await insertSampleClass(source);
});

test('a file of format 1 still restores', async () => {
  const bytes = readFileSync(path.join(__dirname, '../../fixtures/format1/backup.kladde'));
  const result = await target.restoreBackup({ bytes, code: '7RAX-JJTX-NZBB-17P9-HYWA-BPQ5-E42H' });

  expect(result.addedCount).toBe(10);
  expect(await target.loadRecords('students')).toMatchObject([{ lastName: 'Özdemir' }]);
  const [material] = await target.loadRecords('materials', null);
  expect(await target.files.readFile(material)).toEqual(WORKSHEET_BYTES);
});

test('the file holds no plaintext', async () => {
  const { bytes } = await source.createBackup();
  expect(Buffer.from(bytes).toString()).not.toMatch(/Özdemir|Fractions|students/);
});

describe('a refused file changes nothing', () => {
  let backup;
  beforeEach(async () => {
    backup = await source.createBackup();
  });

  async function expectRefusal(overrides, code) {
    await expect(target.restoreBackup({ ...backup, ...overrides })).rejects.toMatchObject({ code });
    expect(await target.sync.listQueueItems()).toEqual([]);
    expect(await target.ports.blobStore.listBlobs(target.keys.uid)).toEqual([]);
  }

  test('with the code of another file', async () => {
    await expectRefusal({ code: (await source.createBackup()).code }, 'wrongCode');
  });

  test('with a mistyped code', () => expectRefusal({ code: backup.code.slice(1) }, 'mistypedCode'));

  test('of another type', () => expectRefusal({ bytes: WORKSHEET_BYTES }, 'notBackup'));

  test('that is empty', () => expectRefusal({ bytes: new Uint8Array() }, 'notBackup'));

  test('of a later format', () => expectRefusal({ bytes: backup.bytes.with(7, 2) }, 'newerFormat'));

  test('over the size limit', () => expectRefusal({ sizeBytes: MAX_BACKUP_BYTES + 1 }, 'tooLarge'));

  test('that is truncated', () => expectRefusal({ bytes: backup.bytes.slice(0, -1) }, 'damaged'));

  test('without one of its frames', async () => {
    const frames = splitFrames(backup.bytes);
    for (let index = 1; index < frames.length; index++) {
      await expectRefusal({ bytes: joinFrames(frames.toSpliced(index, 1)) }, 'damaged');
    }
  });

  test('with one flipped bit anywhere after the code check', async () => {
    for (let index = 44; index < backup.bytes.length; index += 23) {
      await expectRefusal({ bytes: backup.bytes.with(index, backup.bytes[index] ^ 1) }, 'damaged');
    }
  });
});

describe('creating a backup', () => {
  const insertRemoteMaterial = (sizeBytes) =>
    source.insertRecord('materials', { title: 'Map', localPath: 'file', url: null, sizeBytes });

  test('names a material whose file is unavailable', async () => {
    await insertRemoteMaterial(100);
    await expect(source.createBackup()).rejects.toMatchObject({ material: { title: 'Map' } });
  });

  test('refuses a library over the size limit before reading any file', async () => {
    for (let count = 0; count < 21; count++) await insertRemoteMaterial(25 * 1024 * 1024);
    await expect(source.createBackup()).rejects.toMatchObject({ code: 'tooLarge' });
  });

  test('refuses on a device that has not downloaded the account', async () => {
    const newDevice = await openAccount(source);
    newDevice.ports.network.setOnline(false);
    await expect(newDevice.createBackup()).rejects.toMatchObject({ code: 'downloading' });
  });

  test('without files keeps only the links of the library', async () => {
    await source.insertRecord('materials', { title: 'Link' });
    await target.restoreBackup(await source.createBackup({ includesFiles: false }));
    expect(await target.loadRecords('materials', null)).toMatchObject([{ title: 'Link' }]);
  });
});

describe('a class file', () => {
  const handOverClass = async () =>
    target.restoreBackup(await source.createBackup({ classId: CLASS_ID }));

  test('holds no other class, unattached material or deleted student', async () => {
    const otherClass = await source.insertRecord('classes', { id: createId(), name: '9a' });
    await source.insertRecord('students', { classId: otherClass.id });
    await source.insertRecord('materials');
    await source.insertRecord('students', { deletedAt: '2027-01-08T09:00:00.000Z' });
    expect((await handOverClass()).addedCount).toBe(10);
  });

  test("leaves the calendar of the colleague's own classes as it is", async () => {
    await target.insertRecord('classes', { id: createId(), name: '9a' });
    await handOverClass();
    expect(await target.loadRecords('schoolYears', null)).toEqual([]);
  });
});
