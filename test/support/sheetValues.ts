import type { SetupValues } from '@crossweight/core/records/fields';
import { parseInput } from '@crossweight/core/setups/input';
import { findField } from '@crossweight/core/templates/fields';
import { getTemplate } from '@crossweight/core/templates/templates';
import type { NumberField, TemplateField } from '@crossweight/core/templates/types';
import type { UnitPreferences } from '@crossweight/core/units/preferences';

export const IMPERIAL: UnitPreferences = { units: 'imperial', pressureUnit: null };
export const METRIC: UnitPreferences = { units: 'metric', pressureUnit: null };

export function getField(templateId: string, fieldKey: string): TemplateField {
  const field = findField(getTemplate(templateId), fieldKey);
  if (!field) throw new Error(`Template ${templateId} has no field ${fieldKey}`);
  return field;
}

export function getNumberField(templateId: string, fieldKey: string): NumberField {
  const field = getField(templateId, fieldKey);
  if (field.type !== 'number') throw new Error(`Field ${fieldKey} has type ${field.type}, expected number`);
  return field;
}

/** The stored values for `texts`, typed with imperial preferences. */
export function parseValues(templateId: string, texts: Record<string, string | number>): SetupValues {
  return Object.fromEntries(
    Object.entries(texts).map(([key, text]) => [
      key,
      parseInput(getField(templateId, key), String(text), undefined, IMPERIAL)!,
    ]),
  );
}

/** Expands four values, in the order LF, RF, LR, RR, to the corner fields of `key`. */
export function expandCorners(key: string, values: (string | number)[]): Record<string, string | number> {
  return Object.fromEntries(['lf', 'rf', 'lr', 'rr'].map((corner, index) => [`${key}_${corner}`, values[index]!]));
}
