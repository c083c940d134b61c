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
const REFERENCE_WORDS =
  '(target|want|should|aim|say|said|supposed|recommend|ideal|instead of|need|window|call for|else|other|guy|builder|tuner|leader|usually|normally|power at)';
const PRESSURE_LEXICON = compileLexicon<'hot' | 'target'>([
  ['target', `${REFERENCE_WORDS} ~ # (psi|bar)? hot?, # (psi|bar)? hot? target`],
  [
    'hot',
    '# (psi|bar|pound|lb)? (when)? hot, hot (pressure|psi) ~ #, (come (off|in)|entry|climb|grow|build|reach|go up|end up|only|see|read) ~ #, # (psi|bar)(?!cold)',
  ],
]);
const PRESSURE_GAIN_LEXICON = compileLexicon([
  [
    'gain',
    '(pressure|TIRE) (go|grow|climb|build|rise) up? from? # (psi|cold)? cold? to #, (gain|grow|build|rise|pressure go? up) (by|about|of)? # psi, TIRE (gain|grow|build) # (pound|lb|lbs)',
  ],
]);
const PRESSURE_WORDS = compilePattern('pressure|psi|# bar|hot');
const SAG_LEXICON = compileLexicon<'rider_sag' | 'bike_only_sag'>([
  ['bike_only_sag', '(free|static|only) sag ~ #, # mm? of? (free|static) sag?'],
  ['rider_sag', '(rider|race)? sag ~ #, # mm? of? (rider|race|rear|front)? sag'],
]);
const ENGINE_TEMPERATURE_LEXICON = compileLexicon<'motor' | 'water'>([
  [
    'motor',
    '(motor|engine|nitro) (temp|temperature)? ~ #(?!water|coolant|kv|rpm|#|scale|th|minute|percent), (come (off|in)|temp) at? # (f|c|degree)',
  ],
  ['water', '(water|coolant) (temp|temperature)? not? ~ #(?!minute|lap|time|hour), # (c|f|degree)? (water|coolant)'],
]);
const REV_TARGET_LEXICON = compileLexicon([
  ['target', `${REFERENCE_WORDS} ~ #, (limiter|chip|redline) ~ #, # rpm? (max|limit|limiter|chip|redline)`],
]);
const TREAD_READING = compilePattern('(pyro|pyrometer|temp|temperature|read|across) ~ ~ # # #');
const AIR_TEMPERATURE_LEXICON = compileLexicon([
  [
    'air',
    '(?<!drop|up|down|by|rise|fall|climb)# (c|f|degree) (c|f)? (today|tonight|out|outside|day|morning|ambient|air|now), (ambient|air temp|today) (now|only|about)? #',
  ],
]);
const MIN_RPM = 3_000;
const NITRO_ENGINE = compilePattern('nitro|engine');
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

/** "Pyro reads 172 / 194 / 170" does not say which edge is which, so both get their mean. */
function findUnlabeledTread(tokens: string[]) {
  const [first, middle, last, extra] = listNumbers(tokens).filter((number) => number >= MIN_TREAD_TEMPERATURE);
  if (!first || !middle || !last || extra || !hasMatch(tokens, TREAD_READING)) return null;
  return { inner: (first + last) / 2, middle, outer: (first + last) / 2, position: findPosition(tokens) };
}

/** "RF is 210 inside, 190 middle, 170 outside", in the racer's own temperature unit. */
export function findTreadTemperatures(tokens: string[]): (TreadTemperatures & { position?: Position }) | null {
  const zones = findMatches(tokens, TREAD_ZONE_LEXICON);
  if (zones.length === 0) return findUnlabeledTread(tokens);
  const nearbyTokens = tokens.slice(Math.max(0, (zones[0]?.start ?? 0) - 6), (zones.at(-1)?.end ?? 0) + 6);
  const numbers = listNumbers(nearbyTokens).filter((number) => number >= MIN_TREAD_TEMPERATURE);
  const labels = [...new Set(zones.map(({ value }) => value))];
  // "170 / 190 / 215, inside to outside" names only the edges.
  if (labels.length === 2 && numbers.length === 3) labels.splice(1, 0, 'middle');
  if (numbers.length !== labels.length) return null;
  const { inner, middle, outer } = Object.fromEntries(labels.map((label, index) => [label, numbers[index]]));
  return inner && outer ? { inner, middle, outer, position: findPosition(tokens) } : null;
}

/** "Fronts come off at 38, target is 34", in the racer's own pressure unit. */
export function findHotPressure(tokens: string[]): { hot: number; target: number; position?: Position } | null {
  const { hot, target } = findLabeledNumbers(tokens, PRESSURE_LEXICON);
  return hot && target && hasMatch(tokens, PRESSURE_WORDS) ? { hot, target, position: findPosition(tokens) } : null;
}

/** "Pressures went from 10 to 17" or "they gain 7 psi", in psi. */
export function findPressureGain(tokens: string[]): { gain: number; position?: Position } | null {
  const [match] = findMatches(tokens, PRESSURE_GAIN_LEXICON);
  const [first, second] = match ? listNumbers(tokens.slice(match.start, match.end)) : [];
  if (first === undefined) return null;
  return { gain: second === undefined ? first : second - first, position: findPosition(tokens) };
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

/** "Turning 7100, and the builder said 6700". */
export function findRevs(tokens: string[]): { peak: number; target: number } | null {
  const { target = 0 } = findLabeledNumbers(tokens, REV_TARGET_LEXICON);
  const peak = listNumbers(tokens).find((number) => number >= MIN_RPM && number !== target);
  return peak && target >= MIN_RPM ? { peak, target } : null;
}

/** "It is 5C today". */
export function findAirTemperature(tokens: string[]): number | undefined {
  return findLabeledNumbers(tokens, AIR_TEMPERATURE_LEXICON).air;
}

export function findTemperatureUnit(tokens: string[]): string | undefined {
  return tokens.find((token, index) => ['c', 'f'].includes(token) && /^(\d|degree)/.test(tokens[index - 1] ?? ''));
}

/** RC racers call only a nitro engine an engine; an electric one is a motor. */
export function isNitroEngineNamed(tokens: string[]): boolean {
  return hasMatch(tokens, NITRO_ENGINE);
}
