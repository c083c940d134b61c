import type { SetupValue } from '../records/fields';
import type { FieldSpec } from '../templates/types';
import { formatRange } from '../units/format';
import type { UnitPreferences } from '../units/preferences';
import { isInRange } from '../units/range';

/** `min` and `max` are formatted in the racer's units; `max` carries the unit symbol. */
export type FieldError = { code: 'not_a_number' } | { code: 'out_of_range'; min: string; max: string };

export function validateValue(field: FieldSpec, value: SetupValue, preferences: UnitPreferences): FieldError | null {
  if (field.type !== 'number') return null;
  if (typeof value !== 'number') return { code: 'not_a_number' };
  return isInRange(field, value) ? null : { code: 'out_of_range', ...formatRange(field, preferences) };
}
