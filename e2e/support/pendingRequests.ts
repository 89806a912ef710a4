import type { Page, Request } from '@playwright/test';
import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;

/** Chromium reports no end for some requests, such as one whose response is never read. */
const TIMEOUT_MS = 10_000;

/** Returns a function that waits until `page` has no unfinished request to `origin`. */
export function trackRequests(page: Page, origin: string): () => Promise<void> {
  const pendingRequests = new Set<Request>();
  page.on('request', (request) => {
    if (request.isNavigationRequest()) pendingRequests.clear();
    if (request.url().startsWith(origin)) pendingRequests.add(request);
  });
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));

  return async () => {
    const deadlineMs = performance.now() + TIMEOUT_MS;
    while (pendingRequests.size > 0 && performance.now() < deadlineMs)
      await delay(POLL_INTERVAL_MS);
  };
}
