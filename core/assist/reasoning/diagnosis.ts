import { CORNER_PHASES, type CornerPhase } from '../../records/feedback';
import type { AssistContext } from '../context';
import { parseComplaintText, parseCues } from '../language/parseText';
import { tokenizeText } from '../language/tokenize';
import { isBalanceSymptom, isCondition, SYMPTOMS, type Complaint } from '../symptoms';
import { applyAlias, listConditions } from './conditions';
import { listEngineFindings } from './engineReadings';
import { listSagFindings } from './sag';
import type { Sheet } from './sheet';
import { listPressureFindings } from './tirePressures';
import { listBalanceFindings, listTemperatureFindings } from './tireTemperatures';

export interface Diagnosis {
  /** What the racer reports, followed by what the measurements show. */
  complaints: Complaint[];
  conditions: Complaint[];
}

/** True if `specific` repeats `general`, possibly with more detail. */
function isCoveredBy(specific: Complaint, general: Complaint): boolean {
  const details = SYMPTOMS[general.symptom].isLocal ? (['position'] as const) : (['phase', 'speed'] as const);
  return (
    specific.symptom === general.symptom &&
    details.every((detail) => general[detail] === undefined || general[detail] === specific[detail])
  );
}

function removeRepeats(complaints: Complaint[]): Complaint[] {
  return complaints.filter(
    (complaint, index) =>
      !complaints.some(
        (other, otherIndex) => isCoveredBy(other, complaint) && (otherIndex > index || !isCoveredBy(complaint, other)),
      ),
  );
}

/** Keeps only the details that can change the cure, so that equal complaints compare as equal. */
function normalizeComplaint(sheet: Sheet, reported: Complaint, inferredPhase?: CornerPhase): Complaint {
  const { symptom, phase, position, speed } = applyAlias(sheet, reported);
  if (isBalanceSymptom(symptom)) return { symptom, phase: phase ?? inferredPhase, speed };
  const { kind, isLocal } = SYMPTOMS[symptom];
  return { symptom, phase: kind === 'handling' ? phase : undefined, position: isLocal ? position : undefined };
}

/** Chip ids are racers' words, so the parser reads them too. */
function describeChips({ feedback }: AssistContext): string {
  return CORNER_PHASES.flatMap((phase) => feedback[phase].map((chipId) => `${chipId}, ${phase}.`)).join(' ');
}

export function isBadRating(rating: number | null): boolean {
  return rating !== null && rating <= 2;
}

/** "It is loose" needs no follow-up when a single phase is left, or a single phase is rated badly. */
function inferPhase({ feedback }: AssistContext, goodPhases: CornerPhase[]): CornerPhase | undefined {
  const openPhases = CORNER_PHASES.filter((phase) => !goodPhases.includes(phase));
  const badPhases = openPhases.filter((phase) => isBadRating(feedback[`${phase}Rating`]));
  return [openPhases, badPhases].find((phases) => phases.length === 1)?.[0];
}

/** `tokens` are those of the feedback text and the question. */
export function diagnoseProblems(sheet: Sheet, context: AssistContext, tokens: string[]): Diagnosis {
  const chips = parseComplaintText(tokenizeText(describeChips(context)), sheet.discipline);
  const words = parseComplaintText(tokens, sheet.discipline);
  const denials = words.denials.map((denial) => normalizeComplaint(sheet, denial));
  const inferredPhase = inferPhase(context, [...chips.goodPhases, ...words.goodPhases]);

  // A client may send the readings among the values.
  const readings = { ...context.values, ...context.readings };
  const findings = [
    ...listEngineFindings(sheet, readings, tokens),
    ...listSagFindings(sheet, tokens),
    ...listTemperatureFindings(sheet, readings, tokens),
    ...listPressureFindings(sheet, readings, tokens),
  ];

  const named = [...chips.complaints, ...words.complaints].filter((complaint) => !isCondition(complaint));
  const isUnderstood = named.length + denials.length + findings.length > 0;
  const reported = (isUnderstood ? named : parseCues(tokens, sheet.discipline))
    .map((complaint) => normalizeComplaint(sheet, complaint, inferredPhase))
    .filter(
      (complaint) => !denials.some((denial) => denial.phase === complaint.phase && isCoveredBy(complaint, denial)),
    );
  // The driver's word on balance outranks the pyrometer.
  const balanceFindings = reported.length === 0 ? listBalanceFindings(sheet, readings) : [];

  return {
    complaints: removeRepeats([...reported, ...balanceFindings, ...findings]),
    conditions: listConditions(sheet, context, tokens, words.complaints.filter(isCondition)),
  };
}
