import type { SetupPatch } from '@crossweight/core/setups/patch';
import type { Reader, Transaction } from '../database';
import { deleteDraft, loadDraft, saveDraft } from '../drafts';

export function getSetupDraftKey(setupId: string): string {
  return `setupValues:${setupId}`;
}

export function getReadingsDraftKey(sessionId: string): string {
  return `readings:${sessionId}`;
}

export async function loadSheetDraft(reader: Reader, draftKey: string): Promise<SetupPatch> {
  return (await loadDraft<SetupPatch>(reader, draftKey)) ?? {};
}

export function saveSheetDraft(transaction: Transaction, draftKey: string, draft: SetupPatch): Promise<void> {
  return Object.keys(draft).length > 0 ? saveDraft(transaction, draftKey, draft) : deleteDraft(transaction, draftKey);
}

/** Adds `patch` to the unsaved draft of a setup. An editor that is open on it shows the values at once. */
export async function writeDraftValues(transaction: Transaction, setupId: string, patch: SetupPatch): Promise<void> {
  const draftKey = getSetupDraftKey(setupId);
  await saveSheetDraft(transaction, draftKey, { ...(await loadSheetDraft(transaction, draftKey)), ...patch });
}

/** Removes the entries of `savedPatch` from a draft, except those that were edited again during the save. */
export async function removeSavedDraftValues(
  transaction: Transaction,
  draftKey: string,
  savedPatch: SetupPatch,
): Promise<void> {
  const entries = Object.entries(await loadSheetDraft(transaction, draftKey));
  await saveSheetDraft(
    transaction,
    draftKey,
    Object.fromEntries(entries.filter(([key, value]) => value !== savedPatch[key])),
  );
}
