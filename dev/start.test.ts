import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { promisify } from 'node:util';

it('reports an unreachable PostgreSQL in one line that names DATABASE_URL', async () => {
  const refusingServer = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(refusingServer, 'listening');
  const DATABASE_URL = `postgres://postgres@127.0.0.1:${(refusingServer.address() as AddressInfo).port}/postgres`;

  const execution = promisify(execFile)(process.execPath, ['--import', 'tsx', 'dev/start.ts'], {
    env: { ...process.env, DATABASE_URL },
  }).finally(() => refusingServer.close());

  await expect(execution).rejects.toMatchObject({
    code: 1,
    stdout: '',
    stderr: expect.stringMatching(/^Cannot connect to PostgreSQL.*DATABASE_URL.*\n$/),
  });
});
