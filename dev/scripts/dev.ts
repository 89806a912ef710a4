import path from 'node:path';

import { SAMPLE_TEACHER } from '../sampleTeacher';
import { assertBackendCanStart, startBackend } from './backend';
import { startMetro } from './site';
import { CACHE_DIRECTORY, DEV_PORTS, getSiteOrigin } from './environment';
import { runMain } from './runMain';

const INSTRUCTIONS = `
Kladde is running at ${getSiteOrigin(DEV_PORTS)}

Sign in with the development bar under the sign-in screen:
  "Sample teacher"     opens a register with ten classes and lessons today.
                       PIN: ${SAMPLE_TEACHER.pin}
                       Recovery code: ${SAMPLE_TEACHER.recoveryCode}
  "Open latest link"   opens the e-mail link that you requested for any address. No mail is sent.
School sign-in accepts the logins "teacher" and "admin".

Press Ctrl+C to stop. The emulators' data is kept in .cache/emulator-data.
`;

function waitForStopSignal(): Promise<unknown> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
  });
}

runMain(async () => {
  await assertBackendCanStart(DEV_PORTS);
  const stopSignal = waitForStopSignal();

  console.log('Starting the Firebase emulators…');
  const backend = await startBackend(DEV_PORTS, path.join(CACHE_DIRECTORY, 'emulator-data'));
  try {
    const metro = await startMetro(DEV_PORTS.site);
    console.log(INSTRUCTIONS);
    await stopSignal;
    console.log('Saving the emulators’ data…');
    await metro.stop();
  } finally {
    await backend.stop();
  }
});
