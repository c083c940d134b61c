import type { SuggestionEdit } from '../../records/assistRequest';
import { calculateValue } from '../../setups/calculated';
import { findField, isFieldReversed } from '../../templates/fields';
import type { ChoiceField, NumberField, TemplateField } from '../../templates/types';
import { isInRange } from '../../units/range';
import { stepNumber } from '../../units/step';
import { isSameNumber } from '../../units/units';
import type { FieldSteps, Lever, MoveDirection } from '../knowledge/types';
import type { Sheet } from './sheet';

export interface FieldMove {
  field: TemplateField;
  /** Signed, in the direction of the stored value. */
  stepCount: number;
}

export interface PlannedEdit extends FieldMove {
  edit: SuggestionEdit;
}

function resolveFieldSteps(sheet: Sheet, steps: FieldSteps, direction: MoveDirection): FieldMove[] {
  return Object.entries(steps).flatMap(([fieldKey, stepCount]) => {
    const field = findField(sheet.template, fieldKey);
    if (!field) return [];
    const isReversed = field.type === 'number' && isFieldReversed(field, sheet.values);
    return [{ field, stepCount: isReversed === (direction === 'more') ? -stepCount : stepCount }];
  });
}

/** Every way in which this class can make the move. */
export function listAlternatives(sheet: Sheet, lever: Lever, direction: MoveDirection): FieldMove[][] {
  const isDisabled = Object.entries(lever.disabledBy ?? {}).some(([fieldKey, choices]) =>
    choices.includes(String(sheet.values[fieldKey])),
  );
  if (isDisabled) return [];
  return lever.steps.map((steps) => resolveFieldSteps(sheet, steps, direction)).filter((moves) => moves.length > 0);
}

/** Prefers the fields that the racer records. A number calculated from other fields cannot be edited. */
export function selectFieldMoves(sheet: Sheet, lever: Lever, direction: MoveDirection): FieldMove[] {
  const alternatives = listAlternatives(sheet, lever, direction).filter((moves) =>
    moves.every(({ field }) => calculateValue(sheet.template, field, sheet.values) === undefined),
  );
  const recorded = alternatives.find((moves) => moves.some(({ field }) => sheet.values[field.key] !== undefined));
  return recorded ?? alternatives[0] ?? [];
}

function stepWithinRange(sheet: Sheet, field: NumberField, from: number, stepCount: number): number | undefined {
  const to = stepNumber(field, from, stepCount, sheet.preferences);
  return isSameNumber(from, to) ? undefined : to;
}

function stepChoice({ choices }: ChoiceField, from: string, stepCount: number): string | undefined {
  const to = choices[Math.min(choices.length - 1, Math.max(0, choices.indexOf(from) + stepCount))];
  return to === from ? undefined : to;
}

export function createEdit({ field, stepCount }: FieldMove): SuggestionEdit {
  return { fieldKey: field.key, direction: stepCount > 0 ? 'increase' : 'decrease' };
}

/** `null` when the field is already at its limit. A blank or invalid value gives a direction without `to`. */
function planEdit(sheet: Sheet, fieldMove: FieldMove): SuggestionEdit | null {
  const { field, stepCount } = fieldMove;
  const from = sheet.values[field.key];
  let to: SuggestionEdit['to'];
  if (field.type === 'number' && typeof from === 'number' && isInRange(field, from)) {
    to = stepWithinRange(sheet, field, from, stepCount);
  } else if (field.type === 'choice' && typeof from === 'string' && field.choices.includes(from)) {
    to = stepChoice(field, from, stepCount);
  } else {
    return createEdit(fieldMove);
  }
  return to === undefined ? null : { ...createEdit(fieldMove), from, to };
}

/** Empty if any field has no range left: half of a paired change would do something else to the car. */
export function planEdits(sheet: Sheet, fieldMoves: FieldMove[]): PlannedEdit[] {
  const plannedEdits = fieldMoves.flatMap((fieldMove) => {
    const edit = planEdit(sheet, fieldMove);
    return edit ? [{ ...fieldMove, edit }] : [];
  });
  return plannedEdits.length === fieldMoves.length ? plannedEdits : [];
}

/** 1 if `to` is above `from`, -1 if below, and 0 if they are equal or cannot be ordered. */
export function compareValues(field: TemplateField, from: unknown, to: unknown): number {
  if (typeof from === 'number' && typeof to === 'number') return isSameNumber(from, to) ? 0 : Math.sign(to - from);
  if (field.type !== 'choice') return 0;
  const [fromIndex, toIndex] = [field.choices.indexOf(String(from)), field.choices.indexOf(String(to))];
  return fromIndex < 0 || toIndex < 0 ? 0 : Math.sign(toIndex - fromIndex);
}
