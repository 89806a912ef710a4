import type { LaunchOptions } from '@playwright/test';

import { LOOPBACK_HOST } from '../addresses';
import { findChromium } from './prerequisites';

/**
 * Launches the installed Chromium with every host but loopback unreachable.
 * `addressMappings` redirects connections from one "host:port" to another.
 */
export function getLaunchOptions(addressMappings: Record<string, string> = {}): LaunchOptions {
  const resolverRules = Object.entries({
    ...addressMappings,
    localhost: LOOPBACK_HOST,
    '*': '~NOTFOUND',
  })
    .map(([from, to]) => `MAP ${from} ${to}`)
    .concat(`EXCLUDE ${LOOPBACK_HOST}`);
  return {
    executablePath: findChromium(),
    args: [
      `--host-resolver-rules=${resolverRules.join(',')}`,
      '--no-proxy-server',
      '--disable-gpu',
      '--disable-quic',
    ],
  };
}
