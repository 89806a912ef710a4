import {
  getStateFromPath,
  type LinkingOptions,
  type NavigatorScreenParams,
  type ParamListBase,
} from '@react-navigation/native';
import { Platform } from 'react-native';

import { appRoutes, getParentTab } from './routes';
import { TABS_ROUTE, isTabName } from './tabs';

type RootParamList = { [TABS_ROUTE]: NavigatorScreenParams<ParamListBase> };

function getPaths(isIncluded: (routeName: string) => boolean): Record<string, string> {
  const entries = Object.entries(appRoutes).filter(([name]) => isIncluded(name));
  return Object.fromEntries(entries.map(([name, { path }]) => [name, path]));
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
    const state = getStateFromPath(path, config);
    const route = state?.routes[0];
    if (!route || route.name === TABS_ROUTE) return state;
    const tabs = { name: TABS_ROUTE, state: { routes: [{ name: getParentTab(route.name) }] } };
    return { index: 1, routes: [tabs, route] };
  },
};
