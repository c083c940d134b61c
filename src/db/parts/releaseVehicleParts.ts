import { toCalendarDate } from '@crossweight/core/dates/calendarDates';
import { releasePart } from '@crossweight/core/parts/partChanges';
import type { Transaction } from '../database';
import { getRecord, listRecords } from '../records';
import { listSessionRuns } from './sessionRuns';

/** Call before deleting a vehicle: its parts become spares, and every part that ran on it keeps that usage. */
export async function releaseVehicleParts(
  transaction: Transaction,
  vehicleId: string,
  today = toCalendarDate(Date.now()),
): Promise<void> {
  const vehicle = await getRecord(transaction, 'vehicle', vehicleId);
  if (!vehicle) return;
  const parts = await listRecords(transaction, 'part', {
    where: `vehicle_id = ?1
      OR EXISTS (SELECT 1 FROM json_each(past_installs) WHERE value ->> 'vehicleId' = ?1)
      OR id IN (
        SELECT tire_set_id FROM weekends JOIN sessions ON sessions.weekend_id = weekends.id WHERE weekends.vehicle_id = ?1
      )`,
    parameters: [vehicleId],
  });
  const release = {
    vehicle: { id: vehicle.id, name: vehicle.name },
    runs: await listSessionRuns(transaction, parts, () => 0),
    today,
  };
  for (const part of parts) await transaction.patchRecord('part', part.id, releasePart(part, release));
}
