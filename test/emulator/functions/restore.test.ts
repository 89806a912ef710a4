import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import {
  createMember,
  createSchool,
  DATA_PATHS,
  deleteAccount,
  getOverview,
  isAccountDeleted,
  listAccountData,
  writeAccountData,
} from './harness';
import { PROJECT_ID } from './isolatedProject';
import { setUpProvider } from './ssoSteps';

const PROJECT_PATH = `projects/${PROJECT_ID}`;
const DATABASE_PATH = `${PROJECT_PATH}/databases/(default)`;
const SCRIPT_PATH = path.resolve(
  __dirname,
  '../../../functions/lib/functions/src/scripts/finishRestore.js',
);

async function callEmulator(method, resourcePath, body = undefined) {
  const url = `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/${resourcePath}`;
  const headers = { 'Content-Type': 'application/json', Connection: 'close' };
  const response = await fetch(url, { method, headers, body: JSON.stringify(body) });
  if (!response.ok) throw new Error(`${method} ${url} failed: ${await response.text()}`);
}

const exportDatabase = (directory) =>
  callEmulator('POST', `${PROJECT_PATH}:export`, {
    database: DATABASE_PATH,
    export_directory: directory,
    export_name: 'backup',
  });

async function restoreDatabase(directory) {
  await callEmulator('DELETE', `${DATABASE_PATH}/documents`);
  await callEmulator('POST', `${PROJECT_PATH}:import`, {
    database: DATABASE_PATH,
    export_directory: path.join(directory, 'backup/backup.overall_export_metadata'),
  });
}

const runScript = (...args) =>
  promisify(execFile)(process.execPath, [SCRIPT_PATH, ...args], { env: process.env });

let exportDirectory;
let admin;
let activeTeacher;
let deletedTeacher;

// As in production, the backup holds Firestore only. Firebase Auth keeps its current state.
beforeEach(async () => {
  exportDirectory = mkdtempSync(path.join(tmpdir(), 'kladde-restore-'));
  admin = await createSchool();
  activeTeacher = await createMember(admin);
  deletedTeacher = await createMember(admin);
  await Promise.all([activeTeacher, deletedTeacher].map(writeAccountData));
  await exportDatabase(exportDirectory);
  await deleteAccount(deletedTeacher);
  await restoreDatabase(exportDirectory);
});
afterEach(() => rmSync(exportDirectory, { recursive: true }));

test('without --apply, the script lists the restored account and changes nothing', async () => {
  const { stdout } = await runScript();
  expect(stdout).toContain(deletedTeacher.uid);
  expect(stdout).not.toContain(activeTeacher.uid);
  expect(await listAccountData(deletedTeacher)).toEqual(DATA_PATHS);
});

test('with --apply, the script deletes again only the account that was deleted', async () => {
  expect(await isAccountDeleted(deletedTeacher)).toBe(false);

  await runScript('--apply');

  expect(await isAccountDeleted(deletedTeacher)).toBe(true);
  expect(await listAccountData(deletedTeacher)).toEqual([]);
  expect(await listAccountData(activeTeacher)).toEqual(DATA_PATHS);
  expect((await getOverview(admin)).teachers).toMatchObject([{ uid: activeTeacher.uid }]);
});

test('a school account created after the backup keeps its uid', async () => {
  const sso = await setUpProvider();
  try {
    const { uid } = await sso.signIn();
    await restoreDatabase(exportDirectory);
    await runScript('--apply');
    expect((await sso.signIn()).uid).toBe(uid);
  } finally {
    sso.issuer.close();
  }
});
