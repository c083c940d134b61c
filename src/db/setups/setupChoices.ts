import type { Session } from '@crossweight/core/records/session';
import type { Reader } from '../database';

interface BaseSetupChoice {
  setupId: string;
  name: string;
  updatedAt: string;
}

interface SessionSetupChoice extends Pick<Session, 'setupId' | 'type' | 'label' | 'trackState' | 'bestLapMs'> {
  track: string;
  date: string;
}

export interface SetupChoices {
  /** The vehicles of the class. */
  vehicles: { id: string; name: string }[];
  /** The vehicle whose setups are listed. */
  vehicleId: string | null;
  baseSetups: BaseSetupChoice[];
  sessions: SessionSetupChoice[];
  hasMoreSessions: boolean;
}

const VEHICLES_SQL = 'SELECT id, name FROM vehicles WHERE template_id = ? ORDER BY archived_at IS NOT NULL, created_at';

const BASE_SETUPS_SQL = `
  SELECT id AS setupId, name, updated_at AS updatedAt FROM setups
  WHERE vehicle_id = ? AND kind = 'base' AND id IS NOT ? AND instr(lower(name), lower(?))
  ORDER BY updated_at DESC`;

const SESSIONS_SQL = `
  SELECT sessions.setup_id AS setupId, sessions.type, sessions.label, sessions.track_state AS trackState, weekends.track,
    coalesce(sessions.date, weekends.start_date) AS date,
    coalesce(lap_sets.best_lap_ms, sessions.best_lap_ms) AS bestLapMs
  FROM weekends
  JOIN sessions ON sessions.weekend_id = weekends.id
  LEFT JOIN lap_sets ON lap_sets.session_id = sessions.id
  WHERE weekends.vehicle_id = ? AND sessions.setup_id IS NOT ?
    AND instr(lower(concat_ws(' ', weekends.track, sessions.label, sessions.track_state, weekends.start_date)), lower(?))
  ORDER BY weekends.start_date DESC, weekends.id DESC, sessions."order" DESC, sessions.id DESC
  LIMIT ?`;

/** The base setups and latest sessions of `requestedVehicleId`, or of the first vehicle of the class. */
export async function listSetupChoices(
  reader: Reader,
  templateId: string,
  requestedVehicleId: string | undefined,
  excludedSetupId: string | undefined,
  searchText: string,
  sessionLimit: number,
): Promise<SetupChoices> {
  const vehicles = await reader.queryRows<SetupChoices['vehicles'][number]>(VEHICLES_SQL, [templateId]);
  const vehicleId = requestedVehicleId ?? vehicles[0]?.id ?? null;
  const parameters = [vehicleId, excludedSetupId ?? null, searchText.trim()];
  const [baseSetups, sessions] = await Promise.all([
    reader.queryRows<BaseSetupChoice>(BASE_SETUPS_SQL, parameters),
    reader.queryRows<SessionSetupChoice>(SESSIONS_SQL, [...parameters, sessionLimit + 1]),
  ]);
  return {
    vehicles,
    vehicleId,
    baseSetups,
    sessions: sessions.slice(0, sessionLimit),
    hasMoreSessions: sessions.length > sessionLimit,
  };
}
