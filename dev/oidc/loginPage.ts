import type { IncomingMessage, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';

import type Provider from 'oidc-provider';

import { findClaims, SAMPLE_USERNAMES } from './accounts';

const LOGIN_PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Sample School</title>
<link rel="icon" href="data:,">
<style>
  body { font: 16px/1.5 system-ui; max-width: 22rem; margin: 3rem auto; padding: 0 1rem }
  input, button { font: inherit; box-sizing: border-box; width: 100%; padding: .6rem; margin: .3rem 0 }
</style>
<main>
  <h1>Sample School</h1>
  <form method="post">
    <label>Username <input name="username" autocapitalize="none" autofocus></label>
    <p>One of: ${SAMPLE_USERNAMES.join(', ')}. Append a code for another school, as in admin.north.</p>
    <button>Sign in</button>
    <button name="cancel">Cancel</button>
  </form>
</main>
</html>`;

/** Serves the login form. A known username signs in and consents to the requested scopes. */
export async function handleLogin(
  provider: Provider,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const form = new URLSearchParams(await text(request));
  if (form.has('cancel')) {
    return provider.interactionFinished(request, response, { error: 'access_denied' });
  }
  const accountId = form.get('username')?.trim() ?? '';
  if (!findClaims(accountId)) {
    response.writeHead(200, { 'Content-Type': 'text/html' }).end(LOGIN_PAGE);
    return;
  }
  const { params } = await provider.interactionDetails(request, response);
  const grant = new provider.Grant({ accountId, clientId: String(params.client_id) });
  grant.addOIDCScope(String(params.scope));
  const result = { login: { accountId }, consent: { grantId: await grant.save() } };
  return provider.interactionFinished(request, response, result);
}
