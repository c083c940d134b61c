import { calculateShare } from '../sequences';
import { scoreHeader } from '../tables/splitTables';

/** In order of precedence: a comma is also a decimal mark and part of names, so it comes last. */
const DELIMITERS = ['\t', ';', '|', ','];
const PROBE_LINE_COUNT = 200;
const DECIMAL_COMMA_TIME = /(^|[\s/])[+-]?(?:\d{1,2}[:']){0,2}\d{1,4},\d{1,3}(?=\s|$)/g;

function hasDelimiter(line: string, delimiter: string): boolean {
  if (delimiter !== ',') return line.includes(delimiter);
  return /[\d"] ?,|, ?[\d"]/.test(line.replace(DECIMAL_COMMA_TIME, '$1'));
}

function isHeaderLine(line: string, delimiter: string): boolean {
  const cells = line.split(delimiter, 100).map((text) => ({ text: text.replaceAll('"', '').trim() }));
  return /\p{L}/u.test(line) && scoreHeader(cells) >= 2;
}

/**
 * Returns the delimiter, or `null` for columns that are aligned with spaces.
 * Papa Parse guesses from the first ten lines, which in a timing file are usually a preamble.
 */
export function detectDelimiter(probeText: string): string | null {
  if (/__\d+__/.test(probeText)) return null;
  const lines = probeText.split(/[\r\n]+/, PROBE_LINE_COUNT);
  const valueLines = lines
    .filter((line) => /\d[.,:']\d|\d{5}/.test(line))
    .map((line) => line.replace(/"[^"]*"/g, '""'));
  return (
    DELIMITERS.find((delimiter) => lines.some((line) => isHeaderLine(line, delimiter))) ??
    DELIMITERS.find((delimiter) => calculateShare(valueLines, (line) => hasDelimiter(line, delimiter)) >= 0.5) ??
    null
  );
}
