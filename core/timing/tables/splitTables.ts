import { hasTimeCell, isTimeText, isWordText, parseLapNumber, parseNumber } from '../cells';
import { TimingError } from '../failures';
import { getText, listFilledTexts, type Grid, type Row } from '../grid';
import { classifyHeading, findRoleColumns, type ColumnRole } from '../headings';
import { MAX_SEARCHED_COLUMNS, MAX_TABLE_COUNT } from '../limits';
import { calculateShare } from '../sequences';
import { findLapHeadings, isRulerText } from './lapHeadings';

export interface Table {
  /** The last text row above the header. It may name the competitor. */
  title: Row;
  /** Empty if the table has no header. */
  header: Row;
  roles: (ColumnRole | null)[];
  /** Data rows, and the captions and summaries between them. */
  rows: Row[];
}

const STANDALONE_ROLES: ColumnRole[] = ['lap', 'lapCount', 'lapTime', 'time'];
const UNTIMED_ROLES: (ColumnRole | null)[] = ['name', 'car', 'position', 'lapCount'];

function createTable(title: Row = [], header: Row = []): Table {
  return {
    title,
    header,
    roles: header.slice(0, MAX_SEARCHED_COLUMNS).map((cell) => classifyHeading(cell.text)),
    rows: [],
  };
}

/** Returns the number of recognized headings in `row`, or 0 if it is not a header. */
export function scoreHeader(row: Row): number {
  if (hasTimeCell(row)) return 0;
  const roles = row.map((cell) => classifyHeading(cell.text));
  const numberedCount = findLapHeadings(row).length + row.filter((cell) => isRulerText(cell.text)).length;
  const score = numberedCount + roles.filter((role) => role && role !== 'other').length;
  return score >= 2 || findRoleColumns(roles, ...STANDALONE_ROLES).length > 0 ? score : 0;
}

function hasValueCell(row: Row): boolean {
  return row.some((cell) => parseNumber(cell.text) !== null || isTimeText(cell.text));
}

function getTrailingTextRow({ rows }: Table): Row | undefined {
  const row = rows.at(-1);
  return row && !hasTimeCell(row) && row.some((cell) => isWordText(cell.text)) ? row : undefined;
}

function isSameHeader(first: Row, second: Row): boolean {
  return listFilledTexts(first).join() === listFilledTexts(second).join();
}

/** Another table has begun where a time stands under a heading such as "Driver", or has moved under a name. */
function isForeignRow(row: Row, table: Table): boolean {
  const firstRow = table.rows[0] ?? row;
  const isMoved = () =>
    hasTimeCell(firstRow) && firstRow.every(({ text }, index) => !isTimeText(text) || !getText(row, index));
  return row.some(({ text }, index) => {
    const role = table.roles[index] ?? null;
    const isSuspect = UNTIMED_ROLES.includes(role) || (role === null && row.length < firstRow.length);
    if (!isSuspect || !isTimeText(text) || parseLapNumber(text) !== null) return false;
    return role ? !isTimeText(getText(firstRow, index)) : isWordText(getText(firstRow, index)) && isMoved();
  });
}

/** True if `textRow` has a word, such as a driver's name, for each of several times in `row`. */
function isNameHeader(textRow: Row, row: Row): boolean {
  const timeCount = row.filter((cell) => isTimeText(cell.text)).length;
  return timeCount >= 2 && textRow.filter((cell) => /\p{L}/u.test(cell.text)).length >= timeCount;
}

/** "Lap Time" above the lap numbers is a title or, in single-spaced text, two headings that ran together. */
function realignHeader(table: Table): Table {
  if (table.roles[0] !== 'lapTime' && table.roles[0] !== 'time') return table;
  const isNumberedRow = (row: Row) =>
    !isTimeText(getText(row, 0)) && (parseLapNumber(getText(row, 0)) ?? Infinity) < 1000;
  const timedRows = table.rows.filter(hasTimeCell);
  if (calculateShare(timedRows, isNumberedRow) < 0.5) return table;
  const header = table.header.length > 1 ? [{ text: '' }, ...table.header] : [];
  return { ...createTable(table.title, header), rows: table.rows };
}

/** Splits stacked tables. A header that repeats, as on each page of a report, continues its table. */
export function splitTables(grid: Grid): Table[] {
  let table = createTable();
  let headerScore = 0;
  let hasValues = false;
  const tables = [table];

  function startTable(title: Row | undefined, header: Row | undefined, score: number) {
    table = createTable(title, header);
    headerScore = score;
    hasValues = false;
    tables.push(table);
    if (tables.length > MAX_TABLE_COUNT) throw new TimingError('too_many_rows');
  }

  for (const row of grid) {
    if (row.length === 0) {
      const isLapTable = table.roles.includes('lap') || findLapHeadings(table.header).length > 0;
      if (headerScore > 0 && hasValues && (!isLapTable || table.rows.length === 1)) startTable(undefined, undefined, 0);
      continue;
    }
    const score = scoreHeader(row);
    if (score > 0) {
      const isUnitsRow = !hasValues && score < headerScore;
      if (!isUnitsRow && !isSameHeader(row, table.header)) startTable(getTrailingTextRow(table), row, score);
      continue;
    }
    const isHeaderTentative = headerScore === 0 || (table.header.length === 1 && !hasValues);
    const textRow = isHeaderTentative ? getTrailingTextRow(table) : undefined;
    // The columns that did not fit follow in another block, which may hold a single driver.
    const isNextBlock = table.header.length > 1 && hasValues && (parseLapNumber(getText(row, 0)) ?? Infinity) <= 1;
    if (isForeignRow(row, table) || (textRow && (isNameHeader(textRow, row) || isNextBlock))) {
      startTable(undefined, getTrailingTextRow(table), 0);
    }
    table.rows.push(row);
    hasValues ||= hasValueCell(row);
  }
  return tables.filter(({ rows }) => rows.length > 0).map(realignHeader);
}
