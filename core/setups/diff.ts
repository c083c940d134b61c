import type { SetupValue, SetupValues } from '../records/fields';
import { getFieldIndex } from '../templates/fields';
import type { ClassTemplate, TemplateField } from '../templates/types';
import { isSameNumber } from '../units/units';
import { listLegacyFields } from './legacy';

export interface SetupDifference {
  fieldKey: string;
  field: TemplateField;
  /** `undefined` for a value recorded for the first time. */
  from: SetupValue | undefined;
  /** `undefined` for a cleared value. */
  to: SetupValue | undefined;
}

export function isSameValue(first: SetupValue | undefined, second: SetupValue | undefined): boolean {
  return typeof first === 'number' && typeof second === 'number' ? isSameNumber(first, second) : first === second;
}

/** A legacy key is arbitrary text, and may also name a member of `Object.prototype`. */
function getOwnValue(values: SetupValues, key: string): SetupValue | undefined {
  return Object.hasOwn(values, key) ? values[key] : undefined;
}

/**
 * The fields whose values differ, in sheet order with legacy fields last.
 * To include calculated numbers, pass both setups through `resolveValues` first.
 */
export function diffSetups(template: ClassTemplate, from: SetupValues, to: SetupValues): SetupDifference[] {
  return [...getFieldIndex(template).values(), ...listLegacyFields(template, { ...from, ...to })]
    .filter(({ key }) => !isSameValue(from[key], to[key]))
    .map((field) => ({
      fieldKey: field.key,
      field,
      from: getOwnValue(from, field.key),
      to: getOwnValue(to, field.key),
    }));
}
