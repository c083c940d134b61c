import isDeepEqual from 'fast-deep-equal/es6';
import type { SetupPatch } from '@crossweight/core/setups/patch';
import type { Database } from '../../db/database';
import { loadSheetDraft, removeSavedDraftValues, saveSheetDraft } from '../../db/setups/sheetDrafts';
import type { SheetStore } from './sheetStore';

/** Mirrors the draft of a sheet and its row in the `drafts` table, in both directions. */
export function createDraftPersistence(
  { store, replaceDraft, clearSelection }: SheetStore,
  database: Database,
  draftKey: string,
  onError: (error: unknown) => void,
) {
  /** The draft last read from the table or queued for it. */
  let persistedDraft: SetupPatch = {};
  let pendingWriteCount = 0;
  let hasLoaded = false;

  async function readDraft(): Promise<void> {
    const draftBeforeRead = persistedDraft;
    const loadedDraft = await loadSheetDraft(database, draftKey);
    const isFirstRead = !hasLoaded;
    hasLoaded = true;
    if (persistedDraft !== draftBeforeRead) {
      // An edit overtook the read. Only the first read can hold entries that the store lacks.
      if (isFirstRead && Object.keys(loadedDraft).length > 0) replaceDraft({ ...loadedDraft, ...persistedDraft });
    } else if (!isDeepEqual(loadedDraft, persistedDraft)) {
      persistedDraft = loadedDraft;
      replaceDraft(loadedDraft);
    }
  }

  function writeDraft(draft: SetupPatch): void {
    persistedDraft = draft;
    pendingWriteCount++;
    database
      .runTransaction((transaction) => saveSheetDraft(transaction, draftKey, draft))
      .finally(() => pendingWriteCount--)
      .catch(onError);
  }

  return {
    /** Returns the function that disconnects. */
    connectDraft(): () => void {
      readDraft().catch(onError);
      const unsubscribeFromTable = database.subscribe(['drafts'], () => {
        if (pendingWriteCount === 0) readDraft().catch(onError);
      });
      const unsubscribeFromStore = store.subscribe(({ draft }) => {
        if (!isDeepEqual(draft, persistedDraft)) writeDraft(draft);
      });
      return () => {
        unsubscribeFromTable();
        unsubscribeFromStore();
      };
    },

    /** Clears `savedPatch` from the draft. It goes through the table, so it also works after the editor has closed. */
    async commitDraft(savedPatch: SetupPatch): Promise<void> {
      clearSelection();
      await database.runTransaction((transaction) => removeSavedDraftValues(transaction, draftKey, savedPatch));
      await readDraft();
    },
  };
}
