import { deriveFrozenSetupId } from '@crossweight/core/records/derivedIds';
import type { Session } from '@crossweight/core/records/session';
import type { Setup } from '@crossweight/core/records/setup';
import type { Vehicle } from '@crossweight/core/records/vehicle';
import type { Weekend } from '@crossweight/core/records/weekend';
import { getTemplate } from '@crossweight/core/templates/templates';
import { buildTimeline, type TimelineEntry } from '@crossweight/core/weekends/timeline';
import type { Reader } from '../database';
import { getRecord, listRecords } from '../records';

export const TIMELINE_TABLES = [
  'vehicles',
  'weekends',
  'sessions',
  'setups',
  'adjustments',
  'feedbacks',
  'lap_sets',
] as const;

export interface SessionTimeline {
  weekend: Weekend;
  vehicle: Vehicle;
  /** The copy of the base setup that the first session is compared with. */
  frozenSetup: Setup | null;
  entries: TimelineEntry[];
}

interface LapSummaryRow {
  sessionId: string;
  bestLapMs: number | null;
  lapCount: number;
}

export function listSessions(reader: Reader, weekendId: string): Promise<Session[]> {
  return listRecords(reader, 'session', { where: 'weekend_id = ?', parameters: [weekendId], orderBy: '"order", id' });
}

/** A weekend with each session's setup, adjustments, feedback and best lap. `null` if it or its vehicle is missing. */
export async function loadSessionTimeline(reader: Reader, weekendId: string): Promise<SessionTimeline | null> {
  const parameters = [weekendId];
  const where = 'session_id IN (SELECT id FROM sessions WHERE weekend_id = ?)';
  const frozenSetupId = deriveFrozenSetupId(weekendId);
  const [weekend, [vehicle], sessions, setups, feedbacks, adjustments, lapSummaries] = await Promise.all([
    getRecord(reader, 'weekend', weekendId),
    listRecords(reader, 'vehicle', { where: 'id = (SELECT vehicle_id FROM weekends WHERE id = ?)', parameters }),
    listSessions(reader, weekendId),
    listRecords(reader, 'setup', {
      where: 'id IN (SELECT setup_id FROM sessions WHERE weekend_id = ? UNION ALL SELECT ?)',
      parameters: [weekendId, frozenSetupId],
    }),
    listRecords(reader, 'feedback', { where, parameters }),
    listRecords(reader, 'adjustment', { where, parameters }),
    reader.queryRows<LapSummaryRow>(
      `SELECT session_id AS sessionId, best_lap_ms AS bestLapMs, lap_count AS lapCount FROM lap_sets WHERE ${where}`,
      parameters,
    ),
  ]);
  if (!weekend || !vehicle) return null;

  const setupsById = new Map(setups.map((setup) => [setup.id, setup]));
  const frozenSetup = setupsById.get(frozenSetupId) ?? null;
  const sessionRecords = sessions.map((session) => {
    const isOfSession = (child: { sessionId: string }) => child.sessionId === session.id;
    const lapSummary = lapSummaries.find(isOfSession);
    return {
      session,
      setup: setupsById.get(session.setupId) ?? null,
      feedback: feedbacks.find(isOfSession) ?? null,
      adjustmentNotes: adjustments.filter(isOfSession),
      bestLapMs: lapSummary?.bestLapMs ?? session.bestLapMs,
      timedLapCount: lapSummary?.lapCount ?? 0,
    };
  });
  const entries = buildTimeline(getTemplate(vehicle.templateId), frozenSetup?.values ?? {}, sessionRecords);
  return { weekend, vehicle, frozenSetup, entries };
}

export interface SessionDetail extends SessionTimeline {
  entry: TimelineEntry;
  entryIndex: number;
}

/** One session within its weekend's timeline. */
export async function loadSessionDetail(reader: Reader, sessionId: string): Promise<SessionDetail | null> {
  const session = await getRecord(reader, 'session', sessionId);
  const timeline = session && (await loadSessionTimeline(reader, session.weekendId));
  if (!timeline) return null;
  const entryIndex = timeline.entries.findIndex((entry) => entry.session.id === sessionId);
  const entry = timeline.entries[entryIndex];
  return entry ? { ...timeline, entry, entryIndex } : null;
}
