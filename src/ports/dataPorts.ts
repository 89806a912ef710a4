export type DataPorts = Record<never, never>;
