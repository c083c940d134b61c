import { defineRequiredText } from '@crossweight/core/records/fields';
import { setupSchema } from '@crossweight/core/records/setup';
import { truncateName } from '@crossweight/core/records/truncateName';
import { applyPatch } from '@crossweight/core/setups/patch';
import { useTranslation } from 'react-i18next';
import { deleteDraft } from '../../db/drafts';
import { createBaseSetup, type SetupEditorData, updateSetup } from '../../db/setups/baseSetups';
import { getSetupDraftKey } from '../../db/setups/sheetDrafts';
import { useDatabase } from '../../hooks/useDatabase';
import { useDraftForm } from '../../hooks/useDraftForm';
import { selectDraftCount, type SheetView } from '../../stores/sheet/sheetState';
import { useSheetEditor } from './useSheetEditor';

const NO_VALUES = {};
const detailsSchema = setupSchema.pick({ note: true }).extend({ name: defineRequiredText().trim() });

export type BaseSetupForm = ReturnType<typeof useBaseSetupForm>;

/** The name, note and sheet of a base setup, which are saved together. */
export function useBaseSetupForm({ vehicle, setup, baseSetupCount }: SetupEditorData, initialView: SheetView) {
  const { t } = useTranslation('sheets');
  const database = useDatabase();
  const draftId = setup?.id ?? `new:${vehicle.id}`;
  const valuesDraftKey = getSetupDraftKey(draftId);
  const detailsDraftKey = `setupDetails:${draftId}`;
  const storedValues = setup?.values ?? NO_VALUES;
  const storedDetails = {
    name: setup?.name ?? t('editor.defaultName', { count: baseSetupCount + 1 }),
    note: setup?.note ?? '',
  };
  const editor = useSheetEditor({ vehicle, draftKey: valuesDraftKey, storedValues, initialView });
  const { form, submitForm, isDraftRestored, discardDraft } = useDraftForm({
    draftKey: detailsDraftKey,
    schema: detailsSchema,
    storedValues: storedDetails,
  });
  const identity = { vehicleId: vehicle.id, templateVersion: setup?.templateVersion ?? editor.template.version };

  /** What the screen shows, saved or not. */
  function getContent() {
    const { name, note = '' } = form.getValues();
    return { name, note, values: editor.store.getState().values };
  }

  function hasUnsavedChanges(): boolean {
    const { name, note } = getContent();
    return name !== storedDetails.name || note !== storedDetails.note || selectDraftCount(editor.store.getState()) > 0;
  }

  /** Resolves to the setup's id, or to `null` if an input is invalid or the write failed. */
  async function saveSetup(): Promise<string | null> {
    const patch = editor.validateDraft();
    if (!patch) return null;
    // The search hides the name field, which must be visible if it is invalid.
    editor.setSearchText(null);
    let savedSetupId: string | null = null;
    await submitForm(
      async (transaction, details, touchedDetails) => {
        if (!setup)
          return createBaseSetup(transaction, { ...identity, ...details, values: applyPatch(NO_VALUES, patch) });
        await updateSetup(transaction, setup.id, patch, touchedDetails);
        return setup.id;
      },
      (setupId) => (savedSetupId = setupId),
    );
    if (savedSetupId) await editor.commitDraft(patch);
    return savedSetupId;
  }

  /** Unsaved changes move to the copy, and the original keeps its stored values. Resolves like `saveSetup`. */
  async function duplicateSetup(): Promise<string | null> {
    const patch = editor.validateDraft();
    if (!patch) return null;
    const content = getContent();
    const isRenamed = ![storedDetails.name, ''].includes(content.name.trim());
    const name = truncateName(isRenamed ? content.name.trim() : t('editor.copyName', { name: storedDetails.name }));
    const copyId = await database.runTransaction((transaction) =>
      createBaseSetup(transaction, { ...identity, ...content, name }),
    );
    discardDraft();
    await editor.commitDraft(patch);
    return copyId;
  }

  function focusName() {
    editor.setSearchText(null);
    // The menu that calls this must close first, or it takes the focus back.
    requestAnimationFrame(() => form.setFocus('name'));
  }

  function deleteSetup(setupId: string): Promise<void> {
    return database.runTransaction(async (transaction) => {
      await transaction.deleteRecord('setup', setupId);
      for (const draftKey of [valuesDraftKey, detailsDraftKey]) await deleteDraft(transaction, draftKey);
    });
  }

  return {
    editor,
    control: form.control,
    focusName,
    isDraftRestored,
    discardDetails: discardDraft,
    getContent,
    hasUnsavedChanges,
    saveSetup,
    duplicateSetup,
    deleteSetup,
  };
}
