import type { Vehicle } from '../records/vehicle';
import { getTemplate } from '../templates/templates';

/** The racer's own selection, or else the usual pit changes of the class. */
export function listPinnedFields(vehicle: Pick<Vehicle, 'templateId' | 'pinnedFields'>): string[] {
  return vehicle.pinnedFields ?? getTemplate(vehicle.templateId).defaultPinnedFields;
}
