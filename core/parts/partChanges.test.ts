import fc from 'fast-check';
import {
  BACKUP_CAR_ID,
  buildCutoff,
  buildPart,
  buildRun,
  PRIMARY_CAR_ID,
  TODAY,
} from '../../test/fixtures/parts/builders';
import type { Part } from '../records/part';
import { calculateEntryUsage, deleteHistoryEntry, listHistoryEntries } from './history';
import { addUsage, installPart, rebuildPart, releasePart, removePart } from './partChanges';
import { calculateServicePeriod } from './servicePeriods';
import type { SessionRun } from './sessionRun';

const heat = buildRun({ lapsRun: 8 });
const feature = buildRun({ lapsRun: 25 });
const afterHeat = buildCutoff(heat.date, heat);

function countLaps(part: Part, runs: SessionRun[], periodIndex?: number): number {
  return calculateServicePeriod(part, runs, TODAY, periodIndex).total.laps;
}

function addLaps(part: Part, laps: number): Part {
  return addUsage(part, { date: TODAY, laps, hours: 0, raceDays: 0, heatCycles: 0, note: '' });
}

function releaseFromPrimaryCar(part: Part, runs: SessionRun[]): Part {
  const vehicle = { id: PRIMARY_CAR_ID, name: 'Blue 360' };
  return releasePart(part, { vehicle, runs, today: TODAY });
}

describe('a swap between two sessions of one day', () => {
  it('gives the removed part the earlier session', () => {
    expect(countLaps(removePart(buildPart(), afterHeat), [heat, feature])).toBe(8);
  });

  it('gives the installed part the later session', () => {
    const replacement = installPart(buildPart({ vehicleId: null }), PRIMARY_CAR_ID, afterHeat);
    expect(countLaps(replacement, [heat, feature])).toBe(25);
  });

  it('gives every lap to exactly one of two alternating parts', () => {
    const stepArbitrary = fc.record({
      laps: fc.integer({ min: 1, max: 50 }),
      isNewDay: fc.boolean(),
      isSwap: fc.boolean(),
    });
    const property = fc.property(fc.array(stepArbitrary, { maxLength: 20 }), (steps) => {
      let [installed, spare] = [buildPart(), buildPart({ vehicleId: null })];
      const expectedLaps = { [installed.id]: 0, [spare.id]: 0 };
      const runs: SessionRun[] = [];
      let day = 10;
      for (const { laps, isNewDay, isSwap } of steps) {
        day += Number(isNewDay);
        const date = `2026-06-${day}`;
        runs.push(buildRun({ date, lapsRun: laps }));
        expectedLaps[installed.id]! += laps;
        const cutoff = buildCutoff(date, ...runs.filter((run) => run.date === date));
        if (isSwap) [installed, spare] = [installPart(spare, PRIMARY_CAR_ID, cutoff), removePart(installed, cutoff)];
      }
      expect({ [installed.id]: countLaps(installed, runs), [spare.id]: countLaps(spare, runs) }).toEqual(expectedLaps);
    });
    fc.assert(property, { seed: 8 });
  });
});

describe('a move', () => {
  it('counts the first vehicle before it and the second after it', () => {
    const moved = installPart(buildPart(), BACKUP_CAR_ID, buildCutoff('2026-06-10'));
    const runs = [
      buildRun({ date: '2026-06-06', lapsRun: 1 }),
      buildRun({ date: '2026-06-06', lapsRun: 20, vehicleId: BACKUP_CAR_ID }),
      buildRun({ date: '2026-06-13', lapsRun: 300 }),
      buildRun({ date: '2026-06-13', lapsRun: 4_000, vehicleId: BACKUP_CAR_ID }),
    ];
    expect(countLaps(moved, runs)).toBe(4_001);
  });
});

describe('a rebuild', () => {
  const rebuilt = addLaps(rebuildPart(addLaps(buildPart({ usedLaps: 400 }), 50), afterHeat, ''), 3);
  const rebuildEntry = listHistoryEntries(rebuilt).find((entry) => entry.kind === 'rebuild')!;

  it('restarts the count', () => {
    expect(countLaps(rebuilt, [heat, feature])).toBe(28);
  });

  it('keeps the earlier usage in the history', () => {
    expect(calculateEntryUsage(rebuilt, rebuildEntry, [heat, feature], TODAY)?.laps).toBe(458);
  });

  it('restores the whole count when it is deleted', () => {
    expect(countLaps(deleteHistoryEntry(rebuilt, rebuildEntry), [heat, feature])).toBe(486);
  });

  it('is not deleted through a stale entry with the same index', () => {
    const syncedPart = rebuildPart(buildPart(), buildCutoff('2026-06-19'), 'From the laptop');
    expect(deleteHistoryEntry(syncedPart, rebuildEntry).rebuilds).toHaveLength(1);
  });

  it('follows the sessions that a spare ran earlier on the same day', () => {
    const spare = rebuildPart(removePart(buildPart(), afterHeat), buildCutoff(heat.date), '');
    expect(countLaps(spare, [heat, feature])).toBe(0);
  });
});

describe('releasePart', () => {
  it('keeps the usage of each service period without the sessions', () => {
    const released = releaseFromPrimaryCar(rebuildPart(buildPart(), afterHeat, ''), [heat, feature]);
    expect([countLaps(released, [], 0), countLaps(released, [], 1)]).toEqual([8, 25]);
  });

  it('does not double the usage while the sessions still exist', () => {
    expect(countLaps(releaseFromPrimaryCar(buildPart(), [heat, feature]), [heat, feature])).toBe(33);
  });

  it('counts a race day that two vehicles shared once', () => {
    const backupFeature = buildRun({ vehicleId: BACKUP_CAR_ID, lapsRun: 25 });
    const released = releaseFromPrimaryCar(installPart(buildPart(), BACKUP_CAR_ID, afterHeat), [heat, backupFeature]);
    expect(calculateServicePeriod(released, [backupFeature], TODAY).total).toMatchObject({ laps: 33, raceDays: 1 });
  });
});
