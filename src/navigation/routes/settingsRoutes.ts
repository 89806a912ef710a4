import { lazy } from 'react';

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
    component: lazy(async () => ({ default: (await loadSyncScreens()).SyncStatusScreen })),
  },
  Conflicts: {
    path: 'settings/conflicts',
    component: lazy(async () => ({ default: (await loadSyncScreens()).ConflictsScreen })),
  },
  RecentlyDeleted: {
    path: 'settings/deleted',
    component: lazy(async () => ({ default: (await loadSyncScreens()).RecentlyDeletedScreen })),
  },
};
