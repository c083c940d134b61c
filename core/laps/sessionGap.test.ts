import { calculateSessionGap } from './sessionGap';

test.each([
  [13_900, 'tacky', { gapMs: -100, verdict: 'faster' }],
  [14_100, 'tacky', { gapMs: 100, verdict: 'slower' }],
  [14_100, 'slick', { gapMs: 100, verdict: 'trackChanged' }],
  [null, 'tacky', null],
])('%j ms on a %s track against 14,000 ms on a tacky one gives %j', (bestLapMs, trackState, expected) => {
  expect(calculateSessionGap({ bestLapMs, trackState }, { bestLapMs: 14_000, trackState: 'tacky' })).toEqual(expected);
});
