import { convertToStored, getStoredUnit, getUnit, type UnitId } from '../units/units';
import type { ChoiceSpec, NumberSpec, Scale, TextSpec } from './types';

/** Units without an entry are displayed unchanged in both systems. */
const METRIC_DISPLAY_UNITS: Partial<Record<UnitId, UnitId>> = {
  in: 'mm',
  ft: 'm',
  lb: 'kg',
  psi: 'bar',
  'lb/in': 'N/mm',
  gal: 'L',
  'fl oz': 'mL',
  'lb-ft': 'N·m',
  '°F': '°C',
  'Δ°F': 'Δ°C',
};

const ROUND_STEPS = [0.01, 0.02, 0.05, 0.1, 0.2, 0.5, 1, 2, 5, 10, 25, 50];

export type Range = readonly [min: number, max: number];

export type NumberOptions = Pick<
  NumberSpec,
  'hint' | 'stepLabels' | 'reversedWhen' | 'signLabels' | 'acceptsThousandths' | 'formula'
>;

/** The equivalent of `scale` in `unit`, with the nearest round step. */
function convertScale(scale: Scale, unit: UnitId): Scale {
  if (unit === scale.unit) return scale;
  const exactStep = (scale.step * getUnit(scale.unit).factor) / getUnit(unit).factor;
  const measureError = (step: number) => Math.abs(Math.log(step / exactStep));
  const step = ROUND_STEPS.reduce((best, candidate) =>
    measureError(candidate) < measureError(best) ? candidate : best,
  );
  return { unit, step, fractions: false };
}

/** `unit` is what a racer with imperial preferences sees; the range and `step` are given in it. */
export function defineNumber(unit: UnitId, [min, max]: Range, step: number, options: NumberOptions = {}): NumberSpec {
  const { quantity } = getUnit(unit);
  const scale = { unit, step, fractions: (unit === 'in' && !options.acceptsThousandths) || unit === 'turns' };
  return {
    type: 'number',
    quantity,
    unit: getStoredUnit(unit),
    min: convertToStored(min, unit),
    max: convertToStored(max, unit),
    scales: { imperial: scale, metric: convertScale(scale, METRIC_DISPLAY_UNITS[unit] ?? unit) },
    ...(quantity === 'pressure' && {
      pressureScales: {
        psi: convertScale(scale, 'psi'),
        bar: convertScale(scale, 'bar'),
        kPa: convertScale(scale, 'kPa'),
      },
    }),
    ...options,
  };
}

/** A numbered mounting hole. `decrease` and `increase` say where a lower and a higher number lie. */
export function defineHole(maxHole: number, decrease: string, increase: string, hint: string): NumberSpec {
  return defineNumber('hole', [1, maxHole], 1, describeSteps(decrease, increase, hint));
}

export function defineChoice(choices: string[], hint?: string): ChoiceSpec {
  return { type: 'choice', choices, ...(hint && { hint }) };
}

export function defineText(hint?: string): TextSpec {
  return { type: 'text', ...(hint && { hint }) };
}

/** The words on the minus and plus buttons, and the convention that explains them. */
export function describeSteps(decrease: string, increase: string, hint?: string): NumberOptions {
  return { stepLabels: { decrease, increase }, ...(hint && { hint }) };
}
