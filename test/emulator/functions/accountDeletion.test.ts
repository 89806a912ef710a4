import {
  acceptInvite,
  callFunction,
  createAdmin,
  createInvite,
  createMember,
  createSchool,
  createTeacher,
  DATA_PATHS,
  database,
  deleteAccount,
  expectRefusal,
  getOverview,
  isAccountDeleted,
  listAccountData,
  runSweep,
  writeAccountData,
} from './harness';

jest.mock('firebase-functions/logger');

let admin;
let teacher;
beforeEach(async () => {
  admin = await createSchool();
  teacher = await createMember(admin);
  await writeAccountData(teacher);
});
afterEach(() => jest.restoreAllMocks());

test('deletes the records, log, files, key and user document', async () => {
  await deleteAccount(teacher);
  expect(await listAccountData(teacher)).toEqual([]);
  expect((await database.users.doc(teacher.uid).get()).exists).toBe(false);
});

test('deletes the Auth user', async () => {
  await deleteAccount(teacher);
  await expect(database.auth.getUser(teacher.uid)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

test('deletes the membership, the answered invite and open invites to the address', async () => {
  await createInvite(admin, teacher.email);
  await deleteAccount(teacher);
  expect(await getOverview(admin)).toMatchObject({ teachers: [], invites: [] });
});

test('keeps the data of other accounts', async () => {
  await deleteAccount(await createTeacher());
  expect(await listAccountData(teacher)).toEqual(DATA_PATHS);
});

test('refuses a caller who is not signed in', async () => {
  await expectRefusal(callFunction('deleteAccount', { uid: teacher.uid }), 'sign-in-required');
});

test("refuses to delete another user's account", async () => {
  const deletion = callFunction('deleteAccount', { uid: teacher.uid }, admin);
  await expectRefusal(deletion, 'sign-in-required');
});

test('refuses the still valid token of a deleted account', async () => {
  await deleteAccount(teacher);
  await expectRefusal(acceptInvite(await createInvite(admin), teacher), 'account-deleted');
});

test('the status call confirms a deletion', async () => {
  await deleteAccount(teacher);
  expect(await isAccountDeleted(teacher)).toBe(true);
});

test('a missing Auth user alone is no deletion', async () => {
  await database.auth.deleteUser(teacher.uid);
  await runSweep();
  expect(await isAccountDeleted(teacher)).toBe(false);
  expect(await listAccountData(teacher)).toEqual(DATA_PATHS);
});

test.each([
  ['auth', 'deleteUser'],
  ['firestore', 'recursiveDelete'],
])('the sweep finishes a purge that failed in %s.%s', async (service, method) => {
  jest.spyOn(database[service], method).mockRejectedValueOnce(new Error('unavailable'));
  await deleteAccount(teacher);
  expect(await listAccountData(teacher)).toEqual(DATA_PATHS);

  await runSweep();
  expect(await listAccountData(teacher)).toEqual([]);
});

test('the school goes with its last administrator and the teachers keep their data', async () => {
  await deleteAccount(admin);
  expect((await database.schools.doc(admin.schoolId).get()).exists).toBe(false);
  expect((await database.users.doc(teacher.uid).get()).data().schoolId).toBeNull();
  expect(await listAccountData(teacher)).toEqual(DATA_PATHS);
});

test('the school stays while it has another administrator', async () => {
  const secondAdmin = await createAdmin(admin.schoolId);
  await deleteAccount(admin);
  expect((await getOverview(secondAdmin)).teachers).toMatchObject([{ uid: teacher.uid }]);
});
