import type { BalanceSymptom, Complaint, SymptomId } from '../symptoms';
import type { Source } from './sources';

/** How good a cure the move is, from 1 (marginal) to 10 (a crew chief's first choice). 0 is no claim. */
type Strength = number;

export type Cures = Partial<
  Record<Exclude<SymptomId, BalanceSymptom>, Strength> &
    Record<BalanceSymptom, [entry: Strength, middle: Strength, exit: Strength]>
>;

/** One direction of a lever. It is taken to worsen whatever the opposite move helps. */
export interface Move {
  change: string;
  reason: string;
  sideEffect: string;
  helps: Cures;
}

/** Field key to the number of its steps that the `more` move adds. Negative where the stored value runs backwards. */
export type FieldSteps = Record<string, number>;

export interface Lever {
  /** Patterns for what racers call it (see `compilePattern`). */
  terms: string;
  /** Ways to make the change. The first that has values on the racer's sheet is used, else the first on the template. */
  steps: FieldSteps[];
  /** Time in the pits. */
  minutes: number;
  /** Supports the direction only. Absent for general knowledge. */
  source?: Source;
  /** Has no effect in slow corners. */
  isAerodynamic?: boolean;
  /** Field key to the choices that make the lever ineffective. */
  disabledBy?: Record<string, string[]>;
  more: Move;
  less: Move;
}

export type MoveDirection = 'more' | 'less';

export interface Family {
  levers: Lever[];
  /** Symptoms that this family cures as another symptom. */
  aliases: Partial<Record<SymptomId, Pick<Complaint, 'symptom' | 'phase'>>>;
}
