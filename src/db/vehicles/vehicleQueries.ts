import type { Session } from '@crossweight/core/records/session';
import type { Setup } from '@crossweight/core/records/setup';
import type { Vehicle } from '@crossweight/core/records/vehicle';
import type { Reader } from '../database';
import { getRecord } from '../records';
import { listBaseSetups } from '../setups/baseSetups';

const RECENT_SESSION_COUNT = 5;

export const VEHICLE_SUMMARY_TABLES = ['vehicles', 'weekends', 'sessions'] as const;
export const VEHICLE_DETAIL_TABLES = [...VEHICLE_SUMMARY_TABLES, 'setups', 'lap_sets'] as const;

export interface VehicleSummary extends Pick<Vehicle, 'id' | 'name' | 'number' | 'templateId' | 'archivedAt'> {
  lastSessionDate: string | null;
}

export function getVehicle(reader: Reader, vehicleId: string): Promise<Vehicle | null> {
  return getRecord(reader, 'vehicle', vehicleId);
}

export function listVehicleSummaries(reader: Reader): Promise<VehicleSummary[]> {
  return reader.queryRows(
    `SELECT id, name, number, template_id AS templateId, archived_at AS archivedAt,
       (SELECT (SELECT max(coalesce(date, weekends.start_date)) FROM sessions WHERE weekend_id = weekends.id) AS latest
        FROM weekends WHERE vehicle_id = vehicles.id AND latest IS NOT NULL
        ORDER BY start_date DESC LIMIT 1) AS lastSessionDate
     FROM vehicles ORDER BY created_at, id`,
  );
}

export interface RecentSession extends Pick<Session, 'id' | 'label' | 'type' | 'bestLapMs'> {
  track: string;
  date: string;
}

export interface VehicleDetail {
  vehicle: Vehicle;
  baseSetups: Setup[];
  recentSessions: RecentSession[];
}

export async function loadVehicleDetail(reader: Reader, vehicleId: string): Promise<VehicleDetail | null> {
  const [vehicle, baseSetups, recentSessions] = await Promise.all([
    getVehicle(reader, vehicleId),
    listBaseSetups(reader, vehicleId),
    reader.queryRows<RecentSession>(
      `SELECT sessions.id, label, type, track, coalesce(date, start_date) AS date,
         coalesce(lap_sets.best_lap_ms, sessions.best_lap_ms) AS bestLapMs
       FROM weekends JOIN sessions ON sessions.weekend_id = weekends.id
       LEFT JOIN lap_sets ON lap_sets.session_id = sessions.id
       WHERE weekends.vehicle_id = ?
       ORDER BY start_date DESC, weekends.id DESC, sessions."order" DESC LIMIT ?`,
      [vehicleId, RECENT_SESSION_COUNT],
    ),
  ]);
  return vehicle && { vehicle, baseSetups, recentSessions };
}
