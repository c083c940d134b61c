import { formatValue, formatValueParts, joinValueParts } from '../units/format';
import type { UnitPreferences } from '../units/preferences';
import type { SetupDifference } from './diff';

type Change = Pick<SetupDifference, 'field' | 'from' | 'to'>;

/** `from`, with its unit only where that differs from the unit of `to`. */
export function formatPreviousValue({ field, from, to }: Change, preferences: UnitPreferences): string {
  const fromParts = formatValueParts(field, from, preferences);
  const toParts = formatValueParts(field, to, preferences);
  return fromParts.unit === toParts.unit ? fromParts.text : joinValueParts(fromParts);
}

/** For example "9.5 → 8.5 psi"; only "8.5 psi" for a value recorded for the first time. */
export function describeTransition(change: Change, preferences: UnitPreferences): string {
  const toText = formatValue(change.field, change.to, preferences);
  return change.from === undefined ? toText : `${formatPreviousValue(change, preferences)} → ${toText}`;
}

/** For example "RR cold pressure 9.5 → 8.5 psi". */
export function describeChange(change: Change, preferences: UnitPreferences): string {
  return `${change.field.label} ${describeTransition(change, preferences)}`;
}
