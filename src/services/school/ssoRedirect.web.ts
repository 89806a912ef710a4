import { maybeCompleteAuthSession } from 'expo-web-browser';

/**
 * Hands the provider's response to the opening window if this window is the sign-in popup.
 * Returns true in that case, and the app must not start.
 */
export function completeSsoRedirect(): boolean {
  return maybeCompleteAuthSession().type === 'success';
}
