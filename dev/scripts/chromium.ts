import type { LaunchOptions } from '@playwright/test';

import { LOOPBACK_HOST } from '../addresses';
import { findChromium } from './prerequisites';

/** Launches the installed Chromium with every host but loopback unreachable. */
export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE ${LOOPBACK_HOST}`,
      '--no-proxy-server',
      '--disable-gpu',
      '--disable-quic',
    ],
  };
}
