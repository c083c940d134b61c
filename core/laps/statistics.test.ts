import { buildLaps } from '../../test/fixtures/timing/builders';
import { calculateLapStatistics, summarizeLaps } from './statistics';

test('a lap of exactly 150% of the best is in the average', () => {
  expect(calculateLapStatistics(buildLaps([10_000, 15_000]))).toMatchObject({ averageMs: 12_500, excludedLaps: [] });
});

test('a lap over 150% of the best is excluded from the average and the spread', () => {
  expect(calculateLapStatistics(buildLaps([10_000, 15_001, 10_400]))).toMatchObject({
    averageMs: 10_200,
    spreadMs: 200,
    lapCount: 3,
    excludedLaps: [{ lapNumber: 2 }],
  });
});

test('the first of two equal laps is the best', () => {
  expect(calculateLapStatistics(buildLaps([11_000, 10_000, 10_000]))!.bestLap.lapNumber).toBe(2);
});

test('the best three in a row do not span a missing lap', () => {
  const laps = [...buildLaps([12_000, 11_000, 10_000]), ...buildLaps([10_000, 10_000], 5)];

  expect(calculateLapStatistics(laps)!.bestStreak).toEqual({
    firstLapNumber: 1,
    lastLapNumber: 3,
    totalMs: 33_000,
    averageMs: 11_000,
  });
});

test('the total includes slow laps', () => {
  expect(summarizeLaps(buildLaps([10_000, 30_000]))).toEqual({ bestLapMs: 10_000, lapCount: 2, totalMs: 40_000 });
});
