import { getSessionName } from '@crossweight/core/weekends/sessionLabels';
import { getCurrentRaceDay } from '@crossweight/core/weekends/weekendStatus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SessionTimeline } from '../../db/sessions/sessionTimeline';
import { addSession, proposeSession, type SessionIdentity } from '../../db/sessions/sessionWrites';
import { listUnsavedTabs } from '../../db/sessions/unsavedDrafts';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDraftKeys } from '../../hooks/useDraftKeys';
import { useWrite } from '../../hooks/useWrite';
import { SessionIdentitySheet } from './SessionIdentitySheet';

/** Offers the weekend's next session, then opens it. */
export function AddSessionSheet({ timeline, onClose }: { timeline: SessionTimeline; onClose: () => void }) {
  const { t } = useTranslation('session');
  const navigation = useAppNavigation();
  const runWrite = useWrite();
  const raceDay = useCurrentTime(getCurrentRaceDay);
  const [choices, setChoices] = useState<Partial<SessionIdentity>>({});
  const identity = { ...proposeSession(timeline, raceDay, choices.date), ...choices };

  const draftKeys = useDraftKeys();
  const lastSession = timeline.entries.at(-1)?.session;
  const hasUnsavedSetup = lastSession && listUnsavedTabs(lastSession, draftKeys).includes('setup');

  function addAndOpenSession() {
    return runWrite(
      (transaction) => addSession(transaction, timeline.weekend.id, identity),
      (sessionId) => {
        onClose();
        navigation.navigate('Session', { sessionId });
      },
    );
  }

  return (
    <SessionIdentitySheet
      title={t('identity.addTitle')}
      submitLabel={t('identity.add', { label: identity.label })}
      warning={hasUnsavedSetup ? t('unsaved.notCopied', { name: getSessionName(lastSession) }) : undefined}
      timeline={timeline}
      identity={identity}
      onChange={(change) => setChoices({ ...choices, ...change })}
      onSubmit={addAndOpenSession}
      onClose={onClose}
    />
  );
}
