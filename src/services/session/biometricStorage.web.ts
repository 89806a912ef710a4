import type { BiometricStoragePort } from '../../ports/sessionPorts';

/** A browser has no biometric storage, so it unlocks by PIN only. */
export const biometricStorage: BiometricStoragePort = {
  isAvailable: async () => false,
  getItem: async () => null,
  setItem: () => Promise.reject(new Error('Biometric storage is not available in a browser')),
  removeItem: async () => {},
};
