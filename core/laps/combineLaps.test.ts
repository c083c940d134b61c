import { buildLaps } from '../../test/fixtures/timing/builders';
import { combineLaps, suggestCombineMode } from './combineLaps';

const STORED_LAPS = buildLaps([14_620, 14_210, 14_050]);
const OVERLAPPING_LAPS = buildLaps([14_050, 13_980], 3);

test('merge keeps one lap of each number', () => {
  expect(combineLaps(STORED_LAPS, OVERLAPPING_LAPS, 'merge')).toEqual(buildLaps([14_620, 14_210, 14_050, 13_980]));
});

test('append renumbers the incoming laps', () => {
  expect(combineLaps(STORED_LAPS, buildLaps([15_000]), 'append')).toEqual(buildLaps([14_620, 14_210, 14_050, 15_000]));
});

test('replace discards the stored laps', () => {
  expect(combineLaps(STORED_LAPS, OVERLAPPING_LAPS, 'replace')).toEqual(OVERLAPPING_LAPS);
});

test.each([
  ['an overlapping screenshot', OVERLAPPING_LAPS, 'merge'],
  ['the same file again', STORED_LAPS, 'merge'],
  ['a second run', buildLaps([15_000, 14_900]), 'append'],
])('the suggested mode for %s', (_name, incomingLaps, expected) => {
  expect(suggestCombineMode(STORED_LAPS, incomingLaps)).toBe(expected);
});
