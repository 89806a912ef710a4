import * as logger from 'firebase-functions/logger';
import { createLocalJWKSet, errors, jwtVerify } from 'jose';
import { z } from 'zod';

import type { RefusalReason, RequestOf } from '../../../src/domain/schools/contract';
import { createRefusal } from '../refusal';
import { secureUrlSchema, type Provider } from './providers';

const REQUEST_TIMEOUT_MS = 10_000;
const CLOCK_TOLERANCE_SECONDS = 60;
const SIGNATURE_ALGORITHMS = ['RS256', 'RS384', 'RS512', 'PS256', 'ES256', 'ES384', 'EdDSA'];

const metadataSchema = z.object({
  authorization_endpoint: secureUrlSchema,
  token_endpoint: secureUrlSchema,
  jwks_uri: secureUrlSchema,
  userinfo_endpoint: secureUrlSchema.optional(),
});
const tokenResponseSchema = z.object({ id_token: z.string(), access_token: z.string() });
const keySetSchema = z.object({ keys: z.array(z.looseObject({ kty: z.string() })) });
const claimsSchema = z.looseObject({ sub: z.string().min(1) });

type Metadata = z.infer<typeof metadataSchema>;
type AuthorizationGrant = RequestOf<'finishSsoSignIn'>;
export type Claims = z.infer<typeof claimsSchema>;

/** Refuses with `clientErrorReason` on HTTP 4xx and as "provider-unavailable" on other failures. */
async function fetchJson<T>(
  url: string,
  schema: z.ZodType<T>,
  init: RequestInit = {},
  clientErrorReason: RefusalReason = 'provider-unavailable',
): Promise<T> {
  let response: Response | undefined;
  try {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    response = await fetch(url, { ...init, redirect: 'error', signal });
    return schema.parse(await response.json());
  } catch (error) {
    logger.warn('Provider request failed', { url, status: response?.status, error: String(error) });
    const isClientError = response && response.status >= 400 && response.status < 500;
    throw createRefusal(isClientError ? clientErrorReason : 'provider-unavailable');
  }
}

export function fetchMetadata({ issuer }: Provider): Promise<Metadata> {
  return fetchJson(
    `${issuer.replace(/\/$/, '')}/.well-known/openid-configuration`,
    metadataSchema.extend({ issuer: z.literal(issuer) }),
  );
}

function exchangeCode(
  provider: Provider,
  metadata: Metadata,
  grant: AuthorizationGrant,
): Promise<z.infer<typeof tokenResponseSchema>> {
  const body = new URLSearchParams({
    grant_type: 'authorization_code',
    code: grant.code,
    code_verifier: grant.codeVerifier,
    redirect_uri: grant.redirectUri,
    client_id: provider.clientId,
  });
  if (provider.clientSecret) body.set('client_secret', provider.clientSecret);
  const init = { method: 'POST', body };
  return fetchJson(metadata.token_endpoint, tokenResponseSchema, init, 'invalid-token');
}

/** The key set is fetched for every sign-in, so a rotated or withdrawn key takes effect at once. */
async function verifyIdToken(
  provider: Provider,
  metadata: Metadata,
  idToken: string,
  nonce: string,
): Promise<Claims> {
  const keySet = await fetchJson(metadata.jwks_uri, keySetSchema);
  try {
    const { payload } = await jwtVerify(idToken, createLocalJWKSet(keySet), {
      issuer: provider.issuer,
      audience: provider.clientId,
      algorithms: SIGNATURE_ALGORITHMS,
      requiredClaims: ['exp', 'iat'],
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    });
    return claimsSchema
      .extend({ nonce: z.literal(nonce), azp: z.literal(provider.clientId).optional() })
      .parse(payload);
  } catch (error) {
    logger.warn('ID token rejected', { providerId: provider.id, error: String(error) });
    throw createRefusal(error instanceof errors.JWTExpired ? 'sign-in-expired' : 'invalid-token');
  }
}

/** Redeems the authorization code of `grant` and returns the verified claims of its user. */
export async function fetchVerifiedClaims(
  provider: Provider,
  grant: AuthorizationGrant,
): Promise<Claims> {
  const metadata = await fetchMetadata(provider);
  const tokens = await exchangeCode(provider, metadata, grant);
  const claims = await verifyIdToken(provider, metadata, tokens.id_token, grant.nonce);
  if (provider.roleClaim in claims || !metadata.userinfo_endpoint) return claims;

  // In the code flow, a provider may return the claims of a scope from UserInfo only.
  const headers = { Authorization: `Bearer ${tokens.access_token}` };
  const userInfo = await fetchJson(metadata.userinfo_endpoint, claimsSchema, { headers });
  if (userInfo.sub !== claims.sub) throw createRefusal('invalid-token');
  return { ...userInfo, ...claims };
}
