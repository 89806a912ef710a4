import NetInfo from '@react-native-community/netinfo';

import type { NetworkPort } from '../../ports/device';

export function createNetworkPort(): NetworkPort {
  // The default reachability probe contacts a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  let isOnline = true;
  const listeners = new Set<(isOnline: boolean) => void>();
  NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === null || isConnected === isOnline) return;
    isOnline = isConnected;
    listeners.forEach((listener) => listener(isConnected));
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
