import { AuthRequest, makeRedirectUri, Prompt, type AuthSessionResult } from 'expo-auth-session';

import { SSO_REDIRECT_PATH, type AuthorizationParameters } from '../../domain/schools/contract';
import { SchoolError, type AuthorizationRequest } from '../../ports/schoolPorts';

function readAuthorizationCode(result: AuthSessionResult): string {
  if (result.type !== 'success' && result.type !== 'error') throw new SchoolError('cancelled');
  if (result.params.error === 'access_denied') throw new SchoolError('cancelled');
  if (result.type === 'error' || !result.params.code) {
    throw new SchoolError('invalid-token', { cause: result.error });
  }
  return result.params.code;
}

function rethrowPromptError(cause: unknown): never {
  const isBlocked =
    cause instanceof Error && 'code' in cause && cause.code === 'ERR_WEB_BROWSER_BLOCKED';
  throw new SchoolError(isBlocked ? 'popup-blocked' : 'provider-unavailable', { cause });
}

export async function createAuthorizationRequest({
  authorizationEndpoint,
  clientId,
  scopes,
  nonce,
}: AuthorizationParameters): Promise<AuthorizationRequest> {
  const discovery = { authorizationEndpoint };
  const redirectUri = makeRedirectUri({ path: SSO_REDIRECT_PATH });
  const request = new AuthRequest({
    clientId,
    scopes,
    redirectUri,
    // On a shared computer, the provider's session may belong to the previous user.
    prompt: Prompt.Login,
    extraParams: { nonce },
  });
  await request.makeAuthUrlAsync(discovery);
  const { codeVerifier } = request;
  if (!codeVerifier) throw new Error('AuthRequest did not create a PKCE codeVerifier');

  return {
    async promptUser() {
      const result = await request.promptAsync(discovery).catch(rethrowPromptError);
      return { code: readAuthorizationCode(result), codeVerifier, redirectUri, nonce };
    },
  };
}
