import type { Evidence } from '../../records/assistRequest';
import { CORNER_PHASES } from '../../records/feedback';
import type { Lever, Move, MoveDirection } from '../knowledge/types';
import { getAxle, isBalanceSymptom, SYMPTOMS, type Complaint, type Position } from '../symptoms';
import { planEdits, selectFieldMoves, type FieldMove, type PlannedEdit } from './edits';
import type { Sheet } from './sheet';

/** A move that this sheet allows, with what it would do to the complaints. */
export interface Candidate {
  lever: Lever;
  direction: MoveDirection;
  move: Move;
  plannedEdits: PlannedEdit[];
  /** The strength of the cure for each complaint that the move helps. */
  strengths: Map<Complaint, number>;
  worsened: Complaint[];
  evidence?: Evidence;
}

export const MOVE_DIRECTIONS: MoveDirection[] = ['more', 'less'];
const AERODYNAMIC_FACTORS = { fast: 1.6, slow: 0, unknown: 0.4 };

function getFieldPosition(fieldKey: string): Position | undefined {
  if (fieldKey.startsWith('fork_')) return 'front';
  const position = /_(lf|rf|lr|rr|front|rear)$/.exec(fieldKey)?.[1] as Position | undefined;
  return position ?? (fieldKey.startsWith('shock_') ? 'rear' : undefined);
}

export function isComplaintAboutField({ symptom, position }: Complaint, { field }: FieldMove): boolean {
  const fieldPosition = getFieldPosition(field.key);
  if (!SYMPTOMS[symptom].isLocal || !position || !fieldPosition) return true;
  return [position, getAxle(position)].includes(fieldPosition) || getAxle(fieldPosition) === position;
}

function getStrength(lever: Lever, move: Move, { symptom, phase, speed }: Complaint): number {
  if (!isBalanceSymptom(symptom)) return move.helps[symptom] ?? 0;
  const [entry, middle, exit] = move.helps[symptom] ?? [0, 0, 0];
  const strength = phase ? { entry, middle, exit }[phase] : (entry + middle + exit) / CORNER_PHASES.length;
  return lever.isAerodynamic ? strength * AERODYNAMIC_FACTORS[speed ?? 'unknown'] : strength;
}

/** A measured error, such as a hot pressure 3 psi over its target, replaces the lever's usual step. */
function applyCorrection(fieldMove: FieldMove, helped: Complaint[]): FieldMove {
  const stepCount = helped.map(({ corrections }) => corrections?.[fieldMove.field.key]).find(Boolean);
  return stepCount ? { ...fieldMove, stepCount: Math.sign(fieldMove.stepCount) * stepCount } : fieldMove;
}

function buildCandidate(sheet: Sheet, lever: Lever, direction: MoveDirection, complaints: Complaint[]): Candidate[] {
  const move = lever[direction];
  const curable = complaints.filter((complaint) => getStrength(lever, move, complaint) > 0);
  if (curable.length === 0) return [];

  const fieldMoves = selectFieldMoves(sheet, lever, direction).filter((fieldMove) =>
    curable.some((complaint) => isComplaintAboutField(complaint, fieldMove)),
  );
  const isAffected = (complaint: Complaint) =>
    fieldMoves.some((fieldMove) => isComplaintAboutField(complaint, fieldMove));
  const helped = curable.filter(isAffected);
  const plannedEdits = planEdits(
    sheet,
    fieldMoves.map((fieldMove) => applyCorrection(fieldMove, helped)),
  );
  if (plannedEdits.length === 0) return [];

  const oppositeMove = direction === 'more' ? lever.less : lever.more;
  const strengths = new Map(helped.map((complaint) => [complaint, getStrength(lever, move, complaint)]));
  const worsened = complaints.filter(
    (complaint) => isAffected(complaint) && getStrength(lever, oppositeMove, complaint) > 0,
  );
  return [{ lever, direction, move, plannedEdits, strengths, worsened }];
}

/** Every move on this sheet that helps at least one of `complaints`, in the order of the knowledge file. */
export function listCandidates(sheet: Sheet, complaints: Complaint[]): Candidate[] {
  return sheet.family.levers.flatMap((lever) =>
    MOVE_DIRECTIONS.flatMap((direction) => buildCandidate(sheet, lever, direction, complaints)),
  );
}
