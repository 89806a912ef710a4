export {
  createAccountKeys,
  downloadKeys,
  removeAccountKeys,
  unlockWithRecoveryCode,
} from './accountKeys';
export { disableBiometrics, enableBiometrics, unlockWithBiometrics } from './biometricKey';
export {
  addStoredUid,
  getActiveAccountItem,
  getPendingEmailItem,
  listStoredUids,
  removeStoredUid,
  type Account,
} from './deviceAccounts';
export { hasDeviceKeys, saveDeviceKeys, unlockWithPin } from './deviceKeys';
export { KeyError, type KeyErrorCode } from './keyError';
export type { KeyPorts } from './keyPorts';
export {
  DEFAULT_LOCK_SETTINGS,
  readLockSettings,
  updateLockSettings,
  type LockSettings,
} from './lockSettings';
export { findPinProblem, getPinPolicy, type PinPolicy } from './pinPolicy';
export { getPinDelayMs } from './pinThrottle';
export {
  createSecretCode,
  deriveKeyFromSecret,
  formatSecretCode,
  normalizeSecretCode,
  parseSecretCode,
} from './secretCode';
export { fetchServerKey, reconcileServerKey, replaceRecoveryCode } from './serverKey';
