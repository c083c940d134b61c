import { parseDuration } from '../laps/parseLapTime';
import type { Row } from './grid';
import { LAP_WORD, normalizeHeading } from './headings';

const MAX_VALUE_LENGTH = 48;
/** A position before the time (`2/17.64`, `(1) 38.245`), a pit or best-lap mark, or a spreadsheet's text guard. */
const TIME_PREFIX = /^(?:\d{1,2}\/ ?(?=(?:0?[0-2]:)?\d+[.,]\d+$)|[([]P?\d+[)\]] ?|(?:pit|p) ?|[*★•'(]+ ?|=")/i;
/** A position or pace after the time (`21.090 (P3)`, `17.42/2`, `17.42 18/5:13.5`), or a mark. */
const TIME_SUFFIX = /(?: ?[([]P?\d+[)\]]|\/\d{1,2}| \d+\/[\d:.]+| ?(?:pit|in|out|best|[ps]b|fl|[pb*★•)]+))$/i;
const LAP_NUMBER = new RegExp(`^(?:${LAP_WORD}|pit|[lp#*'])?[ .#_]{0,2}(\\d{1,5})(?:[.,]0+)? ?[.:)p*]?$`, 'i');
const SUMMARY_WORD = [
  'avg?|average|mean|median|best|fast|fastest|slowest|worst|totals?|sum|hist|record|min|max|stde?v|stddev|top|gap|laps',
  'consistency|ideal|optimal|theoretical|moy|moyenne|meilleur|mejor|melhor|media|promedio|migliore?|totale|beste',
  'schnitt|durchschnitt|gesamt|gemiddelde?|ø',
].join('|');
const SUMMARY_LABEL = new RegExp(`^(?:${SUMMARY_WORD}){1,2}(?:${LAP_WORD}|s|time|zeit|\\d){0,4}$`);

function stripTimeMarks(text: string): string {
  return /^[\d.,:]+$/.test(text) ? text : text.replace(TIME_PREFIX, '').replace(TIME_SUFFIX, '');
}

/** Returns milliseconds, or `null`. A bare number is taken as seconds. */
export function parseTimeCell(text: string): number | null {
  return text === '' || text.length > MAX_VALUE_LENGTH ? null : parseDuration(stripTimeMarks(text));
}

/** True for a duration with a fraction or minutes. A bare integer is a time only under a heading that says so. */
export function isTimeText(text: string): boolean {
  return /\d[.,:'’′"”″ms]+ ?\d/i.test(text) && parseTimeCell(text) !== null;
}

/** Parses a non-negative number with a decimal point or comma, and optional digit grouping. */
export function parseNumber(text: string): number | null {
  if (text.length > MAX_VALUE_LENGTH) return null;
  if (/^\d+(?:[.,]\d+)?(?:e[+-]\d{1,2})?$/i.test(text)) return Number(text.replace(',', '.'));
  const match = /^(\d{1,3}([ ,.'’])\d{3}(?:\2\d{3})*)(?:[.,](\d+))?$/.exec(text);
  return match ? Number(`${match[1]?.replace(/\D/g, '')}.${match[3] ?? 0}`) : null;
}

/** Parses `3`, `3.0`, `3.`, `#3`, `L3`, `Lap 3:` and the pit lap `P 3`. */
export function parseLapNumber(text: string): number | null {
  const match = LAP_NUMBER.exec(text);
  return match ? Number(match[1]) : null;
}

export function isWordText(text: string): boolean {
  return /\p{L}{2}/u.test(text) && parseLapNumber(text) === null && !isTimeText(text);
}

export function hasTimeCell(row: Row): boolean {
  return row.some((cell) => isTimeText(cell.text));
}

/** True for the rows under a list of laps: a rule of dashes, `Avg.`, `Best`, `Total`. */
export function isSummaryRow(row: Row): boolean {
  const text = row.find((cell) => cell.text)?.text ?? '';
  return /^\D/.test(text) && (/^[-=]{4,}$/.test(text) || SUMMARY_LABEL.test(normalizeHeading(text)));
}
