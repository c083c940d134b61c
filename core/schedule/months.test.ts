import { addMonths, buildMonthGrid, getMonthRange, parseScheduleView } from './months';

describe('months', () => {
  it('pads a grid to whole weeks that start on Sunday', () => {
    const grid = buildMonthGrid('2026-08');
    expect(grid[0]).toEqual([null, null, null, null, null, null, '2026-08-01']);
    expect(grid[5]).toEqual(['2026-08-30', '2026-08-31', null, null, null, null, null]);
  });

  it('adds no empty week to a month that fills four', () => {
    expect(buildMonthGrid('2026-02')).toHaveLength(4);
  });

  it('includes the leap day in the range of February', () => {
    expect(getMonthRange('2028-02')).toEqual({ firstDate: '2028-02-01', lastDate: '2028-02-29' });
  });

  it('shows the current month for malformed URL parameters', () => {
    expect(parseScheduleView({ month: '2026-13', date: 'soon' }, '2026-06-20')).toEqual({
      month: '2026-06',
      selectedDate: null,
    });
  });

  it('steps back across the new year', () => {
    expect(addMonths('2027-01', -1)).toBe('2026-12');
  });
});
