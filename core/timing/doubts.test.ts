import { markImplausibleLaps } from './doubts';

test('every time of a column that repeats sample intervals is doubted', () => {
  const laps = [20_000, 28_280, 40, 20_000, 26_875, 40, 20_000].map((timeMs, index) => ({
    lapNumber: index + 1,
    timeMs,
  }));
  expect(markImplausibleLaps(laps).map((lap) => lap.doubt)).toEqual(Array(7).fill('unsure_column'));
});
