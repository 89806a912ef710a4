import { yieldToEventLoop } from '../../domain/eventLoop';
import type { DatabaseFile } from '../../storage/database/databaseFile';
import { deleteLocalFiles } from '../../storage/files';
import { reconcileServerKey } from '../../storage/keys';
import type { UnlockedKeys } from '../../storage/unlockedKeys';
import { deleteLocalDatabase, openDataSession } from '../../sync/dataSession';
import { attachDataSession, detachDataSession } from '../dataSession';
import { mirrorPendingFiles } from '../pendingFiles';
import { listPendingSaves } from '../pendingSaves';
import { loadAgendaRecords } from '../records/thunks';
import { mirrorSyncStatus } from '../sync/thunks';
import type { AppThunk } from '../thunk';
import { sessionActions } from './slice';

/** Opens the database with `keys`, enters the phase `unlocked` and then starts sync. */
export function openLocalData(
  keys: UnlockedKeys,
  databaseFile?: Promise<DatabaseFile>,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { ports, drafts }) => {
    const session = await openDataSession(ports, keys, databaseFile).catch((error: unknown) => {
      dispatch(sessionActions.phaseChanged('storageFailed'));
      throw error;
    });
    dispatch(attachDataSession(session));
    session.sync.addRestoreHandler(() => reconcileServerKey(ports, keys));
    // Drafts are unreadable if the account was removed from this device since the lock.
    await Promise.allSettled([drafts.decryptDrafts(keys)]);
    // Avoids Today's loading states. After a failure, Today repeats the read and reports it.
    await Promise.allSettled([dispatch(loadAgendaRecords())]);
    dispatch(mirrorSyncStatus());
    dispatch(mirrorPendingFiles());
    dispatch(sessionActions.phaseChanged('unlocked'));
    await yieldToEventLoop();
    session.sync.start();
    // Picks up a recovery code issued on another device. After a failure the next unlock retries.
    if (ports.network.isOnline()) void Promise.allSettled([reconcileServerKey(ports, keys)]);
  };
}

/** Waits for pending saves, encrypts drafts, drops keys and records, and deletes temporary files. */
export function closeLocalData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { ports, dataSession, drafts }) => {
    await Promise.allSettled(dispatch(listPendingSaves()));
    const keys = dataSession.current?.keys;
    if (keys) await Promise.allSettled([drafts.encryptDrafts(keys)]);
    await dispatch(detachDataSession());
    // A file that cannot be deleted now must not block the app. The next start or lock retries.
    await Promise.allSettled([ports.share.removeTemporaryFiles()]);
  };
}

/** Deletes the database and files of `uid`, which must not be open. */
export function deleteLocalData(uid: string): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { ports }) => {
    await deleteLocalDatabase(ports, uid);
    await deleteLocalFiles(ports, uid);
  };
}
