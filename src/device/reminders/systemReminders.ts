import { formatDateWithWeekday, toCalendarDate } from '@crossweight/core/dates/calendarDates';
import type { ScheduleEvent } from '@crossweight/core/records/scheduleEvent';
import { formatEventTime } from '@crossweight/core/schedule/eventDates';
import { i18n } from '../../i18n/i18n';
import { joinDetails } from '../../i18n/joinDetails';
import { createReminderPlanner } from './reminderPlanner';
import { systemNotifier } from './systemNotifier';

function describeEvent(event: ScheduleEvent): string {
  const date = toCalendarDate(event.date);
  const typeName = i18n.t(`types.${event.type}`, { ns: 'schedule' });
  return joinDetails(typeName, formatDateWithWeekday(date, date), formatEventTime(event.date), event.track);
}

export const systemReminders = createReminderPlanner({
  notifier: systemNotifier,
  getCurrentTime: () => Date.now(),
  describeEvent,
  onError: console.error,
});
