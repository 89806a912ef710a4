import { AuthError } from '../../ports/auth';
import { SchoolError, type SchoolErrorCode } from '../../ports/schoolPorts';

const INVALID_INVITE_CODES: readonly string[] = [
  'invalid-request',
  'invite-not-found',
  'invite-expired',
  'invite-revoked',
  'invite-used',
] satisfies SchoolErrorCode[];

/** Returns the key of the message for `error` under `schools:errors`. */
export function getErrorCode(error: unknown): SchoolErrorCode | 'unknown' {
  if (error instanceof SchoolError) return error.code;
  return error instanceof AuthError && error.code === 'offline' ? 'unreachable' : 'unknown';
}

/** Whether `error` means that the invite can never be answered. */
export function isInvalidInviteError(error: unknown): boolean {
  return INVALID_INVITE_CODES.includes(getErrorCode(error));
}
