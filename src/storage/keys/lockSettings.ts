import { z } from 'zod';

import type { KeyPorts } from './keyPorts';
import { createSecureItem, type SecureItem } from './secureItem';

const lockSettingsSchema = z.object({
  /** The idle time before the app locks. With null it locks only on request and on restart. */
  autoLockMinutes: z.number().positive().nullable(),
  usesBiometrics: z.boolean(),
});
export type LockSettings = z.infer<typeof lockSettingsSchema>;

export const DEFAULT_LOCK_SETTINGS: LockSettings = { autoLockMinutes: 5, usesBiometrics: false };

export function getLockSettingsItem(ports: KeyPorts, uid: string): SecureItem<LockSettings> {
  return createSecureItem(ports.secureStorage, `lock.${uid}`, lockSettingsSchema);
}

export async function readLockSettings(ports: KeyPorts, uid: string): Promise<LockSettings> {
  return (await getLockSettingsItem(ports, uid).read()) ?? DEFAULT_LOCK_SETTINGS;
}

export async function updateLockSettings(
  ports: KeyPorts,
  uid: string,
  patch: Partial<LockSettings>,
): Promise<void> {
  const settings = await readLockSettings(ports, uid);
  await getLockSettingsItem(ports, uid).write({ ...settings, ...patch });
}
