import type { DevicePorts } from '../../ports/device';

const POLL_INTERVAL_MS = 5_000;

export interface IdleTimer {
  recordActivity(): void;
  stop(): void;
}

/**
 * Calls `onIdle` once no activity was recorded for `getTimeoutMs()`. It compares clock readings,
 * because timers pause while the app is in the background or the device sleeps.
 */
export function startIdleTimer(
  { clock, lifecycle }: Pick<DevicePorts, 'clock' | 'lifecycle'>,
  getTimeoutMs: (wasInBackground: boolean) => number,
  onIdle: () => void,
): IdleTimer {
  const getNowMs = (): number => clock.getNow().getTime();
  let lastActivityMs = getNowMs();
  let isStopped = false;

  function checkIdleTime(wasInBackground = false): void {
    // The absolute value keeps a clock that is set back from postponing the lock.
    if (isStopped || Math.abs(getNowMs() - lastActivityMs) < getTimeoutMs(wasInBackground)) return;
    stop();
    onIdle();
  }

  function pollIdleTime(): void {
    cancelTimer = clock.startTimer(pollIdleTime, POLL_INTERVAL_MS);
    checkIdleTime();
  }

  function stop(): void {
    isStopped = true;
    cancelTimer();
    unsubscribe();
  }

  let cancelTimer = clock.startTimer(pollIdleTime, POLL_INTERVAL_MS);
  const unsubscribe = lifecycle.subscribe((isForeground) => {
    if (isForeground) checkIdleTime(true);
  });

  return {
    recordActivity() {
      checkIdleTime();
      lastActivityMs = getNowMs();
    },
    stop,
  };
}
