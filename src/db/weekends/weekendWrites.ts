import type { RecordData, RecordInput } from '@crossweight/core/records/recordTypes';
import { rescheduleSessionDate } from '@crossweight/core/weekends/sessionDates';
import type { Transaction } from '../database';
import { getRecord } from '../records';
import { requireFound } from '../requireFound';
import { listSessions } from '../sessions/sessionTimeline';

/** Creates the weekends of one meeting, links the first to `scheduleEventId`, and returns their ids. */
export async function createWeekends(
  transaction: Transaction,
  weekends: RecordInput<'weekend'>[],
  scheduleEventId?: string,
): Promise<string[]> {
  const records = weekends.map((data) => ({ type: 'weekend' as const, id: transaction.generateId(), data }));
  await transaction.saveRecords(records);
  if (scheduleEventId && (await getRecord(transaction, 'scheduleEvent', scheduleEventId))) {
    await transaction.patchRecord('scheduleEvent', scheduleEventId, { weekendId: records[0]?.id ?? null });
  }
  return records.map((record) => record.id);
}

/** Keeps the sessions' dates within the weekend's. */
export async function updateWeekend(
  transaction: Transaction,
  weekendId: string,
  patch: Partial<RecordData<'weekend'>>,
): Promise<void> {
  const weekend = requireFound(await getRecord(transaction, 'weekend', weekendId), 'weekend', weekendId);
  await transaction.patchRecord('weekend', weekendId, patch);
  for (const { id, date } of await listSessions(transaction, weekendId)) {
    if (date)
      await transaction.patchRecord('session', id, {
        date: rescheduleSessionDate(date, weekend, { ...weekend, ...patch }),
      });
  }
}
