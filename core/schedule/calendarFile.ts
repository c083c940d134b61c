import { ICalAlarmType, ICalCalendar, type ICalEventData } from 'ical-generator';
import type { ScheduleEvent } from '../records/scheduleEvent';
import type { ScheduledWeekend } from './agenda';

const MS_PER_DAY = 86_400_000;
/** Events store no end, and calendar apps draw an event without one too thin to read. */
const EVENT_DURATION_MS = 3_600_000;

export interface CalendarContent {
  name: string;
  events: readonly ScheduleEvent[];
  weekends: readonly ScheduledWeekend[];
}

function convertEvent(event: ScheduleEvent): ICalEventData {
  const startTime = Date.parse(event.date);
  return {
    id: event.id,
    start: new Date(startTime),
    end: new Date(startTime + EVENT_DURATION_MS),
    summary: event.title,
    location: event.track || null,
    description: event.notes || null,
    categories: [{ name: event.type.toUpperCase() }],
    alarms:
      event.reminderMinutes === null ? [] : [{ type: ICalAlarmType.display, trigger: event.reminderMinutes * 60 }],
  };
}

/** A calendar date parses as UTC midnight and is written in UTC, so no time zone shifts it. `end` is exclusive. */
function convertWeekend(weekend: ScheduledWeekend): ICalEventData {
  return {
    id: weekend.id,
    allDay: true,
    start: new Date(weekend.startDate),
    end: new Date(Date.parse(weekend.endDate) + MS_PER_DAY),
    summary: `${weekend.track} · ${weekend.vehicleName}`,
    location: weekend.track,
  };
}

/** Returns iCalendar text. UIDs are record ids, so a calendar app can recognize an event that it already imported. */
export function buildCalendarFile({ name, events, weekends }: CalendarContent): string {
  const calendar = new ICalCalendar({
    name,
    prodId: { company: 'Crossweight', product: 'Schedule', language: 'EN' },
    events: [...events.map(convertEvent), ...weekends.map(convertWeekend)],
  });
  return `${calendar.toString()}\r\n`;
}
