import { isTimeText, parseLapNumber } from '../cells';
import { classifyHeading } from '../headings';
import { MAX_COLUMN_COUNT } from '../limits';
import { splitSegments } from '../sequences';

/** A piece of a line, with its character offsets. */
interface Span {
  text: string;
  start: number;
  end: number;
}

const UNIT_WORD = /^(?:s|sec|km\/h|kph|mph|laps?|[ap]m)$/i;
const MAX_HEADING_WORDS = 4;

function joinSpans(spans: readonly Span[]): Span {
  return { text: spans.map((span) => span.text).join(' '), start: spans[0]?.start ?? 0, end: spans.at(-1)?.end ?? 0 };
}

function listWords(line: string): Span[] {
  // Underscores pad the headings of fixed-width reports. Around a number they mark a car's column, and stay.
  const spacedLine = /_\d+_/.test(line) ? line : line.replace(/_{2,}/g, (padding) => ' '.repeat(padding.length));
  return Array.from(spacedLine.replaceAll('\t', '  ').matchAll(/\S+/g), (match) => ({
    text: match[0].replace(/^"(.*)"$/, '$1'),
    start: match.index,
    end: match.index + match[0].length,
  })).slice(0, MAX_COLUMN_COUNT);
}

function isHeadingPhrase(words: readonly Span[]): boolean {
  const { text } = joinSpans(words);
  const role = classifyHeading(text);
  return role === 'other' ? /^\S+ (?:\d|tm|speed|\(.*\)|(?:to|in) \S+(?: lap)?)$/i.test(text) : role !== null;
}

/** Splits a single-spaced header such as `Lap Lap Tm Diff Time of Day` at its longest known headings. */
function splitHeadings(words: readonly Span[]): Span[] {
  const headings: Span[] = [];
  for (let index = 0; index < words.length;) {
    let wordCount = Math.min(MAX_HEADING_WORDS, words.length - index);
    while (wordCount > 1 && !isHeadingPhrase(words.slice(index, index + wordCount))) wordCount -= 1;
    headings.push(joinSpans(words.slice(index, index + wordCount)));
    index += wordCount;
  }
  return headings;
}

function isSameCell(previous: Span, current: Span): boolean {
  if (current.start - previous.end > 1) return false;
  if (/\d/.test(previous.text))
    return UNIT_WORD.test(current.text) && !(isTimeText(previous.text) && /^lap/i.test(current.text));
  if (!/\d/.test(current.text)) return /\p{L}/u.test(previous.text + current.text);
  return parseLapNumber(`${previous.text} ${current.text}`) !== null;
}

/** Positions and pit marks stand beside only some values, so as cells they would shift the columns. */
function isTimeMark({ text }: Span, previous: Span | undefined): boolean {
  return /^(?:[([]P?\d+[)\]]|\*)$/.test(text) || (/^[PB]$/.test(text) && /\d$/.test(previous?.text ?? ''));
}

function splitLine(line: string): Span[] {
  const words = listWords(line);
  const hasTimes = words.some((word) => isTimeText(word.text));
  const cellWords = hasTimes ? words.filter((word, index) => !isTimeMark(word, words[index - 1])) : words;
  const cells = splitSegments(cellWords, (previous, current) => !isSameCell(previous, current)).map(joinSpans);
  if (hasTimes || /\S\s{2,}\S|__/.test(line)) return cells;
  const headings = splitHeadings(words);
  const knownCount = headings.filter((heading) => classifyHeading(heading.text)).length;
  return knownCount * 2 > headings.length ? headings : cells;
}

/** Returns the texts of `cells` under the `columns` that they overlap, or `null` if they do not line up. */
function alignCells(cells: readonly Span[], columns: readonly Span[]): string[] | null {
  let cellIndex = 0;
  const texts = columns.map((column) => {
    const cell = cells[cellIndex];
    if (!cell || cell.start >= column.end || cell.end <= column.start) return '';
    cellIndex += 1;
    return cell.text;
  });
  return cellIndex === cells.length ? texts : null;
}

/** Returns a splitter for successive lines. A line with holes takes its columns from the last full line. */
export function createLineSplitter(): (line: string) => string[] {
  let columns: Span[] = [];
  return (line) => {
    const cells = splitLine(line);
    if (cells.length === 0) return [];
    const canHaveHoles =
      cells.length < columns.length && line.includes('  ') && cells.some((cell) => /\d[.,/]/.test(cell.text));
    const alignedTexts = canHaveHoles ? alignCells(cells, columns) : null;
    if (alignedTexts) return alignedTexts;
    columns = cells;
    return cells.map((cell) => cell.text);
  };
}
