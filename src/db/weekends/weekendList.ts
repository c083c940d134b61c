import type { Weekend } from '@crossweight/core/records/weekend';
import type { Reader } from '../database';
import { listVehicleSummaries } from '../vehicles/vehicleQueries';

export const WEEKEND_LIST_TABLES = ['weekends', 'vehicles', 'sessions', 'lap_sets'] as const;

export interface WeekendSummary extends Pick<Weekend, 'id' | 'track' | 'startDate' | 'endDate' | 'status'> {
  vehicleName: string;
  sessionCount: number;
  bestLapMs: number | null;
}

/** Newest first. `vehicleId` and `season` (a year) filter unless `null`. */
function listWeekendSummaries(
  reader: Reader,
  vehicleId: string | null,
  season: string | null,
  limit: number,
): Promise<WeekendSummary[]> {
  return reader.queryRows(
    `SELECT weekends.id, track, start_date AS startDate, end_date AS endDate, status, vehicles.name AS vehicleName,
       (SELECT count(*) FROM sessions WHERE weekend_id = weekends.id) AS sessionCount,
       (SELECT min(coalesce(lap_sets.best_lap_ms, sessions.best_lap_ms))
        FROM sessions LEFT JOIN lap_sets ON lap_sets.session_id = sessions.id
        WHERE sessions.weekend_id = weekends.id) AS bestLapMs
     FROM weekends CROSS JOIN vehicles ON vehicles.id = weekends.vehicle_id
     WHERE start_date BETWEEN ? AND ? ${vehicleId ? 'AND weekends.vehicle_id = ?' : ''}
     ORDER BY start_date DESC, weekends.id DESC LIMIT ?`,
    [`${season ?? '0000'}-01-01`, `${season ?? '9999'}-12-31`, ...(vehicleId ? [vehicleId] : []), limit],
  );
}

/** The years that have a weekend, newest first. */
async function listSeasons(reader: Reader): Promise<string[]> {
  const rows = await reader.queryRows<{ season: string }>(
    'SELECT DISTINCT substr(start_date, 1, 4) AS season FROM weekends ORDER BY season DESC',
  );
  return rows.map((row) => row.season);
}

export async function loadWeekendList(reader: Reader, vehicleId: string | null, season: string | null, limit: number) {
  const [weekends, vehicles, seasons] = await Promise.all([
    listWeekendSummaries(reader, vehicleId, season, limit),
    listVehicleSummaries(reader),
    listSeasons(reader),
  ]);
  return { weekends, vehicles, seasons };
}
