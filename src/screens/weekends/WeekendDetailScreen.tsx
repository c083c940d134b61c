import { formatDateRange } from '@crossweight/core/dates/calendarDates';
import type { WeekendStatus } from '@crossweight/core/records/weekend';
import { getWeekendStatus } from '@crossweight/core/weekends/weekendStatus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/common/ActionBar';
import { AppText } from '../../components/common/AppText';
import { MessageView } from '../../components/common/MessageView';
import { PillButton } from '../../components/common/PillButton';
import { QueryView } from '../../components/common/QueryView';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Column, Row } from '../../components/common/Stack';
import { PartWarningList } from '../../components/parts/PartWarningList';
import { AddSessionSheet } from '../../components/session/AddSessionSheet';
import { MeetingSwitcher } from '../../components/session/MeetingSwitcher';
import { RaceDayNotes } from '../../components/weekends/RaceDayNotes';
import { SessionList } from '../../components/weekends/SessionList';
import { WeekendStatusTag } from '../../components/weekends/WeekendStatusTag';
import { type SessionTimeline, TIMELINE_TABLES } from '../../db/sessions/sessionTimeline';
import { loadWeekendAtMeeting, type WeekendDetail } from '../../db/weekends/meeting';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useCurrentTime';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSync } from '../../hooks/useSync';
import { useWrite } from '../../hooks/useWrite';
import { joinDetails } from '../../i18n/joinDetails';
import type { ScreenProps } from '../../navigation/types';
import { askConfirmation, showActionMenu } from '../../stores/dialogStore';

export function WeekendDetailScreen({ route, navigation }: ScreenProps<'WeekendDetail'>) {
  const { weekendId } = route.params;
  const { t } = useTranslation(['weekends', 'common']);
  const today = useToday();
  const runWrite = useWrite();
  const query = useLiveQuery([...TIMELINE_TABLES, 'drafts'], loadWeekendAtMeeting, weekendId);
  const data = query.data?.timeline;

  function saveStatus(status: WeekendStatus) {
    return runWrite((transaction) => transaction.patchRecord('weekend', weekendId, { status }));
  }

  async function confirmDeletion(sessionCount: number) {
    const message = t('delete.message', { count: sessionCount });
    if (await askConfirmation({ title: t('delete.title'), message, confirmLabel: t('delete.action') })) {
      await runWrite((transaction) => transaction.deleteRecord('weekend', weekendId), navigation.goBack);
    }
  }

  function showWeekendMenu({ weekend, entries }: SessionTimeline) {
    const { vehicleId, track } = weekend;
    const status = getWeekendStatus(weekend, entries.length, today);
    const reopenedStatus = getWeekendStatus({ ...weekend, status: 'planned' }, entries.length, today);
    showActionMenu(track, [
      {
        icon: 'create-outline',
        label: t('form.editTitle'),
        onPress: () => navigation.navigate('WeekendForm', { weekendId }),
      },
      status !== 'completed' && {
        icon: 'checkmark-done',
        label: t('detail.markDone'),
        onPress: () => saveStatus('completed'),
      },
      status !== reopenedStatus && {
        icon: 'refresh',
        label: t('detail.reopen'),
        onPress: () => saveStatus(reopenedStatus),
      },
      {
        icon: 'book-outline',
        label: t('detail.trackBook'),
        onPress: () => navigation.navigate('TrackDetail', { vehicleId, track }),
      },
      {
        icon: 'trash-outline',
        label: t('delete.action'),
        isDestructive: true,
        onPress: () => confirmDeletion(entries.length),
      },
    ]);
  }

  return (
    <ScreenLayout
      title={data?.weekend.track ?? t('detail.title')}
      subtitle={
        data ? joinDetails(formatDateRange(data.weekend.startDate, data.weekend.endDate, today), data.vehicle.name) : ''
      }
      actions={
        data
          ? [{ icon: 'ellipsis-horizontal', label: t('common:actions.more'), onPress: () => showWeekendMenu(data) }]
          : []
      }
    >
      <QueryView query={query}>{(detail) => <WeekendContent key={weekendId} {...detail} today={today} />}</QueryView>
    </ScreenLayout>
  );
}

function WeekendContent({ timeline, meetingEntries, draftKeys, today }: WeekendDetail & { today: string }) {
  const { t } = useTranslation('weekends');
  const navigation = useAppNavigation();
  const { refresh } = useSync();
  const [isAddingSession, setIsAddingSession] = useState(false);
  const { weekend, frozenSetup, entries } = timeline;
  const status = getWeekendStatus(weekend, entries.length, today);
  const hasSessions = entries.length > 0;

  return (
    <>
      <ScrollContent onRefresh={refresh}>
        <MeetingSwitcher
          meetingEntries={meetingEntries}
          weekendId={weekend.id}
          onSwitch={(weekendId) => navigation.setParams({ weekendId })}
        />
        <Row>
          <WeekendStatusTag status={status} />
          <Column fills>
            <AppText variant="caption" color="muted">
              {joinDetails(
                hasSessions && frozenSetup?.name && t('detail.startedFrom', { name: frozenSetup.name }),
                weekend.weatherNotes,
              )}
            </AppText>
          </Column>
        </Row>
        <PartWarningList vehicleId={weekend.vehicleId} />
        {hasSessions ? (
          <SessionList timeline={timeline} draftKeys={draftKeys} today={today} />
        ) : (
          <MessageView
            icon="stopwatch-outline"
            title={t('detail.noSessions.title')}
            message={t('detail.noSessions.message')}
          />
        )}
        <RaceDayNotes weekend={weekend} />
      </ScrollContent>
      <ActionBar>
        <Row>
          {hasSessions && (
            <PillButton
              variant="outline"
              label={t('detail.review')}
              onPress={() => navigation.navigate('EventReview', { weekendId: weekend.id })}
            />
          )}
          <PillButton fillsRow icon="add" label={t('detail.addSession')} onPress={() => setIsAddingSession(true)} />
        </Row>
      </ActionBar>
      {isAddingSession && <AddSessionSheet timeline={timeline} onClose={() => setIsAddingSession(false)} />}
    </>
  );
}
