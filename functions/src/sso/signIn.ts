import type { RequestOf, ResponseOf } from '../../../src/domain/schools/contract';
import { auth, firestore, ssoNonces } from '../database';
import { getTimestampFromNow, isExpired, MINUTE_MS } from '../expiry';
import { createRefusal } from '../refusal';
import { createRandomToken, deriveDocumentId } from '../tokens';
import { readIdentity } from './identity';
import { fetchMetadata, fetchVerifiedClaims } from './oidcClient';
import { requireProvider } from './providers';
import { saveSsoUser } from './ssoUser';

const NONCE_VALIDITY_MS = 15 * MINUTE_MS;

export async function startSsoSignIn({
  providerId,
}: RequestOf<'startSsoSignIn'>): Promise<ResponseOf<'startSsoSignIn'>> {
  const provider = requireProvider(providerId);
  const metadata = await fetchMetadata(provider);
  const nonce = createRandomToken();
  const expiresAt = getTimestampFromNow(NONCE_VALIDITY_MS);
  await ssoNonces.doc(deriveDocumentId(nonce)).create({ providerId, expiresAt });
  return {
    authorizationEndpoint: metadata.authorization_endpoint,
    clientId: provider.clientId,
    scopes: provider.scopes,
    nonce,
  };
}

/** Deletes `nonce` and returns the id of the provider that it was issued for. */
function consumeNonce(nonce: string): Promise<string> {
  return firestore.runTransaction(async (transaction) => {
    const reference = ssoNonces.doc(deriveDocumentId(nonce));
    const stored = (await transaction.get(reference)).data();
    if (!stored || isExpired(stored)) throw createRefusal('sign-in-expired');
    transaction.delete(reference);
    return stored.providerId;
  });
}

export async function finishSsoSignIn(
  grant: RequestOf<'finishSsoSignIn'>,
): Promise<ResponseOf<'finishSsoSignIn'>> {
  const provider = requireProvider(await consumeNonce(grant.nonce));
  const identity = readIdentity(provider, await fetchVerifiedClaims(provider, grant));
  const uid = await saveSsoUser(identity);
  // The claim only selects the first screen. Authorization reads the role from users/{uid}.
  return { customToken: await auth.createCustomToken(uid, { role: identity.role }) };
}
