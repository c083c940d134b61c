import type { Part } from '@crossweight/core/records/part';
import type { Vehicle } from '@crossweight/core/records/vehicle';
import type { Reader } from '../database';
import { getRecord } from '../records';

export type VehicleChoice = Pick<Vehicle, 'id' | 'name' | 'templateId' | 'archivedAt'>;

export function listVehicleChoices(reader: Reader): Promise<VehicleChoice[]> {
  return reader.queryRows(
    'SELECT id, name, template_id AS templateId, archived_at AS archivedAt FROM vehicles ORDER BY name COLLATE NOCASE',
  );
}

/** `part` is `null` without a `partId`. The result is `null` when `partId` names no stored part. */
export async function loadPartWithVehicles(
  reader: Reader,
  partId: string | undefined,
): Promise<{ part: Part | null; vehicles: VehicleChoice[] } | null> {
  const [part, vehicles] = await Promise.all([
    partId ? getRecord(reader, 'part', partId) : null,
    listVehicleChoices(reader),
  ]);
  return partId && !part ? null : { part, vehicles };
}
