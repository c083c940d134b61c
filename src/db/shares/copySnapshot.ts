import type { ShareSnapshot } from '@crossweight/core/records/share';
import type { Transaction } from '../database';
import { getRecord } from '../records';
import { createBaseSetup } from '../setups/baseSetups';

export interface SnapshotCopy {
  vehicleId: string;
  vehicleName: string;
}

/** Saves `snapshot` as an independent base setup. Throws unless the vehicle is of the snapshot's class. */
export async function copySnapshotToVehicle(
  transaction: Transaction,
  { templateId, templateVersion, name, values, note }: ShareSnapshot,
  vehicleId: string,
): Promise<SnapshotCopy> {
  const vehicle = await getRecord(transaction, 'vehicle', vehicleId);
  if (vehicle?.templateId !== templateId)
    throw new Error(`Vehicle ${vehicleId} does not have templateId ${templateId}`);
  await createBaseSetup(transaction, { vehicleId, templateVersion, name, values, note });
  return { vehicleId, vehicleName: vehicle.name };
}

export async function copySnapshotToNewVehicle(
  transaction: Transaction,
  snapshot: ShareSnapshot,
  name: string,
): Promise<SnapshotCopy> {
  const vehicleId = transaction.generateId();
  const createdAt = new Date().toISOString();
  await transaction.saveRecord('vehicle', vehicleId, { name, templateId: snapshot.templateId, createdAt });
  return copySnapshotToVehicle(transaction, snapshot, vehicleId);
}
