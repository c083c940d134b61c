import type { Evidence } from '../../records/assistRequest';
import type { CornerPhase } from '../../records/feedback';
import type { AssistContext } from '../context';
import type { Lever } from '../knowledge/types';
import { getPhase, isCondition, type Complaint } from '../symptoms';
import { listCandidates, type Candidate } from './candidates';
import type { Diagnosis } from './diagnosis';
import type { Sheet } from './sheet';

interface RankingInput {
  feedback?: AssistContext['feedback'];
  /** Levers that the racer asked about by name. */
  askedLevers?: Lever[];
}

// A fault early in the corner causes others later, so it is fixed first.
const PHASE_WEIGHTS: Record<CornerPhase, number> = { entry: 1, middle: 0.7, exit: 0.5 };
const WEIGHT_PER_RATING_POINT = 0.04;
const NEUTRAL_RATING = 3;
const MEASUREMENT_WEIGHT = 0.4;
const CONDITION_WEIGHT = 0.12;
const RAIN_WEIGHT = 0.4;
const ASKED_LEVER_FACTOR = 3;
/** A change that takes this long scores half as much as an instant one. */
const HALF_SCORE_MINUTES = 120;
/** A complaint is discounted for each card that helps it, so that the first cards cover all. */
const COVERED_COMPLAINT_FACTOR = 0.55;
/** Added to the trial count, so that one lucky run moves a suggestion less than four do. */
const PRIOR_TRIAL_COUNT = 2;
const EVIDENCE_GAIN = 1.2;
const UNCHANGED_PENALTY = 0.25;

function calculateWeight(complaint: Complaint, feedback: RankingInput['feedback']): number {
  if (isCondition(complaint)) return complaint.symptom === 'wet' ? RAIN_WEIGHT : CONDITION_WEIGHT;
  if (complaint.observation) return MEASUREMENT_WEIGHT;
  const phase = getPhase(complaint) ?? 'middle';
  const rating = feedback?.[`${phase}Rating`] ?? NEUTRAL_RATING;
  return PHASE_WEIGHTS[phase] * (1 + (NEUTRAL_RATING - rating) * WEIGHT_PER_RATING_POINT);
}

/** Drops moves that worsen a complaint. With a complaint to cure, conditions other than rain only reorder the cures. */
export function listAdvisableCandidates(sheet: Sheet, { complaints, conditions }: Diagnosis): Candidate[] {
  const targets = complaints.some(({ observation }) => !observation) ? complaints : [...complaints, ...conditions];
  return listCandidates(sheet, [...complaints, ...conditions]).filter(
    ({ strengths, worsened }) =>
      !worsened.some((complaint) => targets.includes(complaint)) &&
      [...strengths.keys()].some((complaint) => targets.includes(complaint) || complaint.symptom === 'wet'),
  );
}

export function hasCommonField(first: Candidate, second: Candidate): boolean {
  return first.plannedEdits.some(({ field }) => second.plannedEdits.some((other) => other.field === field));
}

/** A multiplier for the score: above 1 if the move has mostly helped, below 1 if not. */
function calculateEvidenceFactor(evidence: Evidence | undefined): number {
  if (!evidence) return 1;
  const { helpedCount, worsenedCount, totalCount } = evidence;
  const netCount = helpedCount - worsenedCount - UNCHANGED_PENALTY * (totalCount - helpedCount - worsenedCount);
  return Math.exp((EVIDENCE_GAIN * netCount) / (totalCount + PRIOR_TRIAL_COUNT));
}

function calculateScore(candidate: Candidate, input: RankingInput, coverCounts: Map<Complaint, number>): number {
  const { lever, strengths, worsened, evidence } = candidate;
  let benefit = 0;
  for (const [complaint, strength] of strengths) {
    const coverFactor = COVERED_COMPLAINT_FACTOR ** (coverCounts.get(complaint) ?? 0);
    benefit += strength * calculateWeight(complaint, input.feedback) * coverFactor;
  }
  for (const condition of worsened) benefit *= 1 - calculateWeight(condition, input.feedback);
  if (input.askedLevers?.includes(lever)) benefit *= ASKED_LEVER_FACTOR;
  return (benefit * calculateEvidenceFactor(evidence)) / (1 + lever.minutes / HALF_SCORE_MINUTES);
}

/** Best first. Ties keep the order of the knowledge file, and no field is edited by two candidates. */
export function rankCandidates(candidates: Candidate[], input: RankingInput = {}): Candidate[] {
  const ranked: Candidate[] = [];
  const coverCounts = new Map<Complaint, number>();
  const conditions = new Set(candidates.flatMap(({ strengths }) => [...strengths.keys()].filter(isCondition)));
  const getScore = (candidate: Candidate) => calculateScore(candidate, input, coverCounts);

  let remaining = candidates;
  while (remaining.length > 0) {
    const best = remaining.reduce((leader, other) => (getScore(other) > getScore(leader) ? other : leader));
    ranked.push(best);
    // Conditions are discounted with every card, so that they never come to outweigh the complaints.
    for (const complaint of new Set([...best.strengths.keys(), ...conditions])) {
      coverCounts.set(complaint, (coverCounts.get(complaint) ?? 0) + 1);
    }
    remaining = remaining.filter((candidate) => !hasCommonField(candidate, best));
  }
  return ranked;
}
