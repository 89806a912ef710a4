import './isolatedProject';

import { randomUUID } from 'node:crypto';

import * as functions from '../../../functions/src';
import { auth, firestore, users } from '../../../functions/src/database';

export * as database from '../../../functions/src/database';

afterAll(() => firestore.terminate());

/** Runs a callable function in this process, against the Auth and Firestore emulators. */
export const callFunction = (name, data = {}, caller = undefined) =>
  functions[name].run({ data, auth: caller && { uid: caller.uid, token: caller } });

export const runSweep = () => functions.runDailySweep.run({});

export const expectRefusal = (promise, reason) =>
  expect(promise).rejects.toMatchObject({ details: { reason } });

export const buildCaller = (uid, claims = {}) => ({ uid, auth_time: Date.now() / 1000, ...claims });

export async function createTeacher() {
  const { uid, email } = await auth.createUser({ email: `${randomUUID()}@example.org` });
  return buildCaller(uid, { email });
}

export async function createAdmin(schoolId = randomUUID()) {
  const { uid } = await auth.createUser({});
  await users.doc(uid).set({ role: 'admin', schoolId, email: null, displayName: 'Sabine Keller' });
  return buildCaller(uid, { schoolId });
}

/** Returns the administrator of the new school. */
export async function createSchool(name = 'Goethe School') {
  const admin = await createAdmin();
  await callFunction('saveSchool', { name }, admin);
  return admin;
}

export async function createInvite(admin, email = 'invited@example.org') {
  const [invite] = await callFunction('createInvites', { emails: [email] }, admin);
  return invite;
}

export const acceptInvite = ({ token }, teacher) =>
  callFunction('answerInvite', { token, answer: 'accepted' }, teacher);

export async function createMember(admin) {
  const teacher = await createTeacher();
  await acceptInvite(await createInvite(admin), teacher);
  return teacher;
}

export const getOverview = (admin) => callFunction('getSchoolOverview', {}, admin);

export const deleteAccount = (caller) => callFunction('deleteAccount', { uid: caller.uid }, caller);

export const isAccountDeleted = async ({ uid }) =>
  (await callFunction('getAccountStatus', { uid })).isDeleted;

export const DATA_PATHS = ['files/f/chunks/0', 'keys/main', 'log/1', 'records/r', 'sync/head'];

export async function writeAccountData({ uid }) {
  await Promise.all(
    DATA_PATHS.map((path) => firestore.doc(`users/${uid}/${path}`).set({ data: 'ciphertext' })),
  );
}

/** Returns those of `DATA_PATHS` that exist for the account. */
export async function listAccountData({ uid }) {
  const snapshots = await firestore.getAll(
    ...DATA_PATHS.map((path) => firestore.doc(`users/${uid}/${path}`)),
  );
  return DATA_PATHS.filter((_path, index) => snapshots[index].exists);
}
