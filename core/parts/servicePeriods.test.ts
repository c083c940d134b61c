import { BACKUP_CAR_ID, buildPart, buildRun, TODAY } from '../../test/fixtures/parts/builders';
import { calculateServicePeriod } from './servicePeriods';

describe('calculateServicePeriod', () => {
  it('adds the sessions since the install date to the starting figure', () => {
    const runs = [buildRun({ date: '2026-05-31', lapsRun: 7 }), buildRun({ date: '2026-06-01', lapsRun: 25 })];
    expect(calculateServicePeriod(buildPart({ usedLaps: 100 }), runs, TODAY).total.laps).toBe(125);
  });

  it('counts every session of the vehicle when there is no install date', () => {
    const runs = [buildRun({ date: '2019-04-01', lapsRun: 7 })];
    expect(calculateServicePeriod(buildPart({ installDate: null }), runs, TODAY).total.laps).toBe(7);
  });

  it('ignores the sessions of another vehicle', () => {
    const runs = [buildRun({ vehicleId: BACKUP_CAR_ID, lapsRun: 25 })];
    expect(calculateServicePeriod(buildPart(), runs, TODAY).total.laps).toBe(0);
  });

  it('prefers laps run to timed laps', () => {
    const runs = [buildRun({ lapsRun: 25, timedLapCount: 22 }), buildRun({ timedLapCount: 8 })];
    expect(calculateServicePeriod(buildPart(), runs, TODAY).total.laps).toBe(33);
  });

  it('derives hours from lap times', () => {
    const runs = [buildRun({ timedLapCount: 30, timedMs: 1_800_000 })];
    expect(calculateServicePeriod(buildPart({ usedHours: 2 }), runs, TODAY).total.hours).toBe(2.5);
  });

  it('counts a date with several sessions as one race day', () => {
    const runs = [buildRun(), buildRun(), buildRun({ date: '2026-06-13' })];
    expect(calculateServicePeriod(buildPart(), runs, TODAY).total.raceDays).toBe(2);
  });

  it('reports a session without a lap count as uncounted', () => {
    const blankRun = buildRun();
    const period = calculateServicePeriod(buildPart(), [blankRun, buildRun({ lapsRun: 5 })], TODAY);
    expect(period.uncountedRuns).toEqual([blankRun]);
  });

  it('reports a session without lap times as uncounted when life is in hours', () => {
    const untimedRun = buildRun({ lapsRun: 12 });
    expect(calculateServicePeriod(buildPart({ lifeHours: 10 }), [untimedRun], TODAY).uncountedRuns).toEqual([
      untimedRun,
    ]);
  });

  it('needs no lap count when life is in race days', () => {
    const period = calculateServicePeriod(buildPart({ lifeRaceDays: 20 }), [buildRun()], TODAY);
    expect(period).toMatchObject({ total: { raceDays: 1 }, uncountedRuns: [] });
  });

  it.each([
    ['with zero laps run', { lapsRun: 0 }],
    ['prepared for a future date', { date: '2026-06-27' }],
  ])('ignores a session %s', (_description, fields) => {
    const period = calculateServicePeriod(buildPart(), [buildRun(fields)], TODAY);
    expect(period).toMatchObject({ total: { raceDays: 0, heatCycles: 0 }, uncountedRuns: [] });
  });

  it('counts a tire set only where a session picks it, on any vehicle', () => {
    const tireSet = buildPart({ isTireSet: true });
    const runs = [
      buildRun({ lapsRun: 100 }),
      buildRun({ lapsRun: 8, tireSetId: tireSet.id }),
      buildRun({ lapsRun: 25, tireSetId: tireSet.id, vehicleId: BACKUP_CAR_ID }),
    ];
    expect(calculateServicePeriod(tireSet, runs, TODAY).total).toMatchObject({ laps: 33, heatCycles: 2 });
  });
});
