import type { SetupValues } from '../records/fields';
import { resolveValue } from '../setups/calculated';
import { findField } from '../templates/fields';
import type { ClassTemplate } from '../templates/types';

/** Each pair is in the order in which racers quote it. */
const TOOTH_COUNT_KEYS = [
  ['sprocket_teeth_front', 'sprocket_teeth_rear'],
  ['pinion_teeth', 'spur_teeth'],
  ['quick_change_top_teeth', 'quick_change_bottom_teeth'],
];

export interface Gearing {
  /** For example "5.67". */
  finalDrive: string | null;
  /** For example "12/68". */
  teeth: string | null;
}

export function extractGearing(template: ClassTemplate, values: SetupValues): Gearing {
  const finalDriveField = findField(template, 'final_drive');
  const finalDrive = finalDriveField && resolveValue(template, finalDriveField, values);
  const toothCountKeys = TOOTH_COUNT_KEYS.find((keys) => keys.every((key) => values[key] !== undefined));
  return {
    finalDrive: typeof finalDrive === 'number' ? finalDrive.toFixed(2) : null,
    teeth: toothCountKeys?.map((key) => values[key]).join('/') ?? null,
  };
}
