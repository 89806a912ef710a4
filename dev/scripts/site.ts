import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import sirv from 'sirv';

import { DEV_FIREBASE_OPTIONS, LOOPBACK_HOST } from '../addresses';
import type { RunningServer } from './emulators';
import { DEV_DIRECTORY, OFFLINE_ENVIRONMENT, ROOT_DIRECTORY } from './environment';
import { isPortListening } from './prerequisites';
import { runCommand } from './runCommand';
import { setSecurityHeaders } from './securityHeaders';

const EXPO_CLI = path.join(ROOT_DIRECTORY, 'node_modules/.bin/expo');
const POLL_INTERVAL_MS = 250;

/** Expo serves a public directory only from within the project root. */
function copyPublicDirectory(): void {
  fs.cpSync(path.join(ROOT_DIRECTORY, 'public'), path.join(DEV_DIRECTORY, 'public'), {
    recursive: true,
  });
}

/** Serves the dev entry with Metro. Resolves once the port accepts connections. */
export async function startMetro(port: number): Promise<RunningServer> {
  copyPublicDirectory();
  const metro = spawn(EXPO_CLI, ['start', '--localhost', `--port=${port}`, '--max-workers=2'], {
    cwd: DEV_DIRECTORY,
    // Headless mode neither downloads the debugger shell nor advertises itself on the network.
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, EXPO_UNSTABLE_HEADLESS: '1' },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const exited = once(metro, 'exit');
  while (!(await isPortListening(port))) {
    if (metro.exitCode !== null || metro.signalCode) throw new Error('Metro did not start.');
    await delay(POLL_INTERVAL_MS);
  }
  return {
    async stop() {
      metro.kill();
      await exited;
    },
  };
}

/** Writes an optimised web build of the Expo root `projectDirectory`, with its service worker. */
async function exportSite(
  projectDirectory: string,
  outputDirectory: string,
  env: Record<string, string> = {},
): Promise<void> {
  await runCommand(
    EXPO_CLI,
    ['export', '--platform=web', '--source-maps', `--output-dir=${outputDirectory}`],
    { cwd: projectDirectory, env },
  );
  await generateServiceWorker(outputDirectory);
}

export async function generateServiceWorker(siteDirectory: string): Promise<void> {
  await runCommand('node', ['scripts/generateServiceWorker.js', siteDirectory]);
}

export function exportDevSite(outputDirectory: string): Promise<void> {
  copyPublicDirectory();
  return exportSite(DEV_DIRECTORY, outputDirectory);
}

/** Exports the release entry with the demo project's settings. */
export function exportReleaseSite(outputDirectory: string): Promise<void> {
  return exportSite(ROOT_DIRECTORY, outputDirectory, {
    EXPO_PUBLIC_FIREBASE_API_KEY: DEV_FIREBASE_OPTIONS.apiKey,
    EXPO_PUBLIC_FIREBASE_APP_ID: DEV_FIREBASE_OPTIONS.appId,
    EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN: DEV_FIREBASE_OPTIONS.authDomain,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: DEV_FIREBASE_OPTIONS.projectId,
  });
}

/** Serves `siteDirectory` on `port`, or on a free port if `port` is 0. */
export async function serveSite(
  siteDirectory: string,
  port: number,
): Promise<RunningServer & { port: number }> {
  const server = http.createServer(
    sirv(siteDirectory, { dev: true, etag: true, single: true, setHeaders: setSecurityHeaders }),
  );
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
