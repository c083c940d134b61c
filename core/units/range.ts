import type { NumberSpec } from '../templates/types';
import { isSameNumber } from './units';

export function clampToRange(field: NumberSpec, storedValue: number): number {
  return Math.min(field.max, Math.max(field.min, storedValue));
}

export function isInRange(field: NumberSpec, storedValue: number): boolean {
  return isSameNumber(storedValue, clampToRange(field, storedValue));
}
