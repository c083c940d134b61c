import type { Setup } from '../records/setup';
import { isSameValue } from '../setups/diff';
import type { SetupPatch } from '../setups/patch';
import type { TimelineEntry } from './timeline';

/**
 * The setups that saving `patch` to `editedSetup` changes, each with its own part of the patch. A field propagates
 * through `laterEntries` until one has run or holds a value of its own, so no adjustment appears that nobody made.
 */
export function propagatePatch(
  editedSetup: Setup,
  patch: SetupPatch,
  laterEntries: TimelineEntry[],
): { setup: Setup; patch: SetupPatch }[] {
  const updates = [{ setup: editedSetup, patch }];
  let propagatedFields = Object.entries(patch);
  for (const { setup, hasRun } of laterEntries) {
    if (hasRun || !setup) break;
    propagatedFields = propagatedFields.filter(([key]) => isSameValue(setup.values[key], editedSetup.values[key]));
    if (propagatedFields.length === 0) break;
    updates.push({ setup, patch: Object.fromEntries(propagatedFields) });
  }
  return updates;
}
