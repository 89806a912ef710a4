import {
  acceptInvite,
  callFunction,
  createInvite,
  createSchool,
  createTeacher,
  database,
  deleteAccount,
  expectRefusal,
  getOverview,
} from './harness';
import { setUpProvider } from './ssoSteps';
import { createSigningKey } from './testIssuer';

let sso;
beforeEach(async () => {
  sso = await setUpProvider();
});
afterEach(() => sso.issuer.close());

test('lists the configured schools without their client settings', async () => {
  sso.configureProvider({ clientSecret: 'secret' });
  expect(await callFunction('listSsoProviders')).toEqual([
    { id: sso.providerId, name: 'Goethe School' },
  ]);
});

test.each([
  ['teacher', 'teacher'],
  [['staff', 'teacher'], 'teacher'],
  ['admin', 'admin'],
  [['teacher', 'admin'], 'admin'],
])('maps the role claim %j to %s', async (roles, expectedRole) => {
  expect((await sso.signIn({ roles })).role).toBe(expectedRole);
});

test('reads the role from UserInfo when the ID token has none', async () => {
  sso.issuer.userInfo = { sub: sso.subject, roles: ['admin'] };
  expect((await sso.signIn({ roles: undefined })).role).toBe('admin');
});

test('sends the PKCE verifier and the client secret to the token endpoint', async () => {
  sso.configureProvider({ clientSecret: 'secret' });
  await sso.signIn();
  expect(sso.issuer.tokenRequests).toMatchObject([
    { code_verifier: 'v'.repeat(43), client_id: 'kladde', client_secret: 'secret' },
  ]);
});

test('gives each subject its own uid', async () => {
  expect((await sso.signIn()).uid).not.toBe((await sso.signIn({ sub: 'colleague' })).uid);
});

test('gives the same subject of another issuer its own uid', async () => {
  const { uid } = await sso.signIn();
  const otherSso = await setUpProvider();
  const otherAccount = await otherSso.signIn({ sub: sso.subject }).finally(otherSso.issuer.close);
  expect(otherAccount.uid).not.toBe(uid);
});

test('signs in to the same account after the signing key is rotated', async () => {
  const { uid } = await sso.signIn();
  sso.issuer.signingKey = await createSigningKey();
  expect((await sso.signIn()).uid).toBe(uid);
});

test('never opens the e-mail account that has the same address', async () => {
  const teacher = await createTeacher();
  expect((await sso.signIn({ email: teacher.email })).uid).not.toBe(teacher.uid);
});

test('creates a new account after the previous one was deleted', async () => {
  const account = await sso.signIn();
  await deleteAccount(account);

  expect((await database.ssoIdentities.where('uid', '==', account.uid).get()).size).toBe(0);
  expect((await sso.signIn()).uid).not.toBe(account.uid);
});

test('an account without an address joins by invite and stays a member', async () => {
  const admin = await createSchool();
  await acceptInvite(await createInvite(admin), await sso.signIn({ name: 'Tobias Brandt' }));
  await sso.signIn({ name: 'Tobias Weiß' });
  expect((await getOverview(admin)).teachers).toMatchObject([
    { displayName: 'Tobias Weiß', invitedEmail: 'invited@example.org' },
  ]);
});

test('two administrators of one provider share their school', async () => {
  const firstAdmin = await sso.signIn({ roles: 'admin' });
  await callFunction('saveSchool', { name: 'Shared School' }, firstAdmin);
  const secondAdmin = await sso.signIn({ roles: 'admin', sub: 'deputy' });

  const { docs } = await database.schools.where('name', '==', 'Shared School').get();
  expect(docs[0].data().adminIds.sort()).toEqual([firstAdmin.uid, secondAdmin.uid].sort());
});

test('the school claim separates the schools of one provider', async () => {
  sso.configureProvider({ schoolClaim: 'school' });
  const northAdmin = await sso.signIn({ roles: 'admin', school: 'north' });
  await callFunction('saveSchool', { name: 'North School' }, northAdmin);
  const southAdmin = await sso.signIn({ roles: 'admin', sub: 'south-admin', school: 'south' });
  expect((await getOverview(southAdmin)).schoolName).toBeNull();
});

test('a withdrawn administrator role also ends the earlier sign-ins', async () => {
  const formerAdmin = await sso.signIn({ roles: 'admin' });
  await sso.signIn({ roles: 'teacher' });
  await expectRefusal(getOverview(formerAdmin), 'admin-required');
});
