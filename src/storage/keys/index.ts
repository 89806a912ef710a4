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
export { KeyError } from './keyError';
export {
  DEFAULT_LOCK_SETTINGS,
  readLockSettings,
  updateLockSettings,
  type LockSettings,
} from './lockSettings';
export { findPinProblem, getPinPolicy } from './pinPolicy';
export { getPinDelayMs } from './pinThrottle';
export {
  createSecretCode,
  deriveKeyFromSecret,
  formatSecretCode,
  normalizeSecretCode,
  parseSecretCode,
} from './secretCode';
export { fetchServerKey, reconcileServerKey, replaceRecoveryCode } from './serverKey';
