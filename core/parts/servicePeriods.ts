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
  /** Sessions without a lap count, or without lap times where life is measured in hours. */
  uncountedRuns: SessionRun[];
}

function isUncounted(part: Part, run: SessionRun): boolean {
  return getLapCount(run) === null || (part.lifeHours !== null && run.timedMs === 0);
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
