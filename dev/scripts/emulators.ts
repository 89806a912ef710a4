import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import firebaseConfig from '../../firebase.json';
import { LOOPBACK_HOST, PROJECT_ID, type ServerPorts } from '../addresses';
import { CACHE_DIRECTORY, OFFLINE_ENVIRONMENT, ROOT_DIRECTORY } from './environment';

export interface RunningServer {
  stop(): Promise<void>;
}

interface EmulatorOptions {
  ports: ServerPorts;
  functionsEnvironment: Record<string, string>;
  /** Data is imported from here on start and exported on stop. Without it, nothing is kept. */
  dataDirectory?: string;
}

const READY_LINE = 'emulators-ready';
const POLL_INTERVAL_MS = 200;

/**
 * `emulators:exec` shuts down cleanly when its command exits. This command exits when stdin
 * closes, so the emulators also stop, and export their data, if this process is killed.
 */
const WAIT_COMMAND = `node -e "console.log('${READY_LINE}'); process.stdin.resume()"`;

const JAVA_OPTIONS = '-Xms64m -Xmx2g -XX:+UseSerialGC -XX:TieredStopAtLevel=1';

/** The CLI takes ports only from a config file, and resolves paths relative to that file. */
function writeFirebaseConfig(ports: ServerPorts): string {
  const configPath = path.join(ROOT_DIRECTORY, `.firebase-${ports.site}.json`);
  const listenOn = (port: number) => ({ host: LOOPBACK_HOST, port });
  const emulators = {
    auth: listenOn(ports.auth),
    firestore: { ...listenOn(ports.firestore), websocketPort: ports.firestoreWebsocket },
    functions: listenOn(ports.functions),
    hub: listenOn(ports.hub),
    logging: listenOn(ports.logging),
    eventarc: listenOn(ports.eventarc),
    tasks: listenOn(ports.tasks),
    ui: { enabled: false },
    singleProjectMode: false,
  };
  fs.writeFileSync(configPath, JSON.stringify({ ...firebaseConfig, emulators }));
  return configPath;
}

/**
 * Creates a private temp and config directory for the CLI. It isolates the hub's locator file from
 * other instances, and its fresh `motd.fetched` stops the CLI from downloading its daily message.
 */
function createCliDirectory(): string {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'kladde-'));
  fs.mkdirSync(path.join(directory, 'configstore'));
  fs.writeFileSync(
    path.join(directory, 'configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
  return directory;
}

function getPersistenceArguments(dataDirectory?: string): string[] {
  if (!dataDirectory) return [];
  const importArguments = fs.existsSync(dataDirectory) ? [`--import=${dataDirectory}`] : [];
  return [...importArguments, `--export-on-exit=${dataDirectory}`];
}

/** Starts the Auth, Firestore and Functions emulators and resolves once they accept requests. */
export async function startEmulators(options: EmulatorOptions): Promise<RunningServer> {
  const configPath = writeFirebaseConfig(options.ports);
  const cliDirectory = createCliDirectory();
  const logDirectory = path.join(CACHE_DIRECTORY, 'logs', String(options.ports.site));
  fs.mkdirSync(logDirectory, { recursive: true });
  const logPath = path.join(logDirectory, 'emulators.log');
  const logDescriptor = fs.openSync(logPath, 'w');

  const cli = spawn(
    'firebase',
    [
      'emulators:exec',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      `--config=${configPath}`,
      ...getPersistenceArguments(options.dataDirectory),
      WAIT_COMMAND,
    ],
    {
      cwd: logDirectory,
      // A process group of its own keeps Ctrl+C from interrupting the export.
      detached: true,
      // An output pipe would break when this process dies, and crash the CLI before it stops Java.
      stdio: ['pipe', logDescriptor, logDescriptor],
      env: {
        ...process.env,
        ...OFFLINE_ENVIRONMENT,
        ...options.functionsEnvironment,
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        JAVA_TOOL_OPTIONS: JAVA_OPTIONS,
        TMPDIR: cliDirectory,
        XDG_CONFIG_HOME: cliDirectory,
      },
    },
  );
  fs.closeSync(logDescriptor);

  const closed = once(cli, 'close').then(() => {
    fs.rmSync(configPath, { force: true });
    fs.rmSync(cliDirectory, { force: true, recursive: true });
  });

  const readLog = (): string => fs.readFileSync(logPath, 'utf8');
  while (!readLog().split('\n').includes(READY_LINE)) {
    if (cli.exitCode !== null || cli.signalCode) {
      throw new Error(`The emulators did not start:\n${readLog()}`);
    }
    await delay(POLL_INTERVAL_MS);
  }

  return {
    async stop() {
      cli.stdin?.end();
      await closed;
    },
  };
}
