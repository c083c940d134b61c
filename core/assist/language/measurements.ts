import { getAxle, type Position } from '../symptoms';
import { MOTORCYCLE_POSITION_LEXICON, POSITION_LEXICON } from './lexicon/qualifiers';
import { compileLexicon, compilePattern, findMatches, hasMatch, type Lexicon } from './patterns';

// Reads numbers that the racer typed into the question instead of the sheet.

export interface TreadTemperatures {
  inner: number;
  middle?: number;
  outer: number;
}

const TREAD_ZONE_LEXICON = compileLexicon<keyof TreadTemperatures>([
  ['inner', 'inside, inner'],
  ['middle', 'middle, center, mid'],
  ['outer', 'outside, outer'],
]);
const PRESSURE_LEXICON = compileLexicon<'hot' | 'target'>([
  [
    'target',
    '(target|want|should|aim|supposed|recommend|ideal|instead of|need|window) ~ # (psi|bar)? hot?, # (psi|bar)? hot? target',
  ],
  [
    'hot',
    '# (psi|bar|pound|lb)? (when)? hot, hot (pressure|psi) ~ #, (come (off|in)|entry|climb|grow|build|reach|go up|end up) ~ #',
  ],
]);
const PRESSURE_WORDS = compilePattern('pressure|psi|# bar|hot');
const SAG_LEXICON = compileLexicon<'rider_sag' | 'bike_only_sag'>([
  ['bike_only_sag', '(free|static|only) sag ~ #, # mm? of? (free|static) sag?'],
  ['rider_sag', '(rider|race)? sag ~ #, # mm? of? (rider|race|rear|front)? sag'],
]);
const ENGINE_TEMPERATURE_LEXICON = compileLexicon<'motor' | 'water'>([
  ['motor', 'motor (temp|temperature)? ~ #(?!kv|rpm)'],
  ['water', '(water|coolant) (temp|temperature)? ~ #'],
]);
const FRONT_DRIVE = compilePattern('fwd|front wheel? drive');
const MIN_TREAD_TEMPERATURE = 30;

function listNumbers(tokens: string[]): number[] {
  return tokens.map(Number).filter(Number.isFinite);
}

function findLabeledNumbers<Label extends string>(tokens: string[], lexicon: Lexicon<Label>) {
  const numbers: Partial<Record<Label, number>> = {};
  for (const { value, start, end } of findMatches(tokens, lexicon))
    numbers[value] ??= listNumbers(tokens.slice(start, end))[0];
  return numbers;
}

function findPosition(tokens: string[], lexicon = POSITION_LEXICON): Position | undefined {
  const positions = new Set(findMatches(tokens, lexicon).flatMap(({ value }) => value));
  return positions.size === 1 ? [...positions][0] : undefined;
}

/** "RF is 210 inside, 190 middle, 170 outside", in the racer's own temperature unit. */
export function findTreadTemperatures(tokens: string[]): (TreadTemperatures & { position?: Position }) | null {
  const zones = findMatches(tokens, TREAD_ZONE_LEXICON);
  const nearbyTokens = tokens.slice(Math.max(0, (zones[0]?.start ?? 0) - 6), (zones.at(-1)?.end ?? 0) + 6);
  const numbers = listNumbers(nearbyTokens).filter((number) => number >= MIN_TREAD_TEMPERATURE);
  if (numbers.length !== zones.length) return null;
  const { inner, middle, outer } = Object.fromEntries(zones.map(({ value }, index) => [value, numbers[index]]));
  return inner && outer ? { inner, middle, outer, position: findPosition(tokens) } : null;
}

/** "Fronts come off at 38, target is 34", in the racer's own pressure unit. */
export function findHotPressure(tokens: string[]): { hot: number; target: number; position?: Position } | null {
  const { hot, target } = findLabeledNumbers(tokens, PRESSURE_LEXICON);
  return hot && target && hasMatch(tokens, PRESSURE_WORDS) ? { hot, target, position: findPosition(tokens) } : null;
}

/** "Race sag is 115 with 20 mm free sag", as sheet values in millimeters. */
export function findSagValues(tokens: string[]): Record<string, number> {
  const sagIndex = tokens.indexOf('sag');
  const position = findPosition(tokens.slice(Math.max(0, sagIndex - 2), sagIndex + 1), MOTORCYCLE_POSITION_LEXICON);
  const entries = Object.entries(findLabeledNumbers(tokens, SAG_LEXICON));
  return Object.fromEntries(entries.map(([key, value]) => [`${key}_${getAxle(position ?? 'rear')}`, value]));
}

/** "The motor comes off at 190", in the racer's own temperature unit. */
export function findEngineTemperatures(tokens: string[]): { motor?: number; water?: number } {
  return findLabeledNumbers(tokens, ENGINE_TEMPERATURE_LEXICON);
}

/** "My front-drive Civic", as a sheet value. */
export function findDriveLayout(tokens: string[]): Record<string, string> {
  return hasMatch(tokens, FRONT_DRIVE) ? { drive_layout: 'FWD' } : {};
}
