import type { PastSession } from '@crossweight/core/assist/reasoning/history';
import type { Queryable } from '../db/pool';

/** About two seasons. Bounds the cost of a request, however long the notebook grows. */
const HISTORY_WEEKEND_COUNT = 60;
const MAX_SESSION_COUNT = 1_000;

// Sessions without feedback are returned too, so that the sessions around them do not look consecutive.
const HISTORY_SQL = `
  SELECT weekends.id AS "weekendId", sessions.track_state AS "trackState", sessions.conditions,
         COALESCE(setups."values", '{}') AS "values",
         json_build_object(
           'entry', feedback.entry_rating, 'middle', feedback.middle_rating, 'exit', feedback.exit_rating
         ) AS ratings
  FROM (
    SELECT id FROM weekends WHERE user_id = $1 AND vehicle_id = $2 ORDER BY start_date DESC, id LIMIT $3
  ) AS weekends
  CROSS JOIN LATERAL (
    SELECT id, "order", setup_id, track_state, conditions FROM sessions
    WHERE user_id = $1 AND weekend_id = weekends.id ORDER BY "order", id
  ) AS sessions
  LEFT JOIN LATERAL (
    SELECT "values" FROM setups WHERE user_id = $1 AND id = sessions.setup_id LIMIT 1
  ) AS setups ON true
  LEFT JOIN LATERAL (
    SELECT entry_rating, middle_rating, exit_rating FROM feedbacks
    WHERE user_id = $1 AND session_id = sessions.id LIMIT 1
  ) AS feedback ON true
  ORDER BY weekends.id, sessions."order", sessions.id
  LIMIT $4`;

/** Empty for a vehicle that does not belong to `userId`. */
export async function loadVehicleHistory(
  database: Queryable,
  userId: string,
  vehicleId: string,
): Promise<PastSession[]> {
  const { rows } = await database.query<PastSession>(HISTORY_SQL, [
    userId,
    vehicleId,
    HISTORY_WEEKEND_COUNT,
    MAX_SESSION_COUNT,
  ]);
  return rows;
}
