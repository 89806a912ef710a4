import type { Ports } from '../ports';

const SYNC_INTERVAL_MS = 5 * 60_000;
/** Edits that follow each other within this delay share one upload. */
export const EDIT_DEBOUNCE_MS = 2_000;

/** Decides when to sync. Between `stop` and `start` it requests nothing. */
export class SyncTriggers {
  private subscriptions: (() => void)[] = [];
  private cancelCycleTimer: (() => void) | null = null;
  private cancelEditTimer: (() => void) | null = null;

  constructor(
    private readonly ports: Pick<Ports, 'clock' | 'lifecycle' | 'network'>,
    private readonly requestCycle: () => void,
  ) {}

  private get isStarted(): boolean {
    return this.subscriptions.length > 0;
  }

  start(): void {
    if (this.isStarted) return;
    this.subscriptions = [
      this.ports.network.subscribe((isOnline) => {
        if (isOnline) this.requestCycle();
      }),
      this.ports.lifecycle.subscribe((isForeground) => {
        // A phone suspends timers in the background, so a debounced edit is uploaded right away.
        if (isForeground || this.cancelEditTimer) this.flushEdits();
      }),
    ];
    this.requestCycle();
  }

  stop(): void {
    for (const unsubscribe of this.subscriptions.splice(0)) unsubscribe();
    this.cancelCycleTimer?.();
    this.clearEditTimer();
  }

  scheduleAfterEdit(): void {
    if (!this.isStarted) return;
    this.clearEditTimer();
    this.cancelEditTimer = this.ports.clock.startTimer(() => this.flushEdits(), EDIT_DEBOUNCE_MS);
  }

  /** Schedules the next cycle after `retryDelayMs`, or after the regular interval if that is less. */
  scheduleNextCycle(retryDelayMs: number | null): void {
    if (!this.isStarted) return;
    this.cancelCycleTimer?.();
    const delayMs = Math.min(retryDelayMs ?? Infinity, SYNC_INTERVAL_MS);
    this.cancelCycleTimer = this.ports.clock.startTimer(this.requestCycle, delayMs);
  }

  private flushEdits(): void {
    this.clearEditTimer();
    this.requestCycle();
  }

  private clearEditTimer(): void {
    this.cancelEditTimer?.();
    this.cancelEditTimer = null;
  }
}
