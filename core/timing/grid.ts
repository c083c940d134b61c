import type { DoubtCode } from './reading';

export interface Cell {
  /** Trimmed. An empty cell is `''`. */
  text: string;
  /** Set by the scanner. A lap inherits the doubt of its time cell, or else of its lap number cell. */
  doubt?: DoubtCode;
}

export type Row = readonly Cell[];

/** Rows from top to bottom. Rows may differ in length; cells of one table column share an index. */
export type Grid = readonly Row[];
