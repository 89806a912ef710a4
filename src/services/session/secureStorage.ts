import * as SecureStore from 'expo-secure-store';

import type { SecureStoragePort } from '../../ports/sessionPorts';

/** Keeps the values out of device backups. */
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export function createSecureStorage(): SecureStoragePort {
  return {
    isHardwareBacked: true,
    getItem: (name) => SecureStore.getItemAsync(name, OPTIONS),
    setItem: (name, value) => SecureStore.setItemAsync(name, value, OPTIONS),
    removeItem: (name) => SecureStore.deleteItemAsync(name, OPTIONS),
  };
}
