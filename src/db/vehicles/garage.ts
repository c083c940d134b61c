import type { Reader } from '../database';
import { listDraftKeys } from '../drafts';
import { listPartWarnings, type PartWarning } from '../parts/partSummaries';
import { listRecords } from '../records';
import { loadSessionTimeline, type SessionTimeline, TIMELINE_TABLES } from '../sessions/sessionTimeline';
import { listVehicleSummaries, type VehicleSummary } from './vehicleQueries';

export const GARAGE_TABLES = [...TIMELINE_TABLES, 'parts', 'drafts'] as const;

export interface GarageVehicle extends VehicleSummary {
  partWarnings: PartWarning[];
}

export interface Garage {
  runningTimelines: SessionTimeline[];
  draftKeys: string[];
  vehicles: GarageVehicle[];
  archivedVehicles: GarageVehicle[];
}

async function listGarageVehicles(reader: Reader, today: string): Promise<GarageVehicle[]> {
  const vehicles = await listVehicleSummaries(reader);
  return Promise.all(
    vehicles.map(async (vehicle) => ({
      ...vehicle,
      partWarnings: vehicle.archivedAt ? [] : await listPartWarnings(reader, vehicle.id, today),
    })),
  );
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

/** One query, so that nothing arrives late and moves a row under the user's thumb. */
export async function loadGarage(reader: Reader, today: string, earliestRunningEndDate: string): Promise<Garage> {
  const [runningTimelines, draftKeys, vehicles] = await Promise.all([
    listRunningTimelines(reader, today, earliestRunningEndDate),
    listDraftKeys(reader),
    listGarageVehicles(reader, today),
  ]);
  return {
    runningTimelines,
    draftKeys,
    vehicles: vehicles.filter((vehicle) => !vehicle.archivedAt),
    archivedVehicles: vehicles.filter((vehicle) => vehicle.archivedAt),
  };
}
