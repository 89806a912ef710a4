import type { RootState } from '..';
import type { SyncErrorCode } from '../../storage/syncQueue';
import type { ConflictNotice, FirstDownloadProgress, SyncStatus } from '../../sync/syncController';
import { selectIsSignInExpired } from '../session/selectors';

export type SyncSummary = 'error' | 'needsSignIn' | 'pending' | 'downloading' | 'synced';

export function selectSyncStatus(state: RootState): SyncStatus {
  return state.sync;
}

export function selectPendingCount(state: RootState): number {
  return state.sync.pendingCount + state.pendingFileCount;
}

export function selectConflictNotices(state: RootState): readonly ConflictNotice[] {
  return state.sync.conflictNotices;
}

export function selectFirstDownload(state: RootState): FirstDownloadProgress | null {
  return state.sync.firstDownload;
}

/** The most urgent fact about sync. */
export function selectSyncSummary(state: RootState): SyncSummary {
  const { hasError, lastError, quarantinedCount, firstDownload } = state.sync;
  // No retry resolves a key mismatch, so it is an error from the first attempt.
  if (hasError || lastError === 'keyMismatch' || quarantinedCount > 0) return 'error';
  if (selectIsSignInExpired(state)) return 'needsSignIn';
  if (selectPendingCount(state) > 0) return 'pending';
  return firstDownload ? 'downloading' : 'synced';
}

/** Why sync is waiting or failing, or null if it is neither. */
export function selectSyncReason(
  state: RootState,
): SyncErrorCode | 'signInExpired' | 'offline' | 'failedItems' | 'uploading' | null {
  const { isOffline, lastError, hasError } = state.sync;
  if (selectIsSignInExpired(state)) return 'signInExpired';
  if (isOffline) return 'offline';
  if (lastError) return lastError;
  if (hasError) return 'failedItems';
  return selectPendingCount(state) > 0 ? 'uploading' : null;
}
