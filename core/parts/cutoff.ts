import type { Cutoff } from '../records/part';
import type { DaySession, SessionRun } from './sessionRun';

export function isAfterCutoff(run: SessionRun, cutoff: Cutoff): boolean {
  return run.date === cutoff.date ? !cutoff.priorSessionIds.includes(run.id) : run.date > cutoff.date;
}

/**
 * The default number of `daySessions` that precede a change: all up to the last one that has run.
 * An install that is recorded on a later day is assumed to precede that day's sessions.
 */
export function getDefaultPriorCount(daySessions: readonly DaySession[], isBackdatedInstall: boolean): number {
  return isBackdatedInstall ? 0 : daySessions.findLastIndex((session) => session.hasRun) + 1;
}
