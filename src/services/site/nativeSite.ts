import type { SitePorts } from '../../ports/sitePorts';

const doNothing = (): void => {};

/** A phone app has one instance and permanent storage, and its app store delivers the updates. */
export const nativeSitePorts: SitePorts = {
  tabLock: {
    getStatus: () => 'active',
    subscribe: () => doNothing,
    requestTakeover: doNothing,
    release: doNothing,
  },
  siteUpdate: { subscribe: () => doNothing, install: () => Promise.resolve() },
  persistentStorage: { request: () => Promise.resolve() },
};
