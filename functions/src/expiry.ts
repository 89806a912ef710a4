import { Timestamp } from 'firebase-admin/firestore';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function getTimestampFromNow(offsetMs: number): Timestamp {
  return Timestamp.fromMillis(Date.now() + offsetMs);
}

export function isExpired({ expiresAt }: { expiresAt: Timestamp }): boolean {
  return expiresAt.toMillis() <= Date.now();
}
