/**
 * @jest-environment ./test/support/timeZoneEnvironment.js
 * @time-zone America/Santiago
 */
import { addDays, countDaysBetween, formatDateRange } from './calendarDates';

test.each([
  ['2026-06-12', '2026-06-12', 'Jun 12'],
  ['2026-06-12', '2026-06-13', 'Jun 12 – 13'],
  ['2026-07-31', '2026-08-02', 'Jul 31 – Aug 2'],
  ['2025-06-12', '2025-06-13', 'Jun 12 – 13, 2025'],
  ['2025-12-31', '2026-01-01', 'Dec 31, 2025 – Jan 1, 2026'],
])('formatDateRange formats %s to %s as %s', (startDate, endDate, expectedText) => {
  expect(formatDateRange(startDate, endDate, '2026-09-01')).toBe(expectedText);
});

// In this time zone, midnight does not exist on 2026-09-06.
test('addDays crosses a daylight-saving transition', () => {
  expect([addDays('2026-09-05', 1), addDays('2026-09-06', 1)]).toEqual(['2026-09-06', '2026-09-07']);
});

test('countDaysBetween counts a 23-hour day as one', () => {
  expect(countDaysBetween('2026-09-06', '2026-09-07')).toBe(1);
});
