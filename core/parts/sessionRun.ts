import type { SessionType } from '../records/session';
import { MS_PER_HOUR, type Usage } from './usage';

/** The facts about a session that part usage is derived from. */
export interface SessionRun {
  id: string;
  vehicleId: string;
  /** `Session.date`, else its weekend's `startDate`. */
  date: string;
  tireSetId: string | null;
  lapsRun: number | null;
  timedLapCount: number;
  timedMs: number;
}

/** A session as offered when choosing where in a race day a part was changed. */
export interface DaySession {
  id: string;
  type: SessionType;
  label: string | null;
  hasRun: boolean;
}

/** Laps run, else timed laps. `null` when the session has neither. */
export function getLapCount(run: SessionRun): number | null {
  return run.lapsRun ?? (run.timedLapCount > 0 ? run.timedLapCount : null);
}

/** A session without a lap count is assumed to have run once its date has come. Zero laps means it did not start. */
export function hasTakenPlace(run: SessionRun, today: string): boolean {
  const lapCount = getLapCount(run);
  return lapCount === null ? run.date <= today : lapCount > 0;
}

export function sumSessionRuns(runs: readonly SessionRun[]): Usage {
  return {
    laps: runs.reduce((sum, run) => sum + (getLapCount(run) ?? 0), 0),
    hours: runs.reduce((sum, run) => sum + run.timedMs, 0) / MS_PER_HOUR,
    raceDays: new Set(runs.map((run) => run.date)).size,
    heatCycles: runs.length,
  };
}
