import dayjs from 'dayjs';
import { addDays, toCalendarDate } from '../dates/calendarDates';

const MAINTENANCE_HOUR = 18;

/** A wall-clock reading in the device's time zone: `YYYY-MM-DD` and `HH:mm`. */
export interface LocalDateTime {
  date: string;
  time: string;
}

export function convertToInstant({ date, time }: LocalDateTime): string {
  return dayjs(`${date}T${time}`).toISOString();
}

export function convertToLocal(instant: string): LocalDateTime {
  const local = dayjs(instant);
  return { date: toCalendarDate(local), time: local.format('HH:mm') };
}

export function formatEventTime(instant: string): string {
  return dayjs(instant).format('h:mm A');
}

export function countWeeklyOccurrences(firstDate: string, untilDate: string): number {
  return Math.floor(dayjs(untilDate).diff(firstDate, 'day') / 7) + 1;
}

/** Steps by calendar days, not by 168 hours, so the wall-clock time holds across a daylight-saving change. */
export function listWeeklyInstants({ date, time }: LocalDateTime, untilDate: string): string[] {
  return Array.from({ length: countWeeklyOccurrences(date, untilDate) }, (_value, weekIndex) =>
    convertToInstant({ date: addDays(date, weekIndex * 7), time }),
  );
}

/** Applies the move of one event, from `previousInstant` to `nextInstant`, to another `instant` of its series. */
export function shiftInstant(instant: string, previousInstant: string, nextInstant: string): string {
  const [own, previous, next] = [convertToLocal(instant), convertToLocal(previousInstant), convertToLocal(nextInstant)];
  return convertToInstant({
    date: addDays(own.date, dayjs(next.date).diff(previous.date, 'day')),
    time: next.time === previous.time ? own.time : next.time,
  });
}

/** The next 6 pm that is at least an hour after `now`. */
export function getMaintenanceInstant(now: number): string {
  const earliest = dayjs(now).add(1, 'hour');
  const evening = earliest.hour(MAINTENANCE_HOUR).startOf('hour');
  return (evening.isBefore(earliest) ? evening.add(1, 'day') : evening).toISOString();
}
