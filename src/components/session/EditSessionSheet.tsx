import type { Session } from '@crossweight/core/records/session';
import { getSessionDate } from '@crossweight/core/weekends/sessionDates';
import { getSessionName } from '@crossweight/core/weekends/sessionLabels';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SessionTimeline } from '../../db/sessions/sessionTimeline';
import { type SessionIdentity, updateSessionIdentity } from '../../db/sessions/sessionWrites';
import { useWrite } from '../../hooks/useWrite';
import { SessionIdentitySheet } from './SessionIdentitySheet';

interface EditSessionSheetProps {
  timeline: SessionTimeline;
  session: Session;
  onClose: () => void;
}

export function EditSessionSheet({ timeline, session, onClose }: EditSessionSheetProps) {
  const { t } = useTranslation(['session', 'common']);
  const runWrite = useWrite();
  const [edits, setEdits] = useState<Partial<SessionIdentity>>({});
  const identity = {
    label: getSessionName(session),
    type: session.type,
    date: getSessionDate(session, timeline.weekend),
    ...edits,
  };
  return (
    <SessionIdentitySheet
      title={t('identity.editTitle')}
      submitLabel={t('common:actions.save')}
      timeline={{ ...timeline, entries: timeline.entries.filter((entry) => entry.session.id !== session.id) }}
      identity={identity}
      onChange={(change) => setEdits({ ...edits, ...change })}
      onSubmit={() => runWrite((transaction) => updateSessionIdentity(transaction, session.id, edits), onClose)}
      onClose={onClose}
    />
  );
}
