import type { FirebaseApp } from 'firebase/app';

import type { ExportPorts } from '../../ports/exportPorts';

export function createExportPorts(_app: FirebaseApp): ExportPorts {
  return {};
}
