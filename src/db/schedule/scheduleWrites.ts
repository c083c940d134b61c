import { toCalendarDate } from '@crossweight/core/dates/calendarDates';
import type { RecordData, RecordInput } from '@crossweight/core/records/recordTypes';
import { truncateName } from '@crossweight/core/records/truncateName';
import {
  convertToLocal,
  getMaintenanceInstant,
  listWeeklyInstants,
  shiftInstant,
} from '@crossweight/core/schedule/eventDates';
import type { Transaction } from '../database';
import { getRecord } from '../records';
import { findUpcomingMaintenance, listFollowingEvents } from './scheduleQueries';

export type SeriesScope = 'single' | 'following';

/** Creates the event, and one more each week through `repeatUntil`. Returns their ids. */
export async function createEvents(
  transaction: Transaction,
  data: RecordInput<'scheduleEvent'>,
  repeatUntil: string | null = null,
): Promise<string[]> {
  const dates = repeatUntil === null ? [data.date] : listWeeklyInstants(convertToLocal(data.date), repeatUntil);
  const seriesId = dates.length > 1 ? transaction.generateId() : null;
  const records = dates.map((date) => ({
    type: 'scheduleEvent' as const,
    id: transaction.generateId(),
    data: { ...data, date, seriesId },
  }));
  await transaction.saveRecords(records);
  return records.map(({ id }) => id);
}

/** Does nothing when the part already has an upcoming maintenance event. */
export async function createMaintenanceEvent(
  transaction: Transaction,
  { partId, title, now }: { partId: string; title: string; now: number },
): Promise<void> {
  if (await findUpcomingMaintenance(transaction, partId, toCalendarDate(now))) return;
  await createEvents(transaction, {
    title: truncateName(title),
    type: 'maintenance',
    date: getMaintenanceInstant(now),
    reminderMinutes: 0,
    partId,
  });
}

export async function updateEvents(
  transaction: Transaction,
  eventId: string,
  patch: Partial<RecordData<'scheduleEvent'>>,
  scope: SeriesScope,
): Promise<void> {
  const event = await getRecord(transaction, 'scheduleEvent', eventId);
  if (event && scope === 'following') {
    for (const following of await listFollowingEvents(transaction, event)) {
      const date = patch.date && shiftInstant(following.date, event.date, patch.date);
      await transaction.patchRecord('scheduleEvent', following.id, { ...patch, date });
    }
  }
  await transaction.patchRecord('scheduleEvent', eventId, patch);
}

export async function deleteEvents(transaction: Transaction, eventId: string, scope: SeriesScope): Promise<void> {
  const event = await getRecord(transaction, 'scheduleEvent', eventId);
  if (!event) return;
  const followingEvents = scope === 'following' ? await listFollowingEvents(transaction, event) : [];
  for (const { id } of [event, ...followingEvents]) await transaction.deleteRecord('scheduleEvent', id);
}
