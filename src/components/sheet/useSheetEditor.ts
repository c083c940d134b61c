import type { Vehicle } from '@crossweight/core/records/vehicle';
import { listPinnedFields } from '@crossweight/core/setups/pinned';
import { getTemplate } from '@crossweight/core/templates/templates';
import { useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Database } from '../../db/database';
import { useDatabase } from '../../hooks/useDatabase';
import { useUnitPreferences } from '../../hooks/useUnitPreferences';
import { i18n } from '../../i18n/i18n';
import { createDraftPersistence } from '../../stores/sheet/draftPersistence';
import { selectDraftCount, type SheetSources, type SheetState, type SheetView } from '../../stores/sheet/sheetState';
import { createSheetStore } from '../../stores/sheet/sheetStore';
import { showSnackbar } from '../../stores/snackbarStore';

interface SheetEditorOptions extends Omit<SheetSources, 'preferences' | 'pinnedKeys'> {
  vehicle: Pick<Vehicle, 'id' | 'templateId' | 'pinnedFields'>;
  kind?: 'setup' | 'readings';
  /** Constant while mounted, like the vehicle's class: give the component a React `key` where either can change. */
  draftKey: string;
  /** Defaults to the first group. */
  initialView?: SheetView;
}

export type SheetEditorHandle = ReturnType<typeof createSheetEditor>;

function reportDraftError(error: unknown): void {
  console.error(error);
  showSnackbar(i18n.t('saveFailed'), { isError: true });
}

function createSheetEditor(
  database: Database,
  { vehicle, kind = 'setup', draftKey, initialView }: SheetEditorOptions,
  sources: SheetSources,
) {
  const template = getTemplate(vehicle.templateId);
  const groups = kind === 'setup' ? template.groups : template.readingGroups;
  const sheetStore = createSheetStore(template, groups, sources, groups.length > 0 ? (initialView ?? 0) : 'legacy');
  return {
    kind,
    vehicleId: vehicle.id,
    template,
    groups,
    ...sheetStore,
    ...createDraftPersistence(sheetStore, database, draftKey, reportDraftError),
  };
}

/** A sheet whose touched fields persist as a draft over the live `storedValues`. Edits never render the caller. */
export function useSheetEditor(options: SheetEditorOptions): SheetEditorHandle {
  const { storedValues, comparisonValues, contextValues } = options;
  const database = useDatabase();
  const preferences = useUnitPreferences();
  const pinnedKeys = listPinnedFields(options.vehicle);
  const sources = useMemo(
    () => ({ storedValues, comparisonValues, contextValues, pinnedKeys, preferences }),
    [storedValues, comparisonValues, contextValues, pinnedKeys, preferences],
  );
  const [editor] = useState(() => createSheetEditor(database, options, sources));

  useLayoutEffect(() => editor.setSources(sources), [editor, sources]);
  useEffect(() => editor.connectDraft(), [editor]);
  return editor;
}

/** Renders the caller only when the result of `selector` changes, compared shallowly. */
export function useSheetState<Slice>(editor: SheetEditorHandle, selector: (state: SheetState) => Slice): Slice {
  return useStore(editor.store, useShallow(selector));
}

/** The number of unsaved fields. */
export function useChangeCount(editor: SheetEditorHandle): number {
  return useSheetState(editor, selectDraftCount);
}
