import type { RootState } from '..';
import type { Account, LockSettings } from '../../storage/keys';
import type { SessionPhase, SignInLinkState } from './slice';

export function selectSessionPhase(state: RootState): SessionPhase {
  return state.session.phase;
}

export function selectAccount(state: RootState): Account | null {
  return state.session.account;
}

/** For thunks that run only while an account is active. */
export function requireUid(state: RootState): string {
  if (!state.session.account) throw new Error('No account is active');
  return state.session.account.uid;
}

export function selectIsSignInExpired(state: RootState): boolean {
  return state.session.isSignInExpired || state.sync.needsSignIn;
}

export function selectLockSettings(state: RootState): LockSettings {
  return state.session.lockSettings;
}

export function selectIsLockedByUser(state: RootState): boolean {
  return state.session.lockCause === 'user';
}

export function selectSignInLink(state: RootState): SignInLinkState | null {
  return state.session.signInLink;
}

export function selectHasSetUpConflict(state: RootState): boolean {
  return state.session.hasSetUpConflict;
}
