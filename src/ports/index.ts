import type { DataPorts } from './dataPorts';
import type { DevicePorts } from './device';
import type { ExportPorts } from './exportPorts';
import type { LibraryPorts } from './libraryPorts';
import type { SchoolPorts } from './schoolPorts';
import type { SessionPorts } from './sessionPorts';
import type { SitePorts } from './sitePorts';

/** Every interface to the outside. An entry point supplies the implementations. */
export type Ports = DevicePorts &
  SessionPorts &
  DataPorts &
  LibraryPorts &
  ExportPorts &
  SchoolPorts &
  SitePorts;
