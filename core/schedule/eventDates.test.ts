/**
 * @jest-environment ./test/support/timeZoneEnvironment.js
 * @time-zone America/Chicago
 */
import {
  convertToInstant,
  convertToLocal,
  getMaintenanceInstant,
  listWeeklyInstants,
  shiftInstant,
} from './eventDates';

describe('listWeeklyInstants', () => {
  it('keeps a 7 pm race at 7 pm when daylight saving starts', () => {
    expect(listWeeklyInstants({ date: '2026-03-07', time: '19:00' }, '2026-03-14')).toEqual([
      '2026-03-08T01:00:00.000Z',
      '2026-03-15T00:00:00.000Z',
    ]);
  });

  it('keeps a 7 pm race at 7 pm when daylight saving ends', () => {
    expect(listWeeklyInstants({ date: '2026-10-31', time: '19:00' }, '2026-11-13')).toEqual([
      '2026-11-01T00:00:00.000Z',
      '2026-11-08T01:00:00.000Z',
    ]);
  });

  it('returns to the chosen time after a week in which that time does not exist', () => {
    const instants = listWeeklyInstants({ date: '2026-03-01', time: '02:30' }, '2026-03-15');
    expect(instants.map((instant) => convertToLocal(instant).time)).toEqual(['02:30', '03:30', '02:30']);
  });
});

describe('shiftInstant', () => {
  const saturday = convertToInstant({ date: '2026-03-07', time: '19:00' });

  it('moves by calendar days across a daylight-saving change', () => {
    const sunday = convertToInstant({ date: '2026-03-08', time: '18:00' });
    const nextSaturday = convertToInstant({ date: '2026-03-14', time: '19:00' });
    expect(convertToLocal(shiftInstant(nextSaturday, saturday, sunday))).toEqual({ date: '2026-03-15', time: '18:00' });
  });

  it('keeps the time of an event when only the day of the series changes', () => {
    const friday = convertToInstant({ date: '2026-03-06', time: '19:00' });
    const dayRace = convertToInstant({ date: '2026-03-14', time: '13:00' });
    expect(convertToLocal(shiftInstant(dayRace, saturday, friday))).toEqual({ date: '2026-03-13', time: '13:00' });
  });
});

describe('getMaintenanceInstant', () => {
  it.each([
    ['09:15', '2026-06-13'],
    ['17:30', '2026-06-14'],
    ['23:30', '2026-06-14'],
  ])('at %s selects 6 pm on %s', (time, expectedDate) => {
    const now = Date.parse(convertToInstant({ date: '2026-06-13', time }));
    expect(convertToLocal(getMaintenanceInstant(now))).toEqual({ date: expectedDate, time: '18:00' });
  });
});
