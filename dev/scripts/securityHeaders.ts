import fs from 'node:fs';
import type { ServerResponse } from 'node:http';
import path from 'node:path';

import { LOOPBACK_HOST } from '../addresses';
import { ROOT_DIRECTORY } from './environment';

const HEADERS_TEXT = fs
  .readFileSync(path.join(ROOT_DIRECTORY, 'public/_headers'), 'utf8')
  .replace('connect-src', `connect-src http://${LOOPBACK_HOST}:*`);

/** Sets the headers of the release site, with the emulators added to the allowed connections. */
export function setSecurityHeaders(response: ServerResponse): void {
  for (const [, name = '', value = ''] of HEADERS_TEXT.matchAll(/^ +([\w-]+): (.+)$/gm)) {
    response.setHeader(name, value);
  }
}
