import type { Session } from '../records/session';

export interface SessionOutcome {
  session: Session;
  /** The best timed lap, or else the typed one. */
  bestLapMs: number | null;
  timedLapCount: number;
}

export interface WeekendSummary<Outcome extends SessionOutcome = SessionOutcome> {
  /** On a tie, the session that set the lap first. */
  fastest: Outcome | null;
  /** Of the last race that has a finish position, or else of the last session that has one. */
  result: Pick<Session, 'startPosition' | 'finishPosition'> | null;
  lapCount: number;
}

function isRace({ type }: Session): boolean {
  return type === 'heat' || type === 'feature';
}

/** `outcomes` must be in session order. */
export function summarizeWeekend<Outcome extends SessionOutcome>(outcomes: Outcome[]): WeekendSummary<Outcome> {
  const bestLapMs = Math.min(...outcomes.map((outcome) => outcome.bestLapMs ?? Infinity));
  const classified = outcomes.map(({ session }) => session).filter((session) => session.finishPosition !== null);
  return {
    fastest: outcomes.find((outcome) => outcome.bestLapMs === bestLapMs) ?? null,
    result: classified.findLast(isRace) ?? classified.at(-1) ?? null,
    lapCount: outcomes.reduce((total, { session, timedLapCount }) => total + (session.lapsRun ?? timedLapCount), 0),
  };
}
