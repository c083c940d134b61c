/**
 * @jest-environment ./test/support/timeZoneEnvironment.js
 * @time-zone America/Chicago
 */
import { addDays } from '@crossweight/core/dates/calendarDates';
import { convertToInstant } from '@crossweight/core/schedule/eventDates';
import { createTestDeviceDatabase } from '../../../test/support/deviceDatabase';
import { buildRecord } from '../../../test/support/recordBuilders';
import type { Database, Transaction } from '../../db/database';
import { createEvents, deleteEvents, updateEvents } from '../../db/schedule/scheduleWrites';
import { applyPulledChanges } from '../../db/sync/pulledChanges';
import type { ReminderNotification } from './notifier';
import { createReminderPlanner, type ReminderPlanner } from './reminderPlanner';

const replacePending = jest.fn(async (_notifications: readonly ReminderNotification[]) => {});
const onError = jest.fn();
let database: Database;
let planner: ReminderPlanner;
let now: number;

function buildRace(date: string, reminderMinutes: number | null = 60) {
  return buildRecord('scheduleEvent', {
    title: date,
    type: 'race',
    date: convertToInstant({ date, time: '19:00' }),
    reminderMinutes,
  });
}

/** The test database resolves through microtasks only, so planning has finished by the next macrotask. */
async function commitAndPlan(write: (transaction: Transaction) => Promise<unknown>): Promise<void> {
  await database.runTransaction(write);
  await new Promise(setImmediate);
}

const saveEvents = (...events: ReturnType<typeof buildRace>[]) =>
  commitAndPlan((transaction) => transaction.saveRecords(events));
const listPending = () => replacePending.mock.lastCall![0];
const listTriggerTimes = () => listPending().map(({ triggerTime }) => new Date(triggerTime).toISOString());

beforeEach(async () => {
  jest.clearAllMocks();
  now = Date.parse('2026-03-01T12:00:00Z');
  database = await createTestDeviceDatabase();
  planner = createReminderPlanner({
    notifier: { replacePending },
    getCurrentTime: () => now,
    describeEvent: ({ type }) => type,
    onError,
  });
  await planner.start(database);
});

describe('the reminder plan', () => {
  const race = buildRace('2026-03-07');

  it('is made from the stored events at launch', async () => {
    planner.stop();
    await saveEvents(race);
    await planner.start(database);
    expect(listPending()).toEqual([
      { eventId: race.id, title: '2026-03-07', body: 'race', triggerTime: Date.parse('2026-03-08T00:00:00Z') },
    ]);
  });

  it('omits events without a reminder and reminders whose time has passed', async () => {
    await saveEvents(race, buildRace('2026-03-07', null), buildRace('2026-03-02', 10_080));
    expect(listPending()).toMatchObject([{ eventId: race.id }]);
  });

  it('follows an edit', async () => {
    await saveEvents(race);
    await commitAndPlan((transaction) => updateEvents(transaction, race.id, { reminderMinutes: 180 }, 'single'));
    expect(listTriggerTimes()).toEqual(['2026-03-07T22:00:00.000Z']);
  });

  it('follows a delete', async () => {
    await saveEvents(race, buildRace('2026-03-14'));
    await commitAndPlan((transaction) => deleteEvents(transaction, race.id, 'single'));
    expect(listPending()).toMatchObject([{ title: '2026-03-14' }]);
  });

  it('follows changes pulled from another device', async () => {
    const laterRace = buildRace('2026-03-14');
    await commitAndPlan((transaction) => applyPulledChanges(transaction, [{ ...race, editedAt: 1 }]));
    await commitAndPlan((transaction) =>
      applyPulledChanges(transaction, [
        { type: race.type, id: race.id, editedAt: 2, deleted: true },
        { ...laterRace, editedAt: 2 },
      ]),
    );
    expect(listPending()).toMatchObject([{ eventId: laterRace.id }]);
  });

  it('stays an hour before a weekly 7 pm race across a daylight-saving change', async () => {
    await commitAndPlan((transaction) => createEvents(transaction, race.data, '2026-03-14'));
    expect(listTriggerTimes()).toEqual(['2026-03-08T00:00:00.000Z', '2026-03-14T23:00:00.000Z']);
  });

  it('is empty after a sign-out that races an edit', async () => {
    await database.runTransaction((transaction) => transaction.saveRecords([race]));
    await planner.cancelAll();
    await saveEvents(buildRace('2026-03-14'));
    expect(listPending()).toEqual([]);
  });

  it('stays scheduled when the app unmounts', async () => {
    await saveEvents(race);
    planner.stop();
    await planner.refresh();
    expect(listPending()).toHaveLength(1);
  });

  it('recovers after the notifier fails once', async () => {
    replacePending.mockRejectedValueOnce(new Error('Scheduling failed'));
    await saveEvents(race);
    await saveEvents(buildRace('2026-03-14'));
    expect(onError).toHaveBeenCalledTimes(1);
    expect(listPending()).toHaveLength(2);
  });
});

describe('the reminder plan for 100 events', () => {
  const dates = Array.from({ length: 100 }, (_date, index) => addDays('2026-03-01', index));
  const listTitles = () => listPending().map(({ title }) => title);

  beforeEach(() => saveEvents(...dates.map((date) => buildRace(date)).reverse()));

  it('holds the nearest 60', () => {
    expect(listTitles()).toEqual(dates.slice(0, 60));
  });

  it('ranks by the time of the reminder, not of the event', async () => {
    await saveEvents(buildRace('2026-12-01', 270 * 1_440));
    expect(listTitles()).toContain('2026-12-01');
  });

  it('refills as reminders are delivered', async () => {
    now = Date.parse('2026-03-11T12:00:00Z');
    await planner.refresh();
    expect(listTitles()).toEqual(dates.slice(10, 70));
  });
});
