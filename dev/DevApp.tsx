import { initializeApp } from 'firebase/app';
import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';

import { KladdeApp } from '../src/KladdeApp';
import { createPorts } from '../src/services/createPorts';
import { nativeSitePorts } from '../src/services/site/nativeSite';
import { createStore } from '../src/store';
import { DEV_FIREBASE_OPTIONS } from './addresses';
import { DevBar } from './DevBar';
import { AppDriver } from './driver';
import { connectEmulators } from './emulatorClient';

/** Connects the real adapters to the emulators and returns the root component. */
export function createDevApp(): ComponentType {
  const app = initializeApp(DEV_FIREBASE_OPTIONS);
  const ports = createPorts(app);
  connectEmulators(app);
  // Only an exported site has a service worker. Metro serves none.
  if (__DEV__) ports.siteUpdate = nativeSitePorts.siteUpdate;

  const store = createStore(ports);
  const driver = new AppDriver(store, ports);
  globalThis.appDriver = driver;

  return function DevApp() {
    return (
      <View style={styles.root}>
        <View style={styles.root}>
          <KladdeApp ports={ports} store={store} />
        </View>
        <DevBar driver={driver} />
      </View>
    );
  };
}

const styles = StyleSheet.create({ root: { flex: 1 } });
