import type { SetupValues } from '../../records/fields';
import { formatTemperature } from '../../units/temperature';
import { findEngineTemperatures, findRevs, isNitroEngineNamed } from '../language/measurements';
import type { Complaint, SymptomId } from '../symptoms';
import type { Sheet } from './sheet';
import { convertTypedTemperature } from './typedTemperature';

interface TemperatureRange {
  min: number;
  max: number;
  below: SymptomId;
  above: SymptomId;
}

const WATER_RANGE_C: TemperatureRange = { min: 70, max: 105, below: 'engineCold', above: 'engineHot' };
const KART_WATER_RANGE_C = { ...WATER_RANGE_C, min: 42, max: 62 };
const ELECTRIC_MOTOR_RANGE_C = { ...WATER_RANGE_C, min: -Infinity, max: 74 };
/** A nitro engine's temperature shows its mixture. */
const NITRO_RANGE_C: TemperatureRange = { min: 93, max: 135, below: 'rich', above: 'lean' };

function diagnoseTemperature(sheet: Sheet, subject: string, celsius: unknown, range: TemperatureRange): Complaint[] {
  if (typeof celsius !== 'number' || (celsius >= range.min && celsius <= range.max)) return [];
  const observation = `The ${subject} ran at ${formatTemperature(celsius, sheet.preferences)}.`;
  return [{ symptom: celsius > range.max ? range.above : range.below, observation }];
}

function diagnoseRpm({ values }: Sheet, { peak_rpm: peakRpm }: SetupValues): Complaint[] {
  if (typeof peakRpm !== 'number' || typeof values.rev_limit !== 'number' || peakRpm < values.rev_limit) return [];
  return [{ symptom: 'overRevving', observation: `Peak revs reached the limit of ${values.rev_limit} rpm.` }];
}

function diagnoseTypedRpm(tokens: string[]): Complaint[] {
  const revs = findRevs(tokens);
  if (!revs || revs.peak === revs.target) return [];
  const observation = `It turns ${revs.peak} rpm against a target of ${revs.target}.`;
  return [{ symptom: revs.peak > revs.target ? 'overRevving' : 'bogging', observation }];
}

export function listEngineFindings(sheet: Sheet, readings: SetupValues, tokens: string[]): Complaint[] {
  const typed = findEngineTemperatures(tokens);
  const getCelsius = (subject: 'motor' | 'water') => {
    const degrees = typed[subject];
    return degrees === undefined ? readings[`${subject}_temperature`] : convertTypedTemperature(sheet, tokens, degrees);
  };
  if (sheet.templateId === 'rc_buggy_8th' && isNitroEngineNamed(tokens))
    return diagnoseTemperature(sheet, 'engine', getCelsius('motor'), NITRO_RANGE_C);
  if (sheet.discipline === 'rc')
    return diagnoseTemperature(sheet, 'motor', getCelsius('motor'), ELECTRIC_MOTOR_RANGE_C);
  const waterRange = sheet.discipline === 'kart' ? KART_WATER_RANGE_C : WATER_RANGE_C;
  return [
    ...diagnoseTemperature(sheet, 'water', getCelsius('water'), waterRange),
    ...diagnoseRpm(sheet, readings),
    ...diagnoseTypedRpm(tokens),
  ];
}
