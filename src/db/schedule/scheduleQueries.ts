import type { Part } from '@crossweight/core/records/part';
import type { ScheduleEvent } from '@crossweight/core/records/scheduleEvent';
import { buildAgenda, type AgendaItem, type ScheduledWeekend } from '@crossweight/core/schedule/agenda';
import { addDays, convertToLocal } from '@crossweight/core/schedule/eventDates';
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
    const { date } = convertToLocal(event.date);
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

export async function loadReminderPlan(reader: Reader, now: number): Promise<PlannedReminder[]> {
  const events = await listRecords(reader, 'scheduleEvent', {
    where: 'date >= ? AND reminder_minutes IS NOT NULL',
    parameters: [addDays(new Date(now).toISOString().slice(0, 10), -OFFSET_MARGIN_DAYS)],
  });
  return planReminders(events, now);
}
