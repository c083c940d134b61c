import type { SetupDifference } from '../setups/diff';
import { getFieldOrLegacy } from '../setups/legacy';
import { deserializeValue } from '../setups/serialize';
import type { ClassTemplate } from '../templates/types';
import type { TimelineEntry } from './timeline';

/** Changes that have a note but no longer differ, with the values that they had when the note was written. */
export function listUndoneChanges(template: ClassTemplate, entry: TimelineEntry): SetupDifference[] {
  const differingKeys = new Set([...entry.changes, ...entry.firstRecorded].map(({ fieldKey }) => fieldKey));
  return entry.adjustmentNotes
    .filter(({ fieldKey, note }) => note !== '' && !differingKeys.has(fieldKey))
    .map(({ fieldKey, fromValue, toValue }) => {
      const field = getFieldOrLegacy(template, fieldKey);
      return { fieldKey, field, from: deserializeValue(field, fromValue), to: deserializeValue(field, toValue) };
    });
}
