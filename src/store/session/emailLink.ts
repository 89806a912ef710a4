import { readInviteToken } from '../../domain/schools/inviteLink';
import { AuthError } from '../../ports/auth';
import { getActiveAccountItem, getPendingEmailItem } from '../../storage/keys';
import type { AppThunk } from '../thunk';
import { handleSignIn } from './account';
import { selectSignInLink } from './selectors';
import { sessionActions } from './slice';

/** Rejects with an `AuthError`. */
export function sendSignInLink(email: string, languageCode: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { ports }) => {
    if (!ports.network.isOnline()) throw new AuthError('offline');
    await getPendingEmailItem(ports).write(email);
    await ports.auth.sendSignInLink(email, languageCode);
    dispatch(sessionActions.signInLinkClosed());
  };
}

/**
 * Signs in with the link `url`. Without `typedEmail` it uses the address that this device knows,
 * never one from the link: otherwise a stranger's link would sign the teacher in to a foreign account.
 */
export function completeSignIn(url: string, typedEmail?: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { ports }) => {
    const { signInLinkChanged, signInLinkClosed } = sessionActions;
    const pendingEmailItem = getPendingEmailItem(ports);
    dispatch(signInLinkChanged({ url, status: 'pending' }));
    let email = typedEmail;
    try {
      email ??=
        (await pendingEmailItem.read()) ??
        (await getActiveAccountItem(ports).read())?.email ??
        undefined;
      if (!email) throw new AuthError('emailMismatch');
      await dispatch(handleSignIn(await ports.auth.signInWithLink(email, url)));
      await pendingEmailItem.remove();
      dispatch(signInLinkClosed());
    } catch (cause) {
      const error = cause instanceof AuthError ? cause.code : 'unknown';
      if (error === 'invalidLink') {
        dispatch(signInLinkChanged({ url, status: 'invalid', error }));
      } else if (error === 'emailMismatch' && !typedEmail) {
        dispatch(signInLinkChanged({ url, status: 'needsEmail' }));
      } else {
        dispatch(signInLinkChanged({ url, status: 'needsEmail', email, error }));
      }
    }
  };
}

export function handleSignInLink(url: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // An invite is redeemed by the account that the teacher chooses, so it never signs in by itself.
    const isInvite = readInviteToken(url) !== null;
    if (!isInvite && selectSignInLink(getState())?.url !== url) await dispatch(completeSignIn(url));
  };
}
