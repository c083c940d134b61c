import dayjs from 'dayjs';
import { toCalendarDate } from '../dates/calendarDates';
import type { Weekend, WeekendStatus } from '../records/weekend';

/** A feature that runs past midnight still belongs to that night. */
const RACE_DAY_START_HOUR = 5;
/** "Racing now" stays through the morning after, when last night's notes get written. */
const RUNNING_END_HOUR = 12;

function getDateOfDayStartingAt(startHour: number, nowMs: number): string {
  const now = dayjs(nowMs);
  return toCalendarDate(now.hour() < startHour ? now.subtract(1, 'day') : now);
}

export function getCurrentRaceDay(nowMs: number): string {
  return getDateOfDayStartingAt(RACE_DAY_START_HOUR, nowMs);
}

/** The earliest `endDate` of a weekend that is still running at `nowMs`. */
export function getEarliestRunningEndDate(nowMs: number): string {
  return getDateOfDayStartingAt(RUNNING_END_HOUR, nowMs);
}

export function getWeekendStatus(
  weekend: Pick<Weekend, 'status' | 'endDate'>,
  sessionCount: number,
  today: string,
): WeekendStatus {
  if (weekend.status === 'completed' || today > weekend.endDate) return 'completed';
  return sessionCount > 0 ? 'active' : 'planned';
}
