import type { Session } from '@crossweight/core/records/session';
import { getSessionName } from '@crossweight/core/weekends/sessionLabels';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FixedContent } from '../../components/common/FixedContent';
import { NotFoundView, QueryView } from '../../components/common/QueryView';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { AddSessionSheet } from '../../components/session/AddSessionSheet';
import { EditSessionSheet } from '../../components/session/EditSessionSheet';
import { MeetingSwitcher } from '../../components/session/MeetingSwitcher';
import { OutdatedSessionNotice } from '../../components/session/OutdatedSessionNotice';
import { SessionFeedback } from '../../components/session/SessionFeedback';
import { SessionSetup } from '../../components/session/SessionSetup';
import { SessionTabs } from '../../components/session/SessionTabs';
import { type SessionSheetName, useSessionMenu } from '../../components/session/useSessionMenu';
import { SessionTiming } from '../../components/timing/SessionTiming';
import { type SessionDetail, TIMELINE_TABLES } from '../../db/sessions/sessionTimeline';
import type { SessionTab } from '../../db/sessions/unsavedDrafts';
import { findOrAddCounterpartSession, loadSessionAtMeeting } from '../../db/weekends/meeting';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useWrite } from '../../hooks/useWrite';
import { joinDetails } from '../../i18n/joinDetails';
import type { ScreenProps } from '../../navigation/types';

export function SessionScreen({ route, navigation }: ScreenProps<'Session'>) {
  const { sessionId, tab = 'setup' } = route.params;
  const { t } = useTranslation(['session', 'common']);
  const runWrite = useWrite();
  const [openSheetName, setOpenSheetName] = useState<SessionSheetName | null>(null);
  const showSessionMenu = useSessionMenu(setOpenSheetName);
  const query = useLiveQuery(TIMELINE_TABLES, loadSessionAtMeeting, sessionId);
  const loadedDetail = query.data?.detail;

  const openSession = (nextSessionId: string) => navigation.setParams({ sessionId: nextSessionId });
  const closeSheet = () => setOpenSheetName(null);

  function switchVehicle(weekendId: string, session: Session) {
    return runWrite((transaction) => findOrAddCounterpartSession(transaction, weekendId, session), openSession);
  }

  return (
    <ScreenLayout
      width={tab === 'setup' ? 'wide' : 'readable'}
      title={loadedDetail ? getSessionName(loadedDetail.entry.session) : t('title')}
      subtitle={joinDetails(loadedDetail?.weekend.track, loadedDetail?.vehicle.name)}
      actions={
        loadedDetail && [
          {
            icon: 'ellipsis-horizontal',
            label: t('common:actions.more'),
            onPress: () => showSessionMenu(loadedDetail),
          },
        ]
      }
    >
      <QueryView query={query}>
        {({ detail, meetingEntries }) => (
          <>
            <FixedContent>
              <MeetingSwitcher
                meetingEntries={meetingEntries}
                weekendId={detail.weekend.id}
                onSwitch={(weekendId) => switchVehicle(weekendId, detail.entry.session)}
              />
              <SessionTabs
                session={detail.entry.session}
                selectedTab={tab}
                onSelect={(nextTab) => navigation.setParams({ tab: nextTab })}
              />
              <OutdatedSessionNotice detail={detail} />
            </FixedContent>
            <TabContent
              key={`${sessionId}:${detail.vehicle.templateId}`}
              tab={tab}
              detail={detail}
              onOpenSession={openSession}
            />
            {openSheetName === 'add' && <AddSessionSheet timeline={detail} onClose={closeSheet} />}
            {openSheetName === 'edit' && (
              <EditSessionSheet timeline={detail} session={detail.entry.session} onClose={closeSheet} />
            )}
          </>
        )}
      </QueryView>
    </ScreenLayout>
  );
}

interface TabContentProps {
  tab: SessionTab;
  detail: SessionDetail;
  onOpenSession: (sessionId: string) => void;
}

function TabContent({ tab, detail, onOpenSession }: TabContentProps) {
  const { entry, entries, entryIndex, vehicle } = detail;
  if (tab === 'feedback') return <SessionFeedback detail={detail} />;
  if (tab === 'timing')
    return (
      <SessionTiming
        session={entry.session}
        previousSession={entries[entryIndex - 1]?.session ?? null}
        vehicle={vehicle}
      />
    );
  return entry.setup ? (
    <SessionSetup detail={detail} setup={entry.setup} onOpenSession={onOpenSession} />
  ) : (
    <NotFoundView />
  );
}
