import type { UsageMeasure } from '@crossweight/core/parts/usage';

export function getInputMode(measure: UsageMeasure): 'decimal' | 'numeric' {
  return measure === 'hours' ? 'decimal' : 'numeric';
}
