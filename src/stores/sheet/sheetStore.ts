import type { SetupValue, SetupValues } from '@crossweight/core/records/fields';
import { parseInput, stepInput } from '@crossweight/core/setups/input';
import { applyPatch, buildReplacementPatch, prunePatch, type SetupPatch } from '@crossweight/core/setups/patch';
import { validateValue } from '@crossweight/core/setups/validate';
import type { ClassTemplate, FieldGroup, NumberField, TemplateField } from '@crossweight/core/templates/types';
import { createStore } from 'zustand/vanilla';
import {
  isFieldLocked,
  selectDraftCount,
  selectNextField,
  selectVisibleKeys,
  type SheetSources,
  type SheetState,
  type SheetView,
} from './sheetState';

export type SheetStore = ReturnType<typeof createSheetStore>;

function deriveValues(
  { storedValues, comparisonValues = storedValues, contextValues }: SheetSources,
  patch: SetupPatch,
) {
  const draft = prunePatch(storedValues, patch);
  return {
    draft,
    values: { ...contextValues, ...applyPatch(storedValues, draft) },
    baselineValues: { ...contextValues, ...comparisonValues },
  };
}

/** The state of one open sheet. Cells subscribe to their own slice, so that an edit renders nothing else. */
export function createSheetStore(
  template: ClassTemplate,
  groups: FieldGroup[],
  sources: SheetSources,
  view: SheetView,
) {
  const store = createStore<SheetState>(() => ({
    ...sources,
    ...deriveValues(sources, {}),
    template,
    groups,
    view,
    searchText: null,
    selection: null,
    unfinishedKey: null,
  }));
  const { getState, setState } = store;

  function setValue(field: TemplateField, value: SetupValue | null, unfinishedKey: string | null = null) {
    setState((state) => ({ ...deriveValues(state, { ...state.draft, [field.key]: value }), unfinishedKey }));
  }

  function showView(nextView: SheetView) {
    setState({ view: nextView, searchText: null, selection: null, unfinishedKey: null });
  }

  /** Opens the group of `field` if the current view does not show it. */
  function selectField(field: TemplateField, isTyping = false) {
    const isVisible = selectVisibleKeys(getState()).includes(field.key);
    const groupView = { view: groups.findIndex((group) => group.fields.includes(field)), searchText: null };
    const unfinishedKey = isTyping && getState().unfinishedKey === field.key ? field.key : null;
    setState({ selection: { field, isTyping }, unfinishedKey, ...(!isVisible && groupView) });
  }

  function clearSelection() {
    setState({ selection: null, unfinishedKey: null });
  }

  /** A draft that was not typed here opens the Changed view, so that nothing is saved unseen. */
  function replaceDraft(draft: SetupPatch) {
    setState((state) => deriveValues(state, draft));
    if (selectDraftCount(getState()) > 0) showView('changed');
  }

  return {
    store,
    setValue,
    showView,
    selectField,
    clearSelection,
    replaceDraft,

    setSources(nextSources: SheetSources) {
      setState((state) => ({ ...nextSources, ...deriveValues(nextSources, state.draft) }));
    },

    setSearchText(searchText: string | null) {
      setState({ searchText, selection: null, unfinishedKey: null });
    },

    stopTyping() {
      const { selection } = getState();
      if (selection?.isTyping) selectField(selection.field);
    },

    typeText(field: TemplateField, text: string) {
      const { storedValues, preferences } = getState();
      setValue(field, parseInput(field, text, storedValues[field.key], preferences), field.key);
    },

    stepField(field: NumberField, stepCount: number) {
      const { values, preferences } = getState();
      setValue(field, stepInput(groups, field, values, stepCount, preferences));
    },

    negateField(field: TemplateField) {
      const value = getState().values[field.key];
      if (typeof value === 'number' && value !== 0) setValue(field, -value);
    },

    revertField(field: TemplateField) {
      setValue(field, getState().storedValues[field.key] ?? null);
    },

    advanceSelection() {
      const nextField = selectNextField(getState());
      if (nextField) selectField(nextField, getState().selection?.isTyping);
      else clearSelection();
    },

    loadValues(values: SetupValues) {
      replaceDraft(buildReplacementPatch(template, getState().storedValues, values));
    },

    discardDraft() {
      replaceDraft({});
      clearSelection();
    },

    /** Returns the touched fields, or selects the first invalid one and returns `null`. */
    validateDraft(): SetupPatch | null {
      const state = getState();
      const invalidFields = groups
        .flatMap((group) => group.fields)
        .filter((field) => {
          const value = state.draft[field.key] ?? null;
          return value !== null && validateValue(field, value, state.preferences);
        });
      const editableField = invalidFields.find((field) => !isFieldLocked(state, field));
      if (editableField) {
        selectField(editableField);
        return null;
      }
      // An invalid typed result is hidden once its inputs are filled, so the racer could not correct it.
      for (const field of invalidFields) setValue(field, null);
      return getState().draft;
    },
  };
}
