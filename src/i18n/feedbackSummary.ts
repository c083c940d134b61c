import type { CornerPhase, Feedback } from '@crossweight/core/records/feedback';
import type { ClassTemplate } from '@crossweight/core/templates/types';
import { listPhaseChipLabels } from '@crossweight/core/weekends/feedback';
import { i18n } from './i18n';

/** For example "loose on entry · tight, no drive on exit". Empty without chips. */
export function describeHandling(template: ClassTemplate, feedback: Pick<Feedback, CornerPhase> | null): string {
  if (!feedback) return '';
  return listPhaseChipLabels(template, feedback)
    .map(({ phase, labels }) => i18n.t(`session:handling.${phase}`, { chips: labels.join(', ').toLowerCase() }))
    .join(' · ');
}
