import type { SetupPatch } from '@crossweight/core/setups/patch';
import { getSessionName } from '@crossweight/core/weekends/sessionLabels';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/common/QueryView';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { SheetEditor } from '../../components/sheet/SheetEditor';
import { SheetSaveButton } from '../../components/sheet/SheetSaveButton';
import { useSheetEditor } from '../../components/sheet/useSheetEditor';
import { saveReadings } from '../../db/sessions/runReportWrites';
import { loadSessionDetail, type SessionDetail, TIMELINE_TABLES } from '../../db/sessions/sessionTimeline';
import { getReadingsDraftKey } from '../../db/setups/sheetDrafts';
import { useDatabase } from '../../hooks/useDatabase';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { joinDetails } from '../../i18n/joinDetails';
import type { ScreenProps } from '../../navigation/types';
import { showSnackbar } from '../../stores/snackbarStore';

export function SessionReadingsScreen({ route }: ScreenProps<'SessionReadings'>) {
  const { t } = useTranslation('session');
  const query = useLiveQuery(TIMELINE_TABLES, loadSessionDetail, route.params.sessionId);
  const subtitle = query.data ? joinDetails(getSessionName(query.data.entry.session), query.data.vehicle.name) : '';
  return (
    <ScreenLayout width="wide" title={t('readings.title')} subtitle={subtitle}>
      <QueryView query={query}>
        {(detail) => <ReadingsEditor key={detail.vehicle.templateId} detail={detail} />}
      </QueryView>
    </ScreenLayout>
  );
}

function ReadingsEditor({ detail: { entry, vehicle } }: { detail: SessionDetail }) {
  const { t } = useTranslation();
  const database = useDatabase();
  const { session, setup } = entry;
  const editor = useSheetEditor({
    vehicle,
    kind: 'readings',
    draftKey: getReadingsDraftKey(session.id),
    storedValues: session.readings,
    contextValues: setup?.values,
  });

  async function savePatch(patch: SetupPatch): Promise<boolean> {
    await database.runTransaction((transaction) => saveReadings(transaction, session.id, patch));
    showSnackbar(t('saved'));
    return true;
  }

  return <SheetEditor editor={editor} footer={<SheetSaveButton editor={editor} onSave={savePatch} />} />;
}
