import type { SuggestionEdit } from '../records/assistRequest';
import type { SetupValues } from '../records/fields';

/** The values that Apply fills in. An edit of a blank field has none. */
export function getEditedValues(edits: SuggestionEdit[]): SetupValues {
  return Object.fromEntries(edits.flatMap(({ fieldKey, to }) => (to === undefined ? [] : [[fieldKey, to]])));
}
