import type { SetupValue, SetupValues } from '../records/fields';
import type { FieldGroup, NumberField, TemplateField } from '../templates/types';
import { formatInputText } from '../units/format';
import { parseNumber } from '../units/parse';
import type { UnitPreferences } from '../units/preferences';
import { clampToRange } from '../units/range';
import { getStepOrigin, stepNumber } from '../units/step';
import { isCalculatedField } from './calculated';
import { isSameValue } from './diff';

function parseText(field: TemplateField, text: string, preferences: UnitPreferences): SetupValue {
  return (field.type === 'number' ? parseNumber(field, text, preferences) : null) ?? text.trim();
}

/** The draft value for typed `text`: `null` if it is blank, and the text itself if it is not the number that `field` requires. */
export function parseInput(
  field: TemplateField,
  text: string,
  storedValue: SetupValue | undefined,
  preferences: UnitPreferences,
): SetupValue | null {
  if (text.trim() === '') return null;
  const value = parseText(field, text, preferences);
  // Retyping the displayed number must not replace a stored value that has more precision.
  const displayedValue = parseText(field, formatInputText(field, storedValue, preferences), preferences);
  return isSameValue(value, displayedValue) ? (storedValue ?? null) : value;
}

/** The nearest preceding value of the same grid, such as the LF pressure for the RF. */
function findSiblingValue(groups: FieldGroup[], field: NumberField, values: SetupValues): number | undefined {
  const section = groups.flatMap((group) => group.sections).find(({ fieldKeys }) => fieldKeys.includes(field.key));
  if (!section || section.layout === 'single' || isCalculatedField(field)) return undefined;
  const precedingKeys = section.fieldKeys.slice(0, section.fieldKeys.indexOf(field.key));
  return precedingKeys
    .map((key) => values[key])
    .filter((value) => typeof value === 'number')
    .pop();
}

/** Steps `field`. The first step on a blank field copies a sibling, or else starts at the origin of its range. */
export function stepInput(
  groups: FieldGroup[],
  field: NumberField,
  values: SetupValues,
  stepCount: number,
  preferences: UnitPreferences,
): number {
  const value = values[field.key];
  if (typeof value === 'number') return stepNumber(field, value, stepCount, preferences);
  const siblingValue = findSiblingValue(groups, field, values);
  if (siblingValue !== undefined) return clampToRange(field, siblingValue);
  const origin = getStepOrigin(field, preferences);
  return origin === 0 ? stepNumber(field, origin, stepCount, preferences) : origin;
}
