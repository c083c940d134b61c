import type { SetupValues } from '../../records/fields';
import { formatTemperature } from '../../units/temperature';
import { findEngineTemperatures } from '../language/measurements';
import type { Complaint } from '../symptoms';
import type { Sheet } from './sheet';
import { convertTypedTemperature } from './typedTemperature';

const MAX_MOTOR_C = 74;
const MAX_KART_WATER_C = 68;
const MAX_WATER_C = 110;

function judgeTemperature(sheet: Sheet, subject: string, celsius: unknown, limit: number): Complaint[] {
  if (typeof celsius !== 'number' || celsius <= limit) return [];
  return [
    { symptom: 'engineHot', observation: `The ${subject} reached ${formatTemperature(celsius, sheet.preferences)}.` },
  ];
}

function judgeRevs({ values }: Sheet, { peak_rpm: peakRpm }: SetupValues): Complaint[] {
  if (typeof peakRpm !== 'number' || typeof values.rev_limit !== 'number' || peakRpm < values.rev_limit) return [];
  return [{ symptom: 'overRevving', observation: `Peak revs reached the limit of ${values.rev_limit} rpm.` }];
}

export function listEngineFindings(sheet: Sheet, readings: SetupValues, tokens: string[]): Complaint[] {
  const typed = findEngineTemperatures(tokens);
  const getCelsius = (subject: 'motor' | 'water') => {
    const degrees = typed[subject];
    return degrees === undefined ? readings[`${subject}_temperature`] : convertTypedTemperature(sheet, degrees);
  };
  if (sheet.discipline === 'rc') return judgeTemperature(sheet, 'motor', getCelsius('motor'), MAX_MOTOR_C);
  const waterLimit = sheet.discipline === 'kart' ? MAX_KART_WATER_C : MAX_WATER_C;
  return [...judgeTemperature(sheet, 'water', getCelsius('water'), waterLimit), ...judgeRevs(sheet, readings)];
}
