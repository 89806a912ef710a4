import { listStoredUids } from '../../storage/keys';
import type { RootState } from '..';
import { wipeLocalAccount } from '../session/account';
import { requireUid, selectAccount, selectIsSignInExpired } from '../session/selectors';
import { selectSyncStatus } from '../sync/selectors';
import type { AppThunk } from '../thunk';
import { callFunction } from './callFunction';

/** Resolves with false on any failure: only the server's confirmation may trigger a wipe. */
function isDeletionConfirmed(uid: string): AppThunk<Promise<boolean>> {
  return (dispatch) =>
    dispatch(callFunction('getAccountStatus', { uid })).then(
      ({ isDeleted }) => isDeleted,
      () => false,
    );
}

/**
 * Deletes the active account on the server and then on this device. Rejects, with nothing deleted
 * locally, unless the server accepted. Resolves with whether the local wipe succeeded.
 */
export function deleteAccount(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const uid = requireUid(getState());
    try {
      await dispatch(callFunction('deleteAccount', { uid }));
    } catch (error) {
      // The server may have accepted a request whose response was lost.
      if (!(await dispatch(isDeletionConfirmed(uid)))) throw error;
    }
    return dispatch(wipeLocalAccount(uid));
  };
}

/** The uid of the active account, unless the server has rejected its sign-in or its sync. */
export function selectAuthorizedUid(state: RootState): string | null {
  const isRejected =
    selectIsSignInExpired(state) || selectSyncStatus(state).lastError === 'refused';
  return isRejected ? null : (selectAccount(state)?.uid ?? null);
}

/** Wipes the accounts on this device that were deleted elsewhere, and returns their count. */
export function wipeDeletedAccounts(): AppThunk<Promise<number>> {
  return async (dispatch, getState, { ports }) => {
    let wipedCount = 0;
    for (const uid of await listStoredUids(ports)) {
      if (uid === selectAuthorizedUid(getState())) continue;
      if (!(await dispatch(isDeletionConfirmed(uid)))) continue;
      if (await dispatch(wipeLocalAccount(uid))) wipedCount += 1;
    }
    return wipedCount;
  };
}
