export type ExportPorts = Record<never, never>;
