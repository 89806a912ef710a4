import { FirebaseAuthError } from 'firebase-admin/auth';

export function isAuthError(error: unknown, code: string): boolean {
  return error instanceof FirebaseAuthError && error.code === code;
}
