import type { TrackName } from '@crossweight/core/tracks/trackNames';
import type { Reader } from '../database';

/** An SQL condition whose parameter is today's date. A weekend that is only planned is not a visit. */
export const IS_VISIT = '(start_date <= ? OR EXISTS (SELECT 1 FROM sessions WHERE weekend_id = weekends.id))';

export interface TrackBookEntry extends TrackName {
  vehicleId: string;
  vehicleName: string;
  visitCount: number;
  lastVisitDate: string;
}

// With a single max(), SQLite takes the other columns from the row that has the maximum.

/** Every track that a weekend names, latest first. */
export function listTrackNames(reader: Reader): Promise<TrackName[]> {
  return reader.queryRows(
    `SELECT track, track_key AS trackKey, max(start_date) AS latestDate
     FROM weekends GROUP BY track_key ORDER BY latestDate DESC`,
  );
}

/** One entry per visited track and vehicle, latest first. */
export function listTrackBookEntries(reader: Reader, today: string): Promise<TrackBookEntry[]> {
  return reader.queryRows(
    `SELECT entries.*, vehicles.name AS vehicleName
     FROM (
       SELECT track, track_key AS trackKey, vehicle_id AS vehicleId, count(*) AS visitCount,
         max(start_date) AS lastVisitDate
       FROM weekends WHERE ${IS_VISIT} GROUP BY track_key, vehicle_id
     ) AS entries JOIN vehicles ON vehicles.id = vehicleId
     ORDER BY lastVisitDate DESC, vehicleName`,
    [today],
  );
}
