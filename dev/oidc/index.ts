import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';

import Provider, { type Configuration } from 'oidc-provider';

import { SSO_REDIRECT_PATH } from '../../src/domain/schools/contract';
import { LOOPBACK_HOST } from '../addresses';
import { findClaims } from './accounts';
import { handleLogin } from './loginPage';

const CLIENT_ID = 'kladde';
const TTL_SECONDS = 3600;

export interface OidcProviderOptions {
  port: number;
  /** The origins that serve the web app, such as "http://localhost:8081". */
  appOrigins: string[];
}

export interface RunningOidcProvider {
  issuer: string;
  /** The environment variables that register this provider with the functions. */
  functionsEnvironment: { SSO_PROVIDERS: string };
  close(): Promise<void>;
}

function buildConfiguration(appOrigins: string[]): Configuration {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return {
    clients: [
      {
        client_id: CLIENT_ID,
        token_endpoint_auth_method: 'none',
        redirect_uris: appOrigins.map((origin) => `${origin}/${SSO_REDIRECT_PATH}`),
      },
    ],
    claims: { openid: ['sub'], profile: ['name', 'roles', 'school'], email: ['email'] },
    cookies: { keys: [randomUUID()] },
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    features: { devInteractions: { enabled: false }, rpInitiatedLogout: { enabled: false } },
    ttl: {
      AccessToken: TTL_SECONDS,
      Grant: TTL_SECONDS,
      IdToken: TTL_SECONDS,
      Interaction: TTL_SECONDS,
      Session: TTL_SECONDS,
    },
    findAccount: (_context, accountId) => {
      const claims = findClaims(accountId);
      return claims && { accountId, claims: () => claims };
    },
    // The default error page loads a font from another host.
    renderError: (context, error) => {
      context.body = error;
    },
  };
}

export async function startOidcProvider({
  port,
  appOrigins,
}: OidcProviderOptions): Promise<RunningOidcProvider> {
  const issuer = `http://${LOOPBACK_HOST}:${port}`;
  const provider = new Provider(issuer, buildConfiguration(appOrigins));
  const handleProtocolRequest = provider.callback();
  const server = createServer((request, response) => {
    if (request.url?.startsWith('/interaction/')) {
      handleLogin(provider, request, response).catch((error: unknown) =>
        response.writeHead(400, { 'Content-Type': 'text/plain' }).end(String(error)),
      );
    } else {
      void handleProtocolRequest(request, response);
    }
  });
  await once(server.listen(port, LOOPBACK_HOST), 'listening');

  const providerEntry = {
    id: 'sample-school',
    name: 'Sample School',
    issuer,
    clientId: CLIENT_ID,
    roleClaim: 'roles',
    teacherValues: ['teacher'],
    adminValues: ['admin'],
    schoolClaim: 'school',
  };
  return {
    issuer,
    functionsEnvironment: { SSO_PROVIDERS: JSON.stringify([providerEntry]) },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
