import type { Evidence } from '../../records/assistRequest';
import { CORNER_PHASES, type CornerPhase } from '../../records/feedback';
import type { SetupValues } from '../../records/fields';
import { getTrackStateLabel } from '../../templates/vocabulary';
import { getPhase } from '../symptoms';
import type { Candidate } from './candidates';
import { classifySurface, type TrackDescription } from './conditions';
import { compareValues, listAlternatives } from './edits';
import type { Sheet } from './sheet';

export interface PastSession extends TrackDescription {
  weekendId: string;
  values: SetupValues;
  ratings: Record<CornerPhase, number | null>;
}

/** Consecutive sessions of one weekend, the later one on a surface like the present one. */
export interface ComparableRuns {
  pairs: { before: PastSession; after: PastSession }[];
  track: TrackDescription;
  isSurfaceKnown: boolean;
}

/** `sessions` must be in running order within each weekend. */
export function selectComparableRuns(sheet: Sheet, sessions: PastSession[], track: TrackDescription): ComparableRuns {
  const surface = classifySurface(sheet, track);
  const likenessByDescription = new Map<string, boolean>();
  const hasLikeSurface = (session: PastSession) => {
    const description = session.trackState ?? session.conditions;
    const isAlike = likenessByDescription.get(description) ?? classifySurface(sheet, session) === surface;
    likenessByDescription.set(description, isAlike);
    return isAlike;
  };
  const pairs = sessions.flatMap((after, index) => {
    const before = sessions[index - 1];
    return before?.weekendId === after.weekendId && (surface === null || hasLikeSurface(after))
      ? [{ before, after }]
      : [];
  });
  return { pairs, track, isSurfaceKnown: surface !== null };
}

function describeScope(sheet: Sheet, { track, isSurfaceKnown }: ComparableRuns, sessions: PastSession[]): string {
  if (!isSurfaceKnown) return '';
  const { trackState } = track;
  const isSameState = trackState !== null && sessions.every((session) => session.trackState === trackState);
  return isSameState
    ? ` on a ${getTrackStateLabel(sheet.template, trackState).toLowerCase()} track`
    : ' in similar conditions';
}

/** Counts how the rating for `phase` moved each time the racer made the candidate's move. */
function findEvidence(
  sheet: Sheet,
  runs: ComparableRuns,
  candidate: Candidate,
  phase: CornerPhase,
): Evidence | undefined {
  const fieldMoves = listAlternatives(sheet, candidate.lever, candidate.direction).flat();
  const trials = runs.pairs.flatMap(({ before, after }) => {
    const [ratingBefore, ratingAfter] = [before.ratings[phase], after.ratings[phase]];
    if (ratingBefore === null || ratingAfter === null) return [];
    const agreements = fieldMoves.map(
      ({ field, stepCount }) =>
        compareValues(field, before.values[field.key], after.values[field.key]) * Math.sign(stepCount),
    );
    const isSameMove = agreements.includes(1) && !agreements.includes(-1);
    return isSameMove ? [{ after, ratingChange: ratingAfter - ratingBefore }] : [];
  });
  const totalCount = trials.length;
  if (totalCount === 0) return undefined;

  const helpedCount = trials.filter(({ ratingChange }) => ratingChange > 0).length;
  const worsenedCount = trials.filter(({ ratingChange }) => ratingChange < 0).length;
  const outcome = worsenedCount > helpedCount ? `Hurt ${phase} ${worsenedCount}` : `Helped ${phase} ${helpedCount}`;
  const scope = describeScope(
    sheet,
    runs,
    trials.map(({ after }) => after),
  );
  const text = `${outcome} of ${totalCount} ${totalCount === 1 ? 'time' : 'times'}${scope}`;
  return { helpedCount, worsenedCount, totalCount, text };
}

/** Judges the move by the earliest phase that it is meant to help. */
export function attachEvidence(sheet: Sheet, runs: ComparableRuns, candidate: Candidate): Candidate {
  const helpedPhases = [...candidate.strengths.keys()].map(getPhase);
  const phase = CORNER_PHASES.find((cornerPhase) => helpedPhases.includes(cornerPhase));
  return { ...candidate, evidence: phase && findEvidence(sheet, runs, candidate, phase) };
}
