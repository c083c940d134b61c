import type { Suggestion } from '../../records/assistRequest';
import { CORNER_PHASES } from '../../records/feedback';
import { resolveValues } from '../../setups/calculated';
import { describeChange, describeTransition } from '../../setups/describe';
import { findField } from '../../templates/fields';
import { formatDelta, formatValue } from '../../units/format';
import { getScale } from '../../units/preferences';
import { convertToStored } from '../../units/units';
import { getEditedValues } from '../editedValues';
import type { Lever, Move } from '../knowledge/types';
import { isBalanceSymptom, PHASE_PHRASES, SYMPTOMS, type Complaint } from '../symptoms';
import type { Candidate } from './candidates';
import { selectFieldMoves, type PlannedEdit } from './edits';
import type { Sheet } from './sheet';

const GENERAL_KNOWLEDGE = 'General knowledge';

function describeStep({ preferences }: Sheet, { field, stepCount, edit }: PlannedEdit): string {
  if (field.type !== 'number') return 'one setting';
  const { unit, step } = getScale(field, preferences);
  const from = edit.from ?? convertToStored(0, unit);
  const to = edit.to ?? convertToStored(stepCount * step, unit);
  return formatDelta(field, from, to, preferences)?.replace(/^[+−]/, '') ?? '';
}

function describeEdit(sheet: Sheet, plannedEdit: PlannedEdit, isOnlyEdit: boolean): string {
  const { field, edit } = plannedEdit;
  if (edit.to === undefined) {
    return `${field.label} ${edit.direction === 'increase' ? 'up' : 'down'} ${describeStep(sheet, plannedEdit)}`;
  }
  const describe = isOnlyEdit ? describeTransition : describeChange;
  return describe({ field, from: edit.from, to: edit.to }, sheet.preferences);
}

/** The lever's own calculated number after the edits, such as the stagger that a new tire gives. */
function describeResult(sheet: Sheet, lever: Lever, edits: Suggestion['edits']): string | undefined {
  const editedValues = getEditedValues(edits);
  const otherKeys = lever.steps.flatMap(Object.keys).filter((key) => !(key in editedValues));
  if (otherKeys.length === 0) return undefined;

  const before = resolveValues(sheet.template, sheet.values);
  const after = resolveValues(sheet.template, { ...sheet.values, ...editedValues });
  const field = findField(sheet.template, otherKeys.find((key) => before[key] !== after[key]) ?? '');
  return field ? `${field.label} ${formatValue(field, after[field.key], sheet.preferences)}` : undefined;
}

function describeBenefits(helped: Complaint[]): string[] {
  return [...new Set(helped.map(({ symptom }) => symptom))].map((symptom) => {
    const phases = CORNER_PHASES.filter((phase) =>
      helped.some((other) => other.symptom === symptom && other.phase === phase),
    );
    const isPhaseSpecific = isBalanceSymptom(symptom) && phases.length > 0 && phases.length < CORNER_PHASES.length;
    const location = isPhaseSpecific ? ` ${phases.map((phase) => PHASE_PHRASES[phase]).join(' and ')}` : '';
    return `${SYMPTOMS[symptom].benefit}${location}.`;
  });
}

/** A lever of several wheels that is narrowed to one names that wheel. */
function buildTitle(sheet: Sheet, lever: Lever, move: Move, [first, second]: PlannedEdit[]): string {
  if (!first || second || move.change.includes(first.field.shortLabel)) return move.change;
  return selectFieldMoves(sheet, lever, 'more').length > 1 ? `${move.change} (${first.field.shortLabel})` : move.change;
}

export function buildCard(
  sheet: Sheet,
  lever: Lever,
  move: Move,
  plannedEdits: PlannedEdit[],
  helped: Complaint[],
): Suggestion {
  const edits = plannedEdits.map(({ edit }) => edit);
  const amounts = plannedEdits.map((plannedEdit) => describeEdit(sheet, plannedEdit, edits.length === 1));
  const title = buildTitle(sheet, lever, move, plannedEdits);
  const observations = helped.flatMap(({ observation }) => observation ?? []);
  return {
    change: `${title}: ${amounts.join(', ') || 'no range is left on this sheet'}`,
    reason: [...new Set(observations), move.reason].join(' '),
    effect: [...describeBenefits(helped), move.sideEffect].join(' '),
    edits,
    title,
    step: plannedEdits[0] && describeStep(sheet, plannedEdits[0]),
    result: describeResult(sheet, lever, edits),
    minutes: lever.minutes,
    source: lever.source?.title ?? GENERAL_KNOWLEDGE,
  };
}

export function buildCandidateCard(sheet: Sheet, candidate: Candidate): Suggestion {
  const { lever, move, plannedEdits, strengths, evidence } = candidate;
  return { ...buildCard(sheet, lever, move, plannedEdits, [...strengths.keys()]), evidence };
}
