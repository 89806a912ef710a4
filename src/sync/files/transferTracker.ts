import type { SyncController } from '../syncController';
import type { ChunkTransfer } from './chunkTransfer';

interface ActiveTransfer {
  progress: number;
  isCancelled: boolean;
  completion: Promise<void>;
}

/** Runs at most one transfer per file, tracks its progress and pauses it while records sync. */
export class TransferTracker {
  private readonly transfers = new Map<string, ActiveTransfer>();
  private isStopped = false;

  constructor(
    private readonly sync: SyncController,
    private readonly onChange: () => void,
  ) {}

  /** From 0 to 1, or `null` if the file is not being transferred. */
  getProgress(fileId: string): number | null {
    return this.transfers.get(fileId)?.progress ?? null;
  }

  /** Joins the file's running transfer if there is one. */
  runTransfer(
    fileId: string,
    transferChunks: (beforeChunk: ChunkTransfer['beforeChunk']) => Promise<void>,
  ): Promise<void> {
    const runningTransfer = this.transfers.get(fileId);
    if (runningTransfer) return runningTransfer.completion;

    const beforeChunk = async (progress: number): Promise<void> => {
      transfer.progress = progress;
      this.onChange();
      await this.waitForIdleSync();
      if (this.isStopped || transfer.isCancelled) {
        throw new Error(`The transfer of file ${fileId} was cancelled`);
      }
    };
    const completion = Promise.resolve(beforeChunk)
      .then(transferChunks)
      .finally(() => {
        this.transfers.delete(fileId);
        this.onChange();
      });
    const transfer: ActiveTransfer = { progress: 0, isCancelled: false, completion };
    this.transfers.set(fileId, transfer);
    return completion;
  }

  /** Resolves once the file's transfer has ended, after its current chunk. */
  async cancelTransfer(fileId: string): Promise<void> {
    const transfer = this.transfers.get(fileId);
    if (!transfer) return;
    transfer.isCancelled = true;
    await Promise.allSettled([transfer.completion]);
  }

  stop(): void {
    this.isStopped = true;
  }

  private async waitForIdleSync(): Promise<void> {
    if (!this.sync.getStatus().isRunning) return;
    await new Promise<void>((resolve) => {
      const unsubscribe = this.sync.subscribe(({ isRunning }) => {
        if (isRunning) return;
        unsubscribe();
        resolve();
      });
    });
  }
}
