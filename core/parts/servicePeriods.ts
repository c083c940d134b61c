import type { Part } from '../records/part';
import { isAfterCutoff } from './cutoff';
import { filterRunsOfPart } from './installs';
import { getLapCount, hasTakenPlace, sumSessionRuns, type SessionRun } from './sessionRun';
import { buildUsage, STARTING_FIELDS, sumUsage, type Usage } from './usage';

/** Usage between two rebuilds. Period 0 starts with the new part; period `rebuilds.length` is the current one. */
export interface ServicePeriod {
  starting: Usage;
  fromSessions: Usage;
  added: Usage;
  total: Usage;
  /** Sessions that lack the lap count or lap times that the part's life is measured by. */
  uncountedRuns: SessionRun[];
}

function isUncounted(part: Part, run: SessionRun): boolean {
  if (part.lifeHours) return run.timedMs === 0;
  // Race days and heat cycles are counted without a lap count.
  const needsLapCount = Boolean(part.lifeLaps) || !(part.lifeRaceDays || part.lifeHeatCycles);
  return needsLapCount && getLapCount(run) === null;
}

export function calculateServicePeriod(
  part: Part,
  runs: readonly SessionRun[],
  today: string,
  periodIndex = part.rebuilds.length,
): ServicePeriod {
  const getPeriodIndex = (run: SessionRun) => part.rebuilds.findLastIndex((rebuild) => isAfterCutoff(run, rebuild)) + 1;
  const periodRuns = filterRunsOfPart(part, runs).filter(
    (run) => hasTakenPlace(run, today) && getPeriodIndex(run) === periodIndex,
  );
  const starting = buildUsage((measure) => (periodIndex === 0 ? part[STARTING_FIELDS[measure]] : 0));
  const fromSessions = sumSessionRuns(periodRuns);
  const added = sumUsage(part.addedUsage.filter((entry) => entry.periodIndex === periodIndex));
  const uncountedRuns = periodRuns.filter((run) => isUncounted(part, run));
  return {
    starting,
    fromSessions,
    added,
    total: sumUsage([starting, fromSessions, added]),
    uncountedRuns,
  };
}
