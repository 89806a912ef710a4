export type TabStatus =
  | 'pending'
  /** This tab holds the lock and may open the database. */
  | 'active'
  /** Another tab holds the lock. */
  | 'waiting'
  /** Another tab has requested the lock. This tab must close the database and call `release`. */
  | 'releasing'
  /** The browser is outdated, or the page was not served over HTTPS. */
  | 'unsupported';

/** A browser allows only one tab to open the database. A phone app is always active. */
export interface TabLockPort {
  getStatus(): TabStatus;
  subscribe(listener: () => void): () => void;
  /** Asks the active tab to release the lock. */
  requestTakeover(): void;
  release(): void;
}

export interface SiteUpdatePort {
  /** Caches the site for offline use, and calls `listener` once a new version is downloaded. */
  subscribe(listener: () => void): () => void;
  /** Activates the new version and reloads the page. */
  install(): Promise<void>;
}

export interface PersistentStoragePort {
  /** Asks the browser to exempt the site's data from eviction. */
  request(): Promise<void>;
}

export interface SitePorts {
  tabLock: TabLockPort;
  siteUpdate: SiteUpdatePort;
  persistentStorage: PersistentStoragePort;
}
