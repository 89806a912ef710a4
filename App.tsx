import { initializeApp } from 'firebase/app';
import type { ComponentType } from 'react';

import { MissingSettings } from './src/components/site/MissingSettings';
import { listMissingVariables, readFirebaseSettings } from './src/config/firebaseSettings';
import { KladdeApp } from './src/KladdeApp';
import { createPorts } from './src/services/createPorts';
import { createStore } from './src/store';

/** Connects the real adapters to the configured Firebase project and returns the root component. */
export function createApp(): ComponentType {
  const settings = readFirebaseSettings();
  const missingVariables = listMissingVariables(settings);
  if (missingVariables.length > 0) {
    return function UnconfiguredApp() {
      return <MissingSettings variableNames={missingVariables} />;
    };
  }

  const ports = createPorts(initializeApp(settings));
  const store = createStore(ports);
  return function App() {
    return <KladdeApp ports={ports} store={store} />;
  };
}
