import { buildLaps } from '../../test/fixtures/timing/builders';
import {
  appendLapDraft,
  countMissingLaps,
  createLapDrafts,
  createRunDrafts,
  parseLapDrafts,
  retypeLapDraft,
} from './lapDrafts';

const LAPS = buildLaps([14_620, 14_210, 14_050]);
const [first, second, third] = createLapDrafts(LAPS);

test('a blank added row is not saved', () => {
  expect(parseLapDrafts(appendLapDraft([first, second, third])).laps).toEqual(LAPS);
});

test('short and unreadable laps start excluded, in lap order', () => {
  const drafts = createRunDrafts(
    {
      label: '',
      laps: [
        { lapNumber: 1, timeMs: 9_310, doubt: 'short_lap' },
        { lapNumber: 3, timeMs: 38_402, doubt: 'repaired' },
      ],
      unreadLaps: [{ lapNumber: 2, text: '3b.9' }],
    },
    'scan',
  );

  expect(drafts.map((draft) => [draft.timeText, draft.isIncluded])).toEqual([
    ['9.310', false],
    ['3b.9', false],
    ['38.402', true],
  ]);
});

test('a retyped lap has the source manual', () => {
  expect(parseLapDrafts([retypeLapDraft(first, '14.6')]).laps).toEqual([
    { lapNumber: 1, timeMs: 14_600, source: 'manual' },
  ]);
});

test.each([
  [{ timeText: 'fast' }, 'invalid_time'],
  [{ numberText: '' }, 'invalid_number'],
  [{ numberText: '1' }, 'duplicate_number'],
])('the edit %j gives the error %s', (edit, expected) => {
  expect([...parseLapDrafts([first, { ...second, ...edit }]).errors]).toEqual([[second.id, expected]]);
});

test.each(['1405', '4.05'])('the typed time %s among 14 s laps is suspect', (timeText) => {
  expect(parseLapDrafts([first, second, retypeLapDraft(third, timeText)]).suspectLaps).toMatchObject([
    { lapNumber: 3 },
  ]);
});

test('a gap in the lap numbers is counted', () => {
  expect(countMissingLaps([first, third])).toBe(1);
});
