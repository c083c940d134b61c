import { listSteps } from '@crossweight/core/timing/sequences';
import { buildLaps } from '../../../test/fixtures/timing/builders';
import { layOutLapChart } from './lapChartLayout';

const WIDTH = 250;

test('a slow lap does not stretch the time axis', () => {
  const { timeTicks } = layOutLapChart([buildLaps([14_620, 13_912, 27_900, 14_310])], WIDTH)!;

  expect(timeTicks.map((tick) => tick.label)).toEqual(['13.8', '14.1', '14.4', '14.7']);
});

test('the lap labels of 500 laps do not collide', () => {
  const { lapTicks } = layOutLapChart([buildLaps(Array(500).fill(54_000))], WIDTH)!;

  expect(Math.min(...listSteps(lapTicks.map((tick) => tick.position)))).toBeGreaterThan(28);
});

test('a single lap has finite coordinates', () => {
  expect(JSON.stringify(layOutLapChart([buildLaps([14_000])], WIDTH))).not.toMatch(/NaN|null/);
});

test('two runs share one time axis', () => {
  const { series } = layOutLapChart([buildLaps([14_000]), buildLaps([15_000])], WIDTH)!;

  expect(series[0]!.bestPoint.y).toBeGreaterThan(series[1]!.bestPoint.y);
});

test('an in lap under 150% does not flatten a long run', () => {
  const { timeTicks } = layOutLapChart([buildLaps([...Array(50).fill([54_100, 55_500]).flat(), 79_000])], WIDTH)!;

  expect(timeTicks.map((tick) => tick.label)).toEqual(['54', '55', '56', '57']);
});
