import { appendLapDraft, createLapDrafts } from '@crossweight/core/laps/lapDrafts';
import type { Lap } from '@crossweight/core/records/lapSet';
import { isJsonEqual } from '@crossweight/core/sync/json';
import { getSessionName } from '@crossweight/core/weekends/sessionLabels';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { DraftNotice } from '../../components/common/DraftNotice';
import { FixedContent } from '../../components/common/FixedContent';
import { IconButton } from '../../components/common/IconButton';
import { QueryView } from '../../components/common/QueryView';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { SegmentedTabs } from '../../components/common/SegmentedTabs';
import { Column, Row } from '../../components/common/Stack';
import { LapDraftList } from '../../components/timing/LapDraftList';
import { SessionResultForm } from '../../components/timing/SessionResultForm';
import { useReturnToTiming } from '../../components/timing/useReturnToTiming';
import {
  getLapDraftKey,
  getResultDraftKey,
  loadLapEditor,
  saveEditedLaps,
  type LapEditorData,
} from '../../db/timing/lapEditor';
import { useDraftState } from '../../hooks/useDraftState';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useWrite } from '../../hooks/useWrite';
import type { ScreenProps } from '../../navigation/types';
import { askConfirmation } from '../../stores/dialogStore';

const ENTRY_MODES = ['everyLap', 'bestLap'] as const;

export function LapEditorScreen({ route }: ScreenProps<'LapEditor'>) {
  const { t } = useTranslation('timing');
  const query = useLiveQuery(['sessions', 'lap_sets'], loadLapEditor, route.params.sessionId);
  return (
    <ScreenLayout
      title={t(query.data?.laps.length ? 'editor.editTitle' : 'editor.typeTitle')}
      subtitle={query.data ? getSessionName(query.data.session) : undefined}
    >
      <QueryView query={query}>{(data) => <LapEditor key={data.session.id} {...data} />}</QueryView>
    </ScreenLayout>
  );
}

function LapEditor({ session, laps, draft: storedDraft }: LapEditorData) {
  const { t } = useTranslation('timing');
  const runWrite = useWrite();
  const returnToTiming = useReturnToTiming(session.id);
  const hasLaps = laps.length > 0;
  const [mode, setMode] = useState<(typeof ENTRY_MODES)[number]>(
    hasLaps || storedDraft || !session.bestLapMs ? 'everyLap' : 'bestLap',
  );
  const [draft, setDraft] = useDraftState(getLapDraftKey(session.id), storedDraft);
  const [isDraftRestored, setIsDraftRestored] = useState(storedDraft !== null);

  function discardDraft() {
    setDraft(null);
    setIsDraftRestored(false);
  }

  async function saveLaps(editedLaps: Lap[]) {
    // An import or a sync may have changed the laps since the draft began.
    const hasUnseenLaps = editedLaps.length === 0 || (draft !== null && hasLaps && !isJsonEqual(draft.baseLaps, laps));
    const action = editedLaps.length === 0 ? 'remove' : 'replace';
    const confirmation = {
      title: t(`editor.${action}Title`, { count: laps.length }),
      confirmLabel: t(`editor.${action}`),
    };
    if (hasUnseenLaps && !(await askConfirmation(confirmation))) return;
    await runWrite(
      (transaction) => saveEditedLaps(transaction, session.id, editedLaps),
      () => returnToTiming(t('editor.saved', { count: editedLaps.length })),
    );
  }

  return (
    <>
      {!hasLaps && (
        <FixedContent>
          <SegmentedTabs
            label={t('editor.modeLabel')}
            options={ENTRY_MODES.map((value) => ({ value, label: t(`editor.modes.${value}`) }))}
            value={mode}
            onChange={setMode}
          />
        </FixedContent>
      )}
      {mode === 'bestLap' ? (
        <SessionResultForm
          draftKey={getResultDraftKey(session.id)}
          result={session}
          hasLaps={hasLaps}
          onSave={(transaction, result) => transaction.patchRecord('session', session.id, result)}
          onSaved={() => returnToTiming(t('result.saved'))}
        />
      ) : (
        <LapDraftList
          drafts={draft?.rows ?? (hasLaps ? createLapDrafts(laps) : appendLapDraft([]))}
          header={
            <>
              {isDraftRestored && <DraftNotice onDiscard={discardDraft} />}
              <Row>
                <Column fills>
                  <AppText variant="caption" color="muted">
                    {t('editor.formatHint')}
                  </AppText>
                </Column>
                {hasLaps && <IconButton icon="trash-outline" label={t('editor.remove')} onPress={() => saveLaps([])} />}
              </Row>
            </>
          }
          onChange={(rows) => setDraft({ baseLaps: draft?.baseLaps ?? laps, rows })}
          onSave={saveLaps}
        />
      )}
    </>
  );
}
