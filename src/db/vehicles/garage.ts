import type { Reader } from '../database';
import { listRecords } from '../records';
import { loadSessionTimeline, type SessionTimeline } from '../sessions/sessionTimeline';
import { listVehicleSummaries, type VehicleSummary } from './vehicleQueries';

export interface Garage {
  runningTimelines: SessionTimeline[];
  vehicles: VehicleSummary[];
  archivedVehicles: VehicleSummary[];
}

async function listRunningTimelines(
  reader: Reader,
  today: string,
  earliestEndDate: string,
): Promise<SessionTimeline[]> {
  const weekends = await listRecords(reader, 'weekend', {
    // The unary plus keeps SQLite on the end_date index, which matches few rows.
    where: "end_date >= ? AND +start_date <= ? AND status <> 'completed'",
    parameters: [earliestEndDate, today],
  });
  const timelines = await Promise.all(weekends.map((weekend) => loadSessionTimeline(reader, weekend.id)));
  return timelines
    .filter((timeline) => timeline !== null)
    .sort((first, second) => Date.parse(first.vehicle.createdAt) - Date.parse(second.vehicle.createdAt));
}

/** One query, so that the "Racing now" cards never push the vehicles down under the user's thumb. */
export async function loadGarage(reader: Reader, today: string, earliestRunningEndDate: string): Promise<Garage> {
  const [runningTimelines, summaries] = await Promise.all([
    listRunningTimelines(reader, today, earliestRunningEndDate),
    listVehicleSummaries(reader),
  ]);
  return {
    runningTimelines,
    vehicles: summaries.filter((vehicle) => !vehicle.archivedAt),
    archivedVehicles: summaries.filter((vehicle) => vehicle.archivedAt),
  };
}
