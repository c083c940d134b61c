import { buildNewEventValues, convertEventToFormValues } from '@crossweight/core/schedule/eventForm';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/common/QueryView';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { EventForm } from '../../components/schedule/EventForm';
import { EVENT_DETAIL_TABLES, loadEventDetail } from '../../db/schedule/scheduleQueries';
import { useToday } from '../../hooks/useCurrentTime';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import type { ScreenProps } from '../../navigation/types';

export function EventFormScreen({ route }: ScreenProps<'EventForm'>) {
  const { t } = useTranslation('schedule');
  const today = useToday();
  const { eventId, date = today } = route.params ?? {};

  return (
    <ScreenLayout title={t(eventId ? 'editEvent' : 'addEvent')}>
      {eventId ? <StoredEventForm eventId={eventId} /> : <EventForm storedValues={buildNewEventValues(date)} />}
    </ScreenLayout>
  );
}

function StoredEventForm({ eventId }: { eventId: string }) {
  const query = useLiveQuery(EVENT_DETAIL_TABLES, loadEventDetail, eventId);
  return (
    <QueryView query={query}>
      {(detail) => <EventForm detail={detail} storedValues={convertEventToFormValues(detail.event)} />}
    </QueryView>
  );
}
