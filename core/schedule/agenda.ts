import type { ScheduleEvent } from '../records/scheduleEvent';
import type { Weekend } from '../records/weekend';
import { convertToLocal } from './eventDates';

export type ScheduledWeekend = Pick<Weekend, 'id' | 'track' | 'startDate' | 'endDate'> & { vehicleName: string };

export type AgendaItem = { id: string; startDate: string; endDate: string } & (
  { kind: 'event'; event: ScheduleEvent } | { kind: 'weekend'; weekend: ScheduledWeekend }
);

export function isOnDate({ startDate, endDate }: Pick<AgendaItem, 'startDate' | 'endDate'>, date: string): boolean {
  return startDate <= date && date <= endDate;
}

function getStartTime(item: AgendaItem): number {
  return item.kind === 'event' ? Date.parse(item.event.date) : 0;
}

/** Events and weekends in date order. A weekend is omitted where its own race event represents it. */
export function buildAgenda(events: readonly ScheduleEvent[], weekends: readonly ScheduledWeekend[]): AgendaItem[] {
  const eventItems = events.map((event) => {
    const { date } = convertToLocal(event.date);
    return { kind: 'event' as const, id: event.id, startDate: date, endDate: date, event };
  });
  const weekendItems = weekends
    .filter(
      (weekend) => !eventItems.some((item) => item.event.weekendId === weekend.id && isOnDate(weekend, item.startDate)),
    )
    .map((weekend) => {
      const { id, startDate, endDate } = weekend;
      return { kind: 'weekend' as const, id, startDate, endDate, weekend };
    });
  return [...weekendItems, ...eventItems].sort(
    (left, right) => left.startDate.localeCompare(right.startDate) || getStartTime(left) - getStartTime(right),
  );
}
