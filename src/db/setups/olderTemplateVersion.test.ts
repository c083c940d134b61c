import { deriveSessionSetupId } from '@crossweight/core/records/derivedIds';
import { buildBaseSetup, buildVehicle, buildWeekend } from '../../../test/support/recordBuilders';
import { startTestServer, type TestServer } from '../../../test/support/server';
import { createSyncDevice, type SyncDevice } from '../../../test/support/syncDevice';
import { registerTestUser } from '../../../test/support/users';
import { getRecord } from '../records';
import { saveSessionSetup } from '../sessions/sessionSetupWrites';
import { addSession } from '../sessions/sessionWrites';
import { updateSetup } from './baseSetups';

// Two removed keys, a value outside the present range, text in a number field and a removed choice.
const OLD_VALUES = {
  aileron_trim: 1.23456789,
  axle_maker: 'DMI',
  cold_pressure_rr: 999,
  nose_wing_angle: 'flat',
  tire_compound_rr: 'D15',
};

const vehicle = buildVehicle();
const baseSetup = buildBaseSetup(vehicle, { templateVersion: 0, values: OLD_VALUES });
const weekend = buildWeekend(vehicle, { baseSetupId: baseSetup.id });

let server: TestServer;
let phone: SyncDevice;
let laptop: SyncDevice;

async function readValues({ database }: SyncDevice, setupId: string) {
  return (await getRecord(database, 'setup', setupId))?.values;
}

function editBaseSetup({ database }: SyncDevice) {
  return database.runTransaction((transaction) => updateSetup(transaction, baseSetup.id, { top_wing_angle: 26 }));
}

beforeAll(async () => {
  server = await startTestServer();
});

beforeEach(async () => {
  const { token } = await registerTestUser(server.url);
  phone = await createSyncDevice(server.url, token);
  laptop = await createSyncDevice(server.url, token);
  await phone.database.runTransaction((transaction) => transaction.saveRecords([vehicle, baseSetup, weekend]));
});

afterAll(() => server.stop());

test('an edit keeps every value of an older template version', async () => {
  await editBaseSetup(phone);
  expect(await readValues(phone, baseSetup.id)).toEqual({ ...OLD_VALUES, top_wing_angle: 26 });
});

test('the next session copies every value of an older template version', async () => {
  const session = { type: 'heat', label: 'Heat', date: weekend.data.startDate } as const;
  const secondSessionId = await phone.database.runTransaction(async (transaction) => {
    const firstSessionId = await addSession(transaction, weekend.id, session);
    await saveSessionSetup(transaction, firstSessionId, { top_wing_angle: 26 });
    return addSession(transaction, weekend.id, session);
  });
  expect(await readValues(phone, deriveSessionSetupId(secondSessionId))).toEqual({ ...OLD_VALUES, top_wing_angle: 26 });
});

test('a sync to another device and back keeps every value of an older template version', async () => {
  await phone.sync();
  await laptop.sync();
  await editBaseSetup(laptop);
  await laptop.sync();
  await phone.sync();
  expect(await readValues(phone, baseSetup.id)).toEqual({ ...OLD_VALUES, top_wing_angle: 26 });
});
