import { expect, type BrowserContext, type Page } from '@playwright/test';

import type { RecordsByTable } from '../../dev/driver';
import { SAMPLE_SIZES, type SampleOptions, type SampleSize } from '../../dev/sample';
import type { Teacher } from '../../dev/sampleTeacher';
import { getSiteOrigin, TEST_PORTS } from '../../dev/scripts/environment';
import type { Table } from '../../src/domain/records';
import { trackRequests } from './pendingRequests';

const SITE_ORIGIN = getSiteOrigin(TEST_PORTS);

/** One browser profile. Its methods arrange a test through the app's thunks, without the screens. */
export class Device {
  readonly context: BrowserContext;
  private readonly waitForSiteRequests: () => Promise<void>;

  constructor(
    readonly page: Page,
    readonly account: Teacher,
    private readonly hasServiceWorker: boolean,
  ) {
    this.context = page.context();
    this.waitForSiteRequests = trackRequests(page, SITE_ORIGIN);
  }

  /** Opens the site, signs in, sets up or enrols the device, and ends unlocked on Today. */
  async signIn() {
    await this.page.goto('/');
    await this.page.evaluate((account) => appDriver.signIn(account), this.account);
  }

  async unlock() {
    await this.page.evaluate((pin) => appDriver.unlock(pin), this.account.pin);
  }

  /** Loads `path` as a new page and unlocks. */
  async openPath(path: string) {
    await this.page.goto(path);
    await this.unlock();
  }

  async reload() {
    await this.page.reload();
    await this.unlock();
  }

  denyCamera() {
    return this.page.evaluate(() => appDriver.denyCamera());
  }

  getUid() {
    return this.page.evaluate(() => appDriver.getUid());
  }

  /** Stores records built with `createRecord`. Grades and slot lessons get their derived ids. */
  saveRecords(recordsByTable: RecordsByTable) {
    return this.page.evaluate((records) => appDriver.saveRecords(records), recordsByTable);
  }

  /** Stores the sample data and resolves with the class ids. The first class is 7b Maths. */
  saveSample(size: SampleSize = 'oneClass', overrides: Partial<SampleOptions> = {}) {
    const options = { ...SAMPLE_SIZES[size], ...overrides };
    return this.page.evaluate((sampleOptions) => appDriver.saveSample(sampleOptions), options);
  }

  /** Reads the stored records of one table, including soft-deleted ones. */
  loadRecords(table: Table, classId: string | null = null) {
    return this.page.evaluate(
      (partition) => appDriver.getDataSession().records.loadPartition(partition),
      { table, classId },
    );
  }

  /** Runs sync cycles until one succeeds and leaves the queue empty. */
  async syncNow() {
    const runCycle = () =>
      this.page.evaluate(async () => {
        const { sync } = appDriver.getDataSession();
        await sync.syncNow();
        return sync.getStatus();
      });
    await expect
      .poll(runCycle, { timeout: 90_000 })
      .toMatchObject({ pendingCount: 0, lastError: null, isOffline: false });
  }

  /** Resolves once the whole site is cached. */
  async waitForServiceWorker() {
    await expect
      .poll(() => this.page.evaluate(() => navigator.serviceWorker.controller?.state), {
        timeout: 90_000,
      })
      .toBe('activated');
  }

  /** Without a service worker, the test runner stands in for its cache and serves the site's files. */
  async goOffline() {
    if (this.hasServiceWorker) {
      await this.waitForServiceWorker();
    } else {
      // Chromium treats a page served this way as public, so it needs this to call the emulators.
      await this.context.grantPermissions(['local-network-access']);
      await this.context.route(`${SITE_ORIGIN}/**`, async (route) =>
        route.fulfill({ response: await route.fetch({ maxRetries: 3 }) }),
      );
    }
    // Going offline would cut off a chunk or a font that is still loading.
    await this.waitForSiteRequests();
    await this.context.setOffline(true);
  }

  async goOnline() {
    await this.context.setOffline(false);
  }
}
