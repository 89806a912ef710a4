import type { SitePorts } from '../../ports/sitePorts';
import { createSiteUpdate } from './siteUpdate.web';
import { createTabLock } from './tabLock.web';

export function createSitePorts(): SitePorts {
  return {
    tabLock: createTabLock(),
    siteUpdate: createSiteUpdate(),
    persistentStorage: {
      async request() {
        await navigator.storage.persist();
      },
    },
  };
}
