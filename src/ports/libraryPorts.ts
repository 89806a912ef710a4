export type LibraryPorts = Record<never, never>;
