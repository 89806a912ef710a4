import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import sirv from 'sirv';

import type { RunningServer } from './emulators';
import { DEV_DIRECTORY, OFFLINE_ENVIRONMENT, ROOT_DIRECTORY } from './environment';
import { isPortListening } from './prerequisites';
import { runCommand } from './runCommand';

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
export async function exportSite(projectDirectory: string, outputDirectory: string): Promise<void> {
  copyPublicDirectory();
  await runCommand(EXPO_CLI, ['export', '--platform=web', `--output-dir=${outputDirectory}`], {
    cwd: projectDirectory,
  });
  await runCommand('node', ['scripts/generateServiceWorker.js', outputDirectory]);
}

export async function serveSite(siteDirectory: string, port: number): Promise<RunningServer> {
  const server = http.createServer(sirv(siteDirectory, { dev: true, etag: true, single: true }));
  await once(server.listen(port, 'localhost'), 'listening');
  return {
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
