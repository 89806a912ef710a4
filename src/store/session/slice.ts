import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AuthErrorCode } from '../../ports/auth';
import { DEFAULT_LOCK_SETTINGS, type Account, type LockSettings } from '../../storage/keys';

export type SessionPhase =
  | 'loading'
  /** Secure storage could not be read or written. */
  | 'storageFailed'
  | 'signedOut'
  /** The device has no keys for the account, and asks whether the server has. */
  | 'checkingKey'
  | 'keyCheckFailed'
  /** The account has no key yet. */
  | 'settingUp'
  /** The server has a key, which this device needs the recovery code for. */
  | 'enrolling'
  | 'locked'
  /** The screens unmount and save pending text while the database is still open. */
  | 'locking'
  | 'unlocked';

export type LockCause = 'user' | 'timeout';

export interface SignInLinkState {
  url: string;
  status: 'pending' | 'needsEmail' | 'invalid' | 'closed';
  /** The address of the attempt that failed with `error`. */
  email?: string;
  error?: AuthErrorCode;
}

export interface SessionState {
  phase: SessionPhase;
  account: Account | null;
  isSignInExpired: boolean;
  lockSettings: LockSettings;
  /** Why the app was last locked, or null if it has been locked since the account was entered. */
  lockCause: LockCause | null;
  signInLink: SignInLinkState | null;
  /** Another device created the account's first key during set-up on this one. */
  hasSetUpConflict: boolean;
}

const initialState: SessionState = {
  phase: 'loading',
  account: null,
  isSignInExpired: false,
  lockSettings: DEFAULT_LOCK_SETTINGS,
  lockCause: null,
  signInLink: null,
  hasSetUpConflict: false,
};

const slice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    phaseChanged(state, { payload }: PayloadAction<SessionPhase>) {
      state.phase = payload;
    },
    accountEntered: (
      { signInLink },
      { payload }: PayloadAction<Pick<SessionState, 'account' | 'phase' | 'lockSettings'>>,
    ) => ({ ...initialState, ...payload, signInLink }),
    accountLeft: ({ signInLink }): SessionState => ({
      ...initialState,
      phase: 'signedOut',
      signInLink,
    }),
    signInRenewed(state, { payload }: PayloadAction<Account>) {
      state.account = payload;
      state.isSignInExpired = false;
    },
    signInExpired(state) {
      state.isSignInExpired = true;
    },
    lockRequested(state, { payload }: PayloadAction<LockCause>) {
      if (state.phase !== 'unlocked') return;
      state.phase = 'locking';
      state.lockCause = payload;
    },
    lockSettingsChanged(state, { payload }: PayloadAction<Partial<LockSettings>>) {
      Object.assign(state.lockSettings, payload);
    },
    signInLinkChanged(state, { payload }: PayloadAction<SignInLinkState>) {
      state.signInLink = payload;
    },
    signInLinkClosed(state) {
      state.signInLink &&= { url: state.signInLink.url, status: 'closed' };
    },
    setUpConflicted(state) {
      state.phase = 'enrolling';
      state.hasSetUpConflict = true;
    },
  },
});

export const sessionActions = slice.actions;
export const sessionReducer = slice.reducer;
