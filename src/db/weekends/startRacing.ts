import { addDays, toCalendarDate } from '@crossweight/core/dates/calendarDates';
import { buildReplacementPatch } from '@crossweight/core/setups/patch';
import { getTemplate } from '@crossweight/core/templates/templates';
import { deriveTrackKey } from '@crossweight/core/tracks/trackKey';
import { getCurrentRaceDay } from '@crossweight/core/weekends/weekendStatus';
import type { Transaction } from '../database';
import { getRecord, listRecords } from '../records';
import { requireFound } from '../requireFound';
import { saveSessionSetup } from '../sessions/sessionSetupWrites';
import { loadSessionDetail, loadSessionTimeline } from '../sessions/sessionTimeline';
import { addSession, proposeSession } from '../sessions/sessionWrites';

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

/** In a continued weekend a session copies the one before it, not the chosen setup. */
async function loadSetupIntoSession(transaction: Transaction, sessionId: string, sourceSetupId: string): Promise<void> {
  const { entry, vehicle } = requireFound(await loadSessionDetail(transaction, sessionId), 'session', sessionId);
  const source = await getRecord(transaction, 'setup', sourceSetupId);
  if (!source || !entry.setup) return;
  await saveSessionSetup(
    transaction,
    sessionId,
    buildReplacementPatch(getTemplate(vehicle.templateId), entry.setup.values, source.values),
  );
}

/** Returns the id of today's latest session at the track, adding the weekend and the session as needed. */
export async function startRacing(transaction: Transaction, start: RaceStart): Promise<string> {
  const nowMs = Date.now();
  const weekendId = await findOrCreateWeekend(transaction, start, toCalendarDate(nowMs));
  const timeline = requireFound(await loadSessionTimeline(transaction, weekendId), 'weekend', weekendId);
  const raceDay = getCurrentRaceDay(nowMs);
  const date = raceDay < timeline.weekend.startDate ? timeline.weekend.startDate : raceDay;

  const latestEntry = timeline.entries.findLast((entry) => entry.session.date === date);
  const canUseLatestEntry = latestEntry && !(start.baseSetupId && latestEntry.hasRun);
  const sessionId = canUseLatestEntry
    ? latestEntry.session.id
    : await addSession(transaction, weekendId, proposeSession(timeline, raceDay, date));
  if (start.baseSetupId) await loadSetupIntoSession(transaction, sessionId, start.baseSetupId);
  return sessionId;
}
