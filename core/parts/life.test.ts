import { buildPart, TODAY } from '../../test/fixtures/parts/builders';
import { listLifeGauges } from './life';
import { buildUsage } from './usage';

const NO_USAGE = buildUsage(() => 0);

describe('listLifeGauges', () => {
  it.each([
    [899, 89, 'ok'],
    [900, 90, 'warning'],
    [999, 99, 'warning'],
    [1_000, 100, 'expired'],
    [1_250, 125, 'expired'],
  ])('reads %i of 1,000 laps as %i percent, %s', (laps, percent, status) => {
    expect(listLifeGauges(buildPart({ lifeLaps: 1_000 }), { ...NO_USAGE, laps }, TODAY)).toMatchObject([
      { percent, status },
    ]);
  });

  it('warns at exactly 90 percent of every limit in tenths of an hour', () => {
    for (let tenths = 1; tenths <= 1_000; tenths += 1) {
      const usage = { ...NO_USAGE, hours: (tenths * 9) / 100 };
      expect(listLifeGauges(buildPart({ lifeHours: tenths / 10 }), usage, TODAY)[0]?.percent).toBe(90);
    }
  });

  it('sorts the most worn gauge first', () => {
    const part = buildPart({ lifeLaps: 600, lifeRaceDays: 20 });
    const gauges = listLifeGauges(part, { ...NO_USAGE, laps: 300, raceDays: 19 }, TODAY);
    expect(gauges.map((gauge) => gauge.measure)).toEqual(['raceDays', 'laps']);
  });

  it('treats a limit of zero as no limit', () => {
    expect(listLifeGauges(buildPart({ lifeLaps: 0 }), NO_USAGE, TODAY)).toEqual([]);
  });

  it.each([
    ['2026-10-19', 'ok'],
    ['2026-10-20', 'warning'],
    ['2026-12-31', 'warning'],
    ['2027-01-01', 'expired'],
  ])('reads a two-year harness on %s as %s', (today, status) => {
    const harness = buildPart({ installDate: '2025-01-01', expiryDate: '2027-01-01' });
    expect(listLifeGauges(harness, NO_USAGE, today)).toMatchObject([{ status }]);
  });

  it.each([
    ['2026-07-21', 'ok'],
    ['2026-07-20', 'warning'],
  ])('reads a helmet with no install date that expires on %s as %s', (expiryDate, status) => {
    const helmet = buildPart({ vehicleId: null, installDate: null, expiryDate });
    expect(listLifeGauges(helmet, NO_USAGE, TODAY)).toMatchObject([{ status, percent: null }]);
  });
});
