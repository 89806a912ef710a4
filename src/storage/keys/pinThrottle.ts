import { z } from 'zod';

import { KeyError } from './keyError';
import type { KeyPorts } from './keyPorts';
import { createSecureItem, type SecureItem } from './secureItem';

/** The delay after the n-th consecutive wrong PIN is at index n. The last entry repeats. */
const DELAYS_SECONDS = [0, 0, 0, 0, 0, 30, 60, 300, 900, 3600];

const attemptsSchema = z.object({ count: z.int(), lastAttemptAt: z.number() });
type Attempts = z.infer<typeof attemptsSchema>;

function getAttemptsItem(ports: KeyPorts, uid: string): SecureItem<Attempts> {
  return createSecureItem(ports.secureStorage, `attempts.${uid}`, attemptsSchema);
}

function computeDelayMs(attempts: Attempts | null, now: Date): number {
  if (!attempts) return 0;
  const delaySeconds = DELAYS_SECONDS[Math.min(attempts.count, DELAYS_SECONDS.length - 1)] ?? 0;
  // The absolute value keeps a clock that was corrected backwards from blocking the PIN for days.
  const elapsedMs = Math.abs(now.getTime() - attempts.lastAttemptAt);
  return Math.max(0, delaySeconds * 1000 - elapsedMs);
}

/** Returns the time until the next PIN attempt is allowed. */
export async function getPinDelayMs(ports: KeyPorts, uid: string): Promise<number> {
  return computeDelayMs(await getAttemptsItem(ports, uid).read(), ports.clock.getNow());
}

/** Counts an attempt before the PIN is checked, so that killing the app does not undo it. */
export async function recordPinAttempt(ports: KeyPorts, uid: string): Promise<void> {
  const item = getAttemptsItem(ports, uid);
  const attempts = await item.read();
  const now = ports.clock.getNow();
  if (computeDelayMs(attempts, now) > 0) throw new KeyError('throttled');
  await item.write({ count: (attempts?.count ?? 0) + 1, lastAttemptAt: now.getTime() });
}

export function resetPinAttempts(ports: KeyPorts, uid: string): Promise<void> {
  return getAttemptsItem(ports, uid).remove();
}
