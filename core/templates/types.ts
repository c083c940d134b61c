import type { CornerPhase } from '../records/feedback';
import type { SessionType } from '../records/session';
import type { PressureUnit, UnitSystem } from '../records/user';
import type { Quantity, UnitId } from '../units/units';
import type { Discipline } from './catalog';

export type FormulaOperator =
  'sum' | 'difference' | 'product' | 'quotient' | 'mean' | 'power' | 'arctangent' | 'coalesce';

/** A constant, a field key or an operation. Formulas operate on stored (metric) values. */
export type Formula = number | string | { operator: FormulaOperator; operands: Formula[] };

export interface Scale {
  unit: UnitId;
  /** In `unit`. */
  step: number;
  fractions: boolean;
}

export interface StepLabels {
  decrease: string;
  increase: string;
}

export interface NumberSpec {
  type: 'number';
  quantity: Quantity;
  /** The metric unit of stored values, `min` and `max`. */
  unit: UnitId;
  min: number;
  max: number;
  scales: Record<UnitSystem, Scale>;
  /** Replaces `scales` on pressures, which have their own preference. */
  pressureScales?: Record<PressureUnit, Scale>;
  /** The measuring and sign convention, as shown to the racer. */
  hint?: string;
  /** What lowering and raising the number does to the vehicle. */
  stepLabels?: StepLabels;
  /** `stepLabels` swap while the choice field `fieldKey` holds `value`. */
  reversedWhen?: { fieldKey: string; value: string };
  /** Words displayed instead of the sign. */
  signLabels?: { positive: string; negative: string };
  /** `1025` and `1.025` are the same value. */
  acceptsThousandths?: boolean;
  /** Makes the field calculated. A typed value is used while an input of the formula is blank. */
  formula?: Formula;
}

export interface ChoiceSpec {
  type: 'choice';
  /** Ordered from least to most: soft to hard, low to high, short to long. The text is the stored value. */
  choices: string[];
  hint?: string;
}

export interface TextSpec {
  type: 'text';
  hint?: string;
}

export type FieldSpec = NumberSpec | ChoiceSpec | TextSpec;

interface FieldIdentity {
  key: string;
  /** Unambiguous on its own: "RR cold pressure". */
  label: string;
  /** Shown under the heading of its section: "RR". */
  shortLabel: string;
}

export type NumberField = FieldIdentity & NumberSpec;
export type ChoiceField = FieldIdentity & ChoiceSpec;
export type TemplateField = FieldIdentity & FieldSpec;

/** `corners` is LF RF above LR RR; `pair` and `triple` are rows of related values; `single` holds unrelated ones. */
export type SectionLayout = 'corners' | 'pair' | 'triple' | 'single';

export interface FieldSection {
  label: string;
  layout: SectionLayout;
  fieldKeys: string[];
}

export interface FieldGroup {
  label: string;
  fields: TemplateField[];
  /** Partitions `fields` into the cards of the sheet. */
  sections: FieldSection[];
}

export interface LabeledOption {
  id: string;
  label: string;
}

export interface SessionLabel {
  label: string;
  type: SessionType;
  /** Offered in the list, but never proposed as the next session. */
  isOptional?: boolean;
}

export interface ClassTemplate {
  id: string;
  /** `null` only for a class that this app version does not know. */
  discipline: Discipline | null;
  className: string;
  version: number;
  groups: FieldGroup[];
  /** Measured after a run and stored in `Session.readings`. Their formulas may also name setup fields. */
  readingGroups: FieldGroup[];
  handlingChips: Record<CornerPhase, LabeledOption[]>;
  trackStates: LabeledOption[];
  /** In the usual order of a race day. */
  sessionLabels: SessionLabel[];
  defaultPinnedFields: string[];
}

/** What a class file supplies; the catalog supplies the rest. */
export type ClassDefinition = Omit<ClassTemplate, 'id' | 'discipline' | 'className'>;
