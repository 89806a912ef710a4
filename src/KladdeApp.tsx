import type { ReactElement } from 'react';

import { ErrorBoundary } from './components';
import { AppProviders } from './components/AppProviders';
import { PlatformChrome } from './components/PlatformChrome';
import { SiteGate } from './components/site/SiteGate';
import { useStartup } from './hooks/useStartup';
import { AppNavigator } from './navigation/AppNavigator';
import type { Ports } from './ports';
import { SessionGate } from './screens/session/SessionGate';
import type { AppStore } from './store';

interface KladdeAppProps {
  ports: Ports;
  store: AppStore;
}

export function KladdeApp({ ports, store }: KladdeAppProps): ReactElement | null {
  const isReady = useStartup(store);
  if (!isReady) return null;

  return (
    <AppProviders ports={ports} store={store}>
      <PlatformChrome />
      <ErrorBoundary>
        <SiteGate>
          <SessionGate>
            <AppNavigator />
          </SessionGate>
        </SiteGate>
      </ErrorBoundary>
    </AppProviders>
  );
}
