import type { Query } from 'firebase-admin/firestore';

import type { Role } from '../../../src/domain/schools/contract';
import { firestore, schools, users, type UserDocument } from '../database';

export function queryMembers(schoolId: string, role: Role): Query<UserDocument> {
  return users.where('schoolId', '==', schoolId).where('role', '==', role);
}

/** Recomputes `adminIds` from the user documents. Does nothing if the school does not exist. */
export function updateAdminIds(schoolId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const school = await transaction.get(schools.doc(schoolId));
    const { docs: admins } = await queryMembers(schoolId, 'admin').get();
    if (school.exists) transaction.update(school.ref, { adminIds: admins.map(({ id }) => id) });
  });
}

export async function endMembership(uid: string): Promise<void> {
  await users.doc(uid).update({ schoolId: null, invitedEmail: null });
}
