import { FirebaseError, type FirebaseApp } from 'firebase/app';
import { getAuth } from 'firebase/auth';

import { RemoteError } from '../../ports/remote';

export const DEFAULT_TIMEOUT_MS = 30_000;

const REFUSAL_CODES = new Set(['permission-denied', 'invalid-argument', 'failed-precondition']);

/**
 * Runs `request` as the user `uid` and maps every failure to a `RemoteError`. Firestore Lite can
 * hang on a dead connection and cannot abort a request, so the call is abandoned after `timeoutMs`.
 */
export async function callFirestore<Result>(
  app: FirebaseApp,
  uid: string,
  request: () => Promise<Result>,
  timeoutMs: number = DEFAULT_TIMEOUT_MS,
): Promise<Result> {
  const auth = getAuth(app);
  await auth.authStateReady();
  if (auth.currentUser?.uid !== uid) throw new RemoteError('unauthenticated');

  let timer: ReturnType<typeof setTimeout> | undefined;
  const deadline = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new Error(`No response within ${timeoutMs} ms`)), timeoutMs);
  });
  try {
    return await Promise.race([request(), deadline]);
  } catch (cause) {
    const code = cause instanceof FirebaseError ? cause.code : 'unknown';
    // Auth signs the user out when the token refresh for this request is rejected.
    if (code === 'unauthenticated' || auth.currentUser?.uid !== uid) {
      throw new RemoteError('unauthenticated', { cause });
    }
    throw new RemoteError(REFUSAL_CODES.has(code) ? 'refused' : 'unavailable', { cause });
  } finally {
    clearTimeout(timer);
  }
}
