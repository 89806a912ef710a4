import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

import type { RefusalReason } from '../../src/domain/schools/contract';

const ERROR_CODES: Record<RefusalReason, FunctionsErrorCode> = {
  'invalid-request': 'invalid-argument',
  'sign-in-required': 'unauthenticated',
  'account-deleted': 'permission-denied',
  'unknown-provider': 'not-found',
  'provider-unavailable': 'unavailable',
  'invalid-token': 'unauthenticated',
  'sign-in-expired': 'unauthenticated',
  'role-not-allowed': 'permission-denied',
  'admin-required': 'permission-denied',
  'school-not-found': 'not-found',
  'teacher-not-found': 'not-found',
  'invite-not-found': 'not-found',
  'invite-expired': 'failed-precondition',
  'invite-revoked': 'failed-precondition',
  'invite-used': 'failed-precondition',
  'other-school': 'failed-precondition',
};

export function createRefusal(reason: RefusalReason): HttpsError {
  return new HttpsError(ERROR_CODES[reason], `Request refused: ${reason}`, { reason });
}
