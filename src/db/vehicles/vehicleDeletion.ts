import type { Reader, Transaction } from '../database';
import { releaseVehicleParts } from '../parts/releaseVehicleParts';
import { requireFound } from '../requireFound';

export interface VehicleRecordCounts {
  baseSetupCount: number;
  weekendCount: number;
  sessionCount: number;
  lapCount: number;
}

/** What deleting the vehicle would delete with it. */
export async function countVehicleRecords(reader: Reader, vehicleId: string): Promise<VehicleRecordCounts> {
  const [counts = null] = await reader.queryRows<VehicleRecordCounts>(
    `SELECT (SELECT count(*) FROM setups WHERE vehicle_id = ?1 AND kind = 'base') AS baseSetupCount,
       count(DISTINCT weekends.id) AS weekendCount, count(DISTINCT sessions.id) AS sessionCount,
       coalesce(sum(lap_sets.lap_count), 0) AS lapCount
     FROM weekends LEFT JOIN sessions ON sessions.weekend_id = weekends.id
     LEFT JOIN lap_sets ON lap_sets.session_id = sessions.id
     WHERE weekends.vehicle_id = ?1`,
    [vehicleId],
  );
  return requireFound(counts, 'vehicle', vehicleId);
}

export async function deleteVehicle(transaction: Transaction, vehicleId: string): Promise<void> {
  await releaseVehicleParts(transaction, vehicleId);
  await transaction.deleteRecord('vehicle', vehicleId);
}

export function setVehicleArchived(transaction: Transaction, vehicleId: string, isArchived: boolean): Promise<void> {
  return transaction.patchRecord('vehicle', vehicleId, { archivedAt: isArchived ? new Date().toISOString() : null });
}
