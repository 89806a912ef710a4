import type { RouteTable } from './routeTable';

export type SettingsParamList = {
  Settings: undefined;
  SyncStatus: undefined;
  Conflicts: undefined;
  RecentlyDeleted: undefined;
};

export const settingsRoutes: RouteTable<SettingsParamList> = {};
