import { BackupError } from '../../storage/backup';
import type { DataSession } from '../../sync/dataSession';
import type { AppThunk } from '../thunk';

/** Resolves with the open session once this device has downloaded the account's records. */
export function requireCompleteSession(): AppThunk<Promise<DataSession>> {
  return async (_dispatch, _getState, { dataSession }) => {
    const session = dataSession.get();
    if (session.sync.getStatus().firstDownload) await session.sync.syncNow();
    if (session.sync.getStatus().firstDownload) throw new BackupError('downloading');
    return session;
  };
}
