import type { DecodedIdToken } from 'firebase-admin/auth';

import type { InviteDetails, RequestOf, ResponseOf } from '../../../src/domain/schools/contract';
import { requireAccount, type CallerToken } from '../caller';
import {
  firestore,
  invites,
  schools,
  users,
  type InviteDocument,
  type UserDocument,
} from '../database';
import { createRefusal } from '../refusal';
import { deriveDocumentId } from '../tokens';
import { getInviteStatus } from './invites';
import { endMembership } from './members';

function requirePendingInvite(invite: InviteDocument | undefined): InviteDocument {
  if (!invite) throw createRefusal('invite-not-found');
  const status = getInviteStatus(invite);
  if (status === 'expired') throw createRefusal('invite-expired');
  if (status === 'revoked') throw createRefusal('invite-revoked');
  if (status !== 'pending') throw createRefusal('invite-used');
  return invite;
}

/** An e-mail account has no user document until it joins a school. */
function buildEmailUser({ email }: DecodedIdToken): UserDocument {
  return {
    email: email ?? null,
    displayName: '',
    role: 'teacher',
    schoolId: null,
    authProvider: 'email',
    invitedEmail: null,
  };
}

/** Needs no sign-in: the holder of `token` sees the school before choosing an account. */
export async function getInvite({ token }: RequestOf<'getInvite'>): Promise<InviteDetails> {
  const invite = requirePendingInvite((await invites.doc(deriveDocumentId(token)).get()).data());
  const school = (await schools.doc(invite.schoolId).get()).data();
  if (!school) throw createRefusal('invite-not-found');
  return { schoolName: school.name, email: invite.email };
}

export async function answerInvite(
  { token, answer }: RequestOf<'answerInvite'>,
  caller: CallerToken,
): Promise<void> {
  const account = await requireAccount(caller);
  const inviteReference = invites.doc(deriveDocumentId(token));
  const userReference = users.doc(account.uid);
  await firestore.runTransaction(async (transaction) => {
    const { schoolId, email } = requirePendingInvite(
      (await transaction.get(inviteReference)).data(),
    );
    if (answer === 'accepted') {
      const user = (await transaction.get(userReference)).data() ?? buildEmailUser(account);
      if (user.schoolId && user.schoolId !== schoolId) throw createRefusal('other-school');
      transaction.set(userReference, { ...user, schoolId, invitedEmail: email });
    }
    transaction.update(inviteReference, { status: answer, answeredBy: account.uid });
  });
}

export async function getMembership(
  _request: RequestOf<'getMembership'>,
  caller: CallerToken,
): Promise<ResponseOf<'getMembership'>> {
  const { uid } = await requireAccount(caller);
  const schoolId = (await users.doc(uid).get()).data()?.schoolId;
  const school = schoolId ? (await schools.doc(schoolId).get()).data() : undefined;
  return { schoolName: school?.name ?? null };
}

export async function leaveSchool(
  _request: RequestOf<'leaveSchool'>,
  caller: CallerToken,
): Promise<void> {
  const { uid } = await requireAccount(caller);
  const user = (await users.doc(uid).get()).data();
  if (user?.role !== 'teacher') throw createRefusal('teacher-not-found');
  await endMembership(uid);
}
