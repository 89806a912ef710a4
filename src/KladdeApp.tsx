import { useEffect, useState, type ReactElement } from 'react';

import { Deferred, ErrorBoundary } from './components';
import { AppProviders } from './components/AppProviders';
import { PlatformChrome } from './components/PlatformChrome';
import { SiteGate } from './components/site/SiteGate';
import { WhileUnlocked } from './components/WhileUnlocked';
import { useStartup } from './hooks/useStartup';
import { useAppSelector } from './hooks/useStore';
import { AppNavigator } from './navigation/AppNavigator';
import { NavigationStateCache } from './navigation/navigationStateCache';
import type { Ports } from './ports';
import { MaterialPrefetch } from './screens/library/MaterialPrefetch';
import { SessionGate } from './screens/session/SessionGate';
import type { AppStore } from './store';
import { selectSessionPhase } from './store/session';

interface KladdeAppProps {
  ports: Ports;
  store: AppStore;
}

function SessionRoot(): ReactElement {
  const [stateCache] = useState(() => new NavigationStateCache());
  const isSignedOut = useAppSelector((state) => selectSessionPhase(state) === 'signedOut');

  useEffect(() => {
    if (isSignedOut) stateCache.clearState();
  }, [isSignedOut, stateCache]);

  return (
    <SessionGate>
      <AppNavigator stateCache={stateCache} />
      <WhileUnlocked>
        <Deferred>
          {/* Today reports unreadable lessons. Here they must not hide Settings and the backup. */}
          <ErrorBoundary renderFallback={() => null}>
            <MaterialPrefetch />
          </ErrorBoundary>
        </Deferred>
      </WhileUnlocked>
    </SessionGate>
  );
}

export function KladdeApp({ ports, store }: KladdeAppProps): ReactElement | null {
  const isReady = useStartup(store);
  if (!isReady) return null;

  return (
    <AppProviders ports={ports} store={store}>
      <PlatformChrome />
      <ErrorBoundary>
        <SiteGate>
          <SessionRoot />
        </SiteGate>
      </ErrorBoundary>
    </AppProviders>
  );
}
