import type { FirebaseApp } from 'firebase/app';

import type { DataPorts } from '../../ports/dataPorts';

export function createDataPorts(_app: FirebaseApp): DataPorts {
  return {};
}
