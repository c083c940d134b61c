import { formatDateWithWeekday } from '@crossweight/core/dates/calendarDates';
import { isOnDate } from '@crossweight/core/schedule/agenda';
import { getMonth, getMonthRange, getSeasonRange, parseScheduleView } from '@crossweight/core/schedule/months';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { FloatingAddButton } from '../../components/common/FloatingAddButton';
import { MessageView } from '../../components/common/MessageView';
import { PillButton } from '../../components/common/PillButton';
import { QueryView } from '../../components/common/QueryView';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Column, Row } from '../../components/common/Stack';
import { AgendaCard } from '../../components/schedule/AgendaCard';
import { AlertAccessNotice } from '../../components/schedule/AlertAccessNotice';
import { MonthGrid } from '../../components/schedule/MonthGrid';
import { MonthSwitcher } from '../../components/schedule/MonthSwitcher';
import { AGENDA_TABLES, hasUpcomingReminder, loadMonthAgenda, loadSchedule } from '../../db/schedule/scheduleQueries';
import { saveCalendarFile } from '../../device/calendarExport';
import { useToday } from '../../hooks/useCurrentTime';
import { useDatabase } from '../../hooks/useDatabase';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSync } from '../../hooks/useSync';
import type { ScreenProps } from '../../navigation/types';
import { showSnackbar } from '../../stores/snackbarStore';

export function ScheduleScreen({ route, navigation }: ScreenProps<'Schedule'>) {
  const { t } = useTranslation('schedule');
  const database = useDatabase();
  const today = useToday();
  const { refresh } = useSync();
  const { month, selectedDate } = parseScheduleView(route.params ?? {}, today);
  const query = useLiveQuery(AGENDA_TABLES, loadMonthAgenda, month);
  const hasReminders = useLiveQuery(['schedule_events'], hasUpcomingReminder, today).data;
  const monthItems = query.data ?? [];
  const visibleItems = monthItems.filter((item) => selectedDate === null || isOnDate(item, selectedDate));
  const year = month.slice(0, 4);
  const defaultDate = month === getMonth(today) ? today : getMonthRange(month).firstDate;

  function showMonth(nextMonth: string) {
    navigation.setParams({ month: nextMonth, date: undefined });
  }

  function selectDate(date: string | null) {
    navigation.setParams({ month, date: date ?? undefined });
  }

  async function exportSeason() {
    const { events, weekends } = await loadSchedule(database, getSeasonRange(year));
    if (events.length + weekends.length === 0) showSnackbar(t('export.empty', { year }));
    else await saveCalendarFile(year, { name: t('export.calendarName', { year }), events, weekends });
  }

  return (
    <ScreenLayout
      title={t('title')}
      isTabRoot
      actions={[{ icon: 'share-outline', label: t('export.action', { year }), onPress: exportSeason }]}
    >
      <ScrollContent onRefresh={refresh} hasFloatingButton>
        {hasReminders && <AlertAccessNotice />}
        <Column gap="xs">
          <MonthSwitcher month={month} currentMonth={getMonth(today)} onChange={showMonth} />
          <MonthGrid
            month={month}
            today={today}
            items={monthItems}
            selectedDate={selectedDate}
            onSelectDate={selectDate}
          />
          {selectedDate !== null && (
            <Row isSpread wraps>
              <AppText variant="label" role="heading">
                {formatDateWithWeekday(selectedDate, today)}
              </AppText>
              <PillButton variant="link" label={t('month.showAll')} onPress={() => selectDate(null)} />
            </Row>
          )}
        </Column>
        <QueryView query={query}>
          {() =>
            visibleItems.length > 0 ? (
              visibleItems.map((item) => <AgendaCard key={item.id} item={item} today={today} />)
            ) : (
              <MessageView
                icon="calendar-outline"
                title={t(selectedDate ? 'month.emptyDay' : 'month.emptyMonth')}
                message={t('month.emptyMessage')}
              />
            )
          }
        </QueryView>
      </ScrollContent>
      <FloatingAddButton
        label={t('addEvent')}
        onPress={() => navigation.navigate('EventForm', { date: selectedDate ?? defaultDate })}
      />
    </ScreenLayout>
  );
}
