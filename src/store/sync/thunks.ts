import { listErasedRecords } from '../../domain/deletedRecords';
import { getClassId, type Table, type TableRecord } from '../../domain/records';
import { buildCascadingRestore } from '../../domain/relations';
import type { QuarantinedDownload } from '../../storage/quarantine';
import type { RecordReference } from '../../storage/recordRepository';
import type { SyncQueueItem } from '../../storage/syncQueue';
import type { ConflictNotice, HistoryEntry } from '../../sync/syncController';
import { getMaterialFiles } from '../materialFiles';
import { readStoredRecords } from '../records/thunks';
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

/** Taking the value "not deleted" also restores the children that were deleted with the record. */
export function resolveConflict(
  entry: TableRecord,
  conflictId: string,
  resolution: 'take' | 'dismiss',
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { dataSession }) => {
    const { records } = dataSession.get();
    const reference = toReference(entry);
    await records.resolveConflict(reference, conflictId, resolution);

    const conflict = entry.record.conflicts?.find(({ id }) => id === conflictId);
    const isRestore = resolution === 'take' && conflict?.field === 'deletedAt' && !conflict.value;
    if (!isRestore || !reference.classId) return;
    const storedRecords = await dispatch(readStoredRecords(reference.classId));
    await records.saveChanges(buildCascadingRestore(entry, storedRecords));
  };
}

export function loadHistory<T extends Table>(
  table: T,
  id: string,
): AppThunk<Promise<HistoryEntry<T>[]>> {
  return async (_dispatch, _getState, { dataSession }) => {
    const { sync } = dataSession.get();
    // Uploading first makes the history end with the value on screen.
    if (sync.getStatus().pendingCount > 0) await sync.syncNow();
    return sync.loadHistory(table, id);
  };
}

/** Empties `targets` and all their children on every device and in the server's log. */
export function eraseWithChildren(targets: readonly TableRecord[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { dataSession }) => {
    const classIds = targets.flatMap(({ table, record }) =>
      table === 'classes' ? record.id : (getClassId(record) ?? []),
    );
    const classRecords = await Promise.all(
      [...new Set(classIds)].map((classId) => dispatch(readStoredRecords(classId))),
    );
    const entries = listErasedRecords(targets, classRecords.flat());
    for (const { table, record } of targets) {
      if (table === 'materials') await dispatch(getMaterialFiles()).markForErasure(record.id);
    }
    await dataSession.get().records.eraseRecords(entries.map(toReference));
  };
}

function toReference({ table, record }: TableRecord): RecordReference {
  return { table, id: record.id, classId: getClassId(record) };
}
