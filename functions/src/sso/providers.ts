import { z } from 'zod';

import type { SsoProviderSummary } from '../../../src/domain/schools/contract';
import { createRefusal } from '../refusal';

/** TLS is mandatory for every address that leaves the host. */
export const secureUrlSchema = z.union([
  z.url({ protocol: /^https$/ }),
  z.url({ protocol: /^http$/, hostname: /^(localhost|127\.0\.0\.1)$/ }),
]);

const providerSchema = z.strictObject({
  id: z.string().regex(/^[\w-]+$/),
  name: z.string().min(1),
  issuer: secureUrlSchema,
  clientId: z.string().min(1),
  clientSecret: z.string().optional(),
  scopes: z.array(z.string()).default(['openid', 'profile', 'email']),
  roleClaim: z.string().min(1),
  teacherValues: z.array(z.string()),
  adminValues: z.array(z.string()),
  /** Identifies the school if one issuer serves several. */
  schoolClaim: z.string().optional(),
});
export type Provider = z.infer<typeof providerSchema>;

function readProviders(): Provider[] {
  const result = z.array(providerSchema).safeParse(JSON.parse(process.env.SSO_PROVIDERS ?? '[]'));
  if (!result.success) throw new Error(`Invalid SSO_PROVIDERS: ${z.prettifyError(result.error)}`);
  return result.data;
}

export function requireProvider(providerId: string): Provider {
  const provider = readProviders().find(({ id }) => id === providerId);
  if (!provider) throw createRefusal('unknown-provider');
  return provider;
}

export function listSsoProviders(): SsoProviderSummary[] {
  return readProviders().map(({ id, name }) => ({ id, name }));
}
