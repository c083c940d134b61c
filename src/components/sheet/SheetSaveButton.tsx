import type { SetupPatch } from '@crossweight/core/setups/patch';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../common/PillButton';
import { type SheetEditorHandle, useChangeCount } from './useSheetEditor';

interface SheetSaveButtonProps {
  editor: SheetEditorHandle;
  /** Stores the touched fields. The draft is kept if it rejects or resolves to `false`. */
  onSave: (patch: SetupPatch) => Promise<boolean>;
  fillsRow?: boolean;
}

export function SheetSaveButton({ editor, onSave, fillsRow }: SheetSaveButtonProps) {
  const { t } = useTranslation('sheets');
  const changeCount = useChangeCount(editor);

  async function saveDraft() {
    const patch = editor.validateDraft();
    if (patch && (await onSave(patch))) await editor.commitDraft(patch);
  }

  return (
    <PillButton
      label={t('save', { count: changeCount })}
      disabled={changeCount === 0}
      fillsRow={fillsRow}
      onPress={saveDraft}
    />
  );
}
