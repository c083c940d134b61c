import { formatDate, toCalendarDate } from '@crossweight/core/dates/calendarDates';
import dayjs from 'dayjs';
import { i18n } from '../../i18n/i18n';

/** "today at 6:42 PM" or "Jun 12 at 6:42 PM". */
export function formatTimestamp(timestamp: number, today: string): string {
  const date = toCalendarDate(timestamp);
  const time = dayjs(timestamp).format('h:mm A');
  if (date === today) return i18n.t('sync:time.today', { time });
  return i18n.t('sync:time.otherDay', { date: formatDate(date, today), time });
}
