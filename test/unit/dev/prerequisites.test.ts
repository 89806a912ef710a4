import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';

import { ROOT_DIRECTORY } from '../../../dev/scripts/environment';
import { assertPortsFree } from '../../../dev/scripts/prerequisites';

it('names a port that is in use', async () => {
  const server = net.createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();

  const result = assertPortsFree({ auth: port }).finally(() => server.close());

  await expect(result).rejects.toThrow(`Port ${port} (auth) is in use.`);
});

it('exits with a message and no stack trace when Java is missing', () => {
  const { status, stderr } = spawnSync(process.execPath, ['--import=tsx', 'dev/scripts/dev.ts'], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    env: { PATH: '' },
  });

  expect(status).toBe(1);
  expect(stderr.trim().split('\n').at(-1)).toBe(
    'Java was not found. The Firestore emulator needs Java 17 or later.',
  );
});
