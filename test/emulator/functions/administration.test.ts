import {
  callFunction,
  createAdmin,
  createInvite,
  createMember,
  createSchool,
  DATA_PATHS,
  expectRefusal,
  getOverview,
  listAccountData,
  writeAccountData,
} from './harness';

const ADMIN_CALLS = [
  ['getSchoolOverview', {}],
  ['saveSchool', { name: 'Other name' }],
  ['createInvites', { emails: ['invited@example.org'] }],
  ['revokeInvite', { inviteId: 'invite' }],
  ['removeTeacher', { uid: 'teacher' }],
];

describe.each(ADMIN_CALLS)('%s', (name, request) => {
  test('refuses a caller who is not signed in', async () => {
    await expectRefusal(callFunction(name, request), 'sign-in-required');
  });

  test('refuses a teacher, whatever role the token claims', async () => {
    const teacher = { ...(await createMember(await createSchool())), role: 'admin' };
    await expectRefusal(callFunction(name, request, teacher), 'admin-required');
  });

  test('refuses a sign-in older than 12 hours', async () => {
    const admin = { ...(await createSchool()), auth_time: Date.now() / 1000 - 13 * 3600 };
    await expectRefusal(callFunction(name, request, admin), 'sign-in-required');
  });
});

test('a new administrator has no school', async () => {
  expect((await getOverview(await createAdmin())).schoolName).toBeNull();
});

test('renaming keeps the members', async () => {
  const admin = await createSchool();
  const teacher = await createMember(admin);
  await callFunction('saveSchool', { name: ' Schiller School ' }, admin);
  expect(await callFunction('getMembership', {}, teacher)).toEqual({
    schoolName: 'Schiller School',
  });
});

test.each([
  ['saveSchool', { name: ' ' }],
  ['saveSchool', { name: 'x'.repeat(81) }],
  ['createInvites', { emails: ['no address'] }],
  ['createInvites', { emails: Array(201).fill('invited@example.org') }],
  ['removeTeacher', { uid: 'teacher/records/id' }],
  ['removeTeacher', null],
])('%s refuses the malformed request number %#', async (name, request) => {
  await expectRefusal(callFunction(name, request, await createSchool()), 'invalid-request');
});

test('the overview has the invited address of a teacher, not that of the account', async () => {
  const admin = await createSchool();
  const { uid } = await createMember(admin);
  expect((await getOverview(admin)).teachers).toEqual([
    { uid, displayName: '', invitedEmail: 'invited@example.org' },
  ]);
});

test('removal ends the membership and keeps the records', async () => {
  const admin = await createSchool();
  const teacher = await createMember(admin);
  await writeAccountData(teacher);

  await callFunction('removeTeacher', { uid: teacher.uid }, admin);

  expect(await callFunction('getMembership', {}, teacher)).toEqual({ schoolName: null });
  expect(await listAccountData(teacher)).toEqual(DATA_PATHS);
});

test('a teacher can leave the school', async () => {
  const admin = await createSchool();
  await callFunction('leaveSchool', {}, await createMember(admin));
  expect((await getOverview(admin)).teachers).toEqual([]);
});

test('an administrator cannot be removed', async () => {
  const admin = await createSchool();
  const { uid } = await createAdmin(admin.schoolId);
  await expectRefusal(callFunction('removeTeacher', { uid }, admin), 'teacher-not-found');
});

describe('the administrator of another school', () => {
  let admin;
  let otherAdmin;
  beforeEach(async () => {
    admin = await createSchool();
    otherAdmin = await createSchool('Other School');
  });

  test('sees neither its teachers nor its invites', async () => {
    await createMember(admin);
    expect(await getOverview(otherAdmin)).toEqual({
      schoolName: 'Other School',
      teachers: [],
      invites: [],
    });
  });

  test('cannot remove its teacher', async () => {
    const { uid } = await createMember(admin);
    await expectRefusal(callFunction('removeTeacher', { uid }, otherAdmin), 'teacher-not-found');
  });

  test('cannot revoke its invite', async () => {
    const { id: inviteId } = await createInvite(admin);
    await expectRefusal(callFunction('revokeInvite', { inviteId }, otherAdmin), 'invite-not-found');
  });
});
