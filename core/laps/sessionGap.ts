export interface SessionPace {
  bestLapMs: number | null;
  trackState: string | null;
}

export interface SessionGap {
  /** Negative when the session is faster than the reference. */
  gapMs: number;
  /** `trackChanged` gaps are shown without colour, so that the setup is not blamed for the track. */
  verdict: 'faster' | 'slower' | 'equal' | 'trackChanged';
}

/** Returns `null` unless both sessions have a best lap. */
export function calculateSessionGap(session: SessionPace, reference: SessionPace): SessionGap | null {
  if (session.bestLapMs === null || reference.bestLapMs === null) return null;
  const gapMs = session.bestLapMs - reference.bestLapMs;
  if (session.trackState !== reference.trackState) return { gapMs, verdict: 'trackChanged' };
  if (gapMs === 0) return { gapMs, verdict: 'equal' };
  return { gapMs, verdict: gapMs < 0 ? 'faster' : 'slower' };
}
