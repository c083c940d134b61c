import type { SessionOutcome } from '@crossweight/core/insights/weekendSummary';
import type { SetupValues } from '@crossweight/core/records/fields';
import type { Reader, SqlValue } from '../database';
import { convertRowToRecord, type RecordRow } from '../records';

/** An SQL expression over `sessions LEFT JOIN lap_sets`. */
export const BEST_LAP_MS = 'coalesce(lap_sets.best_lap_ms, sessions.best_lap_ms)';

/** A session outside the context of its weekend. */
export interface PastSession extends SessionOutcome {
  track: string;
  date: string;
  /** `null` until a sync has brought the setup. */
  values: SetupValues | null;
}

type PastSessionRow = RecordRow & {
  track: string;
  raceDate: string;
  bestLapMs: number | null;
  timedLapCount: number;
  setupValues: string | null;
};

/** `idQuery` selects session ids. The result is in chronological order. */
export async function listPastSessions(
  reader: Reader,
  idQuery: string,
  parameters: SqlValue[],
): Promise<PastSession[]> {
  const rows = await reader.queryRows<PastSessionRow>(
    `SELECT sessions.*, weekends.track, coalesce(sessions.date, weekends.start_date) AS raceDate,
       ${BEST_LAP_MS} AS bestLapMs, coalesce(lap_sets.lap_count, 0) AS timedLapCount, setups."values" AS setupValues
     FROM sessions
     CROSS JOIN weekends ON weekends.id = sessions.weekend_id
     LEFT JOIN lap_sets ON lap_sets.session_id = sessions.id
     LEFT JOIN setups ON setups.id = sessions.setup_id
     WHERE sessions.id IN (${idQuery})
     ORDER BY weekends.start_date, weekends.id, sessions."order", sessions.id`,
    parameters,
  );
  return rows.map((row) => ({
    session: convertRowToRecord('session', row),
    track: row.track,
    date: row.raceDate,
    bestLapMs: row.bestLapMs,
    timedLapCount: row.timedLapCount,
    values: row.setupValues === null ? null : JSON.parse(row.setupValues),
  }));
}
