import { formatDateWithWeekday, toCalendarDate } from '@crossweight/core/dates/calendarDates';
import { formatEventTime } from '@crossweight/core/schedule/eventDates';
import { useTranslation } from 'react-i18next';
import type { PartDetail } from '../../db/parts/partDetail';
import { createMaintenanceEvent } from '../../db/schedule/scheduleWrites';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useWrite } from '../../hooks/useWrite';
import { joinDetails } from '../../i18n/joinDetails';
import { ListRow, RowGroup } from '../common/ListRow';
import { PillButton } from '../common/PillButton';

/** Schedules maintenance for a worn part in one tap, or links to the event that already exists. */
export function MaintenanceAction({
  detail: { part, vehicle, gauges, upcomingMaintenance },
  today,
}: {
  detail: PartDetail;
  today: string;
}) {
  const { t } = useTranslation('parts');
  const navigation = useAppNavigation();
  const runWrite = useWrite();

  function scheduleMaintenance() {
    const { id: partId, name } = part;
    const title = vehicle
      ? t('detail.maintenanceTitleOnVehicle', { name, vehicle: vehicle.name })
      : t('detail.maintenanceTitle', { name });
    return runWrite((transaction) => createMaintenanceEvent(transaction, { partId, title, now: Date.now() }));
  }

  if (upcomingMaintenance) {
    const { id: eventId, date } = upcomingMaintenance;
    return (
      <RowGroup>
        <ListRow
          icon="calendar-outline"
          title={t('detail.maintenanceScheduled')}
          subtitle={joinDetails(formatDateWithWeekday(toCalendarDate(date), today), formatEventTime(date))}
          onPress={() => navigation.navigate('EventDetail', { eventId })}
        />
      </RowGroup>
    );
  }
  if (gauges.every(({ status }) => status === 'ok')) return null;
  return <PillButton icon="calendar-outline" label={t('detail.scheduleMaintenance')} onPress={scheduleMaintenance} />;
}
