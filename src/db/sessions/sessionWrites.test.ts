import { BASE_VALUES, createRaceWeekend, setLocalTime } from '../../../test/support/raceWeekend';
import { saveSessionSetup } from './sessionSetupWrites';
import { addSession, moveSession, updateSessionIdentity } from './sessionWrites';

const TWO_DAYS = { startDate: '2026-06-12', endDate: '2026-06-13' };
const SATURDAY_FEATURE = { label: 'Feature', type: 'feature', date: '2026-06-13' };

function listLabelsAndDates({ entries }) {
  return entries.map(({ session }) => `${session.label} ${session.date}`);
}

beforeEach(() => setLocalTime('2026-06-12T18:00'));
afterEach(() => jest.useRealTimers());

test('the first session copies the base setup', async () => {
  const { loadTimeline } = await createRaceWeekend(1);
  expect((await loadTimeline()).entries[0].setup.values).toEqual(BASE_VALUES);
});

test('the first session makes the weekend active', async () => {
  const { loadTimeline } = await createRaceWeekend(1);
  expect((await loadTimeline()).weekend.status).toBe('active');
});

test('a weekend that was marked done stays completed when a session is added', async () => {
  const { loadTimeline } = await createRaceWeekend(1, { status: 'completed' });
  expect((await loadTimeline()).weekend.status).toBe('completed');
});

test('a later session copies the previous one, legacy fields included', async () => {
  const { runTransaction, weekend, sessionIds, loadTimeline } = await createRaceWeekend(1);
  await runTransaction((transaction) => saveSessionSetup(transaction, sessionIds[0], { retired_field: '5/3' }));
  await runTransaction((transaction) => addSession(transaction, weekend.id));
  expect((await loadTimeline()).entries[1].setup.values).toEqual({ ...BASE_VALUES, retired_field: '5/3' });
});

test('a session added after midnight belongs to that night', async () => {
  const { runTransaction, weekend, loadTimeline } = await createRaceWeekend(1, TWO_DAYS);
  setLocalTime('2026-06-13T00:30');
  await runTransaction((transaction) => addSession(transaction, weekend.id));
  expect(listLabelsAndDates(await loadTimeline())).toEqual(['Hot laps 2026-06-12', 'Qualifying 2026-06-12']);
});

test('a session of an earlier day is inserted before the later days', async () => {
  const { runTransaction, weekend, loadTimeline } = await createRaceWeekend(1, TWO_DAYS);
  await runTransaction((transaction) => addSession(transaction, weekend.id, SATURDAY_FEATURE));
  await runTransaction((transaction) =>
    addSession(transaction, weekend.id, { label: 'Heat', type: 'heat', date: '2026-06-12' }),
  );
  expect(listLabelsAndDates(await loadTimeline())).toEqual([
    'Hot laps 2026-06-12',
    'Heat 2026-06-12',
    'Feature 2026-06-13',
  ]);
});

test('a session on the day after extends the weekend', async () => {
  const { runTransaction, weekend, loadTimeline } = await createRaceWeekend(1);
  await runTransaction((transaction) => addSession(transaction, weekend.id, SATURDAY_FEATURE));
  expect((await loadTimeline()).weekend).toMatchObject(TWO_DAYS);
});

test('a session given a later date moves to that day', async () => {
  const { runTransaction, sessionIds, loadTimeline } = await createRaceWeekend(2, TWO_DAYS);
  await runTransaction((transaction) => updateSessionIdentity(transaction, sessionIds[0], SATURDAY_FEATURE));
  expect(listLabelsAndDates(await loadTimeline())).toEqual(['Qualifying 2026-06-12', 'Feature 2026-06-13']);
});

test('a session moved past one of another day takes that day', async () => {
  const { runTransaction, weekend, sessionIds, loadTimeline } = await createRaceWeekend(1, TWO_DAYS);
  await runTransaction((transaction) => addSession(transaction, weekend.id, SATURDAY_FEATURE));
  await runTransaction((transaction) => moveSession(transaction, sessionIds[0], 'later'));
  expect(listLabelsAndDates(await loadTimeline())).toEqual(['Feature 2026-06-13', 'Hot laps 2026-06-13']);
});
