import path from 'node:path';

import { getServerPorts, LOOPBACK_HOST, PROJECT_ID, type ServerPorts } from '../addresses';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
export const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache');
export const TEST_SITE_DIRECTORY = path.join(DEV_DIRECTORY, '.cache/test-site');

/** A multiple of 10 below 100 that lets several checkouts run on one machine. */
const PORT_OFFSET = Number(process.env.KLADDE_PORT_OFFSET ?? 0);

/** Whether tests use a running `npm run dev` instead of starting their own servers. */
export const USES_DEV_SERVER = process.env.KLADDE_USE_DEV_SERVER === '1';

export const DEV_PORTS = getServerPorts(8100 + PORT_OFFSET);
export const TEST_PORTS = USES_DEV_SERVER ? DEV_PORTS : getServerPorts(8200 + PORT_OFFSET);
export const BENCH_PORTS = getServerPorts(8300 + PORT_OFFSET);

/** Stops Expo, the Firebase CLI and Google's client libraries from contacting other hosts. */
export const OFFLINE_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
};

export function getSiteOrigin(ports: ServerPorts): string {
  return `http://localhost:${ports.site}`;
}

/** The variables by which Node clients find the emulators on `ports`. */
export function getClientEnvironment(ports: ServerPorts): Record<string, string> {
  return {
    ...OFFLINE_ENVIRONMENT,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FUNCTIONS_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.functions}`,
    GCLOUD_PROJECT: PROJECT_ID,
    OIDC_ISSUER: `http://${LOOPBACK_HOST}:${ports.oidc}`,
  };
}
