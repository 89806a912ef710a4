import type { AuthUser } from '../../ports/auth';
import {
  fetchServerKey,
  getActiveAccountItem,
  getPendingEmailItem,
  hasDeviceKeys,
  readLockSettings,
  removeAccountKeys,
  removeStoredUid,
  type Account,
} from '../../storage/keys';
import type { AppThunk } from '../thunk';
import { closeLocalData, deleteLocalData } from './localData';
import { requireUid, selectAccount, selectIsSignInExpired, selectSessionPhase } from './selectors';
import { sessionActions } from './slice';
import { runTransition } from './transition';

/** Runs a transition that has no form to report to. Its failure replaces the current screen. */
function runAccountTransition(thunk: AppThunk<Promise<void>>): AppThunk<Promise<boolean>> {
  return runTransition(async (dispatch) => {
    try {
      await dispatch(thunk);
      return true;
    } catch {
      dispatch(sessionActions.phaseChanged('storageFailed'));
      return false;
    }
  });
}

/** Decides between set-up and enrolment for an account without keys on this device. */
export function checkServerKey(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { ports }) => {
    const uid = requireUid(getState());
    dispatch(sessionActions.phaseChanged('checkingKey'));
    const phase = await fetchServerKey(ports, uid).then(
      (document) => (document ? ('enrolling' as const) : ('settingUp' as const)),
      () => 'keyCheckFailed' as const,
    );
    const state = getState();
    if (selectAccount(state)?.uid === uid && selectSessionPhase(state) === 'checkingKey') {
      dispatch(sessionActions.phaseChanged(phase));
    }
  };
}

function closeAccount(): AppThunk<Promise<void>> {
  return (dispatch) => {
    dispatch(sessionActions.phaseChanged('loading'));
    return dispatch(closeLocalData());
  };
}

function enterAccount(account: Account): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { ports }) => {
    const [hasKeys, lockSettings] = await Promise.all([
      hasDeviceKeys(ports, account.uid),
      readLockSettings(ports, account.uid),
    ]);
    const phase = hasKeys ? 'locked' : 'checkingKey';
    dispatch(sessionActions.accountEntered({ account, phase, lockSettings }));
    if (!hasKeys) void dispatch(checkServerKey());
  };
}

function leaveAccount(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { ports }) => {
    await getActiveAccountItem(ports).remove();
    await getPendingEmailItem(ports).remove();
    await ports.auth.signOut();
    dispatch(sessionActions.signInLinkClosed());
    dispatch(sessionActions.accountLeft());
  };
}

/** Enters the account stored on this device, locked, without waiting for the network. */
export function restoreAccount(): AppThunk<Promise<boolean>> {
  return runAccountTransition(async (dispatch, _getState, { ports }) => {
    await dispatch(closeAccount());
    const account = await getActiveAccountItem(ports).read();
    if (account) await dispatch(enterAccount(account));
    else dispatch(sessionActions.accountLeft());
  });
}

/** Switches to the account of `user`, or resumes sync if that account is already active. */
export function handleSignIn(user: AuthUser): AppThunk<Promise<boolean>> {
  return runAccountTransition(async (dispatch, getState, { ports, dataSession }) => {
    const activeAccount = selectAccount(getState());
    const isActive = activeAccount?.uid === user.uid;
    if (isActive && !selectIsSignInExpired(getState())) return;

    const role = await ports.auth.getRole().catch(() => 'teacher' as const);
    const account: Account = { ...user, role };
    if (isActive) {
      dispatch(sessionActions.signInRenewed(account));
      void dataSession.current?.sync.syncNow();
    } else {
      await dispatch(closeAccount());
      await dispatch(enterAccount(account));
    }
    await getActiveAccountItem(ports).write(account);
  });
}

/** An account with keys on this device keeps working. One without them has to sign in again. */
export function handleSignInExpiry(): AppThunk<Promise<boolean>> {
  return runAccountTransition(async (dispatch, getState, { ports }) => {
    const account = selectAccount(getState());
    if (!account) return;
    if (await hasDeviceKeys(ports, account.uid)) {
      dispatch(sessionActions.signInExpired());
    } else {
      await getActiveAccountItem(ports).remove();
      dispatch(sessionActions.accountLeft());
    }
  });
}

/** Keeps the encrypted database, queue and keys for the account's next sign-in on this device. */
export function signOut(): AppThunk<Promise<boolean>> {
  return runAccountTransition(async (dispatch) => {
    await dispatch(closeAccount());
    await dispatch(leaveAccount());
  });
}

/**
 * Deletes the keys, database and files of `uid` on this device, and signs out if `uid` is active.
 * Resolves with whether all of it succeeded.
 */
export function wipeLocalAccount(uid: string): AppThunk<Promise<boolean>> {
  return runAccountTransition(async (dispatch, getState, { ports }) => {
    const isActive = selectAccount(getState())?.uid === uid;
    if (isActive) await dispatch(closeAccount());
    // The keys go first, so that whatever an interruption leaves behind is unreadable.
    await removeAccountKeys(ports, uid);
    await dispatch(deleteLocalData(uid));
    await removeStoredUid(ports, uid);
    if (isActive) await dispatch(leaveAccount());
  });
}
