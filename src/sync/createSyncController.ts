import { Mutex } from 'async-mutex';
import isEqual from 'fast-deep-equal';

import type { Ports } from '../ports';
import { Emitter } from '../storage/emitter';
import { listQuarantine, removeCorruptDownloads } from '../storage/quarantine';
import { listQueue } from '../storage/syncQueue';
import { ERROR_ATTEMPT_COUNT, getRetryDelayMs } from './backoff';
import { loadHistory } from './history';
import type { SyncContext } from './syncContext';
import type { ConflictNotice, SyncController, SyncStatus } from './syncController';
import { runSyncCycle, type CycleOutcome } from './syncCycle';
import { SyncTriggers } from './syncTriggers';

/** Runs one cycle at a time and publishes the status. */
export function createSyncController(
  ports: Pick<Ports, 'clock' | 'lifecycle' | 'network'>,
  context: SyncContext,
): SyncController & { scheduleAfterEdit(): void } {
  const { network, clock } = ports;
  const { store } = context;
  const statusEvents = new Emitter<SyncStatus>();
  const restoreHandlers = new Set<() => Promise<void>>();
  const cycleMutex = new Mutex();
  const triggers = new SyncTriggers(ports, () => void requestCycle());

  let queuedCycle: Promise<void> | null = null;
  let isManualSyncQueued = false;
  let isRunning = false;
  let lastOutcome: CycleOutcome = 'success';
  let unsubscribeFromNetwork: (() => void) | null = null;
  let status = buildStatus();
  store.commitEvents.subscribe(publishStatus);

  function buildStatus(): SyncStatus {
    const { pendingCount, quarantinedCount, maxAttempts } = store.summary;
    const { lastSuccessAt, firstDownload, conflictNotices } = store.metadata;
    return {
      pendingCount,
      isRunning,
      isOffline: !network.isOnline(),
      needsSignIn: lastOutcome === 'unauthenticated',
      hasError: maxAttempts >= ERROR_ATTEMPT_COUNT,
      lastError: typeof lastOutcome === 'object' ? lastOutcome.error : null,
      lastSuccessAt,
      firstDownload,
      quarantinedCount,
      conflictNotices,
    };
  }

  function publishStatus(): void {
    const nextStatus = buildStatus();
    if (isEqual(nextStatus, status)) return;
    status = nextStatus;
    statusEvents.emit(status);
  }

  /** Resolves after a cycle that starts later than this call. Concurrent requests share it. */
  function requestCycle(): Promise<void> {
    queuedCycle ??= cycleMutex.runExclusive(async () => {
      const ignoresBackoff = isManualSyncQueued;
      isManualSyncQueued = false;
      queuedCycle = null;
      if (network.isOnline()) {
        isRunning = true;
        publishStatus();
        lastOutcome = await runSyncCycle(context, { network, restoreHandlers, ignoresBackoff });
        isRunning = false;
      }
      triggers.scheduleNextCycle(getNextRetryDelayMs());
      publishStatus();
    });
    return queuedCycle;
  }

  function getNextRetryDelayMs(): number | null {
    if (!network.isOnline() || lastOutcome === 'unauthenticated') return null;
    const { nextRetryAtMs } = store.summary;
    if (nextRetryAtMs === null) return store.metadata.firstDownload ? getRetryDelayMs(1) : null;
    const delayMs = nextRetryAtMs - clock.getNow().getTime();
    // An overdue item may be one whose failure cannot be stored. It must not cause a busy loop.
    return delayMs > 0 ? delayMs : getRetryDelayMs(1);
  }

  function dismissConflictNotices(dismissed: readonly ConflictNotice[]): Promise<void> {
    const getKey = ({ record, conflictId }: ConflictNotice): string => `${record.id}/${conflictId}`;
    const dismissedKeys = new Set(dismissed.map(getKey));
    return store.runTransaction((transaction) => {
      const { conflictNotices } = transaction.metadata;
      transaction.updateMetadata({
        conflictNotices: conflictNotices.filter((notice) => !dismissedKeys.has(getKey(notice))),
      });
    });
  }

  return {
    start() {
      unsubscribeFromNetwork ??= network.subscribe(publishStatus);
      triggers.start();
    },
    stop() {
      unsubscribeFromNetwork?.();
      unsubscribeFromNetwork = null;
      triggers.stop();
    },
    syncNow() {
      isManualSyncQueued = true;
      return requestCycle();
    },
    scheduleAfterEdit: () => triggers.scheduleAfterEdit(),
    getStatus: () => status,
    subscribe: (listener) => statusEvents.subscribe(listener),
    listQueueItems: () => store.runTransaction(listQueue),
    listQuarantinedDownloads: () => store.runTransaction(listQuarantine),
    dismissQuarantinedDownloads: () => store.runTransaction(removeCorruptDownloads),
    dismissConflictNotices,
    loadHistory: (table, id) => loadHistory(context, table, id),
    addRestoreHandler(handler) {
      restoreHandlers.add(handler);
      return () => void restoreHandlers.delete(handler);
    },
  };
}
