import type { NetworkPort } from '../../ports/device';

// In Chromium, NetInfo listens only to `navigator.connection`, which can miss a reconnection.
export function createNetworkPort(): NetworkPort {
  return {
    isOnline: () => navigator.onLine,
    subscribe(listener) {
      const notify = (): void => listener(navigator.onLine);
      window.addEventListener('online', notify);
      window.addEventListener('offline', notify);
      return () => {
        window.removeEventListener('online', notify);
        window.removeEventListener('offline', notify);
      };
    },
  };
}
