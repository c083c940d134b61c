import { askEngine } from '../../../test/support/assist';
import type { PastSession } from './history';

/** One weekend per rating: the field changes, and the exit rating goes from 3 to that rating. */
function buildHistory(
  fieldKey: string,
  [from, to]: [number, number],
  ratings: (number | null)[],
  trackState = 'drying',
): PastSession[] {
  return ratings.flatMap((rating, index) =>
    [
      { value: from, exit: 3 },
      { value: to, exit: rating },
    ].map(({ value, exit }) => ({
      weekendId: `${trackState} ${index}`,
      trackState,
      conditions: '',
      values: { [fieldKey]: value },
      ratings: { entry: 3, middle: 3, exit },
    })),
  );
}

function findCard(title: string, history: PastSession[]) {
  const { suggestions } = askEngine('sprint_car', { feedback: { exit: ['loose'] }, trackState: 'drying' }, history);
  const index = suggestions.findIndex((suggestion) => suggestion.title === title);
  return { index, evidenceText: suggestions[index]?.evidence?.text };
}

const RR_IN = 'Move the RR in';
const WING_BACK = 'Move the top wing back';

test('a change that has helped moves up and shows its count', () => {
  expect(findCard(RR_IN, []).index).toBeGreaterThan(0);
  expect(findCard(RR_IN, buildHistory('wheel_spacing_rr', [400, 380], [4, 5, 4, 3]))).toEqual({
    index: 0,
    evidenceText: 'Helped exit 3 of 4 times on a drying track',
  });
});

test('a change that has hurt moves down and says so', () => {
  expect(findCard(WING_BACK, []).index).toBe(0);
  const card = findCard(WING_BACK, buildHistory('top_wing_setback', [50, 100], [2]));
  expect(card.index).toBeGreaterThan(0);
  expect(card.evidenceText).toBe('Hurt exit 1 of 1 time on a drying track');
});

test('runs on a similar surface are not claimed for this track state', () => {
  const history = buildHistory('top_wing_setback', [50, 100], [4], 'slick');
  expect(findCard(WING_BACK, history).evidenceText).toBe('Helped exit 1 of 1 time in similar conditions');
});

test.each([
  ['on an unlike surface', buildHistory('top_wing_setback', [50, 100], [5], 'tacky')],
  ['in the opposite direction', buildHistory('top_wing_setback', [100, 50], [5])],
  ['without a rating afterwards', buildHistory('top_wing_setback', [50, 100], [null])],
  [
    'between two weekends',
    buildHistory('top_wing_setback', [50, 100], [5]).map((session, index) => ({ ...session, weekendId: `${index}` })),
  ],
])('a change %s is not counted', (_name, history) => {
  expect(findCard(WING_BACK, history)).toEqual({ index: 0, evidenceText: undefined });
});
