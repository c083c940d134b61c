import type { FollowUp } from '../../records/assistRequest';
import { CORNER_PHASES, type CornerPhase } from '../../records/feedback';
import { formatIdentifier } from '../../templates/catalog';
import { getChipLabel } from '../../templates/vocabulary';
import type { AssistContext } from '../context';
import { describeComplaint, isBalanceSymptom, PHASE_PHRASES, SYMPTOMS, type Complaint } from '../symptoms';
import { isBadRating } from './diagnosis';
import type { Sheet } from './sheet';

type Chip = FollowUp['chips'][number];

function buildHandlingChip({ template }: Sheet, phase: CornerPhase, chipId: string): Chip {
  const location = PHASE_PHRASES[phase];
  return {
    label: `${getChipLabel(template, phase, chipId)} ${location}`,
    text: `${formatIdentifier(chipId)} ${location}.`,
  };
}

/** Asked when no complaint is understood, or none has a cure on this sheet. */
export function askForSymptom(sheet: Sheet, { feedback }: AssistContext, complaints: Complaint[]): FollowUp {
  const badPhase = CORNER_PHASES.find((phase) => isBadRating(feedback[`${phase}Rating`]));
  if (badPhase && complaints.length === 0) {
    const chipIds = sheet.template.handlingChips[badPhase].map(({ id }) => id).filter((id) => id !== 'good');
    return {
      question: `What does it do ${PHASE_PHRASES[badPhase]}?`,
      chips: chipIds.map((chipId) => buildHandlingChip(sheet, badPhase, chipId)),
    };
  }
  return {
    question:
      complaints.length === 0
        ? 'What would you most like to improve?'
        : 'No change on this sheet cures that without a cost elsewhere. Does it also do one of these?',
    chips: CORNER_PHASES.flatMap((phase) =>
      ['loose', 'tight'].map((chipId) => buildHandlingChip(sheet, phase, chipId)),
    ),
  };
}

/** Loose and tight in the same part of the same corners need opposite changes. */
export function askAboutContradiction(complaints: Complaint[]): FollowUp | undefined {
  for (const loose of complaints.filter(({ symptom }) => symptom === 'loose')) {
    const tight = complaints.find(
      ({ symptom, phase, speed }) => symptom === 'tight' && phase === loose.phase && speed === loose.speed,
    );
    if (!tight) continue;
    const buildChip = (label: string, kept: Complaint, denied: Complaint) => ({
      label,
      text: `${describeComplaint(kept)}. Not ${describeComplaint(denied).toLowerCase()}.`,
    });
    return {
      question: 'Loose and tight need opposite changes. Which end lets go first?',
      chips: [buildChip('The front (tight)', tight, loose), buildChip('The rear (loose)', loose, tight)],
    };
  }
  return undefined;
}

function isMissingEnd({ symptom, position }: Complaint): boolean {
  return SYMPTOMS[symptom].kind === 'handling' && SYMPTOMS[symptom].isLocal === true && !position;
}

/** Asked beside the cures that hold wherever the problem is, when its phase or end would narrow them. */
export function askForLocation(sheet: Sheet, complaints: Complaint[]): FollowUp | undefined {
  const unphased = complaints.find(({ symptom, phase, speed }) => isBalanceSymptom(symptom) && !phase && !speed);
  if (unphased) {
    return {
      question: 'Where in the corner does it start?',
      chips: CORNER_PHASES.map((phase) => buildHandlingChip(sheet, phase, unphased.symptom)),
    };
  }
  const unlocated = complaints.find(isMissingEnd);
  if (!unlocated) return undefined;
  return {
    question: `${describeComplaint(unlocated)}: which end?`,
    chips: ['Front', 'Rear'].map((label) => ({
      label,
      text: `${label} ${describeComplaint(unlocated).toLowerCase()}.`,
    })),
  };
}
