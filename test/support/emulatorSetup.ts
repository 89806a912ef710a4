import { assertBackendCanStart, startBackend } from '../../dev/scripts/backend';
import { getClientEnvironment, TEST_PORTS, USES_DEV_SERVER } from '../../dev/scripts/environment';

export default async function setUpEmulators() {
  if (!USES_DEV_SERVER) {
    await assertBackendCanStart(TEST_PORTS);
    globalThis.testBackend = await startBackend(TEST_PORTS);
  }
  Object.assign(process.env, getClientEnvironment(TEST_PORTS));
}
