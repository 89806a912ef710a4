import { RecentlyDeletedScreen } from '../../screens/deleted/RecentlyDeletedScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { ConflictsScreen } from '../../screens/sync/ConflictsScreen';
import { SyncStatusScreen } from '../../screens/sync/SyncStatusScreen';
import type { RouteTable } from './routeTable';

export type SettingsParamList = {
  Settings: undefined;
  SyncStatus: undefined;
  Conflicts: undefined;
  RecentlyDeleted: undefined;
};

export const settingsRoutes: RouteTable<SettingsParamList> = {
  Settings: { path: 'settings', component: SettingsScreen },
  SyncStatus: { path: 'settings/sync', component: SyncStatusScreen },
  Conflicts: { path: 'settings/conflicts', component: ConflictsScreen },
  RecentlyDeleted: { path: 'settings/deleted', component: RecentlyDeletedScreen },
};
