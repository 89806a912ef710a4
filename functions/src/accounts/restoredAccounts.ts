import { users } from '../database';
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
