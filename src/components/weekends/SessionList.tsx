import { formatDateWithWeekday } from '@crossweight/core/dates/calendarDates';
import type { Session } from '@crossweight/core/records/session';
import { getTemplate } from '@crossweight/core/templates/templates';
import { getSessionDate } from '@crossweight/core/weekends/sessionDates';
import { getSessionName, isDuplicateSession } from '@crossweight/core/weekends/sessionLabels';
import { findBestLapMs } from '@crossweight/core/weekends/timeline';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SessionTimeline } from '../../db/sessions/sessionTimeline';
import { moveSession } from '../../db/sessions/sessionWrites';
import { useSessionDeletion } from '../../hooks/useSessionDeletion';
import { useWrite } from '../../hooks/useWrite';
import { showActionMenu } from '../../stores/dialogStore';
import { SectionLabel } from '../common/Section';
import { EditSessionSheet } from '../session/EditSessionSheet';
import { SessionCard } from './SessionCard';

/** A weekend's sessions, grouped by day. */
export function SessionList({
  timeline,
  draftKeys,
  today,
}: {
  timeline: SessionTimeline;
  draftKeys: string[];
  today: string;
}) {
  const { t } = useTranslation('session');
  const runWrite = useWrite();
  const confirmSessionDeletion = useSessionDeletion();
  const [editedSession, setEditedSession] = useState<Session | null>(null);
  const { weekend, vehicle, entries } = timeline;
  const bestLapMs = findBestLapMs(entries);
  const sessions = entries.map((entry) => entry.session);
  const dates = sessions.map((session) => getSessionDate(session, weekend));

  function showSessionMenu(session: Session, index: number) {
    const moveInDirection = (direction: 'earlier' | 'later') =>
      runWrite((transaction) => moveSession(transaction, session.id, direction));
    showActionMenu(getSessionName(session), [
      { icon: 'create-outline', label: t('menu.edit'), onPress: () => setEditedSession(session) },
      index > 0 && { icon: 'arrow-up', label: t('menu.moveEarlier'), onPress: () => moveInDirection('earlier') },
      index < entries.length - 1 && {
        icon: 'arrow-down',
        label: t('menu.moveLater'),
        onPress: () => moveInDirection('later'),
      },
      {
        icon: 'trash-outline',
        label: t('menu.delete'),
        isDestructive: true,
        onPress: () => confirmSessionDeletion(session),
      },
    ]);
  }

  return (
    <>
      {entries.map((entry, index) => (
        <Fragment key={entry.session.id}>
          {dates[index] !== dates[index - 1] && (
            <SectionLabel title={formatDateWithWeekday(getSessionDate(entry.session, weekend), today)} />
          )}
          <SessionCard
            entry={entry}
            template={getTemplate(vehicle.templateId)}
            isFastest={entry.bestLapMs === bestLapMs}
            isDuplicate={isDuplicateSession(sessions, entry.session)}
            draftKeys={draftKeys}
            onMenuPress={() => showSessionMenu(entry.session, index)}
          />
        </Fragment>
      ))}
      {editedSession && (
        <EditSessionSheet timeline={timeline} session={editedSession} onClose={() => setEditedSession(null)} />
      )}
    </>
  );
}
