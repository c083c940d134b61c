import { createTestDeviceDatabase } from '../../../test/support/deviceDatabase';
import { buildRacedWeekend } from '../../../test/support/racedWeekend';
import { buildVehicle } from '../../../test/support/recordBuilders';
import { loadFieldHistory } from './fieldHistory';

async function loadHistory(fieldKey: string, limit = 10) {
  const [vehicle, otherVehicle] = [buildVehicle(), buildVehicle()];
  const weekends = [
    buildRacedWeekend(vehicle, { startDate: '2026-06-19' }, [
      { values: { cold_pressure_rr: 60 }, readings: { hot_pressure_rr: 75 } },
      { values: { cold_pressure_rr: 55 }, trackState: 'slick', feedback: { exitRating: 4 } },
    ]),
    buildRacedWeekend(vehicle, { startDate: '2026-06-12' }, [{}, { values: { cold_pressure_rr: 65 } }]),
    buildRacedWeekend(otherVehicle, {}, [{ values: { cold_pressure_rr: 99 } }]),
  ];
  const database = await createTestDeviceDatabase();
  await database.runTransaction((transaction) =>
    transaction.saveRecords([vehicle, otherVehicle, ...weekends.flatMap(({ records }) => records)]),
  );
  return loadFieldHistory(database, vehicle.id, fieldKey, limit);
}

test("lists the vehicle's filled values, newest first, with rating and conditions", async () => {
  expect((await loadHistory('cold_pressure_rr'))?.entries).toMatchObject([
    { value: 55, session: { trackState: 'slick' }, feedback: { exitRating: 4 } },
    { value: 60 },
    { value: 65 },
  ]);
});

test('resolves a number that is calculated from the setup and a reading', async () => {
  expect((await loadHistory('pressure_gain_rr'))?.entries).toMatchObject([{ value: 15 }]);
});

test('reports sessions beyond the limit', async () => {
  expect(await loadHistory('cold_pressure_rr', 1)).toMatchObject({
    entries: [{ value: 55 }],
    hasEarlierSessions: true,
  });
});
