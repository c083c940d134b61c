import { getEditedValues } from '@crossweight/core/assist/editedValues';
import type { Suggestion } from '@crossweight/core/records/assistRequest';
import type { Setup } from '@crossweight/core/records/setup';
import { useTranslation } from 'react-i18next';
import { writeDraftValues } from '../../db/setups/sheetDrafts';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useWrite } from '../../hooks/useWrite';
import { showSnackbar } from '../../stores/snackbarStore';

export function useApplySuggestion({ id: setupId, sessionId, vehicleId }: Setup) {
  const { t } = useTranslation('assist');
  const navigation = useAppNavigation();
  const runWrite = useWrite();

  function openSheet() {
    if (sessionId) navigation.popTo('Session', { sessionId, tab: 'setup' });
    else navigation.popTo('SetupEditor', { vehicleId, setupId });
  }

  /** Fills the sheet's draft. The setup itself changes only when the racer saves. */
  async function applySuggestion({ edits }: Suggestion) {
    const values = getEditedValues(edits);
    if (Object.keys(values).length === 0) return openSheet();
    await runWrite(
      (transaction) => writeDraftValues(transaction, setupId, values),
      () => {
        openSheet();
        showSnackbar(t('card.applied'));
      },
    );
  }

  return { openSheet, applySuggestion };
}
