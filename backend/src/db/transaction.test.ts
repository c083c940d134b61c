import { startTestServer, type TestServer } from '../../../test/support/server';
import { runTransaction } from './transaction';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  await server.pool.query('CREATE TABLE entries (name text)');
});
afterAll(() => server.stop());

it('rolls back when the callback rejects', async () => {
  const transaction = runTransaction(server.pool, async (client) => {
    await client.query("INSERT INTO entries VALUES ('rolled back')");
    throw new Error('Callback failed');
  });
  await expect(transaction).rejects.toThrow('Callback failed');
  expect((await server.pool.query('SELECT FROM entries')).rowCount).toBe(0);
});

it('leaves the pool usable after a connection drops inside a transaction', async () => {
  const transaction = runTransaction(server.pool, (client) =>
    client.query('SELECT pg_terminate_backend(pg_backend_pid())'),
  );
  await expect(transaction).rejects.toMatchObject({ code: '57P01' });
  expect((await runTransaction(server.pool, (client) => client.query('SELECT 1'))).rowCount).toBe(1);
});
