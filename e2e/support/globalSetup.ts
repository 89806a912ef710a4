import { assertBackendCanStart, startBackend } from '../../dev/scripts/backend';
import { exportSite, serveSite } from '../../dev/scripts/devSite';
import {
  DEV_DIRECTORY,
  getClientEnvironment,
  TEST_PORTS,
  TEST_SITE_DIRECTORY,
  USES_DEV_SERVER,
} from '../../dev/scripts/environment';

export default async function startServers() {
  let stopServers;
  if (!USES_DEV_SERVER) {
    await assertBackendCanStart(TEST_PORTS);
    const [backend] = await Promise.all([
      startBackend(TEST_PORTS),
      exportSite(DEV_DIRECTORY, TEST_SITE_DIRECTORY),
    ]);
    const site = await serveSite(TEST_SITE_DIRECTORY, TEST_PORTS.site);
    stopServers = () => Promise.all([site.stop(), backend.stop()]);
  }
  Object.assign(process.env, getClientEnvironment(TEST_PORTS));
  return stopServers;
}
