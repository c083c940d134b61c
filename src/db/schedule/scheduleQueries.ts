import { addDays, toCalendarDate } from '@crossweight/core/dates/calendarDates';
import type { Part } from '@crossweight/core/records/part';
import type { ScheduleEvent } from '@crossweight/core/records/scheduleEvent';
import { buildAgenda, type AgendaItem, type ScheduledWeekend } from '@crossweight/core/schedule/agenda';
import { getMonthRange, type DateRange } from '@crossweight/core/schedule/months';
import { planReminders, type PlannedReminder } from '@crossweight/core/schedule/reminderPlan';
import type { Reader } from '../database';
import { getRecord, listRecords } from '../records';

export const AGENDA_TABLES = ['schedule_events', 'weekends', 'vehicles'] as const;
export const EVENT_DETAIL_TABLES = [...AGENDA_TABLES, 'parts'] as const;

// `date` may be stored with any UTC offset, so an index range is widened by this much and then filtered exactly.
const OFFSET_MARGIN_DAYS = 2;

const SELECT_WEEKENDS = `
  SELECT weekends.id, track, start_date AS startDate, end_date AS endDate, vehicles.name AS vehicleName
  FROM weekends CROSS JOIN vehicles ON vehicles.id = weekends.vehicle_id`;

async function listEventsInRange(reader: Reader, { firstDate, lastDate }: DateRange): Promise<ScheduleEvent[]> {
  const events = await listRecords(reader, 'scheduleEvent', {
    where: 'date BETWEEN ? AND ?',
    parameters: [addDays(firstDate, -OFFSET_MARGIN_DAYS), addDays(lastDate, OFFSET_MARGIN_DAYS + 1)],
  });
  return events.filter((event) => {
    const date = toCalendarDate(event.date);
    return firstDate <= date && date <= lastDate;
  });
}

export async function loadSchedule(reader: Reader, range: DateRange) {
  const [events, weekends] = await Promise.all([
    listEventsInRange(reader, range),
    // The unary plus selects the index on end_date, which skips the past seasons.
    reader.queryRows<ScheduledWeekend>(`${SELECT_WEEKENDS} WHERE end_date >= ? AND +start_date <= ?`, [
      range.firstDate,
      range.lastDate,
    ]),
  ]);
  return { events, weekends };
}

export async function loadMonthAgenda(reader: Reader, month: string): Promise<AgendaItem[]> {
  const { events, weekends } = await loadSchedule(reader, getMonthRange(month));
  return buildAgenda(events, weekends);
}

/** The events of the same series that come after `event`. */
export async function listFollowingEvents(reader: Reader, event: ScheduleEvent): Promise<ScheduleEvent[]> {
  if (event.seriesId === null) return [];
  const series = await listRecords(reader, 'scheduleEvent', { where: 'series_id = ?', parameters: [event.seriesId] });
  return series.filter(({ date }) => Date.parse(date) > Date.parse(event.date));
}

export interface EventDetail {
  event: ScheduleEvent;
  followingCount: number;
  /** `null` also where the reference dangles. */
  weekend: ScheduledWeekend | null;
  part: Part | null;
}

export async function loadEventDetail(reader: Reader, eventId: string): Promise<EventDetail | null> {
  const event = await getRecord(reader, 'scheduleEvent', eventId);
  if (!event) return null;
  const [followingEvents, [weekend = null], part] = await Promise.all([
    listFollowingEvents(reader, event),
    reader.queryRows<ScheduledWeekend>(`${SELECT_WEEKENDS} WHERE weekends.id = ?`, [event.weekendId]),
    event.partId === null ? null : getRecord(reader, 'part', event.partId),
  ]);
  return { event, followingCount: followingEvents.length, weekend, part };
}

export async function findUpcomingMaintenance(
  reader: Reader,
  partId: string,
  today: string,
): Promise<ScheduleEvent | null> {
  const events = await listRecords(reader, 'scheduleEvent', {
    where: 'part_id = ?',
    parameters: [partId],
    orderBy: 'date DESC',
    limit: 1,
  });
  return events.find(({ date }) => toCalendarDate(date) >= today) ?? null;
}

function listEventsWithReminders(reader: Reader, today: string): Promise<ScheduleEvent[]> {
  return listRecords(reader, 'scheduleEvent', {
    where: 'date >= ? AND reminder_minutes IS NOT NULL',
    parameters: [addDays(today, -OFFSET_MARGIN_DAYS)],
  });
}

export async function hasUpcomingReminder(reader: Reader, today: string): Promise<boolean> {
  return (await listEventsWithReminders(reader, today)).some(({ date }) => toCalendarDate(date) >= today);
}

export async function loadReminderPlan(reader: Reader, now: number): Promise<PlannedReminder[]> {
  return planReminders(await listEventsWithReminders(reader, toCalendarDate(now)), now);
}
