import type { IconName } from '../config/icons';

/** The root stack's first route, which holds the tab navigator. */
export const TABS_ROUTE = 'Tabs';

export const TAB_NAMES = ['Today', 'Classes', 'Library', 'Settings'] as const;

export type TabName = (typeof TAB_NAMES)[number];

const TAB_ICONS = {
  Today: 'today',
  Classes: 'people',
  Library: 'library',
  Settings: 'settings',
} as const;

export function getTabIcon(tab: TabName, isActive: boolean): IconName {
  return isActive ? TAB_ICONS[tab] : `${TAB_ICONS[tab]}-outline`;
}

export function isTabName(routeName: string | undefined): routeName is TabName {
  return TAB_NAMES.some((tab) => tab === routeName);
}
