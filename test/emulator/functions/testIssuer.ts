import { exportJWK, generateKeyPair } from 'jose';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

export async function createSigningKey(kid = randomUUID()) {
  const { privateKey, publicKey } = await generateKeyPair('ES256');
  return { kid, privateKey, jwk: { ...(await exportJWK(publicKey)), kid } };
}

/**
 * A provider that issues any ID token, which a conforming one never would: its token endpoint
 * returns the authorization code as the ID token.
 */
export async function startTestIssuer() {
  const issuer = {
    url: '',
    signingKey: await createSigningKey(),
    isDown: false,
    userInfo: {},
    metadata: {},
    tokenRequests: [],
    close: () => server.close().closeAllConnections(),
  };
  const server = createServer(async (request, response) => {
    if (issuer.isDown) return void request.socket.destroy();
    const form = Object.fromEntries(new URLSearchParams(await text(request)));
    if (request.url === '/token') issuer.tokenRequests.push(form);
    const bodyByPath = {
      '/.well-known/openid-configuration': {
        issuer: issuer.url,
        authorization_endpoint: `${issuer.url}/authorize`,
        token_endpoint: `${issuer.url}/token`,
        userinfo_endpoint: `${issuer.url}/userinfo`,
        jwks_uri: `${issuer.url}/jwks`,
        ...issuer.metadata,
      },
      '/jwks': { keys: [issuer.signingKey.jwk] },
      '/token': { id_token: form.code, access_token: 'access-token' },
      '/userinfo': issuer.userInfo,
    };
    const isRejected = form.code === 'unknown-code';
    response
      .writeHead(isRejected ? 400 : 200, { Connection: 'close' })
      .end(JSON.stringify(isRejected ? { error: 'invalid_grant' } : bodyByPath[request.url]));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  issuer.url = `http://127.0.0.1:${server.address().port}`;
  return issuer;
}
