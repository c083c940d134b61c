import { execFileSync } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';
import { loadNotebook } from '../../src/db/export/loadNotebook';
import { listReplacedVersions } from '../../src/db/sync/replacedVersions';
import { createSampleRecords } from '../support/sampleRecords';
import { startTestServer, type TestServer } from '../support/server';
import { createTestDatabase } from '../support/serverDatabase';
import { startServerProcess } from '../support/serverProcess';
import { connectSharedDatabase, createSyncDevice, type SyncDevice } from '../support/syncDevice';
import { registerTestUser } from '../support/users';

let server: TestServer;
let token: string;
let phone: SyncDevice;
const cleanups: (() => Promise<void>)[] = [];

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  ({ token } = await registerTestUser(server.url));
  phone = await createSyncDevice(server.url, token);
});
afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
});
afterAll(() => server.stop());

async function saveSampleRecords({ database }: SyncDevice) {
  const { user, ...records } = createSampleRecords();
  await database.runTransaction((transaction) => transaction.saveRecords(Object.values(records)));
  return records;
}

async function dumpServerRecords(serverUrl = server.url) {
  const device = await createSyncDevice(serverUrl, token);
  await device.sync();
  return loadNotebook(device.database);
}

/** A second server, in its own process, on the same database. */
async function startSecondServer() {
  const serverProcess = await startServerProcess(['--import', 'tsx', 'backend/src/main.ts'], {
    DATABASE_URL: server.database.url,
  });
  cleanups.push(serverProcess.stop);
  return { ...serverProcess, sharedDatabase: connectSharedDatabase(serverProcess.url, token) };
}

/** Blocks a push after it has written its rows and before it commits, injects a fault, and returns the push's error. */
async function interruptPush(push: () => Promise<void>, injectFault: (backendProcessId: number) => Promise<unknown>) {
  const client = await server.pool.connect();
  await client.query('BEGIN; LOCK TABLE record_versions IN SHARE MODE');
  const pushError = push().catch((error: unknown) => error);
  let blockedProcessId: number | undefined;
  while (!blockedProcessId) {
    await setTimeout(10);
    const { rows } = await client.query(
      'SELECT pid FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))',
    );
    blockedProcessId = rows[0]?.pid;
  }
  await injectFault(blockedProcessId);
  await client.query('ROLLBACK');
  client.release();
  return pushError;
}

test('killing the server mid-push loses nothing and stores no half of the push', async () => {
  const secondServer = await startSecondServer();
  await saveSampleRecords(phone);
  await phone.sync(secondServer.sharedDatabase);
  const acknowledgedRecords = await loadNotebook(phone.database);
  await saveSampleRecords(phone);
  const allRecords = await loadNotebook(phone.database);

  await interruptPush(
    () => phone.sync(secondServer.sharedDatabase),
    () => secondServer.stop('SIGKILL'),
  );

  expect(await dumpServerRecords()).toEqual(acknowledgedRecords);
  await phone.sync();
  expect(await dumpServerRecords()).toEqual(allRecords);
});

test('a server whose database connection drops mid-push accepts the retry', async () => {
  const { sharedDatabase } = await startSecondServer();
  await saveSampleRecords(phone);
  const expected = await loadNotebook(phone.database);

  const error = await interruptPush(
    () => phone.sync(sharedDatabase),
    (backendProcessId) => server.pool.query('SELECT pg_terminate_backend($1, 10000)', [backendProcessId]),
  );
  await phone.sync(sharedDatabase);

  expect(error).toMatchObject({ status: 500 });
  expect(await dumpServerRecords()).toEqual(expected);
});

test('two servers on one database give their devices the same notebook', async () => {
  const secondServer = await startSecondServer();
  const devices = [phone, await createSyncDevice(secondServer.url, token)];

  for (let round = 0; round < 5; round++) {
    await Promise.all(devices.map(saveSampleRecords));
    await Promise.all(devices.map((device) => device.sync()));
  }
  await Promise.all(devices.map((device) => device.sync()));

  const expected = await dumpServerRecords();
  expect(expected.vehicle).toHaveLength(10);
  for (const device of devices) expect(await loadNotebook(device.database)).toEqual(expected);
});

test('the backup and restore of docs/sync.md loses nothing that a device holds', async () => {
  const { vehicle, session } = await saveSampleRecords(phone);
  await phone.sync();
  const staleTablet = await createSyncDevice(server.url, token);
  await staleTablet.sync();
  const backup = execFileSync('pg_dump', ['--format=custom', server.database.url]);
  await saveSampleRecords(phone);
  await phone.database.runTransaction(async (transaction) => {
    await transaction.patchRecord('vehicle', vehicle.id, { notes: 'After the backup' });
    await transaction.deleteRecord('session', session.id);
  });
  await phone.sync();
  const expected = await loadNotebook(phone.database);

  const database = await createTestDatabase();
  cleanups.push(database.drop);
  execFileSync('pg_restore', ['--no-owner', '--single-transaction', `--dbname=${database.url}`], { input: backup });
  execFileSync('psql', ['--command=UPDATE sync_epoch SET id = gen_random_uuid()', database.url]);
  const restoredServer = await startTestServer({ database });
  cleanups.push(restoredServer.stop);
  for (const device of [phone, staleTablet]) await device.sync(connectSharedDatabase(restoredServer.url, token));

  expect(await dumpServerRecords(restoredServer.url)).toEqual(expected);
  expect(await loadNotebook(staleTablet.database)).toEqual(expected);
  expect(await listReplacedVersions(staleTablet.database)).toEqual([]);
});
