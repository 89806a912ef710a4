import { Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type { RequestOf, ResponseOf } from '../../../src/domain/schools/contract';
import type { CallerToken } from '../caller';
import { deletedAccounts } from '../database';
import { createRefusal } from '../refusal';
import { purgeAccount } from './purge';

/** From this write on, the security rules and the functions refuse every token of `uid`. */
export async function markAccountDeleted(uid: string): Promise<void> {
  await deletedAccounts.doc(uid).set({ deletedAt: Timestamp.now(), isPurged: false });
}

/** Logs a failure instead of throwing it. The daily sweep retries the purge. */
export async function tryPurgeAccount(uid: string): Promise<void> {
  try {
    await purgeAccount(uid);
  } catch (error) {
    logger.error('Account purge failed', { uid, error: String(error) });
  }
}

/** `uid` is the account that the user confirmed. It must be the one that is signed in. */
export async function deleteAccount(
  { uid }: RequestOf<'deleteAccount'>,
  caller: CallerToken,
): Promise<void> {
  if (caller?.uid !== uid) throw createRefusal('sign-in-required');
  await markAccountDeleted(uid);
  await tryPurgeAccount(uid);
}

/** Needs no sign-in, because the devices of a deleted account cannot obtain a token. */
export async function getAccountStatus({
  uid,
}: RequestOf<'getAccountStatus'>): Promise<ResponseOf<'getAccountStatus'>> {
  return { isDeleted: (await deletedAccounts.doc(uid).get()).exists };
}
