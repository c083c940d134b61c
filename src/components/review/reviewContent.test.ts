import type { RecordInput } from '@crossweight/core/records/recordTypes';
import { createTestDeviceDatabase } from '../../../test/support/deviceDatabase';
import { buildRacedWeekend, type RunDescription } from '../../../test/support/racedWeekend';
import { buildVehicle } from '../../../test/support/recordBuilders';
import { loadSessionTimeline } from '../../db/sessions/sessionTimeline';
import { buildReviewContent } from './reviewContent';
import { buildReviewDocument } from './reviewDocument';

const PREFERENCES = { units: 'metric', pressureUnit: 'kPa' } as const;

async function loadTimeline(runs: RunDescription[], weekendFields: Partial<RecordInput<'weekend'>> = {}) {
  const vehicle = buildVehicle();
  const { weekend, records } = buildRacedWeekend(vehicle, { startDate: '2026-06-12', ...weekendFields }, runs);
  const database = await createTestDeviceDatabase();
  await database.runTransaction((transaction) => transaction.saveRecords([vehicle, ...records]));
  return (await loadSessionTimeline(database, weekend.id))!;
}

async function buildReview(runs: RunDescription[]) {
  return buildReviewContent(await loadTimeline(runs), PREFERENCES);
}

test('a gap has a verdict only where the track state was the same', async () => {
  const { steps } = await buildReview([
    { trackState: 'tacky', bestLapMs: 14_100 },
    { trackState: 'tacky' },
    { trackState: 'tacky', bestLapMs: 13_900 },
    { trackState: 'slick', bestLapMs: 14_500 },
  ]);
  expect(steps.map(({ gap }) => gap)).toEqual([
    null,
    null,
    { gapMs: -200, verdict: 'faster' },
    { gapMs: 600, verdict: 'trackChanged' },
  ]);
});

test('a step lists only the ratings that moved', async () => {
  const { steps } = await buildReview([
    { feedback: { entryRating: 3, exitRating: 2 } },
    { feedback: { entryRating: 3, exitRating: 4 } },
  ]);
  expect(steps[1]?.ratings).toBe('Rated exit 2 → 4');
});

test('a step names the complaints and omits the good phases', async () => {
  const { steps } = await buildReview([
    { trackState: 'slick', feedback: { entry: ['good'], exit: ['loose', 'no_drive'] } },
    { feedback: { entry: ['good'] } },
  ]);
  expect(steps.map(({ outcome }) => outcome)).toEqual(['Slick · loose, no drive on exit', 'no complaints']);
});

test('the first session of each of several days has a heading', async () => {
  const { steps } = await buildReview([{ date: '2026-06-12' }, { date: '2026-06-12' }, { date: '2026-06-13' }]);
  expect(steps.map(({ dayHeading }) => dayHeading)).toEqual(['Fri, Jun 12', null, 'Sat, Jun 13']);
});

test('the finish is that of the last race, not of a later practice', async () => {
  const { metrics } = await buildReview([
    { type: 'feature', finishPosition: 1 },
    { type: 'feature', startPosition: 9, finishPosition: 3 },
    { type: 'practice', finishPosition: 7 },
  ]);
  expect(metrics).toContainEqual({ label: 'Finish', value: 'P3', unit: 'from 9' });
});

test('the lap total prefers laps run to timed laps', async () => {
  const { metrics } = await buildReview([{ lapTimesMs: [14_000, 14_100] }, { lapsRun: 25, lapTimesMs: [14_000] }]);
  expect(metrics).toContainEqual({ label: 'Laps', value: '27' });
});

test('the printed page escapes every text that the user wrote', async () => {
  const markup = '<img src=x>';
  const timeline = await loadTimeline(
    [
      { values: { old_field: 'a' } },
      { label: markup, conditions: markup, feedback: { text: markup }, values: { old_field: markup } },
    ],
    { track: markup, weatherNotes: markup, raceDayNotes: markup, reviewNote: markup },
  );
  const document = buildReviewDocument(timeline, PREFERENCES);
  expect(document).not.toContain('<img');
  expect(document.match(/&lt;img src=x&gt;/g)).toHaveLength(9);
});
