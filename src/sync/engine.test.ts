import { createSampleRecords } from '../../test/support/sampleRecords';
import { startTestServer, type TestServer } from '../../test/support/server';
import { buildSave, pullChanges, pushChanges } from '../../test/support/syncApi';
import { createSyncDevice, type SyncDevice } from '../../test/support/syncDevice';
import { registerTestUser, type TestUser } from '../../test/support/users';
import { eraseDatabase } from '../db/database';
import { loadNotebook } from '../db/export/loadNotebook';
import { getRecord } from '../db/records';
import { countUnsentChanges } from '../db/sync/queue';
import { discardRejectedChange, listRejectedRecords } from '../db/sync/rejectedRecords';
import { dismissReplacedVersions, listReplacedVersions } from '../db/sync/replacedVersions';
import { SyncAbortedError } from './syncRun';

const DAY_MS = 86_400_000;
const { user: foreignUser, ...records } = createSampleRecords();
const { vehicle, session, feedback } = records;

let server: TestServer;
let account: TestUser;
let phone: SyncDevice;
let tablet: SyncDevice;
let currentTime = Date.now();

/** Each reading is later than the one before, so the order of the statements is the order of the edits. */
function getCurrentTime(): number {
  currentTime += 10;
  return currentTime;
}

function writeNotes({ database }: SyncDevice, notes: string): Promise<void> {
  return database.runTransaction((transaction) => transaction.patchRecord('vehicle', vehicle.id, { notes }));
}

async function readNotes({ database }: SyncDevice): Promise<string | undefined> {
  return (await getRecord(database, 'vehicle', vehicle.id))?.notes;
}

async function syncInOrder(...devices: SyncDevice[]): Promise<void> {
  for (const device of devices) await device.sync();
}

beforeAll(async () => {
  server = await startTestServer({ clock: { getTime: () => currentTime } });
});
beforeEach(async () => {
  account = await registerTestUser(server.url);
  phone = await createSyncDevice(server.url, account.token, { getCurrentTime });
  tablet = await createSyncDevice(server.url, account.token, { getCurrentTime });
  await phone.database.runTransaction((transaction) => transaction.saveRecords(Object.values(records)));
  await syncInOrder(phone, tablet);
});
afterAll(() => server.stop());

test('a second device receives every record', async () => {
  expect(await loadNotebook(tablet.database)).toEqual(await loadNotebook(phone.database));
});

test('a device that is up to date does not pull its own push', async () => {
  const pullSpy = jest.fn(phone.sharedDatabase.pullChanges);
  await writeNotes(phone, 'first');

  await phone.sync({ pullChanges: pullSpy });

  expect(pullSpy).not.toHaveBeenCalled();
});

test('edits in turn are no conflict', async () => {
  await writeNotes(tablet, 'first');
  await syncInOrder(tablet, phone);
  await writeNotes(phone, 'second');
  await syncInOrder(phone, tablet);

  expect(await listReplacedVersions(tablet.database)).toEqual([]);
});

describe('after concurrent edits', () => {
  beforeEach(async () => {
    await writeNotes(phone, 'earlier');
    await writeNotes(tablet, 'later');
    await syncInOrder(tablet, phone, tablet);
  });

  test('the later edit is on both devices', async () => {
    expect([await readNotes(phone), await readNotes(tablet)]).toEqual(['later', 'later']);
  });

  test('the earlier edit is a replaced version', async () => {
    expect(await listReplacedVersions(tablet.database)).toMatchObject([
      { reason: 'edited', data: { notes: 'earlier' } },
    ]);
  });

  test('dismissing the replaced version removes it from the other device', async () => {
    const [version] = await listReplacedVersions(phone.database);

    await phone.database.runTransaction((transaction) => dismissReplacedVersions(transaction, [version!.versionId]));
    await syncInOrder(phone, tablet);

    expect(await listReplacedVersions(tablet.database)).toEqual([]);
  });
});

test('a clock that is a day fast does not pick the winner', async () => {
  const laptop = await createSyncDevice(server.url, account.token, { getCurrentTime: () => getCurrentTime() + DAY_MS });
  await laptop.sync();

  await writeNotes(laptop, 'earlier');
  await writeNotes(phone, 'later');
  await syncInOrder(phone, laptop);

  expect(await readNotes(laptop)).toBe('later');
});

test('an edit during a push stays queued', async () => {
  await writeNotes(phone, 'first');

  await phone.sync({
    async pushChanges(request) {
      await writeNotes(phone, 'second');
      return phone.sharedDatabase.pushChanges(request);
    },
  });
  await syncInOrder(phone, tablet);

  expect(await readNotes(tablet)).toBe('second');
});

test('feedback under a session that another device deleted becomes a replaced version', async () => {
  await phone.database.runTransaction((transaction) => transaction.deleteRecord('session', session.id));
  await tablet.database.runTransaction((transaction) =>
    transaction.patchRecord('feedback', feedback.id, { text: 'Tight off' }),
  );

  await syncInOrder(phone, tablet);

  expect(await getRecord(tablet.database, 'feedback', feedback.id)).toBeNull();
  expect(await listReplacedVersions(tablet.database)).toMatchObject([
    { reason: 'deleted', data: { text: 'Tight off' } },
  ]);
});

test("a newer app's fields survive an edit by this version", async () => {
  const newerFields = { chassis: { serial: 'M-2291' } };
  await pushChanges(account, 'newer app', [buildSave(vehicle, getCurrentTime(), newerFields)]);
  await phone.sync();
  const { cursor } = await pullChanges(account);

  await phone.database.runTransaction((transaction) => transaction.saveRecord('vehicle', vehicle.id, vehicle.data));
  await phone.sync();

  expect((await pullChanges(account, cursor)).changes).toMatchObject([{ data: newerFields }]);
});

test('a rejected record is kept with its reason and blocks no other', async () => {
  await phone.database.runTransaction((transaction) => transaction.saveRecords([foreignUser]));
  await writeNotes(phone, 'accepted');

  await syncInOrder(phone, tablet);

  expect(await listRejectedRecords(phone.database)).toMatchObject([{ id: foreignUser.id, code: 'read_only' }]);
  expect(await getRecord(phone.database, 'user', foreignUser.id)).toMatchObject(foreignUser.data);
  expect(await readNotes(tablet)).toBe('accepted');
});

test("discarding a rejected change brings back the server's version", async () => {
  await writeNotes(phone, 'rejected');
  await phone.database.runTransaction((transaction) =>
    transaction.execute('vehicles', "UPDATE vehicles SET name = ''"),
  );
  await phone.sync();

  await phone.database.runTransaction((transaction) => discardRejectedChange(transaction, vehicle));
  await phone.sync();

  expect(await loadNotebook(phone.database)).toEqual(await loadNotebook(tablet.database));
});

test('a 401 keeps the queue', async () => {
  await account.api.post('/auth/logout').expect(204);
  await writeNotes(phone, 'unsent');

  await expect(phone.sync()).rejects.toMatchObject({ status: 401 });

  expect(await countUnsentChanges(phone.database)).toBe(1);
});

test('a page that arrives after the device was erased is dropped', async () => {
  await writeNotes(tablet, 'private');
  await tablet.sync();

  const sync = phone.sync({
    async pullChanges(request) {
      await eraseDatabase(phone.database);
      return phone.sharedDatabase.pullChanges(request);
    },
  });

  await expect(sync).rejects.toThrow(SyncAbortedError);
  expect(await readNotes(phone)).toBeUndefined();
});
