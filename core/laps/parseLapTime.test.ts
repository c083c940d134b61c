import fc from 'fast-check';
import { MAX_LAP_TIME_MS } from '../records/lapSet';
import { formatLapTime } from './formatLapTime';
import { parseLapTime } from './parseLapTime';

test.each([
  '68.052',
  '68,052',
  ' 68.052 s',
  '1:08.052',
  '1:8.052',
  '0:01:08.052',
  "1'08.052",
  '1\'08"052',
  '1:08:052',
  '1.08.052',
  '1,08,052',
  '1m08.052s',
  '0 days 00:01:08.052000',
])('%j is 68,052 ms', (text) => {
  expect(parseLapTime(text)).toBe(68_052);
});

test.each(['', '0', '0.000', '-14.2', '+0.708', '1:75.0', '1:080.5', '14.2 km/h', 'PIT', '99999'])(
  '%j is not a lap time',
  (text) => {
    expect(parseLapTime(text)).toBeNull();
  },
);

test('every formatted time parses back to itself', () => {
  const property = fc.property(fc.integer({ min: 1, max: MAX_LAP_TIME_MS }), (timeMs) => {
    expect(parseLapTime(formatLapTime(timeMs))).toBe(timeMs);
  });
  fc.assert(property, { seed: 5, numRuns: 1_000 });
});
