import type { SetupValues } from '../../records/fields';
import type { Discipline } from '../../templates/catalog';
import { findField } from '../../templates/fields';
import { formatValue } from '../../units/format';
import { getScale } from '../../units/preferences';
import { convertFromStored, convertToStored, roundToDecimals } from '../../units/units';
import { findHotPressure, findPressureGain } from '../language/measurements';
import { AXLES, describeTire, getAxle, WHEELS, type Complaint, type Position } from '../symptoms';
import type { Sheet } from './sheet';

const TARGET_TOLERANCE_KPA = convertToStored(0.75, 'psi');
/** A larger gain from cold to hot means that the tire is overheating. */
const MAX_GAIN_PSI: Partial<Record<Discipline, number>> = {
  kart: 4,
  road_course: 11,
  motorcycle: 9,
  pavement_oval: 14,
};

function diagnosePressure(sheet: Sheet, readings: SetupValues, position: Position): Complaint[] {
  const field = findField(sheet.template, `cold_pressure_${position}`);
  const hot = readings[`hot_pressure_${position}`];
  if (field?.type !== 'number' || typeof hot !== 'number') return [];
  const formatPressure = (kilopascals: number) => formatValue(field, kilopascals, sheet.preferences);

  const target = sheet.values[`hot_pressure_target_${getAxle(position)}`];
  if (typeof target === 'number') {
    const error = Math.abs(hot - target);
    if (error <= TARGET_TOLERANCE_KPA) return [];
    const { unit, step } = getScale(field, sheet.preferences);
    return [
      {
        symptom: hot > target ? 'pressureHigh' : 'pressureLow',
        position,
        observation: `The ${describeTire(position)} came in at ${formatPressure(hot)} against a target of ${formatPressure(target)}.`,
        corrections: { [field.key]: Math.round(convertFromStored(error, unit) / step) },
      },
    ];
  }

  const cold = sheet.values[field.key];
  const maxGain = convertToStored(MAX_GAIN_PSI[sheet.discipline] ?? Infinity, 'psi');
  if (typeof cold !== 'number' || hot - cold <= maxGain) return [];
  return [
    {
      symptom: 'tireHot',
      position,
      observation: `The ${describeTire(position)} grew from ${formatPressure(cold)} to ${formatPressure(hot)}.`,
    },
  ];
}

function diagnoseTypedPressure(sheet: Sheet, tokens: string[]): Complaint[] {
  const typed = findHotPressure(tokens);
  if (typed && typed.hot !== typed.target) {
    const observation = `The hot pressure is ${typed.hot} against a target of ${typed.target}.`;
    return [
      { symptom: typed.hot > typed.target ? 'pressureHigh' : 'pressureLow', position: typed.position, observation },
    ];
  }
  const { gain = 0, position } = findPressureGain(tokens) ?? {};
  if (gain <= (MAX_GAIN_PSI[sheet.discipline] ?? Infinity)) return [];
  return [
    {
      symptom: 'tireHot',
      position,
      observation: `The ${describeTire(position)} gains ${roundToDecimals(gain, 2)} psi in a run.`,
    },
  ];
}

export function listPressureFindings(sheet: Sheet, readings: SetupValues, tokens: string[]): Complaint[] {
  const measured = [...WHEELS, ...AXLES].flatMap((position) => diagnosePressure(sheet, readings, position));
  return [...measured, ...diagnoseTypedPressure(sheet, tokens)];
}
