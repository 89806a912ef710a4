export type SitePorts = Record<never, never>;
