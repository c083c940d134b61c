import type { FieldSteps } from './types';

// Sheets record an axle either per wheel or as one value. Keys that a template lacks are skipped.

export function stepFront(key: string, stepCount: number): FieldSteps {
  return { [`${key}_lf`]: stepCount, [`${key}_rf`]: stepCount, [`${key}_front`]: stepCount };
}

export function stepRear(key: string, stepCount: number): FieldSteps {
  return { [`${key}_lr`]: stepCount, [`${key}_rr`]: stepCount, [`${key}_rear`]: stepCount };
}

export function stepBothAxles(key: string, stepCount: number): FieldSteps {
  return { ...stepFront(key, stepCount), ...stepRear(key, stepCount) };
}
