import { isEnrolledAsync } from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';

import type { BiometricStoragePort } from '../../ports/sessionPorts';

/** Values that require authentication must not share a `keychainService` with other values. */
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainService: 'kladde.biometric',
  keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  requireAuthentication: true,
};

export const biometricStorage: BiometricStoragePort = {
  isAvailable: async () => SecureStore.canUseBiometricAuthentication() && isEnrolledAsync(),
  getItem: (name, authenticationPrompt) =>
    SecureStore.getItemAsync(name, { ...OPTIONS, authenticationPrompt }),
  setItem: (name, value, authenticationPrompt) =>
    SecureStore.setItemAsync(name, value, { ...OPTIONS, authenticationPrompt }),
  removeItem: (name) => SecureStore.deleteItemAsync(name, OPTIONS),
};
