export const MAX_FILE_BYTES = 50 * 1024 * 1024;
/** A nominal 50-megapixel phone camera gives slightly more than 50 million pixels. */
export const MAX_IMAGE_PIXELS = 52_000_000;
/** Counts the cells that are kept; a logger's samples inside a lap are discarded while parsing. */
export const MAX_CELL_COUNT = 1_200_000;
export const MAX_ROW_COUNT = 100_000;
export const MAX_COLUMN_COUNT = 1_000;
/** A longer cell is cut, which bounds the cost of every pattern that reads it. */
export const MAX_CELL_LENGTH = 200;
export const MAX_PREAMBLE_ROWS = 60;
/** A logger's preamble can list every marker in one cell. */
export const MAX_PREAMBLE_CELL_LENGTH = 8_000;
/** Columns past this index are read only as laps that run across, or as markers. */
export const MAX_SEARCHED_COLUMNS = 100;
export const MAX_TABLE_COUNT = 2_000;
