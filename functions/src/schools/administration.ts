import type { RequestOf, SchoolOverview } from '../../../src/domain/schools/contract';
import { requireAdminSchoolId, type CallerToken } from '../caller';
import { invites, schools, users } from '../database';
import { createRefusal } from '../refusal';
import { getInviteStatus } from './invites';
import { endMembership, queryMembers, updateAdminIds } from './members';

export async function getSchoolOverview(
  _request: RequestOf<'getSchoolOverview'>,
  caller: CallerToken,
): Promise<SchoolOverview> {
  const schoolId = await requireAdminSchoolId(caller);
  const [school, teachers, schoolInvites] = await Promise.all([
    schools.doc(schoolId).get(),
    queryMembers(schoolId, 'teacher').get(),
    invites.where('schoolId', '==', schoolId).get(),
  ]);
  return {
    schoolName: school.data()?.name ?? null,
    teachers: teachers.docs.map((teacher) => ({
      uid: teacher.id,
      displayName: teacher.data().displayName,
      invitedEmail: teacher.data().invitedEmail ?? '',
    })),
    invites: schoolInvites.docs.map((invite) => ({
      id: invite.id,
      email: invite.data().email,
      status: getInviteStatus(invite.data()),
      expiresAt: invite.data().expiresAt.toDate().toISOString(),
    })),
  };
}

/** Creates or renames the caller's school. */
export async function saveSchool(
  { name }: RequestOf<'saveSchool'>,
  caller: CallerToken,
): Promise<void> {
  const schoolId = await requireAdminSchoolId(caller);
  await schools.doc(schoolId).set({ name }, { merge: true });
  await updateAdminIds(schoolId);
}

/** Ends the membership only. The teacher keeps the account and its records. */
export async function removeTeacher(
  { uid }: RequestOf<'removeTeacher'>,
  caller: CallerToken,
): Promise<void> {
  const schoolId = await requireAdminSchoolId(caller);
  const user = (await users.doc(uid).get()).data();
  if (user?.schoolId !== schoolId || user.role !== 'teacher') {
    throw createRefusal('teacher-not-found');
  }
  await endMembership(uid);
}
