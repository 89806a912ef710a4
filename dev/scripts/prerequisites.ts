import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';
import which from 'which';

import type { ServerPorts } from '../addresses';

const CHROMIUM_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function assertEmulatorsInstalled(): void {
  // macOS has a `java` command even without a runtime, so finding it on the PATH is not enough.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error('Java was not found. The Firestore emulator needs Java 17 or later.');
  }
  if (!which.sync('firebase', { nothrow: true })) {
    throw new Error('The Firebase CLI was not found. Run: npm install --global firebase-tools@14');
  }
}

export function findChromium(): string {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  for (const command of commands) {
    const executablePath = which.sync(command, { nothrow: true });
    if (executablePath) return executablePath;
  }
  throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.');
}

export async function isPortListening(port: number): Promise<boolean> {
  const socket = net.connect({ port, host: 'localhost', autoSelectFamily: true });
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export async function assertPortsFree(ports: ServerPorts): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    if (await isPortListening(port)) {
      throw new Error(
        `Port ${port} (${name}) is in use. Stop the process that holds it, or set KLADDE_PORT_OFFSET to another multiple of 10.`,
      );
    }
  }
}
