import { getSessionName } from '@crossweight/core/weekends/sessionLabels';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FixedContent } from '../../components/common/FixedContent';
import { NotFoundView, QueryView } from '../../components/common/QueryView';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { SegmentedTabs } from '../../components/common/SegmentedTabs';
import { AddSessionSheet } from '../../components/session/AddSessionSheet';
import { EditSessionSheet } from '../../components/session/EditSessionSheet';
import { MeetingSwitcher } from '../../components/session/MeetingSwitcher';
import { SessionFeedback } from '../../components/session/SessionFeedback';
import { SessionSetup } from '../../components/session/SessionSetup';
import { type SessionSheetName, useSessionMenu } from '../../components/session/useSessionMenu';
import { SessionTiming } from '../../components/timing/SessionTiming';
import { type SessionDetail, TIMELINE_TABLES } from '../../db/sessions/sessionTimeline';
import { loadSessionAtMeeting } from '../../db/weekends/meeting';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { joinDetails } from '../../i18n/joinDetails';
import type { SessionTab } from '../../navigation/routes/weekends';
import type { ScreenProps } from '../../navigation/types';

const SESSION_TABS: SessionTab[] = ['setup', 'feedback', 'timing'];

export function SessionScreen({ route, navigation }: ScreenProps<'Session'>) {
  const { sessionId, tab = 'setup' } = route.params;
  const { t } = useTranslation(['session', 'common']);
  const [openSheetName, setOpenSheetName] = useState<SessionSheetName | null>(null);
  const showSessionMenu = useSessionMenu(setOpenSheetName);
  const query = useLiveQuery(TIMELINE_TABLES, loadSessionAtMeeting, sessionId);
  const loadedDetail = query.data?.detail;

  const openSession = (nextSessionId: string) => navigation.setParams({ sessionId: nextSessionId });
  const closeSheet = () => setOpenSheetName(null);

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
              <MeetingSwitcher detail={detail} meetingEntries={meetingEntries} onSwitch={openSession} />
              <SegmentedTabs
                label={t('tabs.label')}
                options={SESSION_TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
                value={tab}
                onChange={(nextTab) => navigation.setParams({ tab: nextTab })}
              />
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
