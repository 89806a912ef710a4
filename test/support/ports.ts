import { createTestDataPorts } from './dataPorts';
import { createTestDevicePorts } from './devicePorts';
import { createTestExportPorts } from './exportPorts';
import { createTestLibraryPorts } from './libraryPorts';
import { createTestSchoolPorts } from './schoolPorts';
import { createTestSessionPorts } from './sessionPorts';
import { createTestSitePorts } from './sitePorts';

/** Every port of one device. `now` is the start of its test clock. */
export const createTestPorts = (now?: Date) => ({
  ...createTestDevicePorts(now),
  ...createTestSessionPorts(),
  ...createTestDataPorts(),
  ...createTestLibraryPorts(),
  ...createTestExportPorts(),
  ...createTestSchoolPorts(),
  ...createTestSitePorts(),
});
