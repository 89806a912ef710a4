import { NavigationContainerRefContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

import { isTabName, type TabName } from './tabs';

/** The tab at the bottom of the stack. Works outside the navigators. */
export function useActiveTab(): TabName {
  const container = useContext(NavigationContainerRefContext);
  if (!container) throw new Error('useActiveTab requires a NavigationContainer ancestor');
  const subscribe = useCallback(
    (listener: () => void) => container.addListener('state', listener),
    [container],
  );
  return useSyncExternalStore(subscribe, () => {
    const tabState = container.isReady() ? container.getRootState()?.routes[0]?.state : undefined;
    const routeName = tabState?.routes[tabState.index ?? 0]?.name;
    return isTabName(routeName) ? routeName : 'Today';
  });
}
