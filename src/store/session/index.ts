export { checkServerKey, restoreAccount, signOut, wipeLocalAccount } from './account';
export { completeSignIn, sendSignInLink } from './emailLink';
export { recoverAccount, setUpAccount, verifyRecoveryCode } from './enrolment';
export { finishLocking, lockApp, readPinDelayMs, unlockByBiometrics, unlockByPin } from './lock';
export {
  activateRecoveryCode,
  changePin,
  setAutoLockMinutes,
  setBiometricUnlock,
  verifyBiometrics,
  verifyPin,
} from './security';
export {
  selectAccount,
  selectHasSetUpConflict,
  selectIsLockedByUser,
  selectIsSignInExpired,
  selectLockSettings,
  selectSessionPhase,
  selectSignInLink,
} from './selectors';
export { sessionActions, type SessionPhase, type SignInLinkState } from './slice';
export { startSession } from './start';
