import { CORNER_PHASES, type CornerPhase, type Feedback } from '../records/feedback';
import type { ClassTemplate } from '../templates/types';
import { getChipLabel } from '../templates/vocabulary';

export type FeedbackContent = Omit<Feedback, 'id' | 'sessionId'>;

export const EMPTY_FEEDBACK: FeedbackContent = {
  entry: [],
  middle: [],
  exit: [],
  entryRating: null,
  middleRating: null,
  exitRating: null,
  text: '',
};

/** A phase has at most one of these. */
const BALANCE_CHIP_IDS = ['loose', 'tight', 'good'];

export function hasFeedbackContent(feedback: FeedbackContent): boolean {
  return (
    feedback.text.trim() !== '' ||
    CORNER_PHASES.some((phase) => feedback[phase].length > 0 || feedback[`${phase}Rating`] !== null)
  );
}

export function toggleChip(chipIds: string[], chipId: string): string[] {
  if (chipIds.includes(chipId)) return chipIds.filter((id) => id !== chipId);
  const excludedIds = BALANCE_CHIP_IDS.includes(chipId) ? BALANCE_CHIP_IDS : [];
  return [...chipIds.filter((id) => !excludedIds.includes(id)), chipId];
}

/** The phases that have chips, with the chips' labels. */
export function listPhaseChipLabels(
  template: ClassTemplate,
  feedback: Pick<Feedback, CornerPhase>,
): { phase: CornerPhase; labels: string[] }[] {
  return CORNER_PHASES.filter((phase) => feedback[phase].length > 0).map((phase) => ({
    phase,
    labels: feedback[phase].map((chipId) => getChipLabel(template, phase, chipId)),
  }));
}
