import { SignJWT, UnsecuredJWT } from 'jose';

import { deriveDocumentId } from '../../../functions/src/tokens';
import { callFunction, database, expectRefusal } from './harness';
import { setUpProvider, signToken } from './ssoSteps';
import { createSigningKey } from './testIssuer';

jest.mock('firebase-functions/logger');

let sso;
beforeEach(async () => {
  sso = await setUpProvider();
});
afterEach(() => sso.issuer.close());

test.each([
  ['another issuer', { iss: 'https://other.example' }, 'invalid-token'],
  ['another audience', { aud: 'other-app' }, 'invalid-token'],
  ['another authorized party', { aud: ['kladde', 'other'], azp: 'other' }, 'invalid-token'],
  ['no nonce', { nonce: undefined }, 'invalid-token'],
  ['no subject', { sub: undefined }, 'invalid-token'],
  ['no expiry', { exp: undefined }, 'invalid-token'],
  ['a past expiry', { exp: 1 }, 'sign-in-expired'],
  ['the role of a pupil', { roles: ['pupil'] }, 'role-not-allowed'],
  ['a role that only contains an allowed one', { roles: 'non-teacher' }, 'role-not-allowed'],
])('refuses an ID token with %s and creates no account', async (_title, claims, reason) => {
  const countIdentities = async () => (await database.ssoIdentities.get()).size;
  const identityCount = await countIdentities();
  await expectRefusal(sso.signIn(claims), reason);
  expect(await countIdentities()).toBe(identityCount);
});

test('refuses an ID token signed by another key with the same key id', async () => {
  const otherKey = await createSigningKey(sso.issuer.signingKey.kid);
  const encodeToken = (payload) => signToken(payload, otherKey);
  await expectRefusal(sso.signIn({}, encodeToken), 'invalid-token');
});

test('refuses an ID token with "alg: none"', async () => {
  const encodeToken = (payload) => new UnsecuredJWT(payload).encode();
  await expectRefusal(sso.signIn({}, encodeToken), 'invalid-token');
});

test('refuses an ID token with a symmetric signature', async () => {
  const { kid, jwk } = sso.issuer.signingKey;
  const encodeToken = (payload) =>
    new SignJWT(payload).setProtectedHeader({ alg: 'HS256', kid }).sign({ kty: 'oct', k: jwk.x });
  await expectRefusal(sso.signIn({}, encodeToken), 'invalid-token');
});

test('refuses a replayed request', async () => {
  const grant = await sso.createGrant();
  await callFunction('finishSsoSignIn', grant);
  await expectRefusal(callFunction('finishSsoSignIn', grant), 'sign-in-expired');
});

test('refuses an ID token replayed with a fresh nonce', async () => {
  const { code } = await sso.createGrant();
  const grant = { ...(await sso.createGrant()), code };
  await expectRefusal(callFunction('finishSsoSignIn', grant), 'invalid-token');
});

test('refuses an expired nonce', async () => {
  const grant = await sso.createGrant();
  await database.ssoNonces.doc(deriveDocumentId(grant.nonce)).update({ expiresAt: new Date(0) });
  await expectRefusal(callFunction('finishSsoSignIn', grant), 'sign-in-expired');
});

test('refuses a code that the provider rejects', async () => {
  const grant = { ...(await sso.createGrant()), code: 'unknown-code' };
  await expectRefusal(callFunction('finishSsoSignIn', grant), 'invalid-token');
});

test('refuses UserInfo of another subject', async () => {
  sso.issuer.userInfo = { sub: 'other-subject', roles: 'admin' };
  await expectRefusal(sso.signIn({ roles: undefined }), 'invalid-token');
});

test.each([[undefined], [['north', 'south']]])(
  'refuses an administrator whose school claim is %j',
  async (school) => {
    sso.configureProvider({ schoolClaim: 'school' });
    await expectRefusal(sso.signIn({ roles: 'admin', school }), 'role-not-allowed');
  },
);

test('refuses a provider that is not configured', async () => {
  await expectRefusal(callFunction('startSsoSignIn', { providerId: 'other' }), 'unknown-provider');
});

test('reports a provider that is down before the sign-in', async () => {
  sso.issuer.isDown = true;
  await expectRefusal(sso.createGrant(), 'provider-unavailable');
});

test('reports a provider that goes down during the sign-in', async () => {
  const grant = await sso.createGrant();
  sso.issuer.isDown = true;
  await expectRefusal(callFunction('finishSsoSignIn', grant), 'provider-unavailable');
});

test('refuses a discovery document that names another issuer', async () => {
  sso.issuer.metadata = { issuer: `${sso.issuer.url}/other` };
  await expectRefusal(sso.createGrant(), 'provider-unavailable');
});

test('names an issuer without TLS as a configuration error', async () => {
  sso.configureProvider({ issuer: 'http://school.example' });
  await expect(callFunction('listSsoProviders')).rejects.toThrow(/SSO_PROVIDERS.*issuer/s);
});
