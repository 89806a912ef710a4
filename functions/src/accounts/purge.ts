import type { UserRecord } from 'firebase-admin/auth';

import { isAuthError } from '../authErrors';
import {
  auth,
  deletedAccounts,
  deleteDocuments,
  firestore,
  invites,
  schools,
  ssoIdentities,
  users,
} from '../database';
import { endMembership, queryMembers } from '../schools/members';

export async function findAuthUser(uid: string): Promise<UserRecord | null> {
  try {
    return await auth.getUser(uid);
  } catch (error) {
    if (isAuthError(error, 'auth/user-not-found')) return null;
    throw error;
  }
}

async function deleteSchool(schoolId: string): Promise<void> {
  await deleteDocuments(invites.where('schoolId', '==', schoolId));
  const { docs: teachers } = await queryMembers(schoolId, 'teacher').get();
  await Promise.all(teachers.map(({ id }) => endMembership(id)));
  await schools.doc(schoolId).delete();
}

/** A school is deleted with its last administrator. Its teachers keep their records. */
async function removeAdmin(uid: string, schoolId: string): Promise<void> {
  if (!(await schools.doc(schoolId).get()).exists) return;
  const { docs: admins } = await queryMembers(schoolId, 'admin').get();
  const adminIds = admins.map(({ id }) => id).filter((id) => id !== uid);
  await (adminIds.length > 0 ? schools.doc(schoolId).update({ adminIds }) : deleteSchool(schoolId));
}

/**
 * Deletes everything that the server holds for `uid`, except its deletion marker. It is idempotent:
 * the Auth user and the user document are each deleted after the data that is found through them.
 */
export async function purgeAccount(uid: string): Promise<void> {
  const authUser = await findAuthUser(uid);
  const user = (await users.doc(uid).get()).data();
  const email = authUser?.email ?? user?.email;

  if (email) await deleteDocuments(invites.where('email', '==', email));
  if (authUser) await auth.deleteUser(uid);
  await deleteDocuments(ssoIdentities.where('uid', '==', uid));
  await deleteDocuments(invites.where('answeredBy', '==', uid));
  if (user?.role === 'admin' && user.schoolId) await removeAdmin(uid, user.schoolId);
  await firestore.recursiveDelete(users.doc(uid));
  await deletedAccounts.doc(uid).update({ isPurged: true });
}
