import { RemoteError } from '../../../src/ports/remote';
import { createId } from '../../support/records';
import {
  buildGradeUpsert,
  buildStudentInserts,
  openDevice,
  openDevicePair,
  recordRemoteCalls,
} from '../../support/syncDevice';

let phone, pc;

beforeEach(async () => {
  ({ phone, pc } = await openDevicePair());
  const grades = Array.from({ length: 700 }, () => buildGradeUpsert({ value: 2 }, createId()));
  await phone.saveChanges(...grades, ...buildStudentInserts(50));
  await phone.sync();
});

const countDownloads = (calls) =>
  calls.filter(({ method }) => method === 'listRecords').flatMap(({ result }) => result).length;

test('a new device gets the tables of Today first and reports its progress', async () => {
  const progressSteps = new Set();
  pc.session.sync.subscribe(({ firstDownload }) => progressSteps.add(firstDownload));
  await pc.sync();
  expect([...progressSteps]).toEqual([
    { downloadedCount: 0, totalCount: null, hasTodayTables: false },
    { downloadedCount: 0, totalCount: 750, hasTodayTables: false },
    { downloadedCount: 50, totalCount: 750, hasTodayTables: true },
    { downloadedCount: 350, totalCount: 750, hasTodayTables: true },
    { downloadedCount: 650, totalCount: 750, hasTodayTables: true },
    null,
  ]);
});

test('the first download of an empty account ends at once', async () => {
  const device = await openDevice();
  await device.sync();
  expect(device.getStatus().firstDownload).toBeNull();
});

test('an interrupted first download resumes at its cursor', async () => {
  pc.interceptRemote = ({ proceed }) =>
    pc.getStatus().firstDownload.downloadedCount < 650
      ? proceed()
      : Promise.reject(new RemoteError('unavailable'));
  await pc.sync();
  await pc.restart();
  const calls = recordRemoteCalls(pc);
  await pc.sync();
  expect(countDownloads(calls)).toBe(150);
  expect(await pc.listRecords('grades')).toHaveLength(700);
});

test('an idle sync reads only the head, also right after an upload', async () => {
  const calls = recordRemoteCalls(phone);
  await phone.sync();
  expect(calls.map(({ method }) => method)).toEqual(['getHead']);
});

test('a device downloads only what has changed', async () => {
  await pc.sync();
  await phone.saveGrade({ value: 3 });
  await phone.sync();
  const calls = recordRemoteCalls(pc);
  await pc.sync();
  expect(countDownloads(calls)).toBe(1);
});
