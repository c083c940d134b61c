import { calculateMedian } from '../../laps/statistics';
import { parseNumber, parseTimeCell } from '../cells';
import { calculateShare, isPresent, listSteps } from '../sequences';

const DAY_MS = 86_400_000;
const DATE_TIME = /^\d{1,4}[-/.]\d{1,2}[-/.]\d{1,4}[T ](\d{1,2}:\d\d:\d\d(?:[.,]\d+)?) ?(?:Z|UTC|[+-][\d:]+)?$/i;

/** Parses a duration, a time of day, or the time of day of a timestamp, in milliseconds. */
function parseClockCell(text: string): number | null {
  return parseTimeCell(DATE_TIME.exec(text)?.[1] ?? text);
}

/** Corrects the difference of two times of day that lie on either side of midnight. */
export function unwrapMidnight(differenceMs: number): number {
  return differenceMs < -DAY_MS * 0.9 ? differenceMs + DAY_MS : differenceMs;
}

/** Converts plain numbers with `unitMs`, and any other text by its own format. */
export function convertTimeValues(texts: readonly string[], unitMs: number): (number | null)[] {
  return texts.map((text) => {
    const value = parseNumber(text);
    return value === null ? parseClockCell(text) : Math.round(value * unitMs);
  });
}

/** The median decides, so that one wild value cannot change the unit. */
function inferUnitMs(texts: readonly string[], heading: string): number {
  const values = texts.map(parseNumber).filter(isPresent).filter(Boolean);
  if (values.length * 2 < texts.filter((text) => /[1-9]/.test(text)).length) return 1000;
  const median = calculateMedian(values);
  if (median >= 1000 && (Number.isInteger(median) || /ms\b|milli/i.test(heading))) return 1;
  // A spreadsheet stores a time as a fraction of a day.
  if (median < 0.01 && texts.some((text) => text.length > 8)) return DAY_MS;
  return median < 20 && /\bmin(?:ute)?s?\W*$/i.test(heading) ? 60_000 : 1000;
}

/** Stopwatches and dashes write 46.52 s as `0:46:52`. As hours it would be no lap, and a clock would only rise. */
function hasColonHundredths(texts: readonly string[]): boolean {
  const values = texts
    .filter((text) => /^(?:0?\d:)?\d\d:\d\d$/.test(text))
    .map((text) => Number(text.replaceAll(':', '')));
  const isTooLong = calculateMedian(values) >= 12_00 || values.some((value) => value % 100 >= 60);
  return (
    values.length > Math.max(2, texts.filter(Boolean).length / 2) &&
    isTooLong &&
    calculateShare(listSteps(values), (step) => step > 0) < 0.8
  );
}

/** Returns each text of one column in milliseconds, or `null` where it is not a time. */
export function parseTimeValues(texts: readonly string[], heading = ''): (number | null)[] {
  const durations = hasColonHundredths(texts) ? texts.map((text) => text.replace(/:(\d\d)$/, '.$1')) : texts;
  return convertTimeValues(durations, inferUnitMs(durations, heading));
}
