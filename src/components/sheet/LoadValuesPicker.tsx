import type { Setup } from '@crossweight/core/records/setup';
import { useTranslation } from 'react-i18next';
import { askConfirmation } from '../../stores/dialogStore';
import { selectDraftCount } from '../../stores/sheet/sheetState';
import { showSnackbar } from '../../stores/snackbarStore';
import { SetupPicker } from './SetupPicker';
import type { SheetEditorHandle } from './useSheetEditor';

/** Picks a base setup or session and loads its values into the draft. Shown while mounted. */
export function LoadValuesPicker({ editor, onClose }: { editor: SheetEditorHandle; onClose: () => void }) {
  const { t } = useTranslation('sheets');
  const hasDraft = () => selectDraftCount(editor.store.getState()) > 0;

  async function loadSetup(setup: Setup) {
    onClose();
    const confirmation = {
      title: t('load.replaceTitle'),
      message: t('load.replaceMessage'),
      confirmLabel: t('load.replace'),
    };
    if (hasDraft() && !(await askConfirmation(confirmation))) return;
    editor.loadValues(setup.values);
    showSnackbar(t(hasDraft() ? 'load.loaded' : 'load.identical'));
  }

  return (
    <SetupPicker
      title={t('load.title')}
      templateId={editor.template.id}
      vehicleId={editor.vehicleId}
      onSelect={loadSetup}
      onClose={onClose}
    />
  );
}
