import {
  acceptInvite,
  callFunction,
  createAdmin,
  createInvite,
  createMember,
  createSchool,
  createTeacher,
  database,
  expectRefusal,
  getOverview,
  runSweep,
} from './harness';

let admin;
let teacher;
let invite;
beforeEach(async () => {
  admin = await createSchool();
  teacher = await createTeacher();
  invite = await createInvite(admin);
});

const expireInvite = ({ id }, daysAgo) =>
  database.invites.doc(id).update({ expiresAt: new Date(Date.now() - daysAgo * 86_400_000) });

test('the token names the school before any sign-in', async () => {
  expect(await callFunction('getInvite', invite)).toEqual({
    schoolName: 'Goethe School',
    email: 'invited@example.org',
  });
});

test('the stored id of an invite does not work as its token', async () => {
  await expectRefusal(acceptInvite({ token: invite.id }, teacher), 'invite-not-found');
});

test('a list yields one invite per distinct address', async () => {
  const emails = ['Weiss@Example.org', 'weiss@example.org ', 'otto@example.org'];
  expect(await callFunction('createInvites', { emails }, admin)).toMatchObject([
    { email: 'weiss@example.org' },
    { email: 'otto@example.org' },
  ]);
});

test('inviting needs a school', async () => {
  await expectRefusal(createInvite(await createAdmin()), 'school-not-found');
});

test('answering needs a sign-in', async () => {
  await expectRefusal(acceptInvite(invite, undefined), 'sign-in-required');
});

test('declining creates no membership', async () => {
  await callFunction('answerInvite', { token: invite.token, answer: 'declined' }, teacher);
  expect(await getOverview(admin)).toMatchObject({
    teachers: [],
    invites: [{ status: 'declined' }],
  });
});

test.each(['accepted', 'declined'])(
  'an invite that was %s cannot be used again',
  async (answer) => {
    await callFunction('answerInvite', { token: invite.token, answer }, teacher);
    await expectRefusal(acceptInvite(invite, await createTeacher()), 'invite-used');
  },
);

test('a removed teacher cannot return with the same invite', async () => {
  await acceptInvite(invite, teacher);
  await callFunction('removeTeacher', { uid: teacher.uid }, admin);
  await expectRefusal(acceptInvite(invite, teacher), 'invite-used');
});

test('an expired invite is refused', async () => {
  await expireInvite(invite, 1);
  await expectRefusal(acceptInvite(invite, teacher), 'invite-expired');
});

test('a revoked invite is refused', async () => {
  await callFunction('revokeInvite', { inviteId: invite.id }, admin);
  await expectRefusal(acceptInvite(invite, teacher), 'invite-revoked');
});

test('an accepted invite cannot be revoked', async () => {
  await acceptInvite(invite, teacher);
  await expectRefusal(callFunction('revokeInvite', { inviteId: invite.id }, admin), 'invite-used');
});

test('a new invite to the same address replaces the earlier one', async () => {
  await createInvite(admin);
  await expectRefusal(acceptInvite(invite, teacher), 'invite-not-found');
});

test('a member of another school is refused and the invite stays open', async () => {
  const member = await createMember(await createSchool('Other School'));
  await expectRefusal(acceptInvite(invite, member), 'other-school');
  expect((await getOverview(admin)).invites).toMatchObject([{ status: 'pending' }]);
});

test('the sweep deletes an invite 14 days after it expired', async () => {
  await expireInvite(invite, 15);
  await expireInvite(await createInvite(admin, 'recent@example.org'), 13);
  await runSweep();
  expect((await getOverview(admin)).invites).toMatchObject([
    { email: 'recent@example.org', status: 'expired' },
  ]);
});
