import { AppState } from 'react-native';

import type { ClockPort, DevicePorts, LifecyclePort } from '../../ports/device';
import { filePicker, share } from './files';
import { createNetworkPort } from './network';

const clock: ClockPort = {
  getNow: () => new Date(),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

const lifecycle: LifecyclePort = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS reports 'inactive' while a system prompt, such as Face ID, covers the app.
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};

export function createDevicePorts(): DevicePorts {
  return { clock, lifecycle, network: createNetworkPort(), filePicker, share };
}
