import type { NetworkPort } from '../../ports/device';

// In Chromium, NetInfo listens only to `navigator.connection`, which can miss a reconnection.
export function createNetworkPort(): NetworkPort {
  return {
    isOnline: () => navigator.onLine,
    subscribe(listener) {
      const notifyListener = (): void => listener(navigator.onLine);
      window.addEventListener('online', notifyListener);
      window.addEventListener('offline', notifyListener);
      return () => {
        window.removeEventListener('online', notifyListener);
        window.removeEventListener('offline', notifyListener);
      };
    },
  };
}
