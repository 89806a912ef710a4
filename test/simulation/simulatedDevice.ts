import { RemoteError } from '../../src/ports/remote';

/** A device whose server calls wait for the schedule and whose storage fails on demand. */
export class SimulatedDevice {
  /** Requests that timed out on the device and may still reach the server. */
  hungCalls = [];
  storageFault = null;
  hasCrashed = false;
  waitingCall = null;
  private cycle = null;
  private onCycleBlocked = () => {};

  constructor(readonly device) {
    device.interceptSql = (call) => this.interceptSql(call);
    device.interceptRemote = (call) => this.interceptRemote(call);
  }

  /** Starts a cycle unless one is running, and waits until it calls the server or ends. */
  async startCycle() {
    if (this.cycle) return;
    await this.runUntilBlocked(() => {
      this.cycle = this.device.sync().then(() => {
        this.cycle = null;
        this.onCycleBlocked();
      });
    });
  }

  /** Answers the waiting server call, if any, and waits until the cycle calls again or ends. */
  async answerCall(fault = 'none') {
    if (!this.waitingCall) return;
    const { proceed, resolve, reject } = this.waitingCall;
    this.waitingCall = null;
    if (fault === 'lostAcknowledgement') await proceed().catch(() => undefined);
    if (fault === 'hang') this.hungCalls.push(proceed);
    const code = fault === 'refused' || fault === 'unauthenticated' ? fault : 'unavailable';
    await this.runUntilBlocked(() =>
      fault === 'none' ? resolve(proceed()) : reject(new RemoteError(code)),
    );
  }

  async advanceToUpload() {
    await this.startCycle();
    while (this.waitingCall && this.waitingCall.method !== 'commitBatch') await this.answerCall();
  }

  async finishCycle(fault = 'none') {
    for (let callCount = 0; this.waitingCall; callCount++) {
      if (callCount === 1000) throw new Error('The sync cycle does not terminate.');
      await this.answerCall(fault);
    }
  }

  async restartAfterCrash() {
    if (!this.hasCrashed) return;
    await this.finishCycle('unavailable');
    this.hasCrashed = false;
    await this.device.restart();
  }

  private runUntilBlocked(resumeCycle) {
    return new Promise((resolve) => {
      this.onCycleBlocked = resolve;
      resumeCycle();
    });
  }

  private async interceptRemote(call) {
    if (this.hasCrashed) throw new InjectedFault('crash');
    return new Promise((resolve, reject) => {
      this.waitingCall = { ...call, resolve, reject };
      this.onCycleBlocked();
    });
  }

  /** After a crash, the old session has no further effect on storage or server. */
  private async interceptSql({ method, args, proceed }) {
    if (this.hasCrashed) throw new InjectedFault('crash');
    const isFaultDue =
      method === 'executeTransaction' && this.storageFault && this.storageFault.commitCount-- === 0;
    if (!isFaultDue) return proceed();

    const { fault } = this.storageFault;
    this.storageFault = null;
    this.hasCrashed = fault !== 'fullDisk';
    if (fault === 'crashAfterCommit') await proceed();
    if (fault === 'fullDisk') {
      // The transaction fails after its other statements have run, so SQLite must roll them back.
      args[0].push({ sql: 'INSERT INTO missing_table VALUES (1)' });
      await proceed().catch(() => undefined);
    }
    throw new InjectedFault(fault);
  }
}

export class InjectedFault extends Error {}
