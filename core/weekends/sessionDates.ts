import { addDays, countDaysBetween } from '../dates/calendarDates';
import type { Session } from '../records/session';
import type { Weekend } from '../records/weekend';

export const MAX_WEEKEND_DAYS = 31;

type DateRange = Pick<Weekend, 'startDate' | 'endDate'>;
type DatedSession = Pick<Session, 'date'>;

export function getSessionDate(session: DatedSession, weekend: DateRange): string {
  return session.date ?? weekend.startDate;
}

/** The days on which a session can be: the weekend's, and the day after while that is today, to race one more. */
export function listSessionDates({ startDate, endDate }: DateRange, raceDay: string): string[] {
  const dayCount = Math.min(countDaysBetween(startDate, endDate) + 1, MAX_WEEKEND_DAYS);
  const dates = Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
  return raceDay === addDays(endDate, 1) ? [...dates, raceDay] : dates;
}

/** The current race day during the weekend; otherwise the day of its last session. */
export function proposeSessionDate(weekend: DateRange, sessions: DatedSession[], raceDay: string): string {
  const lastSessionDate = sessions.at(-1)?.date ?? weekend.startDate;
  return raceDay > lastSessionDate && raceDay <= weekend.endDate ? raceDay : lastSessionDate;
}

/** A session's date after its weekend's dates changed: shifted with a moved weekend, otherwise clamped into it. */
export function rescheduleSessionDate(date: string, oldRange: DateRange, newRange: DateRange): string {
  const startShift = countDaysBetween(oldRange.startDate, newRange.startDate);
  if (startShift === countDaysBetween(oldRange.endDate, newRange.endDate)) return addDays(date, startShift);
  if (date < newRange.startDate) return newRange.startDate;
  return date > newRange.endDate ? newRange.endDate : date;
}
