import { parseDuration } from '@crossweight/core/laps/parseLapTime';
import { calculateMedian } from '@crossweight/core/laps/statistics';

/** How most times of one column are written. */
export interface TimeFormat {
  fractionLength: number;
  decimalSeparator: string;
  /** Absent if no time in the column has minutes. */
  minuteSeparator?: string;
  medianMs: number;
}

export interface FormattedText {
  text: string;
  /** `conforming`: only spaces and the kind of separator changed. `irregular`: no repair fits, the text is unchanged. */
  status: 'conforming' | 'repaired' | 'irregular';
}

/** Captures a prefix (`Lap 3: `, `S1 `, `2/`, `(1) `, a sign), the time, and a suffix (` (P3)`, ` s`). */
const CELL_PATTERN =
  /^(\p{L}+ ?\d{1,3}(?:[:.)] ?| )|\d{1,3} ?[/-] ?|[([]\d{1,2}[)\]] ?|[+-] ?)?([\dOoIlSB|][\dOoIlSB|:;.,'" ]*[\dOoIl])(\D.*)?$/u;
const DIGITS_BY_LOOKALIKE: Record<string, string> = { O: '0', o: '0', I: '1', l: '1', '|': '1', S: '5', B: '8' };
const MIN_FORMAT_SHARE = 0.6;
/** A repair is rejected if it is this many times larger or smaller than the column's median. */
const MAX_MEDIAN_RATIO = 4;

function parseCell(text: string) {
  const [, prefix = '', time = '', suffix = ''] = CELL_PATTERN.exec(text) ?? [];
  const numeric = time.replace(/[OoIlSB|]/g, (character) => DIGITS_BY_LOOKALIKE[character] ?? character);
  const unspaced = numeric.replaceAll(' ', '').replace("''", '"');
  // A dash display's decimal point can be missed in every row, so this repair cannot rely on the column.
  const compact = unspaced.replace(/([:']\d\d)(\d{2,3})$/, '$1.$2');
  return {
    prefix,
    suffix,
    compact,
    isRepaired: numeric !== time || compact !== unspaced,
    groups: compact.split(/\D+/),
    separators: compact.match(/\D+/g) ?? [],
  };
}

/** The time in `text` in milliseconds, without its sign. */
export function extractTimeMs(text: string): number | null {
  const { compact, groups } = parseCell(text);
  return groups.length > 1 ? parseDuration(compact) : null;
}

export function findMode<Value>(values: readonly Value[]): Value | undefined {
  const countValue = (value: Value) => values.filter((other) => other === value).length;
  return [...new Set(values)].sort((first, second) => countValue(second) - countValue(first))[0];
}

/** Returns `null` unless most of `texts` are times with the same number of decimals. */
export function inferTimeFormat(texts: readonly string[]): TimeFormat | null {
  const times = texts.filter((text) => extractTimeMs(text) !== null).map(parseCell);
  const fractionLength = findMode(times.map(({ groups }) => groups.at(-1)?.length));
  const regularTimes = times.filter(({ groups }) => groups.at(-1)?.length === fractionLength);
  if (!fractionLength || regularTimes.length < Math.max(2, times.length * MIN_FORMAT_SHARE, texts.length / 4))
    return null;
  return {
    fractionLength,
    decimalSeparator: findMode(regularTimes.map(({ separators }) => separators.at(-1))) ?? '.',
    minuteSeparator: findMode(regularTimes.flatMap(({ separators }) => separators.at(-2) ?? [])),
    medianMs: calculateMedian(regularTimes.map(({ compact }) => parseDuration(compact) ?? 0)),
  };
}

function joinGroups(groups: readonly string[], format: TimeFormat): string {
  return groups.slice(0, -1).join(format.minuteSeparator ?? ':') + format.decimalSeparator + groups.at(-1);
}

/** Splits digits from the right into the fraction, seconds, minutes and hours. */
function regroupDigits(digits: string, { fractionLength }: TimeFormat): string[] {
  return [...digits.slice(0, -fractionLength).split(/(?=(?:\d\d)+$)/), digits.slice(-fractionLength)];
}

function measureMedianRatio(time: string, { medianMs }: TimeFormat): number {
  const timeMs = parseDuration(time) ?? 0;
  return Math.max(timeMs / medianMs, medianMs / timeMs);
}

/** Restores the punctuation of a time from its column's format. It never adds or removes a digit. */
export function applyTimeFormat(text: string, format: TimeFormat): FormattedText {
  const { prefix, suffix, groups, isRepaired } = parseCell(text);
  const time = joinGroups(groups, format);
  const regrouped = joinGroups(regroupDigits(groups.join(''), format), format);
  // In a column that writes minutes, 159.35 is 1:59.35 without its colon.
  const isColonMissing = format.minuteSeparator !== undefined && /^\d{3,}\D\d+$/.test(time);
  const unrepairedRatio = isColonMissing ? Infinity : measureMedianRatio(time, format);
  if (measureMedianRatio(regrouped, format) < Math.min(unrepairedRatio, MAX_MEDIAN_RATIO)) {
    return { text: prefix + regrouped + suffix, status: 'repaired' };
  }
  const hasPaddedSeconds = groups.slice(1, -1).every((group) => group.length === 2);
  if (groups.at(-1)?.length !== format.fractionLength || !hasPaddedSeconds || parseDuration(time) === null) {
    return { text, status: 'irregular' };
  }
  return { text: prefix + time + suffix, status: isRepaired ? 'repaired' : 'conforming' };
}
