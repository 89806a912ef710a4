import type { CryptoPort } from './crypto';

export interface SessionPorts {
  crypto: CryptoPort;
}
