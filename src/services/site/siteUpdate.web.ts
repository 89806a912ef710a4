import { Workbox } from 'workbox-window';

import type { SiteUpdatePort } from '../../ports/sitePorts';

const UPDATE_CHECK_INTERVAL_MS = 60 * 60 * 1000;

/** Both calls fail offline or where service workers are blocked. The next check tries again. */
const ignoreError = (): void => {};

export function createSiteUpdate(): SiteUpdatePort {
  let workbox: Workbox | undefined;

  const registerServiceWorker = (): Workbox => {
    const newWorkbox = new Workbox('/sw.js');
    newWorkbox.register().catch(ignoreError);
    // An installed site can stay open for weeks without a navigation.
    setInterval(() => newWorkbox.update().catch(ignoreError), UPDATE_CHECK_INTERVAL_MS);
    return newWorkbox;
  };

  return {
    subscribe(listener) {
      if ('serviceWorker' in navigator) workbox ??= registerServiceWorker();
      workbox?.addEventListener('waiting', listener);
      return () => workbox?.removeEventListener('waiting', listener);
    },

    async install() {
      const registration = await navigator.serviceWorker.getRegistration();
      if (!registration?.waiting) return location.reload();
      workbox?.addEventListener('controlling', () => location.reload());
      workbox?.messageSkipWaiting();
    },
  };
}
