import type { Setup } from '@crossweight/core/records/setup';
import type { SetupPatch } from '@crossweight/core/setups/patch';
import { getSessionName } from '@crossweight/core/weekends/sessionLabels';
import { useTranslation } from 'react-i18next';
import { saveSessionSetup, saveSetupForNextSession } from '../../db/sessions/sessionSetupWrites';
import type { SessionDetail } from '../../db/sessions/sessionTimeline';
import { getSetupDraftKey, removeSavedDraftValues } from '../../db/setups/sheetDrafts';
import { useDatabase } from '../../hooks/useDatabase';
import { askChoice } from '../../stores/dialogStore';
import { showSnackbar } from '../../stores/snackbarStore';
import { SheetEditor } from '../sheet/SheetEditor';
import { SheetSaveButton } from '../sheet/SheetSaveButton';
import { type SheetEditorHandle, useSheetEditor, useSheetState } from '../sheet/useSheetEditor';
import { AdjustmentList } from './AdjustmentList';

interface SessionSetupProps {
  detail: SessionDetail;
  setup: Setup;
  onOpenSession: (sessionId: string) => void;
}

export function SessionSetup({ detail, setup, onOpenSession }: SessionSetupProps) {
  const { t } = useTranslation(['session', 'common']);
  const database = useDatabase();
  const { session, hasRun, previousValues } = detail.entry;
  const draftKey = getSetupDraftKey(setup.id);
  const editor = useSheetEditor({
    vehicle: detail.vehicle,
    draftKey,
    storedValues: setup.values,
    comparisonValues: previousValues,
    initialView: 'pinned',
  });

  function askSaveTarget() {
    return askChoice<'nextSession' | 'thisSession'>({
      title: t('alreadyRun.title', { name: getSessionName(session) }),
      message: t('alreadyRun.message'),
      options: [
        { value: 'nextSession', label: t('alreadyRun.saveForNext') },
        { value: 'thisSession', label: t('alreadyRun.correct'), variant: 'outline' },
      ],
    });
  }

  async function savePatch(patch: SetupPatch): Promise<boolean> {
    const target = hasRun ? await askSaveTarget() : 'thisSession';
    if (target === 'thisSession') {
      await database.runTransaction((transaction) => saveSessionSetup(transaction, session.id, patch));
      showSnackbar(t('common:saved'));
      editor.showView('changed');
    } else if (target === 'nextSession') {
      const nextSessionId = await database.runTransaction(async (transaction) => {
        await removeSavedDraftValues(transaction, draftKey, patch);
        return saveSetupForNextSession(transaction, session.weekendId, patch);
      });
      showSnackbar(t('alreadyRun.savedForNext'));
      onOpenSession(nextSessionId);
    }
    return target !== null;
  }

  return (
    <SheetEditor
      editor={editor}
      changedContent={<AdjustmentList detail={detail} />}
      trailingContent={<PinnedViewAdjustments editor={editor} detail={detail} />}
      footer={<SheetSaveButton editor={editor} onSave={savePatch} />}
    />
  );
}

function PinnedViewAdjustments({ editor, detail }: { editor: SheetEditorHandle; detail: SessionDetail }) {
  const isPinnedView = useSheetState(editor, (state) => state.view === 'pinned');
  return isPinnedView && detail.entry.changes.length > 0 ? <AdjustmentList detail={detail} /> : null;
}
