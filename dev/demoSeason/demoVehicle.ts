import type { SetupValues } from '@crossweight/core/records/fields';
import { findField } from '@crossweight/core/templates/fields';
import { getTemplate } from '@crossweight/core/templates/templates';
import type { ClassTemplate, NumberField } from '@crossweight/core/templates/types';
import { getScale, type UnitPreferences } from '@crossweight/core/units/preferences';
import { convertToStored } from '@crossweight/core/units/units';
import type { RecordToSave } from '../../src/db/database';
import type { SeededRandom } from '../seededRandom';
import type { VehicleProfile } from './vehicleProfiles';

export const IMPERIAL: UnitPreferences = { units: 'imperial', pressureUnit: null };

export interface DemoVehicle extends VehicleProfile {
  id: string;
  baseSetupId: string;
  tireSetId: string;
  template: ClassTemplate;
  storedBaseValues: SetupValues;
}

export function getNumberField(template: ClassTemplate, fieldKey: string): NumberField {
  const field = findField(template, fieldKey);
  if (field?.type !== 'number') throw new Error(`Template ${template.id} has no number field ${fieldKey}.`);
  return field;
}

export function createDemoVehicle(profile: VehicleProfile, random: SeededRandom): DemoVehicle {
  const template = getTemplate(profile.templateId);
  const storedEntries = Object.entries(profile.baseValues).map(([key, value]) => {
    const { unit } = getScale(getNumberField(template, key), IMPERIAL);
    return [key, convertToStored(Number(value), unit)];
  });
  return {
    ...profile,
    id: random.drawId(),
    baseSetupId: random.drawId(),
    tireSetId: random.drawId(),
    template,
    storedBaseValues: Object.fromEntries(storedEntries),
  };
}

export function buildVehicleRecords(vehicle: DemoVehicle, createdAt: string): RecordToSave[] {
  const { id, name, number, templateId } = vehicle;
  const setup = {
    vehicleId: id,
    name: vehicle.baseSetupName,
    values: vehicle.storedBaseValues,
    templateVersion: vehicle.template.version,
  };
  return [
    { type: 'vehicle', id, data: { name, number, templateId, createdAt } },
    { type: 'setup', id: vehicle.baseSetupId, data: { ...setup, kind: 'base', updatedAt: createdAt } },
  ];
}
