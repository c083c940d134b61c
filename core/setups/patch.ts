import type { SetupValue, SetupValues } from '../records/fields';

/** The touched fields of a setup. `null` clears a field. */
export type SetupPatch = Record<string, SetupValue | null>;

/** Keys that `patch` does not name keep their exact values, legacy keys included. */
export function applyPatch(values: SetupValues, patch: SetupPatch): SetupValues {
  const entries = Object.entries({ ...values, ...patch });
  return Object.fromEntries(entries.filter((entry): entry is [string, SetupValue] => entry[1] !== null));
}
