import { z } from 'zod';

import type { SitePorts } from '../../ports/sitePorts';
import { createSiteUpdate } from './siteUpdate.web';
import { createTabLock } from './tabLock.web';

// The site's Content Security Policy forbids the `new Function` that zod compiles parsers with.
z.config({ jitless: true });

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
