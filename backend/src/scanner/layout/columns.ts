import { getCenterX, getHeight, measureOverlap, type Span } from './box';
import { joinWords, splitWord, type Line, type Word } from './words';

export interface Column extends Span {
  layer?: number;
}

/** One entry per column; `undefined` is an empty cell. */
export type WordRow = (Word | undefined)[];

/** A space, or where the recognizer dropped one: `Avg.44.371`. */
const WORD_BOUNDARY = / |(?<=\p{L}{2}[.:]?)(?=\d)/u;

function isSameLayer(first: Column, second: Column): boolean {
  return (first.layer ?? 0) === (second.layer ?? 0);
}

export function isOverlapping(first: Column, second: Column): boolean {
  return isSameLayer(first, second) && measureOverlap(first, second) > 0;
}

/** True for words of similar size that share a left edge, a center or a right edge. */
export function isAligned(first: Word, second: Word, maxHeightRatio: number = 1.6): boolean {
  const [smaller, larger] = [
    Math.min(getHeight(first), getHeight(second)),
    Math.max(getHeight(first), getHeight(second)),
  ];
  const offsets = [first.left - second.left, first.right - second.right, getCenterX(first) - getCenterX(second)];
  return (
    isOverlapping(first, second) &&
    larger / smaller < maxHeightRatio &&
    offsets.some((offset) => Math.abs(offset) < 1.2 * larger)
  );
}

export function countOverlaps(span: Column, others: readonly Column[]): number {
  return others.filter((other) => isOverlapping(span, other)).length;
}

/** A word spans columns if most lines have several words in its width. */
function isSpanning(word: Word, lines: readonly Line[]): boolean {
  const counts = lines.map((line) => countOverlaps(word, line));
  return counts.filter((count) => count > 1).length > counts.filter((count) => count === 1).length;
}

function mergeSpans(spans: readonly Column[]): Column[] {
  const columns: Column[] = [];
  const sorted = spans.toSorted(
    (first, second) => (first.layer ?? 0) - (second.layer ?? 0) || first.left - second.left,
  );
  for (const span of sorted) {
    const last = columns.at(-1);
    if (last && isOverlapping(last, span)) last.right = Math.max(last.right, span.right);
    else columns.push({ left: span.left, right: span.right, layer: span.layer });
  }
  return columns;
}

function findColumnIndex(word: Word, columns: readonly Column[]): number {
  const overlaps = columns.map((column) => (isSameLayer(column, word) ? measureOverlap(column, word) : -Infinity));
  return overlaps.indexOf(Math.max(...overlaps));
}

/** A heading beside a column without one belongs to it; any other heading over blank space is an empty column. */
export function findColumns(body: readonly Line[], header: Line = []): Column[] {
  const columns = mergeSpans(body.flat().filter((word) => !isSpanning(word, body)));
  const emptyColumns = header.filter((heading) => {
    const nearest = columns[findColumnIndex(heading, columns)];
    return nearest && !isOverlapping(heading, nearest) && countOverlaps(nearest, header) > 0;
  });
  return mergeSpans([...columns, ...emptyColumns]);
}

/** Splits words that span columns at their spaces, and joins words that share a column. */
export function assignColumns(words: readonly Word[], columns: readonly Column[]): WordRow {
  const isInOneColumn = (word: Word) => countOverlaps(word, columns) <= 1;
  const parts = words
    .flatMap((word) => (isInOneColumn(word) ? word : (word.parts ?? word)))
    .flatMap((word) => (isInOneColumn(word) ? word : splitWord(word, WORD_BOUNDARY)));
  const columnIndexes = parts.map((part) => findColumnIndex(part, columns));
  return columns.map((_, columnIndex) => {
    const cellWords = parts.filter((_part, index) => columnIndexes[index] === columnIndex);
    return cellWords.length > 0 ? joinWords(cellWords) : undefined;
  });
}
