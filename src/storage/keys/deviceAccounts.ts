import { z } from 'zod';

import type { AuthUser, UserRole } from '../../ports/auth';
import type { KeyPorts } from './keyPorts';
import { createSecureItem, type SecureItem } from './secureItem';

export interface Account extends AuthUser {
  role: UserRole;
}

const accountSchema = z.object({
  uid: z.string(),
  email: z.string().nullable(),
  displayName: z.string().nullable(),
  authProvider: z.enum(['email', 'sso']),
  role: z.enum(['teacher', 'admin']),
});

/** The account that has not signed out. It outlives an expired sign-in and is readable offline. */
export function getActiveAccountItem({ secureStorage }: KeyPorts): SecureItem<Account> {
  return createSecureItem(secureStorage, 'account', accountSchema);
}

/** The address that this device last requested a sign-in link for. */
export function getPendingEmailItem({ secureStorage }: KeyPorts): SecureItem<string> {
  return createSecureItem(secureStorage, 'pendingEmail', z.string());
}

function getUidsItem({ secureStorage }: KeyPorts): SecureItem<string[]> {
  return createSecureItem(secureStorage, 'uids', z.array(z.string()));
}

/** Returns the uids that have data on this device, whether or not they are signed in. */
export async function listStoredUids(ports: KeyPorts): Promise<string[]> {
  return (await getUidsItem(ports).read()) ?? [];
}

export async function addStoredUid(ports: KeyPorts, uid: string): Promise<void> {
  await getUidsItem(ports).write([...new Set([...(await listStoredUids(ports)), uid])]);
}

export async function removeStoredUid(ports: KeyPorts, uid: string): Promise<void> {
  const uids = await listStoredUids(ports);
  await getUidsItem(ports).write(uids.filter((storedUid) => storedUid !== uid));
}
