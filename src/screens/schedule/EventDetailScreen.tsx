import { toCalendarDate } from '@crossweight/core/dates/calendarDates';
import { isTrackEvent } from '@crossweight/core/schedule/eventForm';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/common/ActionBar';
import { PillButton } from '../../components/common/PillButton';
import { QueryView } from '../../components/common/QueryView';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { askSeriesScope } from '../../components/schedule/askSeriesScope';
import { EventSummary } from '../../components/schedule/EventSummary';
import { EVENT_DETAIL_TABLES, type EventDetail, loadEventDetail } from '../../db/schedule/scheduleQueries';
import { deleteEvents, type SeriesScope } from '../../db/schedule/scheduleWrites';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useWrite } from '../../hooks/useWrite';
import type { ScreenProps } from '../../navigation/types';
import { askConfirmation, showActionMenu } from '../../stores/dialogStore';

export function EventDetailScreen({ route, navigation }: ScreenProps<'EventDetail'>) {
  const { eventId } = route.params;
  const { t } = useTranslation(['schedule', 'common']);
  const runWrite = useWrite();
  const query = useLiveQuery(EVENT_DETAIL_TABLES, loadEventDetail, eventId);

  async function askDeleteScope({ followingCount, weekend }: EventDetail): Promise<SeriesScope | null> {
    const text = { title: t('detail.deleteTitle'), message: weekend ? t('detail.weekendStays') : undefined };
    if (followingCount > 0) return askSeriesScope({ ...text, followingCount, isDestructive: true });
    return (await askConfirmation({ ...text, confirmLabel: t('common:actions.delete') })) ? 'single' : null;
  }

  async function confirmDelete() {
    const scope = query.data && (await askDeleteScope(query.data));
    if (scope)
      await runWrite(
        (transaction) => deleteEvents(transaction, eventId, scope),
        () => navigation.goBack(),
      );
  }

  function openWeekend({ event, weekend }: EventDetail) {
    if (weekend) navigation.navigate('WeekendDetail', { weekendId: weekend.id });
    else
      navigation.navigate('WeekendForm', {
        track: event.track || event.title,
        startDate: toCalendarDate(event.date),
        scheduleEventId: eventId,
      });
  }

  function openMenu() {
    showActionMenu(t('event'), [
      { icon: 'create-outline', label: t('editEvent'), onPress: () => navigation.navigate('EventForm', { eventId }) },
      { icon: 'trash-outline', label: t('detail.delete'), isDestructive: true, onPress: confirmDelete },
    ]);
  }

  return (
    <ScreenLayout
      title={t('event')}
      actions={query.data ? [{ icon: 'ellipsis-horizontal', label: t('common:actions.more'), onPress: openMenu }] : []}
    >
      <QueryView query={query}>
        {(detail) => (
          <>
            <EventSummary detail={detail} />
            {(detail.weekend !== null || isTrackEvent(detail.event.type)) && (
              <ActionBar>
                <PillButton
                  icon="flag"
                  label={t(detail.weekend ? 'detail.openWeekend' : 'detail.startWeekend')}
                  onPress={() => openWeekend(detail)}
                />
              </ActionBar>
            )}
          </>
        )}
      </QueryView>
    </ScreenLayout>
  );
}
