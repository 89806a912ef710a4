import {
  INVITE_VALIDITY_DAYS,
  type CreatedInvite,
  type InviteSummary,
  type RequestOf,
} from '../../../src/domain/schools/contract';
import { requireAdminSchoolId, type CallerToken } from '../caller';
import { firestore, invites, schools, type InviteDocument } from '../database';
import { DAY_MS, getTimestampFromNow, isExpired } from '../expiry';
import { createRefusal } from '../refusal';
import { createRandomToken, deriveDocumentId } from '../tokens';

export function getInviteStatus(invite: InviteDocument): InviteSummary['status'] {
  return invite.status === 'pending' && isExpired(invite) ? 'expired' : invite.status;
}

/** Each new invite replaces the school's earlier invites to the same address. */
export async function createInvites(
  { emails }: RequestOf<'createInvites'>,
  caller: CallerToken,
): Promise<CreatedInvite[]> {
  const schoolId = await requireAdminSchoolId(caller);
  if (!(await schools.doc(schoolId).get()).exists) throw createRefusal('school-not-found');

  const createdInvites = [...new Set(emails)].map((email) => {
    const token = createRandomToken();
    return { id: deriveDocumentId(token), email, token };
  });
  const expiresAt = getTimestampFromNow(INVITE_VALIDITY_DAYS * DAY_MS);
  const { docs: earlierInvites } = await invites.where('schoolId', '==', schoolId).get();

  const batch = firestore.batch();
  for (const invite of earlierInvites) {
    if (emails.includes(invite.data().email)) batch.delete(invite.ref);
  }
  for (const { id, email } of createdInvites) {
    batch.set(invites.doc(id), { schoolId, email, status: 'pending', expiresAt, answeredBy: null });
  }
  await batch.commit();
  return createdInvites;
}

export async function revokeInvite(
  { inviteId }: RequestOf<'revokeInvite'>,
  caller: CallerToken,
): Promise<void> {
  const schoolId = await requireAdminSchoolId(caller);
  await firestore.runTransaction(async (transaction) => {
    const invite = (await transaction.get(invites.doc(inviteId))).data();
    if (invite?.schoolId !== schoolId) throw createRefusal('invite-not-found');
    if (invite.answeredBy) throw createRefusal('invite-used');
    transaction.update(invites.doc(inviteId), { status: 'revoked' });
  });
}
