import type { SetupValues } from '@crossweight/core/records/fields';
import { calculateValue, resolveValues } from '@crossweight/core/setups/calculated';
import { diffSetups } from '@crossweight/core/setups/diff';
import { listLegacyFields } from '@crossweight/core/setups/legacy';
import type { SetupPatch } from '@crossweight/core/setups/patch';
import { searchFields } from '@crossweight/core/templates/fieldSearch';
import type { ClassTemplate, FieldGroup, TemplateField } from '@crossweight/core/templates/types';
import type { UnitPreferences } from '@crossweight/core/units/preferences';

/** A number is the index of a field group. */
export type SheetView = 'pinned' | 'changed' | 'legacy' | number;

/** What the editor follows while it is open. */
export interface SheetSources {
  storedValues: SetupValues;
  /** The values that "was" marks refer to. Defaults to `storedValues`. */
  comparisonValues?: SetupValues;
  /** Read-only inputs of formulas: the setup, while its readings are edited. */
  contextValues?: SetupValues;
  pinnedKeys: readonly string[];
  preferences: UnitPreferences;
}

export interface SheetState extends SheetSources {
  template: ClassTemplate;
  groups: FieldGroup[];
  /** Holds only entries that differ from `storedValues`. They are not validated yet. */
  draft: SetupPatch;
  /** `contextValues`, `storedValues` and `draft`, merged. */
  values: SetupValues;
  /** `contextValues` and `comparisonValues`, merged. */
  baselineValues: SetupValues;
  view: SheetView;
  /** `null` while the search is closed. */
  searchText: string | null;
  /** A new object at each selection, also of the same field, so that subscribers can scroll to it again. */
  selection: { field: TemplateField; isTyping: boolean } | null;
  /** The field whose text may be unfinished, such as "13 1/". Its error is withheld. */
  unfinishedKey: string | null;
}

export function selectDraftCount({ draft }: SheetState): number {
  return Object.keys(draft).length;
}

/** The stored or drafted fields that differ from the baseline, and drafted fields that return to it. */
export function selectChangedKeys({ template, baselineValues, values, draft }: SheetState): string[] {
  const differingKeys = diffSetups(template, baselineValues, values).map(({ fieldKey }) => fieldKey);
  return [...new Set([...differingKeys, ...Object.keys(draft)])];
}

export function selectLegacyKeys({ template, storedValues, draft, values }: SheetState): string[] {
  const keys = listLegacyFields(template, values).map((field) => field.key);
  return keys.filter((key) => key in storedValues || key in draft);
}

function selectChangedViewKeys(state: SheetState): string[] {
  const { template, baselineValues, values, selection } = state;
  const resolvedDifferences = diffSetups(
    template,
    resolveValues(template, baselineValues),
    resolveValues(template, values),
  );
  const keys = new Set([...selectChangedKeys(state), ...resolvedDifferences.map(({ fieldKey }) => fieldKey)]);
  // A field that is stepped through its old value must not vanish under the stepper.
  if (selection) keys.add(selection.field.key);
  return [...keys].sort();
}

export function selectVisibleKeys(state: SheetState): readonly string[] {
  const { groups, view, searchText } = state;
  if (searchText !== null) return searchFields(groups, searchText);
  if (view === 'pinned') return state.pinnedKeys;
  if (view === 'changed') return selectChangedViewKeys(state);
  if (view === 'legacy') return selectLegacyKeys(state);
  return groups[view]?.fields.map((field) => field.key) ?? [];
}

/** A calculated field takes no typed value once all of its inputs are filled. */
export function isFieldLocked({ template, values }: SheetState, field: TemplateField): boolean {
  return calculateValue(template, field, values) !== undefined;
}

/** The next editable field of the view. A group view continues into the next group. */
export function selectNextField(state: SheetState): TemplateField | undefined {
  const fields = state.groups.flatMap((group) => group.fields);
  const isGroupView = state.searchText === null && typeof state.view === 'number';
  const visibleKeys = selectVisibleKeys(state);
  return fields
    .slice(fields.findIndex((field) => field === state.selection?.field) + 1)
    .find((field) => (isGroupView || visibleKeys.includes(field.key)) && !isFieldLocked(state, field));
}
