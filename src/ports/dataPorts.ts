import type { RemotePort } from './remote';
import type { SqlPort } from './sql';

export interface DataPorts {
  sql: SqlPort;
  remote: RemotePort;
}
