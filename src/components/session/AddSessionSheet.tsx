import { getCurrentRaceDay } from '@crossweight/core/weekends/weekendStatus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SessionTimeline } from '../../db/sessions/sessionTimeline';
import { addSession, proposeSession, type SessionIdentity } from '../../db/sessions/sessionWrites';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentTime } from '../../hooks/useCurrentTime';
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
      timeline={timeline}
      identity={identity}
      onChange={(change) => setChoices({ ...choices, ...change })}
      onSubmit={addAndOpenSession}
      onClose={onClose}
    />
  );
}
