import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { RECORD_SCHEMAS, RECORD_TYPES } from '@crossweight/core/records/recordTypes';
import { RECORD_TABLES } from '@crossweight/core/sync/recordTables';
import { InvalidRecordError, parseRecordData } from '@crossweight/core/sync/recordValidation';
import { createTestDeviceDatabase, openSqliteConnection } from '../../test/support/deviceDatabase';
import { createSampleRecords } from '../../test/support/sampleRecords';
import { eraseDatabase, openDatabase, type Database } from './database';
import { saveDraft } from './drafts';
import { getRecord } from './records';
import { listPushableEntries } from './sync/queue';
import { TABLE_NAMES } from './tables';

const records = createSampleRecords();
const { vehicle } = records;
let database: Database;
let deviceTime: number;

beforeEach(async () => {
  deviceTime = 5_000;
  database = await createTestDeviceDatabase({ getCurrentTime: () => deviceTime });
  await database.runTransaction((transaction) => transaction.saveRecords(Object.values(records)));
});

function renameVehicle(name: string): Promise<void> {
  return database.runTransaction((transaction) => transaction.patchRecord('vehicle', vehicle.id, { name }));
}

test('every field of every schema has a column', () => {
  for (const type of RECORD_TYPES) {
    const fields = RECORD_TABLES[type].columns.map((column) => column.field);
    expect(fields.sort()).toEqual(Object.keys(RECORD_SCHEMAS[type].shape).sort());
  }
});

test('every record type reads back as it was saved', async () => {
  for (const { type, id, data } of Object.values(records)) {
    expect(await getRecord(database, type, id)).toEqual({ id, ...parseRecordData(type, data) });
  }
});

test('an invalid record rolls back its whole transaction', async () => {
  const write = database.runTransaction(async (transaction) => {
    await transaction.patchRecord('vehicle', vehicle.id, { name: 'Renamed' });
    await transaction.patchRecord('weekend', records.weekend.id, { track: '' });
  });

  await expect(write).rejects.toThrow(InvalidRecordError);
  expect(await getRecord(database, 'vehicle', vehicle.id)).toMatchObject(vehicle.data);
});

test('a read that starts during a transaction sees all of it', async () => {
  let read: Promise<unknown> | undefined;

  await database.runTransaction(async (transaction) => {
    await transaction.patchRecord('vehicle', vehicle.id, { name: 'First' });
    read = getRecord(database, 'vehicle', vehicle.id);
    await transaction.patchRecord('vehicle', vehicle.id, { notes: 'Second' });
  });

  expect(await read).toMatchObject({ name: 'First', notes: 'Second' });
});

test('overlapping transactions lose no update', async () => {
  const appendNote = (text: string) =>
    database.runTransaction(async (transaction) => {
      const { notes } = (await getRecord(transaction, 'vehicle', vehicle.id))!;
      await transaction.patchRecord('vehicle', vehicle.id, { notes: notes + text });
    });

  await Promise.all(['a', 'b', 'c'].map(appendNote));

  expect(await getRecord(database, 'vehicle', vehicle.id)).toMatchObject({ notes: 'abc' });
});

test('only the subscribers of a changed table are called', async () => {
  const [vehicleListener, partListener] = [jest.fn(), jest.fn()];
  database.subscribe(['vehicles'], vehicleListener);
  database.subscribe(['parts'], partListener);

  await renameVehicle('Renamed');

  expect([vehicleListener.mock.calls.length, partListener.mock.calls.length]).toEqual([1, 0]);
});

test('a patch with equal values queues nothing', async () => {
  const listener = jest.fn();
  database.subscribe(['sync_queue'], listener);

  await renameVehicle(vehicle.data.name);

  expect(listener).not.toHaveBeenCalled();
});

test('editedAt increases when the clock runs backwards', async () => {
  deviceTime = 1_000;

  await renameVehicle('Renamed');

  expect(await listPushableEntries(database)).toContainEqual(
    expect.objectContaining({ id: vehicle.id, editedAt: 5_001 }),
  );
});

test('a NUL character or an unpaired surrogate truncates no text', async () => {
  await renameVehicle('a\0b\ud83cc\\u0000');

  expect(await getRecord(database, 'vehicle', vehicle.id)).toMatchObject({ name: 'a\uFFFDb\uFFFDc\\u0000' });
});

test('deleting a vehicle queues a tombstone for each descendant', async () => {
  const { user, part, scheduleEvent, ...subtree } = records;

  await database.runTransaction((transaction) => transaction.deleteRecord('vehicle', vehicle.id));

  const tombstones = (await listPushableEntries(database)).filter((entry) => entry.deleted);
  expect(new Set(tombstones.map(({ id }) => id))).toEqual(new Set(Object.values(subtree).map(({ id }) => id)));
});

test("deleting a weekend deletes its sessions' drafts and no others", async () => {
  await database.runTransaction(async (transaction) => {
    await saveDraft(transaction, `feedback:${records.session.id}`, {});
    await saveDraft(transaction, `vehicle:${vehicle.id}`, {});
  });

  await database.runTransaction((transaction) => transaction.deleteRecord('weekend', records.weekend.id));

  expect(await database.queryRows('SELECT key FROM drafts')).toEqual([{ key: `vehicle:${vehicle.id}` }]);
});

test('deleting a session deletes its setup also if that has no sessionId', async () => {
  await database.runTransaction((transaction) =>
    transaction.patchRecord('setup', records.setup.id, { sessionId: null }),
  );

  await database.runTransaction((transaction) => transaction.deleteRecord('session', records.session.id));

  expect(await getRecord(database, 'setup', records.setup.id)).toBeNull();
});

test('TABLE_NAMES lists every table of the schema', async () => {
  const tables = await database.queryRows<{ name: string }>("SELECT name FROM sqlite_schema WHERE type = 'table'");

  expect(new Set(tables.map((table) => table.name))).toEqual(new Set(TABLE_NAMES));
});

test('eraseDatabase leaves only a new sync state', async () => {
  await database.runTransaction((transaction) => saveDraft(transaction, 'vehicle', { name: 'Draft' }));

  await eraseDatabase(database);

  const rowsByTable = await Promise.all(TABLE_NAMES.map((table) => database.queryRows(`SELECT * FROM ${table}`)));
  expect(rowsByTable.flat()).toMatchObject([{ cursor: 0, owner_user_id: null }]);
});

test('eraseDatabase leaves no record text in the database file or its log', async () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'crossweight-'));
  const filePath = path.join(directory, 'device.db');
  const connection = openSqliteConnection(filePath);
  const fileDatabase = await openDatabase(connection, { generateId: () => 'device', getCurrentTime: Date.now });
  await fileDatabase.runTransaction((transaction) => transaction.saveRecords([vehicle]));

  await eraseDatabase(fileDatabase);

  const bytes = Buffer.concat([readFileSync(filePath), readFileSync(`${filePath}-wal`)]);
  connection.close();
  rmSync(directory, { recursive: true });
  expect(bytes.includes(vehicle.data.name)).toBe(false);
});
