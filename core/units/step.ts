import type { NumberSpec } from '../templates/types';
import { getScale, type UnitPreferences } from './preferences';
import { clampToRange, isInRange } from './range';
import { convertFromStored, convertToStored, isSameNumber } from './units';

/** Moves `storedValue` by `stepCount` display steps (negative to decrease), stopping at the limits of `field`. */
export function stepNumber(
  field: NumberSpec,
  storedValue: number,
  stepCount: number,
  preferences: UnitPreferences,
): number {
  const { unit, step } = getScale(field, preferences);
  const displayValue = convertFromStored(storedValue, unit) + stepCount * step;
  const nearestMultiple = Math.round(displayValue / step) * step;
  // Rounding error must not accumulate over repeated steps such as 1/12 turn.
  const exactValue = isSameNumber(displayValue, nearestMultiple) ? nearestMultiple : displayValue;
  return clampToRange(field, convertToStored(exactValue, unit));
}

/** Where the stepper starts on a blank field: zero if it is allowed, otherwise the geometric mean of the limits. */
export function getStepOrigin(field: NumberSpec, preferences: UnitPreferences): number {
  if (isInRange(field, 0)) return 0;
  const { unit, step } = getScale(field, preferences);
  const mean = convertFromStored(Math.sign(field.max) * Math.sqrt(field.min * field.max), unit);
  const increment = Math.abs(mean) >= 5 ? Math.max(step, 1) : step;
  return clampToRange(field, convertToStored(Math.round(mean / increment) * increment, unit));
}
