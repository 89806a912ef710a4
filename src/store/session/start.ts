import type { AppThunk } from '../thunk';
import { handleSignIn, handleSignInExpiry, restoreAccount } from './account';
import { handleSignInLink } from './emailLink';
import { finishLocking, lockApp } from './lock';

/** Restores the account and follows the sign-in. The returned function stops that and locks. */
export function startSession(): AppThunk<() => void> {
  return (dispatch, _getState, { ports }) => {
    void ports.screenPrivacy.hideInAppSwitcher();
    // Shortens the unlock, which reports a failure to start the engine.
    void Promise.allSettled([ports.sql.preloadEngine()]);
    void dispatch(restoreAccount());
    const subscriptions = [
      ports.auth.subscribe(
        (user) => void dispatch(user ? handleSignIn(user) : handleSignInExpiry()),
      ),
      ports.auth.subscribeToSignInLinks((url) => void dispatch(handleSignInLink(url))),
    ];
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      dispatch(lockApp());
      void dispatch(finishLocking());
    };
  };
}
