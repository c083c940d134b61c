import { createTestDeviceDatabase } from '../../../test/support/deviceDatabase';
import { buildRacedWeekend } from '../../../test/support/racedWeekend';
import { buildBaseSetup, buildRecord, buildVehicle } from '../../../test/support/recordBuilders';
import type { Database } from '../database';
import { searchNotebook } from './searchNotebook';

const sprintCar = buildVehicle({ notes: 'Maxim chassis' });
const kart = buildVehicle({ name: 'Club kart', templateId: 'kart_two_stroke' });
const cedarRidge = buildRacedWeekend(sprintCar, { startDate: '2026-06-12', reviewNote: 'Wing back 100% early' }, [
  { label: 'Hot laps', trackState: 'heavy', feedback: { exit: ['no_drive'], middle: ['tight'] } },
  { label: 'B-main', trackState: 'slick', feedback: { text: 'Won’t hook up off "the cushion"' } },
]);
const nurburg = buildRacedWeekend(
  kart,
  { track: 'Nürburg Kartbahn', startDate: '2026-07-01', raceDayNotes: 'jet_map 1000' },
  [{ label: 'Final', conditions: 'ÖLSPUR, slick', feedback: { entry: ['tight'] } }],
);
const [hotLaps, bMain] = cedarRidge.sessions;

let database: Database;

beforeEach(async () => {
  database = await createTestDeviceDatabase();
  const baseSetup = buildBaseSetup(sprintCar, { name: 'Дождь', note: 'Soft bars' });
  const change = { fieldKey: 'top_wing_angle', fromValue: '24', toValue: '28' };
  const adjustment = buildRecord('adjustment', { ...change, sessionId: bMain!.id, note: 'Rubber came down' });
  await database.runTransaction(async (transaction) => {
    await transaction.saveRecords([sprintCar, kart, baseSetup, ...cedarRidge.records, ...nurburg.records, adjustment]);
    await transaction.patchRecord('setup', hotLaps!.data.setupId, { note: 'Borrowed shocks' });
  });
});

async function listHitNames(query: string, limit = 10) {
  const { tracks, vehicles, setups, weekends, sessions } = await searchNotebook(database, query, '2027-01-01', limit);
  return [
    ...tracks.map(({ track }) => `track ${track}`),
    ...vehicles.map(({ name }) => `vehicle ${name}`),
    ...setups.map(({ name }) => `setup ${name}`),
    ...weekends.map(({ startDate }) => `weekend ${startDate}`),
    ...sessions.map(({ label }) => `session ${label}`),
  ];
}

test.each([
  ['a track name', 'cedar', 'track Cedar Ridge Speedway'],
  ['a vehicle name', 'blue', 'vehicle Blue 360'],
  ['vehicle notes', 'maxim', 'vehicle Blue 360'],
  ['the note of a base setup', 'soft bars', 'setup Дождь'],
  ['the review note', 'early wing', 'weekend 2026-06-12'],
  ['the note of a session setup', 'borrowed', 'session Hot laps'],
  ['an adjustment note', 'rubber', 'session B-main'],
  ['feedback text', 'hook up', 'session B-main'],
  ['a handling chip', 'no drive', 'session Hot laps'],
  ['a chip by the label of its class only', 'push', 'session Final'],
  ['a track state at one track', 'cedar slick', 'session B-main'],
  ['a chip of one vehicle', 'tight club', 'session Final'],
])('finds %s', async (_description, query, expectedHit) => {
  expect(await listHitNames(query)).toEqual([expectedHit]);
});

test.each([
  ['%', ['weekend 2026-06-12']],
  ['100%', ['weekend 2026-06-12']],
  ['_', ['weekend 2026-07-01']],
  ["won't", ['session B-main']],
  ['"the', ['session B-main']],
  ["' OR 1=1 --", []],
  ['\\', []],
])('treats %j as text', async (query, expectedHits) => {
  expect(await listHitNames(query)).toEqual(expectedHits);
});

test.each([
  ['ölspur', 'session Final'],
  ['NURBURG', 'track Nürburg Kartbahn'],
  ['дОЖДЬ', 'setup Дождь'],
])('matches %j regardless of letter case and accents', async (query, expectedHit) => {
  expect(await listHitNames(query)).toEqual([expectedHit]);
});

test('a blank query finds nothing', async () => {
  expect(await listHitNames('  ')).toEqual([]);
});

test('the limit keeps the newest hits', async () => {
  expect(await listHitNames('slick', 1)).toEqual(['session Final']);
});

test('an edit replaces the searched text', async () => {
  await database.runTransaction((transaction) =>
    transaction.patchRecord('weekend', cedarRidge.weekend.id, { reviewNote: 'Less stagger' }),
  );
  expect([await listHitNames('wing back'), await listHitNames('stagger')]).toEqual([[], ['weekend 2026-06-12']]);
});
