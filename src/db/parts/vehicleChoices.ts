import type { Vehicle } from '@crossweight/core/records/vehicle';
import type { Reader } from '../database';

export type VehicleChoice = Pick<Vehicle, 'id' | 'name' | 'templateId' | 'archivedAt'>;

export function listVehicleChoices(reader: Reader): Promise<VehicleChoice[]> {
  return reader.queryRows(
    'SELECT id, name, template_id AS templateId, archived_at AS archivedAt FROM vehicles ORDER BY name COLLATE NOCASE',
  );
}
