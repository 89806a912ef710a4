import { createLazyComponent } from '../../components/lazyComponent';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import type { RouteTable } from './routeTable';

export type SettingsParamList = {
  Settings: undefined;
  SyncStatus: undefined;
  Conflicts: undefined;
  RecentlyDeleted: undefined;
};

const loadSyncScreens = () => import('../../screens/sync');

export const settingsRoutes: RouteTable<SettingsParamList> = {
  Settings: { path: 'settings', component: SettingsScreen },
  SyncStatus: {
    path: 'settings/sync',
    component: createLazyComponent(loadSyncScreens, 'SyncStatusScreen'),
  },
  Conflicts: {
    path: 'settings/conflicts',
    component: createLazyComponent(loadSyncScreens, 'ConflictsScreen'),
  },
  RecentlyDeleted: {
    path: 'settings/deleted',
    component: createLazyComponent(loadSyncScreens, 'RecentlyDeletedScreen'),
  },
};
