import { serializeLapsCsv, serializeSetupsCsv } from '@crossweight/core/export/csvFiles';
import { serializeExportFile } from '@crossweight/core/export/exportFile';
import { parseExportFile } from '@crossweight/core/export/parseExportFile';
import { deriveFeedbackId, deriveSessionSetupId } from '@crossweight/core/records/derivedIds';
import { createSampleRecords } from '../../../test/support/sampleRecords';
import { startTestServer, type TestServer } from '../../../test/support/server';
import { createSyncDevice, type SyncDevice } from '../../../test/support/syncDevice';
import { registerTestUser } from '../../../test/support/users';
import { releaseVehicleParts } from '../parts/releaseVehicleParts';
import { getRecord, listRecords } from '../records';
import { importRecords } from './importRecords';
import { loadNotebook } from './loadNotebook';

const { user, ...records } = createSampleRecords();
let server: TestServer;
let phone: SyncDevice;
let tablet: SyncDevice;
let exportFile: Uint8Array;

async function createAccountDevices(): Promise<[SyncDevice, SyncDevice]> {
  const { token } = await registerTestUser(server.url);
  return [await createSyncDevice(server.url, token), await createSyncDevice(server.url, token)];
}

async function exportNotebook({ database }: SyncDevice): Promise<Uint8Array> {
  return new TextEncoder().encode(serializeExportFile(await loadNotebook(database), [], new Date()));
}

function importFile({ database }: SyncDevice, file = exportFile) {
  return database.runTransaction((transaction) => importRecords(transaction, parseExportFile(file)));
}

function deleteVehicle({ database }: SyncDevice): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const [vehicle] = await listRecords(transaction, 'vehicle');
    await releaseVehicleParts(transaction, vehicle!.id);
    await transaction.deleteRecord('vehicle', vehicle!.id);
  });
}

/** What the notebook holds, without its ids. */
async function summarizeNotebook({ database }: SyncDevice) {
  const notebook = await loadNotebook(database);
  return {
    recordCounts: Object.values(notebook).map((recordsOfType) => recordsOfType.length),
    setups: serializeSetupsCsv(notebook, { units: 'metric', pressureUnit: null }),
    laps: serializeLapsCsv(notebook),
  };
}

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  [phone, tablet] = await createAccountDevices();
  await phone.database.runTransaction((transaction) => transaction.saveRecords(Object.values(records)));
  await phone.sync();
  exportFile = await exportNotebook(phone);
});
afterAll(() => server.stop());

test('an import into a new account gives the same records of every type', async () => {
  const [newPhone, newTablet] = await createAccountDevices();

  await importFile(newPhone);
  await newPhone.sync();
  await newTablet.sync();

  expect(await loadNotebook(newTablet.database)).toEqual(await loadNotebook(phone.database));
});

test("an empty notebook takes the file's units and keeps its own identity", async () => {
  const [newPhone] = await createAccountDevices();
  const newUser = {
    ...createSampleRecords().user,
    data: { ...user.data, email: 'new@example.com', units: 'imperial' as const },
  };
  await newPhone.database.runTransaction((transaction) => transaction.saveRecords([newUser]));
  await phone.database.runTransaction((transaction) => transaction.saveRecords([user]));

  await importFile(newPhone, await exportNotebook(phone));

  expect(await listRecords(newPhone.database, 'user')).toMatchObject([{ email: 'new@example.com', units: 'metric' }]);
});

test('an import overwrites no later edit', async () => {
  await phone.database.runTransaction((transaction) =>
    transaction.patchRecord('vehicle', records.vehicle.id, { notes: 'Later' }),
  );

  await importFile(phone);

  expect(await getRecord(phone.database, 'vehicle', records.vehicle.id)).toMatchObject({ notes: 'Later' });
});

test.each([
  ['synced', () => phone.sync()],
  ['still unsent', () => Promise.resolve()],
])('an import brings back a vehicle whose delete is %s, any number of times', async (_description, afterDelete) => {
  const expected = await summarizeNotebook(phone);

  for (let round = 0; round < 2; round++) {
    await deleteVehicle(phone);
    await afterDelete();
    await importFile(phone);
    await phone.sync();
  }
  await tablet.sync();

  expect(await summarizeNotebook(tablet)).toEqual(expected);
});

test('a restored session keeps its derived ids', async () => {
  await deleteVehicle(phone);

  await importFile(phone);

  const {
    session: [session],
    feedback,
  } = await loadNotebook(phone.database);
  expect([session!.setupId, feedback[0]!.id]).toEqual([
    deriveSessionSetupId(session!.id),
    deriveFeedbackId(session!.id),
  ]);
});

test('importing twice adds nothing, also on another device', async () => {
  await deleteVehicle(phone);
  await importFile(phone);
  await phone.sync();
  await tablet.sync();

  expect([await importFile(phone), await importFile(tablet)]).toEqual([[], []]);
});

async function exportWithTireSet(): Promise<Uint8Array> {
  await phone.database.runTransaction(async (transaction) => {
    await transaction.patchRecord('part', records.part.id, { isTireSet: true });
    await transaction.patchRecord('session', records.session.id, { tireSetId: records.part.id });
  });
  return exportNotebook(phone);
}

test('a tire set keeps the laps that it ran after the export', async () => {
  const olderFile = await exportWithTireSet();
  await phone.database.runTransaction((transaction) =>
    transaction.patchRecord('session', records.session.id, { lapsRun: 97 }),
  );
  await deleteVehicle(phone);

  await importFile(phone, olderFile);
  await importFile(phone, olderFile);

  expect(await getRecord(phone.database, 'part', records.part.id)).toMatchObject({ addedUsage: [{ laps: 95 }] });
});

test("a tire set does not count a restored vehicle's laps twice", async () => {
  const fileWithTireSet = await exportWithTireSet();

  for (let round = 0; round < 2; round++) {
    await deleteVehicle(phone);
    expect(await getRecord(phone.database, 'part', records.part.id)).toMatchObject({ addedUsage: [{ laps: 2 }] });
    await importFile(phone, fileWithTireSet);
    expect(await getRecord(phone.database, 'part', records.part.id)).toMatchObject({ addedUsage: [] });
  }
});
