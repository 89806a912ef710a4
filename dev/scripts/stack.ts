import type { ServerPorts } from '../addresses';
import { assertBackendCanStart, startBackend } from './backend';
import type { RunningServer } from './emulators';
import { getClientEnvironment } from './environment';
import { exportDevSite, serveSite } from './site';

/** Serves an optimised export of the dev entry with an empty backend, and points this process at it. */
export async function startExportedStack(
  ports: ServerPorts,
  siteDirectory: string,
): Promise<RunningServer> {
  await assertBackendCanStart(ports);
  // The emulators have a fixed start-up timeout, which a bundler on the same cores could exhaust.
  await exportDevSite(siteDirectory);
  const site = await serveSite(siteDirectory, ports.site);
  const backend = await startBackend(ports);
  Object.assign(process.env, getClientEnvironment(ports));
  return {
    async stop() {
      await Promise.all([site.stop(), backend.stop()]);
    },
  };
}
