import {
  getStateFromPath,
  type LinkingOptions,
  type NavigationState,
  type NavigatorScreenParams,
  type ParamListBase,
  type PartialState,
} from '@react-navigation/native';
import { Platform } from 'react-native';

import { appRoutes, getParentTab } from './routes';
import { TABS_ROUTE, isTabName, type TabName } from './tabs';

type RootParamList = { [TABS_ROUTE]: NavigatorScreenParams<ParamListBase> };

function getPaths(isIncluded: (routeName: string) => boolean): Record<string, string> {
  const entries = Object.entries(appRoutes).filter(([name]) => isIncluded(name));
  return Object.fromEntries(entries.map(([name, { path }]) => [name, path]));
}

function buildTabsRoute(tab: TabName): PartialState<NavigationState>['routes'][number] {
  return { name: TABS_ROUTE, state: { routes: [{ name: tab }] } };
}

/** Keeps the browser's URL and history in step with the navigation state. */
export const linking: LinkingOptions<RootParamList> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    screens: {
      [TABS_ROUTE]: { screens: getPaths(isTabName) },
      ...getPaths((name) => !isTabName(name)),
    },
  },
  // Puts a tab beneath a screen that is opened by its URL, so that its back button works.
  getStateFromPath: (path, config) => {
    // The usual start need not wait for every route's pattern to be compiled.
    if (path === '/') return { routes: [buildTabsRoute('Today')] };
    const state = getStateFromPath(path, config);
    const route = state?.routes[0];
    if (!route || route.name === TABS_ROUTE) return state;
    return { index: 1, routes: [buildTabsRoute(getParentTab(route.name)), route] };
  },
};
