import type { TabLockPort, TabStatus } from '../../ports/sitePorts';

const LOCK_NAME = 'kladde-active-tab';

export function createTabLock(): TabLockPort {
  const listeners = new Set<() => void>();
  const channel = 'locks' in navigator ? new BroadcastChannel(LOCK_NAME) : null;
  let status: TabStatus = channel ? 'pending' : 'unsupported';

  const setStatus = (newStatus: TabStatus): void => {
    status = newStatus;
    listeners.forEach((listener) => listener());
  };

  const holdLockUntilUnload = (): Promise<never> => {
    setStatus('active');
    return new Promise(() => {});
  };

  // The SQLite worker keeps its file handles after a database is closed. Only a reload ends it.
  const release = (): void => location.reload();

  if (channel) {
    void navigator.locks.request(LOCK_NAME, { ifAvailable: true }, (lock) => {
      if (lock) return holdLockUntilUnload();
      setStatus('waiting');
      return navigator.locks.request(LOCK_NAME, holdLockUntilUnload);
    });
    channel.addEventListener('message', () => {
      if (status === 'active') setStatus('releasing');
      // A waiting tab leaves the lock's queue, so that the requesting tab is first in it.
      else if (status === 'waiting') release();
    });
  }

  return {
    getStatus: () => status,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    requestTakeover: () => channel?.postMessage('takeover'),
    release,
  };
}
