/**
 * @jest-environment ./test/support/timeZoneEnvironment.js
 * @time-zone Pacific/Auckland
 */
import { convertToInstant, convertToLocal } from '@crossweight/core/schedule/eventDates';
import { createGarage } from '../../../test/fixtures/parts/garage';
import { createTestDeviceDatabase } from '../../../test/support/deviceDatabase';
import type { Database } from '../database';
import { listRecords } from '../records';
import { loadEventDetail, loadMonthAgenda } from './scheduleQueries';
import { createEvents, createMaintenanceEvent, deleteEvents, updateEvents } from './scheduleWrites';

const RACE = {
  title: 'Points race',
  type: 'race',
  date: convertToInstant({ date: '2026-06-06', time: '19:00' }),
} as const;
let database: Database;

beforeEach(async () => {
  database = await createTestDeviceDatabase();
});

async function addRace(fields: { date?: string; weekendId?: string }): Promise<string> {
  const [eventId] = await database.runTransaction((transaction) => createEvents(transaction, { ...RACE, ...fields }));
  return eventId!;
}

async function addWeekend(startDate: string, endDate = startDate): Promise<string> {
  const garage = createGarage(database);
  return garage.addWeekend(await garage.addVehicle(), startDate, endDate);
}

async function listAgendaIds(month: string): Promise<string[]> {
  return (await loadMonthAgenda(database, month)).map((item) => item.id);
}

describe('loadMonthAgenda', () => {
  it('assigns an event to its local month, whatever offset it is stored with', async () => {
    const eventId = await addRace({ date: '2026-06-30T09:00:00-10:00' });
    expect([await listAgendaIds('2026-06'), await listAgendaIds('2026-07')]).toEqual([[], [eventId]]);
  });

  it('sorts events and planned weekends together by date', async () => {
    const lateRaceId = await addRace({ date: '2026-06-20T07:00:00Z' });
    const weekendId = await addWeekend('2026-06-13');
    const earlyRaceId = await addRace({});
    expect(await listAgendaIds('2026-06')).toEqual([earlyRaceId, weekendId, lateRaceId]);
  });

  it('lists a weekend in both months that it spans', async () => {
    const weekendId = await addWeekend('2026-07-31', '2026-08-02');
    expect([await listAgendaIds('2026-07'), await listAgendaIds('2026-08')]).toEqual([[weekendId], [weekendId]]);
  });

  it('lists a race and its weekend as one item', async () => {
    const eventId = await addRace({ weekendId: await addWeekend('2026-06-06') });
    expect(await listAgendaIds('2026-06')).toEqual([eventId]);
  });
});

describe('loadEventDetail', () => {
  it('has no weekend once the linked weekend is deleted', async () => {
    const weekendId = await addWeekend('2026-06-06');
    const eventId = await addRace({ weekendId });
    await database.runTransaction((transaction) => transaction.deleteRecord('weekend', weekendId));
    expect(await loadEventDetail(database, eventId)).toMatchObject({ weekend: null });
  });
});

describe('createMaintenanceEvent', () => {
  it('creates one event for two taps', async () => {
    const request = {
      partId: await createGarage(database).addPart({}),
      title: 'Service engine',
      now: Date.parse(RACE.date),
    };
    await database.runTransaction((transaction) => createMaintenanceEvent(transaction, request));
    await database.runTransaction((transaction) => createMaintenanceEvent(transaction, request));
    expect(await listRecords(database, 'scheduleEvent')).toMatchObject([
      { type: 'maintenance', partId: request.partId },
    ]);
  });
});

describe('a weekly series', () => {
  const listSeries = () => listRecords(database, 'scheduleEvent', { orderBy: 'date' });
  let secondId: string;

  beforeEach(async () => {
    await database.runTransaction((transaction) => createEvents(transaction, RACE, '2026-06-20'));
    secondId = (await listSeries())[1]!.id;
  });

  it.each([
    ['single', ['19:00', '18:00', '19:00']],
    ['following', ['19:00', '18:00', '18:00']],
  ] as const)('applies a new time with scope %s', async (scope, expectedTimes) => {
    const date = convertToInstant({ date: '2026-06-13', time: '18:00' });
    await database.runTransaction((transaction) => updateEvents(transaction, secondId, { date }, scope));
    expect((await listSeries()).map((event) => convertToLocal(event.date).time)).toEqual(expectedTimes);
  });

  it.each([
    ['single', ['2026-06-06', '2026-06-20']],
    ['following', ['2026-06-06']],
  ] as const)('deletes with scope %s', async (scope, expectedDates) => {
    await database.runTransaction((transaction) => deleteEvents(transaction, secondId, scope));
    expect((await listSeries()).map((event) => convertToLocal(event.date).date)).toEqual(expectedDates);
  });
});
