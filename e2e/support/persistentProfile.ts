import { chromium } from '@playwright/test';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { getLaunchOptions } from '../../dev/scripts/chromium';
import { Device } from './device';
import { test as base } from './fixtures';

interface PersistentProfile {
  /** Starts a browser on the profile. Only one may run at a time. */
  launchBrowser(): Promise<Device>;
  /** Returns the contents of the profile's files that hold what the site has stored. */
  readSiteFiles(): Promise<Buffer[]>;
}

/** A context made by `newContext` stores in memory, so tests of the disk need a real profile. */
export const test = base.extend<{ profile: PersistentProfile }>({
  profile: async ({ account, prepareContext }, use) => {
    const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'kladde-profile-'));
    let context;
    await use({
      async launchBrowser() {
        // A killed browser leaves its lock behind, which counts as held until its pid is reaped.
        await fs.rm(path.join(directory, 'SingletonLock'), { force: true });
        context = await chromium.launchPersistentContext(directory, getLaunchOptions());
        await prepareContext(context);
        return new Device(await context.newPage(), account, false);
      },
      async readSiteFiles() {
        const options = { recursive: true, withFileTypes: true } as const;
        const entries = await fs.readdir(path.join(directory, 'Default'), options);
        const files = entries.filter((entry) => entry.isFile());
        return Promise.all(files.map((file) => fs.readFile(path.join(file.parentPath, file.name))));
      },
    });
    await context?.close();
    await fs.rm(directory, { recursive: true, force: true, maxRetries: 10 });
  },
});

/** Returns a function that sends SIGKILL to every process of the browser that runs `device`. */
export async function prepareBrowserKill(device: Device): Promise<() => Promise<void>> {
  const client = await device.context.browser().newBrowserCDPSession();
  const { processInfo } = await client.send('SystemInfo.getProcessInfo');
  const browserPid = processInfo.find(({ type }) => type === 'browser').id;
  return async () => {
    const closed = device.context.waitForEvent('close');
    // Playwright starts the browser as the leader of a new process group.
    process.kill(-browserPid, 'SIGKILL');
    await closed;
  };
}
