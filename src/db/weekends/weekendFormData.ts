import type { Weekend } from '@crossweight/core/records/weekend';
import type { Reader } from '../database';
import { getRecord } from '../records';
import { listSessions } from '../sessions/sessionTimeline';
import { listBaseSetups } from '../setups/baseSetups';
import { listVehicleSummaries, type VehicleSummary } from '../vehicles/vehicleQueries';

export const WEEKEND_FORM_TABLES = ['vehicles', 'weekends', 'sessions', 'setups'] as const;

export interface EntrantVehicle extends VehicleSummary {
  baseSetups: { id: string; name: string }[];
}

export interface WeekendFormData {
  /** `null` for a new weekend. */
  weekend: Weekend | null;
  /** The starting setup is frozen with the first session. */
  hasSessions: boolean;
  vehicles: EntrantVehicle[];
}

/** `null` if `weekendId` names a weekend that does not exist. */
export async function loadWeekendFormData(reader: Reader, weekendId?: string): Promise<WeekendFormData | null> {
  const weekend = weekendId ? await getRecord(reader, 'weekend', weekendId) : null;
  if (weekendId && !weekend) return null;
  const summaries = await listVehicleSummaries(reader);
  const vehicles = await Promise.all(
    summaries
      .filter((vehicle) => (weekend ? vehicle.id === weekend.vehicleId : !vehicle.archivedAt))
      .map(async (vehicle) => ({ ...vehicle, baseSetups: await listBaseSetups(reader, vehicle.id) })),
  );
  const sessions = weekend ? await listSessions(reader, weekend.id) : [];
  return { weekend, hasSessions: sessions.length > 0, vehicles };
}
