import { calculateMedian } from '@crossweight/core/laps/statistics';
import { getCenterX, getHeight } from './box';
import { assignColumns, countOverlaps, findColumns, isOverlapping, type Column, type WordRow } from './columns';
import { getLineHeight, getLineY } from './lines';
import { hasDigit, hasTime, type Line, type Word } from './words';

export interface Table {
  /** Titles, then the header if there is one. */
  leadingRows: WordRow[];
  bodyRows: WordRow[];
  columns: Column[];
}

interface Block {
  leading: Line[];
  body: Line[];
}

const MAX_HEIGHT_RATIO = 1.6;
const COMPARED_LINE_COUNT = 4;

function isAligned(first: Word, second: Word): boolean {
  const [smaller, larger] = [
    Math.min(getHeight(first), getHeight(second)),
    Math.max(getHeight(first), getHeight(second)),
  ];
  const offsets = [first.left - second.left, first.right - second.right, getCenterX(first) - getCenterX(second)];
  return (
    isOverlapping(first, second) &&
    larger / smaller < MAX_HEIGHT_RATIO &&
    offsets.some((offset) => Math.abs(offset) < 1.2 * larger)
  );
}

/** Most words of `line` must have a counterpart of the same size and alignment in the last lines of `body`. */
function isContinuation(line: Line, body: readonly Line[]): boolean {
  const recentLines = body.slice(-COMPARED_LINE_COUNT);
  const alignedWords = line.filter((word) =>
    recentLines.some(
      (recent) =>
        countOverlaps(word, recent) === 1 &&
        recent.some((other) => isAligned(word, other) && countOverlaps(other, line) === 1),
    ),
  );
  return alignedWords.length * 2 >= line.length + (body.length === 1 ? 1 : 0);
}

function isHeaderLike(line: Line): boolean {
  return line.length > 1 && line.slice(0, 2).every((word) => !hasDigit(word) && word.confidence > 0.5);
}

/** A block is a run of aligned lines with times, and the lines without times above it. */
function splitBlocks(lines: readonly Line[]): Block[] {
  const blocks: Block[] = [];
  let pending: Line[] = [];
  for (const line of lines) {
    const body = blocks.at(-1)?.body ?? [];
    const isData = line.some(hasTime) || (pending.length === 0 && line.some(hasDigit) && !isHeaderLike(line));
    if (isData && isContinuation(line, body) && !pending.some(isHeaderLike)) body.push(...pending, line);
    else if (line.some(hasTime)) blocks.push({ leading: pending, body: [line] });
    else {
      pending.push(line);
      continue;
    }
    pending = [];
  }
  return pending.length > 0 ? [...blocks, { leading: pending, body: [] }] : blocks;
}

/** Tells a header from a title. The headings of tightly packed columns can arrive as one phrase. */
function isHeader(line: Line, columns: readonly Column[]): boolean {
  const filledCount = assignColumns(line, columns).filter(Boolean).length;
  if (line.length > 1) return filledCount > 1;
  return columns.length > 2 && filledCount === columns.length && line[0]?.text.split(' ').length === columns.length;
}

/** Returns the header's lines: more than one where headings wrap. */
function findHeaderLines({ leading, body }: Block, columns: readonly Column[]): Line[] {
  const lastLine = leading.at(-1);
  if (!lastLine || !isHeader(lastLine, columns)) return [];
  const rowPitch = calculateMedian(body.slice(1).map((line, index) => getLineY(line) - getLineY(body[index] ?? line)));
  const maxDistance = Math.min(rowPitch * 1.1, getLineHeight(lastLine) * 2.2);
  const headerLines = [lastLine];
  for (const line of leading.slice(-3, -1).reverse()) {
    const isAdjacent = getLineY(headerLines[0] ?? line) - getLineY(line) < maxDistance;
    if (!isAdjacent || line.some((word) => countOverlaps(word, columns) !== 1)) break;
    headerLines.unshift(line);
  }
  return headerLines;
}

function buildTable(block: Block): Table {
  const dataLines = block.body.filter((line) => line.some(hasTime));
  const headerLines = findHeaderLines(block, findColumns(dataLines));
  const header = headerLines.flat();
  const columns = findColumns(dataLines, header);
  const titles = block.leading.filter((line) => !headerLines.includes(line));
  const isCaption = (line: Line) =>
    line.length === 1 && line.every((word) => !hasTime(word) && /\p{L}{4}/u.test(word.text));
  return {
    leadingRows: header.length > 0 ? [...titles, assignColumns(header, columns)] : titles,
    bodyRows: block.body.map((line) => (isCaption(line) ? line : assignColumns(line, columns))),
    columns,
  };
}

/** Splits the page into stacked tables, each with its own columns. */
export function buildTables(lines: readonly Line[]): Table[] {
  return splitBlocks(lines).map(buildTable);
}
