import { formatValueParts, joinValueParts } from '../units/format';
import type { UnitPreferences } from '../units/preferences';
import type { SetupDifference } from './diff';

type Change = Pick<SetupDifference, 'field' | 'from' | 'to'>;

/** For example "9.5 → 8.5 psi"; only "8.5 psi" for a value recorded for the first time. */
export function describeTransition({ field, from, to }: Change, preferences: UnitPreferences): string {
  const toParts = formatValueParts(field, to, preferences);
  if (from === undefined) return joinValueParts(toParts);
  const fromParts = formatValueParts(field, from, preferences);
  const fromText = fromParts.unit === toParts.unit ? fromParts.text : joinValueParts(fromParts);
  return `${fromText} → ${joinValueParts(toParts)}`;
}

/** For example "RR cold pressure 9.5 → 8.5 psi". */
export function describeChange(change: Change, preferences: UnitPreferences): string {
  return `${change.field.label} ${describeTransition(change, preferences)}`;
}
