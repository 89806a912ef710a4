import type { Table } from '../../domain/records';
import type { QuarantinedDownload } from '../../storage/quarantine';
import type { RecordReference } from '../../storage/recordRepository';
import type { SyncQueueItem } from '../../storage/syncQueue';
import type { ConflictNotice, HistoryEntry } from '../../sync/syncController';
import type { AppThunk } from '../thunk';
import { syncStatusChanged } from './slice';

/** Copies the status of the attached session into the state until that session is detached. */
export function mirrorSyncStatus(): AppThunk {
  return (dispatch, _getState, { dataSession }) => {
    const session = dataSession.get();
    dispatch(syncStatusChanged(session.sync.getStatus()));
    session.sync.subscribe((status) => {
      if (dataSession.current === session) dispatch(syncStatusChanged(status));
    });
  };
}

export function syncNow(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { dataSession }) => dataSession.get().sync.syncNow();
}

export function listQueueItems(): AppThunk<Promise<SyncQueueItem[]>> {
  return async (_dispatch, _getState, { dataSession }) => dataSession.get().sync.listQueueItems();
}

export function listQuarantinedDownloads(): AppThunk<Promise<QuarantinedDownload[]>> {
  return async (_dispatch, _getState, { dataSession }) =>
    dataSession.get().sync.listQuarantinedDownloads();
}

export function dismissQuarantinedDownloads(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { dataSession }) =>
    dataSession.get().sync.dismissQuarantinedDownloads();
}

export function dismissConflictNotices(
  notices: readonly ConflictNotice[],
): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { dataSession }) =>
    dataSession.get().sync.dismissConflictNotices(notices);
}

export function resolveConflict(
  reference: RecordReference,
  conflictId: string,
  resolution: 'take' | 'dismiss',
): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { dataSession }) =>
    dataSession.get().records.resolveConflict(reference, conflictId, resolution);
}

export function loadHistory<T extends Table>(
  table: T,
  id: string,
): AppThunk<Promise<HistoryEntry<T>[]>> {
  return async (_dispatch, _getState, { dataSession }) =>
    dataSession.get().sync.loadHistory(table, id);
}
