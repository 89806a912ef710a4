import { randomUUID } from 'node:crypto';

import { isAuthError } from '../authErrors';
import { auth, deletedAccounts, firestore, ssoIdentities, users } from '../database';
import { updateAdminIds } from '../schools/members';
import type { SsoIdentity } from './identity';

/** Accounts are matched by issuer and subject only, never by e-mail address. */
function findOrCreateUid(identityId: string): Promise<string> {
  return firestore.runTransaction(async (transaction) => {
    const mapping = (await transaction.get(ssoIdentities.doc(identityId))).data();
    if (mapping && !(await transaction.get(deletedAccounts.doc(mapping.uid))).exists) {
      return mapping.uid;
    }
    const uid = randomUUID();
    transaction.set(ssoIdentities.doc(identityId), { uid });
    return uid;
  });
}

/** The Auth user has no e-mail address, so an e-mail link can never open this account. */
async function saveAuthUser(uid: string, { id, displayName }: SsoIdentity): Promise<void> {
  try {
    await auth.createUser({ uid, displayName });
  } catch (error) {
    if (!isAuthError(error, 'auth/uid-already-exists')) throw error;
    await auth.updateUser(uid, { displayName });
  }
  // `rebuildSsoIdentities` reads this claim after Firestore is restored from a backup.
  await auth.setCustomUserClaims(uid, { ssoIdentityId: id });
}

/** Returns the id of the school that the user administered before, if any. */
function saveUserDocument(uid: string, identity: SsoIdentity): Promise<string | null> {
  return firestore.runTransaction(async (transaction) => {
    const previous = (await transaction.get(users.doc(uid))).data();
    const membership = previous?.role === 'teacher' ? previous : undefined;
    transaction.set(users.doc(uid), {
      email: identity.email,
      displayName: identity.displayName,
      role: identity.role,
      authProvider: 'sso',
      schoolId: identity.adminSchoolId ?? membership?.schoolId ?? null,
      invitedEmail: membership?.invitedEmail ?? null,
    });
    return previous?.role === 'admin' ? previous.schoolId : null;
  });
}

/** Creates or updates the account of `identity` and returns its uid. */
export async function saveSsoUser(identity: SsoIdentity): Promise<string> {
  const uid = await findOrCreateUid(identity.id);
  await saveAuthUser(uid, identity);
  const previousAdminSchoolId = await saveUserDocument(uid, identity);
  for (const schoolId of new Set([previousAdminSchoolId, identity.adminSchoolId])) {
    if (schoolId) await updateAdminIds(schoolId);
  }
  return uid;
}
