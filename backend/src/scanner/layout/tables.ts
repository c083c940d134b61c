import { calculateShare } from '@crossweight/core/timing/sequences';
import { splitBlocks, type Block } from './blocks';
import { mergeCardLines } from './cards';
import { assignColumns, countOverlaps, findColumns, type Column, type WordRow } from './columns';
import { getLineHeight, getLineY, groupLines, measureRowPitch } from './lines';
import { splitNumberedLines } from './numberedLists';
import { hasDigit, hasTime, type Line, type Word } from './words';

export interface Table {
  /** Titles, then the header if there is one. */
  leadingRows: WordRow[];
  bodyRows: WordRow[];
  columns: Column[];
}

/** Tells a header from a title. The headings of tightly packed columns can arrive as one phrase. */
function isHeader(line: Line, columns: readonly Column[]): boolean {
  const filledCount = assignColumns(line, columns).filter(Boolean).length;
  if (line.length > 1) return filledCount > 1;
  return columns.length > 2 && filledCount === columns.length && line[0]?.text.split(' ').length === columns.length;
}

/** Returns the header's lines: more than one where headings wrap. */
function findHeaderLines({ leading, body }: Block, columns: readonly Column[]): Line[] {
  const headerLines = leading.slice(-1);
  for (const line of leading.slice(0, -1).reverse()) {
    const maxDistance = Math.min(measureRowPitch(body) * 1.1, getLineHeight(headerLines.flat()) * 2.2);
    const isAdjacent = getLineY(headerLines[0] ?? line) - getLineY(line) < maxDistance;
    const headings = line.length > 1 ? line.flatMap((word) => word.parts ?? word) : line;
    if (!isAdjacent || calculateShare(headings, (word) => countOverlaps(word, columns) === 1) <= 0.5) break;
    headerLines.unshift(line);
  }
  return isHeader(headerLines.flat(), columns) ? headerLines : [];
}

/** Text between two adjacent rows, such as a wrapped name or a sidebar, is not a row: it joins the nearer one. */
function mergeInterleavedLines(body: readonly Line[]): Line[] {
  const dataLines = body.filter((line) => line.some(hasTime));
  const maxDistance = measureRowPitch(dataLines) * 0.55;
  function findRow(line: Line): Line {
    const measureDistance = (row: Line) => Math.abs(getLineY(row) - getLineY(line));
    const [nearest = line] = dataLines.toSorted((first, second) => measureDistance(first) - measureDistance(second));
    return measureDistance(nearest) < maxDistance ? nearest : line;
  }
  const rows = body.map((line) => (line.some(hasDigit) ? line : findRow(line)));
  return [...new Set(rows)].map((row) => body.filter((_, index) => rows[index] === row).flat());
}

function buildTable(block: Block): Table {
  const body = mergeInterleavedLines(block.body);
  const dataLines = body.filter((line) => line.some(hasTime));
  const headerLines = findHeaderLines(block, findColumns(dataLines));
  const header = headerLines.flat();
  const columns = findColumns(dataLines, header);
  const titles = block.leading.filter((line) => !headerLines.includes(line));
  const isCaption = (line: Line) =>
    line.length === 1 && line.every((word) => !hasTime(word) && /\p{L}{4}/u.test(word.text));
  return {
    leadingRows: header.length > 0 ? [...titles, assignColumns(header, columns)] : titles,
    bodyRows: body.map((line) => (isCaption(line) ? line : assignColumns(line, columns))),
    columns,
  };
}

/** Splits the page into stacked tables, each with its own columns. */
export function buildTables(words: readonly Word[]): Table[] {
  const lines = mergeCardLines(splitNumberedLines(groupLines(words)));
  return splitBlocks(lines).map(buildTable);
}
