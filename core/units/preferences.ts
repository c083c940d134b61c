import type { PressureUnit, UnitSystem } from '../records/user';
import type { NumberSpec, Scale } from '../templates/types';

export interface UnitPreferences {
  units: UnitSystem;
  /** `null` follows `units`. */
  pressureUnit: PressureUnit | null;
}

export function getPressureUnit({ units, pressureUnit }: UnitPreferences): PressureUnit {
  return pressureUnit ?? (units === 'imperial' ? 'psi' : 'bar');
}

/** The unit and step in which `field` is displayed, typed and stepped. */
export function getScale(field: NumberSpec, preferences: UnitPreferences): Scale {
  return field.pressureScales?.[getPressureUnit(preferences)] ?? field.scales[preferences.units];
}
