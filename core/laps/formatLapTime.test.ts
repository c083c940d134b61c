import { formatLapGap, formatLapTime } from './formatLapTime';

test.each([
  [9_310, '9.310'],
  [68_052, '1:08.052'],
  [3_728_052, '1:02:08.052'],
])('%d ms is shown as %s', (timeMs, expected) => {
  expect(formatLapTime(timeMs)).toBe(expected);
});

test('rounding carries into the minutes', () => {
  expect(formatLapTime(59_960, 1)).toBe('1:00.0');
});

test('a gap has a sign unless it is zero', () => {
  expect([708, -214, 0].map(formatLapGap)).toEqual(['+0.708', '−0.214', '0.000']);
});
