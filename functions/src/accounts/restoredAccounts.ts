import { auth, ssoIdentities, users } from '../database';
import { markAccountDeleted } from './deletion';
import { findAuthUser, purgeAccount } from './purge';

/**
 * Returns the uids that have data but no Auth user. A Firestore backup does not include Firebase
 * Auth, so after a restore these are the accounts that were deleted since the backup.
 */
export async function findRestoredDeletedAccounts(): Promise<string[]> {
  const uids: string[] = [];
  for (const { id } of await users.listDocuments()) {
    if (!(await findAuthUser(id))) uids.push(id);
  }
  return uids;
}

export async function reapplyDeletions(uids: readonly string[]): Promise<void> {
  for (const uid of uids) {
    await markAccountDeleted(uid);
    await purgeAccount(uid);
  }
}

/** Without its identity, an SSO account created since the backup could not be signed in to again. */
export async function rebuildSsoIdentities(): Promise<void> {
  let pageToken: string | undefined;
  do {
    const page = await auth.listUsers(undefined, pageToken);
    for (const { uid, customClaims } of page.users) {
      const identityId: unknown = customClaims?.ssoIdentityId;
      if (typeof identityId === 'string') await ssoIdentities.doc(identityId).set({ uid });
    }
    pageToken = page.pageToken;
  } while (pageToken);
}
