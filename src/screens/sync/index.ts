// These screens share their record descriptions, so they load on demand as one chunk.
export { ConflictsScreen } from './ConflictsScreen';
export { RecentlyDeletedScreen } from './deleted/RecentlyDeletedScreen';
export { SyncStatusScreen } from './SyncStatusScreen';
