import type { ClockPort } from '../ports/device';
import type { RemoteAccount } from '../ports/remote';
import type { LocalStore } from '../storage/database/localStore';
import type { PayloadCodec } from './payloadCodec';

/** What the steps of a sync cycle share. */
export interface SyncContext {
  store: LocalStore;
  remote: RemoteAccount;
  codec: PayloadCodec;
  clock: ClockPort;
  keyId: string;
}
