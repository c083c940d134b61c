import { createTestDeviceDatabase } from '../../../test/support/deviceDatabase';
import { BASE_VALUES, createRaceWeekend, setLocalTime } from '../../../test/support/raceWeekend';
import { buildVehicle } from '../../../test/support/recordBuilders';
import { saveSessionSetup } from '../sessions/sessionSetupWrites';
import { loadSessionDetail } from '../sessions/sessionTimeline';
import { startRacing } from './startRacing';
import { updateWeekend } from './weekendWrites';

async function startRacingAt({ database, vehicle }, track, baseSetupId = null) {
  const sessionId = await database.runTransaction((transaction) =>
    startRacing(transaction, { vehicleId: vehicle.id, track, baseSetupId }),
  );
  return loadSessionDetail(database, sessionId);
}

beforeEach(() => setLocalTime('2026-06-12T18:00'));
afterEach(() => jest.useRealTimers());

describe('startRacing', () => {
  async function createRacedVehicle() {
    const fixture = await createRaceWeekend(2);
    await fixture.runTransaction((transaction) =>
      saveSessionSetup(transaction, fixture.sessionIds[1], { top_wing_angle: 30 }),
    );
    setLocalTime('2026-06-19T18:00');
    return fixture;
  }

  test('starts a new vehicle from an empty sheet', async () => {
    const database = await createTestDeviceDatabase();
    const vehicle = buildVehicle();
    await database.runTransaction((transaction) => transaction.saveRecords([vehicle]));
    const { entry } = await startRacingAt({ database, vehicle }, 'Millbrook');
    expect(entry.setup.values).toEqual({});
  });

  test('starts as last raced', async () => {
    const { entry } = await startRacingAt(await createRacedVehicle(), 'Millbrook');
    expect(entry.setup.values).toEqual({ ...BASE_VALUES, top_wing_angle: 30 });
  });

  test('starts from a chosen setup', async () => {
    const fixture = await createRacedVehicle();
    const { entry } = await startRacingAt(fixture, 'Millbrook', fixture.baseSetup.id);
    expect(entry.setup.values).toEqual(BASE_VALUES);
  });

  test('opens the latest session of the weekend already running at that track', async () => {
    const fixture = await createRaceWeekend(2);
    const { entry } = await startRacingAt(fixture, 'cedar ridge  speedway');
    expect(entry.session.id).toBe(fixture.sessionIds[1]);
  });

  test('starts the next day of a continued weekend from a chosen setup', async () => {
    const fixture = await createRacedVehicle();
    setLocalTime('2026-06-13T15:00');
    const { entries } = await startRacingAt(fixture, 'Cedar Ridge Speedway', fixture.baseSetup.id);
    expect(entries.map((entry) => entry.setup.values.top_wing_angle)).toEqual([24, 30, 24]);
  });

  test('continues the weekend that ended yesterday at that track', async () => {
    const fixture = await createRaceWeekend(2);
    setLocalTime('2026-06-13T15:00');
    const { weekend } = await startRacingAt(fixture, 'Cedar Ridge Speedway');
    expect(weekend).toMatchObject({ id: fixture.weekend.id, startDate: '2026-06-12', endDate: '2026-06-13' });
  });
});

test('moving a weekend moves its sessions', async () => {
  const { runTransaction, weekend, loadTimeline } = await createRaceWeekend(1);
  await runTransaction((transaction) =>
    updateWeekend(transaction, weekend.id, { startDate: '2026-06-05', endDate: '2026-06-05' }),
  );
  expect((await loadTimeline()).entries[0].session.date).toBe('2026-06-05');
});
