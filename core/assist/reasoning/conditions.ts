import type { AssistContext } from '../context';
import { findAirTemperature } from '../language/measurements';
import { parseConditionsText } from '../language/parseText';
import { tokenizeText } from '../language/tokenize';
import type { Complaint, SymptomId } from '../symptoms';
import type { Sheet } from './sheet';
import { convertTypedTemperature } from './typedTemperature';

export type TrackDescription = Pick<AssistContext, 'trackState' | 'conditions'>;

const SURFACES: SymptomId[] = ['lowGrip', 'highGrip', 'rubbered', 'wet', 'drying', 'sand', 'mud', 'hardpack'];

/** Only one condition of a group can hold at a time. */
const EXCLUSIVE_GROUPS: SymptomId[][] = [
  SURFACES,
  ['hotWeather', 'coldWeather'],
  ['thinAir', 'denseAir'],
  ['shortTrack', 'fastTrack'],
];

/** These surfaces have little grip, so "wet and slippery" adds nothing to "wet". */
const LOW_GRIP_SURFACES: SymptomId[] = ['wet', 'mud', 'sand', 'hardpack'];

/** The conditions of every past session are parsed too, which this keeps cheap. */
const MAX_CONDITIONS_LENGTH = 400;

const AIR_LIMITS_C = { cold: 10, hot: 32 };
const TRACK_LIMITS_C = { cold: 13, hot: 45 };

export function applyAlias(sheet: Sheet, complaint: Complaint): Complaint {
  return { ...complaint, ...sheet.family.aliases[complaint.symptom] };
}

function parseConditions(sheet: Sheet, text: string): Complaint[] {
  return parseConditionsText(tokenizeText(text.slice(0, MAX_CONDITIONS_LENGTH)), sheet.discipline);
}

function classifyTemperature(celsius: number | null, limits: { cold: number; hot: number }): Complaint[] {
  if (celsius === null) return [];
  if (celsius >= limits.hot) return [{ symptom: 'hotWeather' }];
  return celsius <= limits.cold ? [{ symptom: 'coldWeather' }] : [];
}

/** The last mention of a group wins, because "tacky, going slick" ends with where the track is going. */
function selectLatest(sheet: Sheet, mentions: Complaint[]): SymptomId[] {
  const aliased = mentions.map((mention) => applyAlias(sheet, mention).symptom);
  const isLowGripImplied = aliased.some((symptom) => LOW_GRIP_SURFACES.includes(symptom));
  const symptoms = aliased.filter((symptom) => symptom !== 'lowGrip' || !isLowGripImplied);
  return symptoms.filter((symptom, index) => {
    const group = EXCLUSIVE_GROUPS.find((members) => members.includes(symptom)) ?? [symptom];
    return !symptoms.slice(index + 1).some((later) => group.includes(later));
  });
}

/** Combines the session's fields with the conditions that the racer mentioned in their own words. */
export function listConditions(
  sheet: Sheet,
  context: AssistContext,
  tokens: string[],
  mentioned: Complaint[],
): Complaint[] {
  const typedDegrees = findAirTemperature(tokens);
  const typedCelsius = typedDegrees === undefined ? null : convertTypedTemperature(sheet, tokens, typedDegrees);
  return selectLatest(sheet, [
    ...classifyTemperature(context.airTempC, AIR_LIMITS_C),
    ...classifyTemperature(context.trackTempC, TRACK_LIMITS_C),
    ...parseConditions(sheet, `${context.trackState ?? ''}. ${context.conditions}`),
    ...mentioned,
    ...classifyTemperature(typedCelsius, AIR_LIMITS_C),
  ]).map((symptom) => ({ symptom }));
}

/** Two sessions had like conditions if this returns the same for both. `null` when the surface is not recorded. */
export function classifySurface(sheet: Sheet, { trackState, conditions }: TrackDescription): string | null {
  const symptoms = selectLatest(sheet, parseConditions(sheet, trackState ?? conditions));
  return symptoms.find((symptom) => SURFACES.includes(symptom)) ?? trackState;
}
