import type { SetupValues } from '../../records/fields';
import { calculateValue } from '../../setups/calculated';
import { findField } from '../../templates/fields';
import { findTreadTemperatures, type TreadTemperatures } from '../language/measurements';
import { AXLES, describeTire, WHEELS, type Complaint, type Position, type SymptomId } from '../symptoms';
import type { Sheet } from './sheet';
import { convertTypedTemperature } from './typedTemperature';

/** The edge that camber loads may run this much hotter than the other; the other edge hardly at all. */
const LOADED_EDGE_LIMIT_C = 12;
const UNLOADED_EDGE_LIMIT_C = 3;
const CROWN_LIMIT_C = 4;
const AXLE_BALANCE_LIMIT_C = 14;

const WEAR_SYMPTOMS = new Map<unknown, SymptomId>([
  ['Graining', 'tireCold'],
  ['Cold tear', 'tireCold'],
  ['Hot tear', 'tireHot'],
]);

function formatDifference({ preferences }: Sheet, celsius: number): string {
  const magnitude = Math.abs(celsius);
  return preferences.units === 'imperial' ? `${Math.round(magnitude * 1.8)} °F` : `${Math.round(magnitude)} °C`;
}

function isOval({ template }: Sheet): boolean {
  return findField(template, 'stagger_rear') !== null;
}

function diagnoseTread(sheet: Sheet, { inner, middle, outer }: TreadTemperatures, position?: Position): Complaint[] {
  const findings: Complaint[] = [];
  const tire = describeTire(position);
  // On an oval the left tires lean outward, so their outer edge is the loaded one.
  const isOuterLoaded = isOval(sheet) && (position === 'lf' || position === 'lr');
  const spread = inner - outer;
  const hotEdge = spread > 0 ? 'inner' : 'outer';
  const limit = (hotEdge === 'outer') === isOuterLoaded ? LOADED_EDGE_LIMIT_C : UNLOADED_EDGE_LIMIT_C;
  if (Math.abs(spread) > limit) {
    const observation = `The ${hotEdge} edge of the ${tire} ran ${formatDifference(sheet, spread)} hotter than the other.`;
    findings.push({ symptom: `${hotEdge}EdgeHot`, position, observation });
  }

  const crown = middle === undefined ? 0 : middle - (inner + outer) / 2;
  if (Math.abs(crown) > CROWN_LIMIT_C) {
    const observation = `The middle of the ${tire} ran ${formatDifference(sheet, crown)} ${crown > 0 ? 'hotter' : 'cooler'} than the edges.`;
    findings.push({ symptom: crown > 0 ? 'pressureHigh' : 'pressureLow', position, observation });
  }
  return findings;
}

/** The end that slides runs hotter. On dirt, and with front drive, wheelspin heats one end regardless. */
export function listBalanceFindings(sheet: Sheet, readings: SetupValues): Complaint[] {
  const field = findField(sheet.template, 'temperature_balance');
  const balance = field ? calculateValue(sheet.template, field, readings) : undefined;
  const isMeaningful =
    ['road_course', 'pavement_oval'].includes(sheet.discipline) && sheet.values.drive_layout !== 'FWD';
  if (!isMeaningful || balance === undefined || Math.abs(balance) <= AXLE_BALANCE_LIMIT_C) return [];
  const observation = `The ${balance > 0 ? 'front' : 'rear'} tires ran ${formatDifference(sheet, balance)} hotter than the other pair.`;
  return [{ symptom: balance > 0 ? 'tight' : 'loose', phase: 'middle', observation }];
}

function diagnoseTypedTread(sheet: Sheet, tokens: string[]): Complaint[] {
  const typed = findTreadTemperatures(tokens);
  if (!typed) return [];
  const convertToCelsius = (degrees: number) =>
    convertTypedTemperature(sheet, tokens, degrees, Math.max(typed.inner, typed.outer));
  const middle = typed.middle === undefined ? undefined : convertToCelsius(typed.middle);
  return diagnoseTread(
    sheet,
    { inner: convertToCelsius(typed.inner), middle, outer: convertToCelsius(typed.outer) },
    typed.position,
  );
}

export function listTemperatureFindings(sheet: Sheet, readings: SetupValues, tokens: string[]): Complaint[] {
  const measured = WHEELS.flatMap((wheel) => {
    const [inner, middle, outer] = ['inner', 'middle', 'outer'].map(
      (zone) => readings[`tire_temperature_${zone}_${wheel}`],
    );
    if (typeof inner !== 'number' || typeof outer !== 'number') return [];
    return diagnoseTread(sheet, { inner, middle: typeof middle === 'number' ? middle : undefined, outer }, wheel);
  });
  const worn = AXLES.flatMap((position): Complaint[] => {
    const wear = readings[`tire_wear_${position}`];
    const symptom = WEAR_SYMPTOMS.get(wear);
    return symptom
      ? [{ symptom, position, observation: `The ${position} tire shows ${String(wear).toLowerCase()}.` }]
      : [];
  });
  return [...measured, ...worn, ...diagnoseTypedTread(sheet, tokens)];
}
