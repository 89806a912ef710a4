import type { ServerPorts } from '../addresses';
import { startOidcProvider } from '../oidc';
import { type RunningServer, startEmulators } from './emulators';
import { getSiteOrigin } from './environment';
import { assertEmulatorsInstalled, assertPortsFree } from './prerequisites';
import { runCommand } from './runCommand';

export async function assertBackendCanStart(ports: ServerPorts): Promise<void> {
  assertEmulatorsInstalled();
  await assertPortsFree(ports);
}

/** Builds the functions, then starts the school identity provider and the Firebase emulators. */
export async function startBackend(
  ports: ServerPorts,
  dataDirectory?: string,
): Promise<RunningServer> {
  await runCommand('npm', ['run', 'build', '--workspace=functions']);
  const provider = await startOidcProvider({
    port: ports.oidc,
    appOrigins: [getSiteOrigin(ports)],
  });
  try {
    const { functionsEnvironment } = provider;
    const emulators = await startEmulators({ ports, functionsEnvironment, dataDirectory });
    return {
      async stop() {
        await emulators.stop();
        await provider.close();
      },
    };
  } catch (error) {
    await provider.close();
    throw error;
  }
}
