import { decodeJwt, SignJWT } from 'jose';
import { randomUUID } from 'node:crypto';

import { buildCaller, callFunction } from './harness';
import { startTestIssuer } from './testIssuer';

export const signToken = (payload, { kid, privateKey }) =>
  new SignJWT(payload).setProtectedHeader({ alg: 'ES256', kid }).sign(privateKey);

/** Starts an issuer, registers it as the only provider and returns the steps of a sign-in. */
export async function setUpProvider() {
  const issuer = await startTestIssuer();
  const providerId = randomUUID();
  const subject = randomUUID();

  function configureProvider(overrides = {}) {
    const provider = {
      id: providerId,
      name: 'Goethe School',
      issuer: issuer.url,
      clientId: 'kladde',
      roleClaim: 'roles',
      teacherValues: ['teacher'],
      adminValues: ['admin'],
    };
    process.env.SSO_PROVIDERS = JSON.stringify([{ ...provider, ...overrides }]);
  }

  async function createGrant(
    claims = {},
    encodeToken = (payload) => signToken(payload, issuer.signingKey),
  ) {
    const { nonce } = await callFunction('startSsoSignIn', { providerId });
    const iat = Math.floor(Date.now() / 1000);
    const defaults = { iss: issuer.url, aud: 'kladde', sub: subject, iat, exp: iat + 600, nonce };
    const code = await encodeToken({ ...defaults, roles: 'teacher', ...claims });
    return { nonce, code, codeVerifier: 'v'.repeat(43), redirectUri: 'kladde://sso-callback' };
  }

  async function signIn(claims, encodeToken) {
    const grant = await createGrant(claims, encodeToken);
    const token = decodeJwt((await callFunction('finishSsoSignIn', grant)).customToken);
    return buildCaller(token.uid, token.claims);
  }

  configureProvider();
  return { issuer, providerId, subject, configureProvider, createGrant, signIn };
}
