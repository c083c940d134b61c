import type { Vehicle } from '@crossweight/core/records/vehicle';
import type { Weekend } from '@crossweight/core/records/weekend';
import { deriveTrackKey } from '@crossweight/core/tracks/trackKey';
import type { Reader } from '../database';
import { BEST_LAP_MS, listPastSessions, type PastSession } from '../insights/pastSessions';
import { serializeIds } from '../recordRows';
import { getRecord, listRecords, type RecordQuery } from '../records';
import { IS_VISIT } from './trackList';

export const TRACK_BOOK_TABLES = ['vehicles', 'weekends', 'sessions', 'setups', 'lap_sets'] as const;

const AT_TRACK = 'track_key = ? AND vehicle_id = ?';
const RECENT_SEASON_COUNT = 3;

export interface TrackVisit {
  weekend: Weekend;
  sessions: PastSession[];
}

export interface TrackDetail {
  vehicle: Vehicle;
  /** Fastest first. */
  bestsByTrackState: PastSession[];
  /** Latest first, as are `visits`. */
  bestsBySeason: PastSession[];
  visits: TrackVisit[];
  hasEarlierVisits: boolean;
}

async function listVisits(reader: Reader, query: RecordQuery): Promise<TrackVisit[]> {
  const weekends = await listRecords(reader, 'weekend', { ...query, orderBy: 'start_date DESC' });
  const sessions = await listPastSessions(
    reader,
    'SELECT id FROM sessions WHERE weekend_id IN (SELECT value FROM json_each(?))',
    [serializeIds(weekends)],
  );
  return weekends.map((weekend) => ({
    weekend,
    sessions: sessions.filter(({ session }) => session.weekendId === weekend.id),
  }));
}

/** Selects the id of each group's fastest session, for the `limit` groups with the highest `groupExpression`. */
function buildFastestIdQuery(groupExpression: string, limit = -1): string {
  return `SELECT id FROM (
    SELECT sessions.id, ${groupExpression} AS groupKey, min(${BEST_LAP_MS}) AS lapMs
    FROM weekends
    CROSS JOIN sessions ON sessions.weekend_id = weekends.id
    LEFT JOIN lap_sets ON lap_sets.session_id = sessions.id
    WHERE ${AT_TRACK} GROUP BY groupKey HAVING lapMs IS NOT NULL ORDER BY groupKey DESC LIMIT ${limit}
  )`;
}

export async function loadTrackDetail(
  reader: Reader,
  track: string,
  vehicleId: string,
  today: string,
  visitLimit: number,
): Promise<TrackDetail | null> {
  const parameters = [deriveTrackKey(track), vehicleId];
  const [vehicle, bestsByTrackState, bestsBySeason, visits] = await Promise.all([
    getRecord(reader, 'vehicle', vehicleId),
    listPastSessions(reader, buildFastestIdQuery('track_state'), parameters),
    listPastSessions(reader, buildFastestIdQuery('substr(start_date, 1, 4)', RECENT_SEASON_COUNT), parameters),
    listVisits(reader, {
      where: `${AT_TRACK} AND ${IS_VISIT}`,
      parameters: [...parameters, today],
      limit: visitLimit + 1,
    }),
  ]);
  bestsByTrackState.sort((first, second) => Number(first.bestLapMs) - Number(second.bestLapMs));
  return (
    vehicle && {
      vehicle,
      bestsByTrackState,
      bestsBySeason: bestsBySeason.reverse(),
      visits: visits.slice(0, visitLimit),
      hasEarlierVisits: visits.length > visitLimit,
    }
  );
}

/** The latest weekend at `track` on which the vehicle had a session. */
export async function findLastVisit(
  reader: Reader,
  track: string,
  vehicleId: string,
): Promise<(TrackVisit & { vehicle: Vehicle }) | null> {
  const [vehicle, [visit]] = await Promise.all([
    getRecord(reader, 'vehicle', vehicleId),
    listVisits(reader, {
      where: `${AT_TRACK} AND EXISTS (SELECT 1 FROM sessions WHERE weekend_id = weekends.id)`,
      parameters: [deriveTrackKey(track), vehicleId],
      limit: 1,
    }),
  ]);
  return vehicle && visit ? { ...visit, vehicle } : null;
}
