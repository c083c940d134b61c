import { isSameValue } from '../../setups/diff';
import { deserializeValue } from '../../setups/serialize';
import { isInRange } from '../../units/range';
import { RECENT_ADJUSTMENT_COUNT, type AssistContext } from '../context';
import { isCondition } from '../symptoms';
import { isComplaintAboutField, type Candidate } from './candidates';
import { compareValues, createEdit, listAlternatives, type FieldMove, type PlannedEdit } from './edits';
import { hasCommonField } from './ranking';
import type { Sheet } from './sheet';

type Adjustments = AssistContext['adjustments'];

/** The edit that restores the field, if its latest adjustment went against `fieldMove` and still stands. */
function planReversal(sheet: Sheet, fieldMove: FieldMove, adjustments: Adjustments): PlannedEdit[] {
  const { field, stepCount } = fieldMove;
  const adjustment = adjustments.findLast(({ fieldKey }) => fieldKey === field.key);
  if (!adjustment) return [];

  const to = deserializeValue(field, adjustment.fromValue);
  const from = deserializeValue(field, adjustment.toValue);
  const isInEffect = isSameValue(sheet.values[field.key] ?? from, from);
  const isValid = field.type !== 'number' || isInRange(field, Number(to));
  if (!isInEffect || !isValid || compareValues(field, from, to) !== Math.sign(stepCount)) return [];
  return [{ ...fieldMove, edit: { ...createEdit(fieldMove), from, to } }];
}

function convertToUndo(sheet: Sheet, candidate: Candidate, adjustments: Adjustments): Candidate | null {
  const complaints = [...candidate.strengths.keys()].filter((complaint) => !isCondition(complaint));
  const isSuspect = (fieldMove: FieldMove) =>
    complaints.some((complaint) => isComplaintAboutField(complaint, fieldMove));
  const plannedEdits = listAlternatives(sheet, candidate.lever, candidate.direction)
    .map((fieldMoves) =>
      fieldMoves.filter(isSuspect).flatMap((fieldMove) => planReversal(sheet, fieldMove, adjustments)),
    )
    .find((reversals) => reversals.length > 0);
  if (!plannedEdits) return null;

  const change = `Undo the last change to ${plannedEdits.map(({ field }) => field.label).join(' and ')}`;
  const reason = `That recent change works toward this problem. ${candidate.move.reason}`;
  return { ...candidate, plannedEdits, move: { ...candidate.move, change, reason } };
}

/** Where a recent adjustment was the opposite of a cure, undoing it replaces that cure and goes first. */
export function promoteUndos(sheet: Sheet, ranked: Candidate[], adjustments: Adjustments): Candidate[] {
  const recentAdjustments = adjustments.slice(-RECENT_ADJUSTMENT_COUNT);
  const undos: Candidate[] = [];
  for (const candidate of ranked) {
    const undo = convertToUndo(sheet, candidate, recentAdjustments);
    if (undo && !undos.some((other) => hasCommonField(other, undo))) undos.push(undo);
  }
  const isReplaced = (candidate: Candidate) =>
    undos.some((undo) => undo.lever === candidate.lever || hasCommonField(undo, candidate));
  return [...undos, ...ranked.filter((candidate) => !isReplaced(candidate))];
}
