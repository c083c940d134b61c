import { addDays, toCalendarDate } from '@crossweight/core/dates/calendarDates';
import type { RecordData, RecordInput } from '@crossweight/core/records/recordTypes';
import { deriveTrackKey } from '@crossweight/core/tracks/trackKey';
import { rescheduleSessionDate } from '@crossweight/core/weekends/sessionDates';
import { getCurrentRaceDay } from '@crossweight/core/weekends/weekendStatus';
import type { Transaction } from '../database';
import { getRecord, listRecords } from '../records';
import { requireFound } from '../requireFound';
import { listSessions, loadSessionTimeline } from '../sessions/sessionTimeline';
import { addSession, proposeSession } from '../sessions/sessionWrites';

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

interface RaceStart {
  vehicleId: string;
  track: string;
  /** `null` starts as last raced. */
  baseSetupId: string | null;
}

/** Continues the vehicle's open weekend at this track, also one that ended yesterday, or creates today's. */
async function findOrCreateWeekend(transaction: Transaction, start: RaceStart, today: string): Promise<string> {
  const openWeekends = await listRecords(transaction, 'weekend', {
    where: "end_date >= ? AND start_date <= ? AND vehicle_id = ? AND status <> 'completed'",
    parameters: [addDays(today, -1), today, start.vehicleId],
    orderBy: 'end_date DESC',
  });
  const weekend = openWeekends.find(({ track }) => deriveTrackKey(track) === deriveTrackKey(start.track));
  if (!weekend) {
    const weekendId = transaction.generateId();
    await transaction.saveRecord('weekend', weekendId, { ...start, startDate: today, endDate: today });
    return weekendId;
  }
  if (start.baseSetupId && weekend.status === 'planned') {
    await transaction.patchRecord('weekend', weekend.id, { baseSetupId: start.baseSetupId });
  }
  return weekend.id;
}

/** Returns the id of today's latest session at the track, adding the weekend and the session as needed. */
export async function startRacing(transaction: Transaction, start: RaceStart): Promise<string> {
  const nowMs = Date.now();
  const weekendId = await findOrCreateWeekend(transaction, start, toCalendarDate(nowMs));
  const timeline = requireFound(await loadSessionTimeline(transaction, weekendId), 'weekend', weekendId);
  const raceDay = getCurrentRaceDay(nowMs);
  const date = raceDay < timeline.weekend.startDate ? timeline.weekend.startDate : raceDay;
  const latestEntry = timeline.entries.findLast((entry) => entry.session.date === date);
  return latestEntry?.session.id ?? addSession(transaction, weekendId, proposeSession(timeline, raceDay, date));
}
