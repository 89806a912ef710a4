import type { FirebaseApp } from 'firebase/app';

import type { Ports } from '../ports';
import { createDataPorts } from './data';
import { createDevicePorts } from './device';
import { createExportPorts } from './export';
import { createLibraryPorts } from './library';
import { createSchoolPorts } from './school';
import { createSessionPorts } from './session';
import { createSitePorts } from './site';

/** Creates the real adapters for the current platform. */
export function createPorts(app: FirebaseApp): Ports {
  return {
    ...createDevicePorts(),
    ...createSessionPorts(app),
    ...createDataPorts(app),
    ...createLibraryPorts(app),
    ...createExportPorts(),
    ...createSchoolPorts(app),
    ...createSitePorts(),
  };
}
