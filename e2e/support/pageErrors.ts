import type { BrowserContext } from '@playwright/test';

import { LOOPBACK_HOST } from '../../dev/addresses';

const ALLOWED_HOSTS = ['localhost', LOOPBACK_HOST];

/** Adds every console error, uncaught error and request to another host to `errors`. */
export function collectPageErrors(context: BrowserContext, errors: Set<string>): void {
  context.on('weberror', (webError) => {
    const { message, stack } = webError.error();
    errors.add(`Uncaught error: ${stack || message}`);
  });
  context.on('console', (message) => {
    const { url } = message.location();
    // Chromium itself logs each refused or offline emulator request, which the app has to handle.
    const isFailedEmulatorRequest =
      message.text().startsWith('Failed to load resource') &&
      url.startsWith(`http://${LOOPBACK_HOST}:`);
    if (message.type() === 'error' && !isFailedEmulatorRequest) {
      errors.add(`Console error: ${message.text()} (${url})`);
    }
  });
  context.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && !ALLOWED_HOSTS.includes(hostname)) {
      errors.add(`Request to another host: ${request.url()}`);
    }
  });
}
