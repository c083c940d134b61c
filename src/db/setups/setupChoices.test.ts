import { createTestDeviceDatabase } from '../../../test/support/deviceDatabase';
import { buildBaseSetup, buildSession, buildVehicle, buildWeekend } from '../../../test/support/recordBuilders';
import type { Database } from '../database';
import { listSetupChoices } from './setupChoices';

const sprintCar = buildVehicle();
const baseSetup = buildBaseSetup(sprintCar);
const mayWeekend = buildWeekend(sprintCar, { startDate: '2026-05-02', track: 'Pine Hollow' });
const juneWeekend = buildWeekend(sprintCar, { startDate: '2026-06-13' });

let database: Database;

function listChoices(searchText: string, sessionLimit: number, excludedSetupId?: string) {
  return listSetupChoices(database, 'sprint_car', undefined, excludedSetupId, searchText, sessionLimit);
}

beforeAll(async () => {
  database = await createTestDeviceDatabase();
  await database.runTransaction((transaction) =>
    transaction.saveRecords([
      buildVehicle({ name: 'Club kart', templateId: 'kart_four_stroke' }),
      sprintCar,
      baseSetup,
      mayWeekend,
      juneWeekend,
      buildSession(mayWeekend, { label: 'Hot laps' }),
      buildSession(juneWeekend, { label: 'Heat', order: 1 }),
      buildSession(juneWeekend, { label: 'Feature', order: 2 }),
    ]),
  );
});

test('lists only the vehicles of the class', async () => {
  expect((await listChoices('', 10)).vehicles).toEqual([{ id: sprintCar.id, name: 'Blue 360' }]);
});

test('lists the latest sessions first, up to the limit', async () => {
  expect(await listChoices('', 2)).toMatchObject({
    sessions: [{ label: 'Feature' }, { label: 'Heat' }],
    hasMoreSessions: true,
  });
});

test('finds a session beyond the limit by its track', async () => {
  expect(await listChoices('pine', 1)).toMatchObject({ sessions: [{ label: 'Hot laps' }], hasMoreSessions: false });
});

test('omits the excluded setup', async () => {
  expect((await listChoices('', 10)).baseSetups).toHaveLength(1);
  expect((await listChoices('', 10, baseSetup.id)).baseSetups).toEqual([]);
});
