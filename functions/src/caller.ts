import type { DecodedIdToken } from 'firebase-admin/auth';

import { deletedAccounts, users } from './database';
import { HOUR_MS } from './expiry';
import { createRefusal } from './refusal';

/** The role is read from the provider at sign-in, so this bounds how long a withdrawn role lasts. */
const MAX_ADMIN_SESSION_AGE_MS = 12 * HOUR_MS;

/** The verified Firebase ID token of a request, or undefined without a sign-in. */
export type CallerToken = DecodedIdToken | undefined;

/** An ID token stays valid for up to an hour after its account is deleted. */
export async function requireAccount(token: CallerToken): Promise<DecodedIdToken> {
  if (!token) throw createRefusal('sign-in-required');
  const marker = await deletedAccounts.doc(token.uid).get();
  if (marker.exists) throw createRefusal('account-deleted');
  return token;
}

/** Returns the id of the school that the caller administers. The school may not exist yet. */
export async function requireAdminSchoolId(token: CallerToken): Promise<string> {
  const { uid, auth_time: signInSeconds } = await requireAccount(token);
  const user = (await users.doc(uid).get()).data();
  if (user?.role !== 'admin' || !user.schoolId) throw createRefusal('admin-required');
  if (Date.now() - signInSeconds * 1000 > MAX_ADMIN_SESSION_AGE_MS) {
    throw createRefusal('sign-in-required');
  }
  return user.schoolId;
}
