import type { ClockPort } from '../../ports/device';
import type { SyncController } from '../syncController';

const RETRY_DELAY_MS = 30_000;

export type TransferTask = () => Promise<void>;

/**
 * Runs one pass over the outstanding tasks at a time: after each cycle of the record sync, whose
 * triggers it thereby shares, on request, and once more shortly after the first failure.
 */
export class TransferScheduler {
  private currentRun: Promise<void> | null = null;
  private isRequested = false;
  private hasFailed = false;
  private isStopped = false;
  private cancelRetry: (() => void) | undefined;
  private readonly unsubscribe: () => void;

  constructor(
    private readonly clock: ClockPort,
    private readonly sync: SyncController,
    private readonly listTasks: () => Promise<TransferTask[]>,
  ) {
    let wasRunning = sync.getStatus().isRunning;
    this.unsubscribe = sync.subscribe(({ isRunning }) => {
      if (wasRunning && !isRunning) void this.requestPass();
      wasRunning = isRunning;
    });
  }

  /** Resolves when no further pass is due. Never rejects. */
  requestPass(): Promise<void> {
    this.isRequested = true;
    return (this.currentRun ??= Promise.resolve().then(() => this.runRequestedPasses()));
  }

  stop(): void {
    this.isStopped = true;
    this.unsubscribe();
    this.cancelRetry?.();
  }

  private canReachServer(): boolean {
    const { isOffline, needsSignIn, lastSuccessAt } = this.sync.getStatus();
    return !this.isStopped && !isOffline && !needsSignIn && lastSuccessAt !== null;
  }

  /** Resolves with whether every task succeeded. A failing task does not hold up the others. */
  private async runPass(): Promise<boolean> {
    let isSuccessful = true;
    for (const runTask of await this.listTasks()) {
      if (!this.canReachServer()) return false;
      await runTask().catch(() => (isSuccessful = false));
    }
    return isSuccessful;
  }

  private async runRequestedPasses(): Promise<void> {
    while (this.isRequested && this.canReachServer()) {
      this.isRequested = false;
      const hadFailed = this.hasFailed;
      this.hasFailed = !(await this.runPass().catch(() => false));
      if (this.hasFailed && !hadFailed && !this.isStopped) {
        this.cancelRetry?.();
        this.cancelRetry = this.clock.startTimer(() => void this.requestPass(), RETRY_DELAY_MS);
      }
    }
    this.currentRun = null;
  }
}
