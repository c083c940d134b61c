import type { Suggestion } from '../../records/assistRequest';
import { CORNER_PHASES } from '../../records/feedback';
import type { Move } from '../knowledge/types';
import type { LeverMention } from '../language/leverMentions';
import { parseComplaintText } from '../language/parseText';
import { isBalanceSymptom, isCondition, SYMPTOM_IDS, type Complaint } from '../symptoms';
import { MOVE_DIRECTIONS } from './candidates';
import { buildCard } from './cards';
import type { Diagnosis } from './diagnosis';
import { planEdits, selectFieldMoves } from './edits';
import type { Sheet } from './sheet';

const MAX_LISTED_SYMPTOMS = 3;

/** False when the question also names a problem, as in "what does stagger do for a loose exit?". */
export function isExplanationRequest(
  sheet: Sheet,
  questionTokens: string[],
  mentions: LeverMention[],
  diagnosis: Diagnosis,
): boolean {
  if (mentions.some(({ intent }) => intent === 'explain')) {
    return parseComplaintText(questionTokens, sheet.discipline).complaints.length === 0;
  }
  return mentions.length > 0 && diagnosis.complaints.length + diagnosis.conditions.length === 0;
}

function listMainEffects({ helps }: Move): Complaint[] {
  const getStrength = ({ symptom }: Complaint) => Math.max(...[helps[symptom] ?? 0].flat());
  return SYMPTOM_IDS.map((symptom): Complaint => ({ symptom }))
    .filter((effect) => getStrength(effect) > 0)
    .sort(
      (first, second) =>
        Number(isCondition(first)) - Number(isCondition(second)) || getStrength(second) - getStrength(first),
    )
    .slice(0, MAX_LISTED_SYMPTOMS)
    .flatMap(({ symptom }): Complaint[] =>
      isBalanceSymptom(symptom)
        ? CORNER_PHASES.filter((_, index) => helps[symptom]?.[index]).map((phase) => ({ symptom, phase }))
        : [{ symptom }],
    );
}

/** Answers "what does more stagger do?" with the card of that move, or of both moves if no direction is named. */
export function explainLevers(sheet: Sheet, mentions: LeverMention[]): Suggestion[] {
  return mentions
    .filter(({ lever }, index) => mentions.findIndex((other) => other.lever === lever) === index)
    .flatMap(({ lever, direction: askedDirection }) =>
      (askedDirection ? [askedDirection] : MOVE_DIRECTIONS).map((direction) => {
        const plannedEdits = planEdits(sheet, selectFieldMoves(sheet, lever, direction));
        const move = lever[direction];
        return { ...buildCard(sheet, lever, move, plannedEdits, listMainEffects(move)), isExplanation: true };
      }),
    );
}
