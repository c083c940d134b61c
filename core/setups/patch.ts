import type { SetupValue, SetupValues } from '../records/fields';
import { findField } from '../templates/fields';
import type { ClassTemplate } from '../templates/types';
import { diffSetups, isSameValue } from './diff';

/** The touched fields of a setup. `null` clears a field. */
export type SetupPatch = Record<string, SetupValue | null>;

/** Keys that `patch` does not name keep their exact values, legacy keys included. */
export function applyPatch(values: SetupValues, patch: SetupPatch): SetupValues {
  const entries = Object.entries({ ...values, ...patch });
  return Object.fromEntries(entries.filter((entry): entry is [string, SetupValue] => entry[1] !== null));
}

/** Drops the entries of `patch` that would not change `values`. */
export function prunePatch(values: SetupValues, patch: SetupPatch): SetupPatch {
  return Object.fromEntries(
    Object.entries(patch).filter(([key, value]) => !isSameValue(value ?? undefined, values[key])),
  );
}

/** The patch that turns `values` into `targetValues`. It clears no legacy field, which could not be typed in again. */
export function buildReplacementPatch(
  template: ClassTemplate,
  values: SetupValues,
  targetValues: SetupValues,
): SetupPatch {
  const differences = diffSetups(template, values, targetValues).filter(
    ({ fieldKey, to }) => to !== undefined || findField(template, fieldKey),
  );
  return Object.fromEntries(differences.map(({ fieldKey, to }) => [fieldKey, to ?? null]));
}
