import dayjs, { type ConfigType } from 'dayjs';

// A calendar date is a `YYYY-MM-DD` string. dayjs parses one as local midnight, so it formats as the same day in
// every time zone, and two of them compare correctly as strings.

/** The local calendar date of `instant`. */
export function toCalendarDate(instant: ConfigType): string {
  return dayjs(instant).format('YYYY-MM-DD');
}

export function addDays(date: string, dayCount: number): string {
  return toCalendarDate(dayjs(date).add(dayCount, 'day'));
}

/** "Jun 12", with the year unless it is the year of `today`. */
export function formatDate(date: string, today: string): string {
  return dayjs(date).format(dayjs(date).isSame(today, 'year') ? 'MMM D' : 'MMM D, YYYY');
}

/** "Sat, Jun 12", with the year unless it is the year of `today`. */
export function formatDateWithWeekday(date: string, today: string): string {
  return `${dayjs(date).format('ddd')}, ${formatDate(date, today)}`;
}

/** "Jun 12 – 13", with the year unless it is the year of `today`. */
export function formatDateRange(startDate: string, endDate: string, today: string): string {
  if (startDate === endDate) return formatDate(startDate, today);
  const start = dayjs(startDate);
  const end = dayjs(endDate);
  if (!start.isSame(end, 'year')) return `${start.format('MMM D, YYYY')} – ${end.format('MMM D, YYYY')}`;
  const range = `${start.format('MMM D')} – ${end.format(start.isSame(end, 'month') ? 'D' : 'MMM D')}`;
  return start.isSame(today, 'year') ? range : `${range}, ${start.year()}`;
}

export function countDaysBetween(fromDate: string, toDate: string): number {
  return Math.round(dayjs(toDate).diff(fromDate, 'day', true));
}
