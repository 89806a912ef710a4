import { createStore } from '../../../src/store';
import { selectSyncReason, selectSyncSummary } from '../../../src/store/sync/selectors';
import { syncStatusChanged } from '../../../src/store/sync/slice';
import { createTestPorts } from '../../support/ports';

describe('the sync summary and its reason', () => {
  it.each([
    [{}, 'synced', null],
    [{ pendingCount: 3 }, 'pending', 'uploading'],
    [{ pendingCount: 3, isOffline: true, lastError: 'unavailable' }, 'pending', 'offline'],
    [{ pendingCount: 3, lastError: 'refused' }, 'pending', 'refused'],
    [{ pendingCount: 3, hasError: true }, 'error', 'failedItems'],
    [{ pendingCount: 3, needsSignIn: true }, 'needsSignIn', 'signInExpired'],
    [{ lastError: 'keyMismatch' }, 'error', 'keyMismatch'],
    [{ quarantinedCount: 1 }, 'error', null],
    [{ firstDownload: { downloadedCount: 0 } }, 'downloading', null],
  ])('are, for %j, %s and %s', (status, summary, reason) => {
    const { dispatch, getState } = createStore(createTestPorts());
    dispatch(syncStatusChanged({ ...getState().sync, ...status }));
    expect([selectSyncSummary(getState()), selectSyncReason(getState())]).toEqual([
      summary,
      reason,
    ]);
  });
});
