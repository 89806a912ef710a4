export type SchoolPorts = Record<never, never>;
