import { createTestDeviceDatabase } from '../../../test/support/deviceDatabase';
import { buildRacedWeekend, type RunDescription } from '../../../test/support/racedWeekend';
import { buildVehicle } from '../../../test/support/recordBuilders';
import type { Database } from '../database';
import { listTrackBookEntries, listTrackNames } from './trackList';
import { findLastVisit, loadTrackDetail } from './trackVisits';

const TODAY = '2027-06-01';
const vehicle = buildVehicle();
const otherVehicle = buildVehicle({ name: 'Red 410' });

let database: Database;

function buildVisit(owner: { id: string }, track: string, startDate: string, runs: RunDescription[]) {
  return buildRacedWeekend(owner, { track, startDate }, runs).records;
}

function loadCedarRidge(visitLimit = 10) {
  return loadTrackDetail(database, 'CEDAR ridge', vehicle.id, TODAY, visitLimit);
}

beforeAll(async () => {
  database = await createTestDeviceDatabase();
  const records = [
    vehicle,
    otherVehicle,
    ...buildVisit(vehicle, 'cedar  ridge', '2026-06-12', [
      { trackState: 'tacky', lapTimesMs: [14_200, 13_900], bestLapMs: 13_000 },
      { trackState: 'slick', bestLapMs: 14_500, values: { top_wing_angle: 28 } },
    ]),
    ...buildVisit(vehicle, 'Cedar Ridge', '2027-05-01', [
      { trackState: 'slick', bestLapMs: 14_800 },
      { trackState: 'heavy' },
    ]),
    ...buildVisit(vehicle, 'CEDAR RIDGE', '2027-07-04', []),
    ...buildVisit(vehicle, 'Millbrook', '2026-08-01', [{ trackState: 'slick', bestLapMs: 11_000 }]),
    ...buildVisit(otherVehicle, 'Cedar Ridge', '2025-06-12', [{ trackState: 'slick', bestLapMs: 12_000 }]),
  ];
  await database.runTransaction((transaction) => transaction.saveRecords(records));
});

test('the track book has one entry per track and vehicle, without planned weekends', async () => {
  expect(await listTrackBookEntries(database, TODAY)).toMatchObject([
    { track: 'Cedar Ridge', vehicleName: 'Blue 360', visitCount: 2, lastVisitDate: '2027-05-01' },
    { track: 'Millbrook', vehicleName: 'Blue 360', visitCount: 1 },
    { track: 'Cedar Ridge', vehicleName: 'Red 410', visitCount: 1 },
  ]);
});

test('completion lists each track once', async () => {
  expect((await listTrackNames(database)).map(({ trackKey }) => trackKey)).toEqual(['CEDARRIDGE', 'MILLBROOK']);
});

test('the best lap of each track state comes with the setup that set it', async () => {
  expect((await loadCedarRidge())?.bestsByTrackState).toMatchObject([
    { session: { trackState: 'tacky' }, bestLapMs: 13_900 },
    { session: { trackState: 'slick' }, bestLapMs: 14_500, values: { top_wing_angle: 28 } },
  ]);
});

test('each season has its own best lap', async () => {
  expect((await loadCedarRidge())?.bestsBySeason).toMatchObject([
    { date: '2027-05-01', bestLapMs: 14_800 },
    { date: '2026-06-12', bestLapMs: 13_900 },
  ]);
});

test('visitLimit bounds the visits and not the best laps', async () => {
  const detail = await loadCedarRidge(1);
  expect(detail).toMatchObject({ visits: [{ weekend: { startDate: '2027-05-01' } }], hasEarlierVisits: true });
  expect(detail?.bestsByTrackState).toHaveLength(2);
});

test('the last visit skips weekends without sessions', async () => {
  expect((await findLastVisit(database, 'cedarridge', vehicle.id))?.weekend.startDate).toBe('2027-05-01');
});

test("another vehicle's weekend is not a last visit", async () => {
  expect(await findLastVisit(database, 'Millbrook', otherVehicle.id)).toBeNull();
});
