import { hasTimeCell, isSummaryRow, isTimeText, isWordText, parseLapNumber, parseNumber } from '../cells';
import { getText, listColumnIndexes, listColumnTexts, listFilledTexts, type Grid, type Row } from '../grid';
import { findRoleColumns } from '../headings';
import { calculateShare, isPresent, listSteps } from '../sequences';
import type { Table } from './splitTables';

const STATUS_TEXT =
  /\b(?:flag|caution|penalties|page \d+)\b|^[\d -]*(?:pit|out|in|dnf|dns|dq|n\/a|nan)(?: ?(?:in|out|stop|lap))?[\d -]*$/i;
const MAX_UNHEADED_KEY_COLUMNS = 6;
const MAX_LABEL_LENGTH = 120;

/** True if the column mostly counts up, or mostly down, by one. */
export function isCounterColumn(rows: Grid, columnIndex: number): boolean {
  const texts = listColumnTexts(rows, columnIndex);
  const numbers = texts.map(parseLapNumber).filter(isPresent);
  const steps = listSteps(numbers);
  const isCounting = [1, -1].some((direction) => calculateShare(steps, (step) => step === direction) >= 0.5);
  return isCounting && numbers.length * 2 >= texts.length;
}

export function isTimeColumn(rows: Grid, columnIndex: number): boolean {
  const texts = listColumnTexts(rows, columnIndex);
  return calculateShare(texts, isTimeText) >= 0.5 && !isCounterColumn(rows, columnIndex);
}

export function isDataRow(row: Row, { roles }: Table): boolean {
  if (hasTimeCell(row)) return true;
  if (!row.some((cell) => isWordText(cell.text))) return row.some((cell) => /\d/.test(cell.text));
  return row.some((cell, index) => ['lapTime', 'time'].includes(roles[index] ?? '') && parseNumber(cell.text) !== null);
}

export function listDataRows(table: Table): Row[] {
  return table.rows.filter((row) => isDataRow(row, table) && (table.roles[0] === 'name' || !isSummaryRow(row)));
}

export function joinLabel(texts: readonly string[]): string {
  return [...new Set(texts)].filter(Boolean).join(' ').slice(0, MAX_LABEL_LENGTH);
}

/** Returns the text of a row that may name a competitor, or `''` for a flag, status or summary row. */
export function readCaption(row: Row): string {
  const caption = joinLabel(listFilledTexts(row));
  return STATUS_TEXT.test(caption) || !isWordText(caption) ? '' : caption;
}

/** Returns the index of the lap number column, or -1. */
export function findLapColumn(table: Table): number {
  const rows = listDataRows(table);
  const headedColumn = findRoleColumns(table.roles, 'lap', 'lapCount').find(
    (index) => calculateShare(listColumnTexts(rows, index), (text) => parseLapNumber(text) !== null) >= 0.5,
  );
  const canCountLaps = (index: number) => ['index', 'car', null].includes(table.roles[index] ?? null);
  // A field's laps in lap order repeat each number once a competitor.
  const listChangedRows = (index: number) =>
    rows.filter((row, rowIndex) => getText(row, index) !== getText(rows[rowIndex - 1], index));
  const columnIndexes = listColumnIndexes(rows).filter(canCountLaps);
  return (
    headedColumn ??
    columnIndexes.find((index) => isCounterColumn(rows, index)) ??
    columnIndexes.find((index) => table.header.length === 0 && isCounterColumn(listChangedRows(index), index)) ??
    -1
  );
}

export interface CompetitorColumns {
  /** The column that tells competitors apart, or -1. A car number outranks a name, since drivers can share a car. */
  keyColumn: number;
  labelColumns: number[];
}

/** Where lap numbers repeat, finds the column without a known heading that makes each row unique again. */
function findUnheadedKeyColumns(table: Table, lapColumn: number): number[] {
  const rows = listDataRows(table).filter((row) => getText(row, lapColumn));
  const countValues = (...columns: number[]) =>
    new Set(rows.map((row) => columns.map((index) => getText(row, index)).join())).size;
  if (countValues(lapColumn) > rows.length * 0.7) return [];
  const isKey = (index: number) =>
    countValues(index) * 2 <= rows.length && countValues(index, lapColumn) === rows.length;
  const columnIndexes = listColumnIndexes(rows).filter((index) => !table.roles[index]);
  return columnIndexes
    .slice(0, MAX_UNHEADED_KEY_COLUMNS)
    .filter((index) => isKey(index) && !isTimeColumn(rows, index))
    .slice(0, 1);
}

export function findCompetitorColumns(table: Table, lapColumn: number): CompetitorColumns {
  const isUsable = (index: number) => index !== lapColumn && table.rows.some((row) => getText(row, index));
  const isTeam = (index: number) => /^(?:team|[eé]quip)/i.test(getText(table.header, index));
  // Beside a car number, a driver number only counts the drivers who share that car.
  const isDriverNumber = (index: number) => /^driver/i.test(getText(table.header, index));
  const [carColumn] = [
    ...findRoleColumns(table.roles, 'car').sort(
      (first, second) => Number(isDriverNumber(first)) - Number(isDriverNumber(second)),
    ),
    ...findRoleColumns(table.roles, 'index').filter((index) => !isCounterColumn(table.rows, index)),
  ].filter(isUsable);
  const nameColumns = findRoleColumns(table.roles, 'name').filter(isUsable);
  const personColumns = nameColumns.filter((index) => !isTeam(index));
  const columns = [carColumn, ...(personColumns.length > 0 ? personColumns : nameColumns).slice(0, 2)].filter(
    isPresent,
  );
  const headedColumns = columns.length > 0 ? columns : findRoleColumns(table.roles, 'transponder').filter(isUsable);
  const labelColumns = headedColumns.length > 0 ? headedColumns : findUnheadedKeyColumns(table, lapColumn);
  return { keyColumn: labelColumns[0] ?? -1, labelColumns };
}
