import { MAX_SEARCHED_COLUMNS } from './limits';
import type { DoubtCode } from './reading';

export interface Cell {
  /** Trimmed. An empty cell is `''`. */
  text: string;
  /** Set by the scanner. A lap inherits the doubt of its time cell, or else of its lap number cell. */
  doubt?: DoubtCode;
}

export type Row = readonly Cell[];

/**
 * Rows from top to bottom. Rows may differ in length; cells of one table column share an index.
 * A row without any cell separates tables that stand apart in a photo.
 */
export type Grid = readonly Row[];

/** Returns `''` for a missing row or cell, including `columnIndex` -1. */
export function getText(row: Row | undefined, columnIndex: number): string {
  return row?.[columnIndex]?.text ?? '';
}

export function listFilledTexts(row: Row): string[] {
  return row.map((cell) => cell.text).filter(Boolean);
}

/** Returns the non-empty texts of one column. */
export function listColumnTexts(rows: Grid, columnIndex: number): string[] {
  return rows.map((row) => getText(row, columnIndex)).filter(Boolean);
}

/** Omits columns that under 1% of the rows reach, so that one very wide row cannot multiply the work. */
export function listColumnIndexes(rows: Grid): number[] {
  const widths = Uint32Array.from(rows, (row) => row.length).sort();
  return Array.from(
    { length: Math.min(widths[Math.floor(widths.length * 0.99)] ?? 0, MAX_SEARCHED_COLUMNS) },
    (_, index) => index,
  );
}
