import type { FirebaseApp } from 'firebase/app';
import {
  indexedDBLocalPersistence,
  type ActionCodeSettings,
  type Persistence,
} from 'firebase/auth';

let initialLink: string | null = null;

export const authPersistence: Persistence = indexedDBLocalPersistence;

export function getLinkSettings(_app: FirebaseApp): ActionCodeSettings {
  return { url: `${location.origin}/`, handleCodeInApp: true };
}

/** Reports the page's own URL and removes the one-time code from the address bar and history. */
export function subscribeToLinks(
  isSignInLink: (url: string) => boolean,
  listener: (link: string) => void,
): () => void {
  if (isSignInLink(location.href)) {
    initialLink = location.href;
    history.replaceState(history.state, '', location.pathname);
  }
  if (initialLink) listener(initialLink);
  return () => {};
}
