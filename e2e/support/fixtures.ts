import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
} from '@playwright/test';

import { createAccount, type Teacher } from '../../dev/sampleTeacher';
import { USES_DEV_SERVER } from '../../dev/scripts/environment';
import { Device } from './device';
import { collectPageErrors } from './pageErrors';

interface Options {
  /** The time at which the clocks of all devices start. They run at normal speed from there. */
  startTime: string;
  /** Matches the console errors, uncaught errors and foreign requests that a test provokes. */
  expectedErrors: RegExp | undefined;
}

interface Fixtures {
  /** The credentials of an account that no other test uses. */
  account: Teacher;
  /** Installs the shared clock and the error check in a context that a test created itself. */
  prepareContext: (context: BrowserContext) => Promise<void>;
  /** The profile of `page`, before it has opened the site. */
  device: Device;
  /** `device`, signed in to the new `account` and unlocked. */
  teacher: Device;
  /** Opens another profile. Its `signIn()` enrols it in `account`, unless given another account. */
  openDevice: (options?: BrowserContextOptions & { account?: Teacher }) => Promise<Device>;
}

/** Removing a route fails the requests in flight, which is no fault of the app. */
async function detachFromContext(context: BrowserContext): Promise<void> {
  context.removeAllListeners('console');
  context.removeAllListeners('weberror');
  await context.unrouteAll({ behavior: 'ignoreErrors' });
}

export const test = base.extend<Options & Fixtures>({
  // A Wednesday, during the first period.
  startTime: ['2027-03-10T08:10:00+01:00', { option: true }],
  expectedErrors: [undefined, { option: true }],

  account: async ({}, use) => use(createAccount()),

  prepareContext: async ({ startTime, expectedErrors }, use) => {
    const errors = new Set<string>();
    const clockOffsetMs = Date.parse(startTime) - Date.now();
    await use(async (context) => {
      collectPageErrors(context, errors);
      await context.clock.install({ time: Date.now() + clockOffsetMs });
      // Without Metro's sockets, editing a file does not reload a running test.
      if (USES_DEV_SERVER) await context.routeWebSocket(/\/(hot|message)/, () => {});
    });
    expect([...errors].filter((error) => !expectedErrors?.test(error))).toEqual([]);
  },

  context: async ({ context, prepareContext }, use) => {
    await prepareContext(context);
    await use(context);
    await detachFromContext(context);
  },

  device: async ({ page, account, serviceWorkers }, use) =>
    use(new Device(page, account, serviceWorkers === 'allow' && !USES_DEV_SERVER)),

  teacher: async ({ device }, use) => {
    await device.signIn();
    await use(device);
  },

  openDevice: async ({ browser, account, prepareContext, serviceWorkers }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async ({ account: deviceAccount = account, ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      await prepareContext(context);
      const hasServiceWorker = serviceWorkers === 'allow' && !USES_DEV_SERVER;
      return new Device(await context.newPage(), deviceAccount, hasServiceWorker);
    });
    for (const context of contexts) {
      await detachFromContext(context);
      await context.close();
    }
  },
});
