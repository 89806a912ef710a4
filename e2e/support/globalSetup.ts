import {
  getClientEnvironment,
  TEST_PORTS,
  TEST_SITE_DIRECTORY,
  USES_DEV_SERVER,
} from '../../dev/scripts/environment';
import { startExportedStack } from '../../dev/scripts/stack';

/** Playwright calls the returned function after the last test. */
export default async function startServers() {
  if (USES_DEV_SERVER) {
    Object.assign(process.env, getClientEnvironment(TEST_PORTS));
    return undefined;
  }
  const stack = await startExportedStack(TEST_PORTS, TEST_SITE_DIRECTORY);
  return stack.stop;
}
