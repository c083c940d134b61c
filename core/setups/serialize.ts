import type { SetupValue } from '../records/fields';
import type { FieldSpec } from '../templates/types';

/** The form of `Adjustment.fromValue` and `toValue`: the stored value as a string, empty for a blank field. */
export function serializeValue(value: SetupValue | undefined): string {
  return String(value ?? '');
}

export function deserializeValue(field: FieldSpec, text: string): SetupValue | undefined {
  if (text === '') return undefined;
  return field.type === 'number' && Number.isFinite(Number(text)) ? Number(text) : text;
}
