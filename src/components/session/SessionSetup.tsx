import type { Setup } from '@crossweight/core/records/setup';
import type { SetupPatch } from '@crossweight/core/setups/patch';
import { getSessionName } from '@crossweight/core/weekends/sessionLabels';
import { useTranslation } from 'react-i18next';
import { saveSessionSetup, saveSetupForNextSession, saveSetupUnlessRun } from '../../db/sessions/sessionSetupWrites';
import type { SessionDetail } from '../../db/sessions/sessionTimeline';
import { getSetupDraftKey, removeSavedDraftValues } from '../../db/setups/sheetDrafts';
import { useDatabase } from '../../hooks/useDatabase';
import { askChoice } from '../../stores/dialogStore';
import { showSnackbar } from '../../stores/snackbarStore';
import { BelowFold } from '../common/BelowFold';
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
  const { session, previousValues } = detail.entry;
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

  async function saveForNextSession(patch: SetupPatch): Promise<void> {
    const nextSessionId = await database.runTransaction(async (transaction) => {
      await removeSavedDraftValues(transaction, draftKey, patch);
      return saveSetupForNextSession(transaction, session.weekendId, patch);
    });
    onOpenSession(nextSessionId);
  }

  async function savePatch(patch: SetupPatch): Promise<boolean> {
    if (await database.runTransaction((transaction) => saveSetupUnlessRun(transaction, session.id, patch))) {
      showSnackbar(t('common:saved'));
      return true;
    }

    const target = await askSaveTarget();
    if (target === null) return false;
    if (target === 'nextSession') await saveForNextSession(patch);
    else await database.runTransaction((transaction) => saveSessionSetup(transaction, session.id, patch));
    showSnackbar(t(target === 'nextSession' ? 'alreadyRun.savedForNext' : 'common:saved'));
    return true;
  }

  return (
    <SheetEditor
      editor={editor}
      changedContent={<AdjustmentList detail={detail} />}
      trailingContent={<TrailingAdjustments editor={editor} detail={detail} />}
      footer={<SheetSaveButton editor={editor} onSave={savePatch} />}
    />
  );
}

/** The Changed view leads with the list; every other view ends with it. */
function TrailingAdjustments({ editor, detail }: { editor: SheetEditorHandle; detail: SessionDetail }) {
  const isChangedView = useSheetState(editor, (state) => state.view === 'changed');
  if (isChangedView || detail.entry.changes.length === 0) return null;
  return (
    <BelowFold>
      <AdjustmentList detail={detail} />
    </BelowFold>
  );
}
